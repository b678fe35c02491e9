import { MIN_AREA_SIDE_DP } from '../areaLimits';
import { clampNumber, EPSILON, normalizeRect, type Rect, scaleRect, type Size } from '../geometry';

const AXES = {
    x: ['x', 'width'],
    width: ['x', 'width'],
    y: ['y', 'height'],
    height: ['y', 'height'],
} as const;

const REPEATS_PER_DOUBLING = 8;
const MAX_STEP_DP = 8;

/** A tap moves by 1 dp, and a held button accelerates. */
export function getStepSize(repeatCount: number): number {
    return Math.min(2 ** Math.floor(repeatCount / REPEATS_PER_DOUBLING), MAX_STEP_DP);
}

/**
 * Returns `fractions` with `field` changed by `offsetDp`, within the limits. An area at the right or bottom edge
 * stays attached to it when it is resized.
 */
export function stepRect(fractions: Rect, field: keyof Rect, offsetDp: number, usableSize: Size): Rect {
    const [axis, dimension] = AXES[field];
    const limit = usableSize[dimension];
    const rect = scaleRect(fractions, usableSize);
    const isAttachedToEnd = fractions[axis] > EPSILON && fractions[axis] + fractions[dimension] >= 1 - EPSILON;
    rect[field] = Math.round(rect[field]) + offsetDp;
    rect[dimension] = clampNumber(rect[dimension], MIN_AREA_SIDE_DP, limit);
    const maxStart = limit - rect[dimension];
    rect[axis] = isAttachedToEnd && field === dimension ? maxStart : clampNumber(rect[axis], 0, maxStart);
    return normalizeRect(rect, usableSize);
}
