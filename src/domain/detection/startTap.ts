import { type DisplayGeometry, getUsableRect } from '../displayGeometry';
import type { Point } from '../geometry';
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
    const { x, y, width, height } = getUsableRect(geometry);
    const distance = Math.hypot(x + sample.x * width - startTapPosition.x, y + sample.y * height - startTapPosition.y);
    return distance <= MAX_DISTANCE_DP;
}
