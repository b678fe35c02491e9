import { type DetectionRun, getElapsedSec } from './detectionRun';

const MIN_ELAPSED_SEC = 30;
const MIN_CHARGING_TOUCH_COUNT = 10;
const MIN_RATE_RATIO = 3;

/** In touches per minute. */
export interface ChargerComparison {
    chargingRate: number;
    batteryRate: number;
}

function getRatePerMinute(touchCount: number, run: DetectionRun): number {
    return (touchCount * 60) / getElapsedSec(run);
}

/**
 * Compares `run` with the newest of `runs` on the other power source. Returns null unless the charging run has far
 * more touches per minute.
 */
export function findChargerEffect(run: DetectionRun, runs: readonly DetectionRun[]): ChargerComparison | null {
    const otherRun = runs.find(
        candidate => candidate.wasCharging !== run.wasCharging && getElapsedSec(candidate) >= MIN_ELAPSED_SEC,
    );
    if (otherRun === undefined || getElapsedSec(run) < MIN_ELAPSED_SEC) {
        return null;
    }
    const [chargingRun, batteryRun] = run.wasCharging ? [run, otherRun] : [otherRun, run];
    const chargingRate = getRatePerMinute(chargingRun.touchCount, chargingRun);
    // The added touch keeps a short, empty run on battery from counting as a rate of zero.
    const batteryRateBound = getRatePerMinute(batteryRun.touchCount + 1, batteryRun);
    return chargingRun.touchCount >= MIN_CHARGING_TOUCH_COUNT && chargingRate >= MIN_RATE_RATIO * batteryRateBound
        ? { chargingRate, batteryRate: getRatePerMinute(batteryRun.touchCount, batteryRun) }
        : null;
}
