import {
    clampNumber,
    containsPoint,
    getDistance,
    getRectArea,
    getRectCenter,
    type Point,
    type Rect,
    scaleRect,
    type Size,
} from '../geometry';
import type { DraftArea } from './draftAreas';

/** On one axis: -1 is the left or top edge, 1 the right or bottom edge, and 0 neither. */
export type Side = -1 | 0 | 1;

export interface Handle {
    x: Side;
    y: Side;
}

export type DragTarget =
    { type: 'draw' } | { type: 'move'; area: DraftArea } | { type: 'resize'; area: DraftArea; handle: Handle };

const SIDES = [-1, 0, 1] as const;
export const HANDLES: readonly Handle[] = SIDES.flatMap(y => SIDES.map(x => ({ x, y }))).filter(
    ({ x, y }) => x !== 0 || y !== 0,
);

const MIN_FRAME_SIDE_DP = 48;
const FRAME_EDGE_INSET_DP = 8;
const HANDLE_HIT_RADIUS_DP = 24;

function getFrameInterval(start: number, length: number, limit: number): [start: number, length: number] {
    const maxEnd = limit - FRAME_EDGE_INSET_DP;
    const visibleLength = Math.min(start + length, maxEnd) - Math.max(start, FRAME_EDGE_INSET_DP);
    const frameLength = Math.max(visibleLength, MIN_FRAME_SIDE_DP);
    const frameStart = start - Math.max(frameLength - length, 0) / 2;
    return [clampNumber(frameStart, FRAME_EDGE_INSET_DP, maxEnd - frameLength), frameLength];
}

/** Returns the rectangle that carries the handles: `rect`, grown so they stay apart and kept inside `regionSize`. */
export function getHandleFrame(rect: Rect, regionSize: Size): Rect {
    const [x, width] = getFrameInterval(rect.x, rect.width, regionSize.width);
    const [y, height] = getFrameInterval(rect.y, rect.height, regionSize.height);
    return { x, y, width, height };
}

export function getHandleCenter(frame: Rect, handle: Handle): Point {
    return { x: frame.x + (frame.width * (handle.x + 1)) / 2, y: frame.y + (frame.height * (handle.y + 1)) / 2 };
}

/** The centers of `rect` and `frame` compete with the handles, so that a small area can still be moved. */
function findNearestHandle(point: Point, rect: Rect, frame: Rect): Handle | undefined {
    const centerDistances = [rect, frame].map(bounds => getDistance(point, getRectCenter(bounds)));
    let nearestDistance = Math.min(HANDLE_HIT_RADIUS_DP, ...centerDistances);
    let nearestHandle: Handle | undefined;
    for (const handle of HANDLES) {
        const distance = getDistance(point, getHandleCenter(frame, handle));
        if (distance < nearestDistance) {
            nearestDistance = distance;
            nearestHandle = handle;
        }
    }
    return nearestHandle;
}

/** Of overlapping `areas` the smallest wins, since it may have no other exposed part. */
export function findAreaAt(point: Point, areas: readonly DraftArea[], regionSize: Size): DraftArea | undefined {
    return areas
        .filter(area => containsPoint(scaleRect(area, regionSize), point))
        .sort((first, second) => getRectArea(first) - getRectArea(second))[0];
}

/** Returns what a drag from `point` does, or null on a system bar. `point` is in the unit of `regionSize`. */
export function findDragTarget(
    point: Point,
    areas: readonly DraftArea[],
    selectedArea: DraftArea | undefined,
    regionSize: Size,
): DragTarget | null {
    if (selectedArea !== undefined) {
        const rect = scaleRect(selectedArea, regionSize);
        const frame = getHandleFrame(rect, regionSize);
        const handle = findNearestHandle(point, rect, frame);
        if (handle !== undefined) {
            return { type: 'resize', area: selectedArea, handle };
        }
        if (containsPoint(frame, point)) {
            return { type: 'move', area: selectedArea };
        }
    }
    const area = findAreaAt(point, areas, regionSize);
    if (area !== undefined) {
        return { type: 'move', area };
    }
    return containsPoint({ ...regionSize, x: 0, y: 0 }, point) ? { type: 'draw' } : null;
}
