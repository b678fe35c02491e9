import { MIN_AREA_SIDE_DP } from '../areaLimits';
import { clampNumber, EPSILON, normalizeRect, type Point, type Rect, scaleRect, type Size } from '../geometry';
import type { DragTarget, Side } from './handles';

const SNAP_DISTANCE_DP = 10;

type Interval = [start: number, length: number];

/** Clamps `value` to 0..`limit` and snaps it to either end. */
function snapToLimits(value: number, limit: number): number {
    if (value <= Math.min(SNAP_DISTANCE_DP, limit / 2)) {
        return 0;
    }
    return value >= limit - SNAP_DISTANCE_DP ? limit : value;
}

function drawInterval(origin: number, position: number, limit: number): Interval {
    const first = snapToLimits(Math.round(origin), limit);
    const second = snapToLimits(Math.round(position), limit);
    return [Math.min(first, second), Math.abs(second - first)];
}

function moveInterval([start, length]: Interval, offset: number, limit: number): Interval {
    return [snapToLimits(start + offset, limit - length), length];
}

function resizeInterval([start, length]: Interval, side: Side, offset: number, limit: number): Interval {
    const end = start + length;
    if (side === -1) {
        const nextStart = clampNumber(end - MIN_AREA_SIDE_DP, 0, snapToLimits(start + offset, limit));
        return [nextStart, end - nextStart];
    }
    if (side === 1) {
        return [start, Math.max(snapToLimits(end + offset, limit) - start, MIN_AREA_SIDE_DP)];
    }
    return [start, length];
}

/**
 * Returns the rectangle, in fractions, for a pointer that went down at `origin` and is now at `position`. The points
 * and `usableSize` are in dp. Only a drawn rectangle can be below the minimum size.
 */
export function computeDragRect(target: DragTarget, origin: Point, position: Point, usableSize: Size): Rect {
    function computeInterval(axis: keyof Point, dimension: keyof Size): Interval {
        const limit = usableSize[dimension];
        if (target.type === 'draw') {
            return drawInterval(origin[axis], position[axis], limit);
        }
        const rect = scaleRect(target.area, usableSize);
        const interval: Interval = [rect[axis], rect[dimension]];
        const offset = Math.round(position[axis] - origin[axis]);
        return target.type === 'move'
            ? moveInterval(interval, offset, limit)
            : resizeInterval(interval, target.handle[axis], offset, limit);
    }

    const [x, width] = computeInterval('x', 'width');
    const [y, height] = computeInterval('y', 'height');
    return normalizeRect({ x, y, width, height }, usableSize);
}

/** Returns how many edges of the usable region `rect` (fractions) touches. */
export function countTouchedEdges({ x, y, width, height }: Rect): number {
    return [x, y, 1 - x - width, 1 - y - height].filter(distance => distance <= EPSILON).length;
}
