import { type DisplayGeometry, getUsableRect } from '../displayGeometry';
import { convertFromFractions, getDistance, type Point } from '../geometry';
import type { CaptureSample } from './touchSample';

const MAX_DELAY_MS = 500;
const MAX_DISTANCE_DP = 32;

/** True for the second tap of a double tap on Start. `startTapPosition` is the first, in dp of the display. */
export function isRepeatedStartTap(
    sample: CaptureSample,
    startTapPosition: Point | undefined,
    geometry: DisplayGeometry,
): boolean {
    if (startTapPosition === undefined || sample.action !== 'down' || sample.t > MAX_DELAY_MS) {
        return false;
    }
    const samplePosition = convertFromFractions(sample, getUsableRect(geometry));
    return getDistance(samplePosition, startTapPosition) <= MAX_DISTANCE_DP;
}
