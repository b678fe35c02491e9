import { containsPoint, type Point, type Rect } from '../geometry';
import type { SuggestedRect } from './suggestionTypes';

function getPointsOutside(points: readonly Point[], rect: Rect): readonly Point[] {
    return points.filter(point => !containsPoint(rect, point));
}

/** Returns the share (0 to 1) of `points` inside any of `rects`; 0 without points. */
export function getPointShare(points: readonly Point[], rects: readonly Rect[]): number {
    return points.length === 0 ? 0 : 1 - rects.reduce(getPointsOutside, points).length / points.length;
}

/** Sets each rectangle's `touchCount` to the number of `points` that it contains and no earlier rectangle does. */
export function countPointsByRect(points: readonly Point[], rects: readonly Rect[]): SuggestedRect[] {
    let remainingPoints = points;
    return rects.map(rect => {
        const previousCount = remainingPoints.length;
        remainingPoints = getPointsOutside(remainingPoints, rect);
        return { ...rect, touchCount: previousCount - remainingPoints.length };
    });
}

/** Orders rectangles by descending `touchCount`. */
export function compareTouchCounts(first: SuggestedRect, second: SuggestedRect): number {
    return second.touchCount - first.touchCount;
}
