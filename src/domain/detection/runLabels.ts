import { formatRelativeDay } from '../calendar';
import { formatTimer } from '../formatting';
import { type CaptureDurationSec, type DetectionRun, getElapsedSec } from './detectionRun';

export function formatCaptureDuration(durationSec: CaptureDurationSec): string {
    return `${durationSec / 60} min`;
}

/** Returns text such as "Today · 5 min · charging" or "Friday · cancelled after 0:41". */
export function describeRun(run: DetectionRun, now: Date): string {
    const details =
        run.status === 'cancelled'
            ? [`cancelled after ${formatTimer(getElapsedSec(run))}`]
            : [formatCaptureDuration(run.durationSec), run.wasCharging ? 'charging' : 'on battery'];
    return [formatRelativeDay(new Date(run.startedAt), now), ...details].join(' · ');
}
