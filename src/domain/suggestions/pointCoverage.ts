import { containsPoint, type Point, type Rect } from '../geometry';

export function getPointsOutside(points: readonly Point[], rect: Rect): readonly Point[] {
    return points.filter(point => !containsPoint(rect, point));
}

/** Returns the share (0 to 1) of `points` inside any of `rects`; 0 without points. */
export function getPointShare(points: readonly Point[], rects: readonly Rect[]): number {
    return points.length === 0 ? 0 : 1 - rects.reduce(getPointsOutside, points).length / points.length;
}
