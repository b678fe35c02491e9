import { constrainRect, MIN_AREA_SIDE_DP } from '../areaLimits';
import { createRectFromEdges, normalizeRect, type Point, type Rect, type Size } from '../geometry';
import { fitTail, getSidePosition, MISS_COST, type Tail } from './margins';
import { getMoments } from './moments';
import { getRectArea } from './rectArea';

export interface FitContext {
    usableSize: Size;
    /** The number of evidence points, strays included. */
    pointCount: number;
}

interface Interval {
    start: number;
    end: number;
}

interface AxisTails {
    lower: Tail;
    upper: Tail;
    /** The range of the coordinates, or the minimum side of an area if that is longer. */
    length: number;
}

function fitAxisTails(coordinates: number[]): AxisTails {
    const descending = coordinates.sort((first, second) => second - first);
    const upper = fitTail(descending);
    const lower = fitTail(descending.map(value => -value).reverse());
    return { lower, upper, length: Math.max(upper.outermost + lower.outermost, MIN_AREA_SIDE_DP) };
}

function getInterval(tails: AxisTails, sideLength: number, pointValue: number, stepDepth: number): Interval {
    return {
        start: -getSidePosition(tails.lower, sideLength, pointValue, stepDepth),
        end: getSidePosition(tails.upper, sideLength, pointValue, stepDepth),
    };
}

/** Covers `points`, which extend mainly along x, with `stepCount` rectangles side by side on their regression line. */
function createStaircase(points: readonly Point[], stepCount: number, pointValue: number, maxX: number): Rect[] {
    const { scatterXX, scatterXY } = getMoments(points);
    const slope = stepCount > 1 && scatterXX > 0 ? scatterXY / scatterXX : 0;
    const alongTails = fitAxisTails(points.map(point => point.x));
    const acrossTails = fitAxisTails(points.map(point => point.y - slope * point.x));
    const stepDepth = (Math.abs(slope) * alongTails.length) / stepCount;
    const across = getInterval(acrossTails, alongTails.length, pointValue, stepDepth);
    const along = getInterval(
        alongTails,
        Math.max(across.end - across.start + 2 * stepDepth, MIN_AREA_SIDE_DP),
        pointValue,
        0,
    );
    const start = Math.max(along.start, 0);
    const stepLength = (Math.min(along.end, maxX) - start) / stepCount;
    return Array.from({ length: stepCount }, (_, index) => {
        const left = start + index * stepLength;
        const right = left + stepLength;
        const top = across.start + Math.min(slope * left, slope * right);
        const bottom = across.end + Math.max(slope * left, slope * right);
        return createRectFromEdges(left, top, right, bottom);
    });
}

function transposePoint({ x, y }: Point): Point {
    return { x: y, y: x };
}

function transposeRect(rect: Rect): Rect {
    return { ...transposePoint(rect), width: rect.height, height: rect.width };
}

/** Returns `rectCount` valid rectangles, in fractions, for the fault behind `points` (dp, at least two). */
export function coverCluster(points: readonly Point[], rectCount: number, context: FitContext): Rect[] {
    const { usableSize, pointCount } = context;
    const pointValue = (MISS_COST * getRectArea(usableSize)) / pointCount;
    const { scatterXX, scatterYY } = getMoments(points);
    const rects =
        scatterXX >= scatterYY
            ? createStaircase(points, rectCount, pointValue, usableSize.width)
            : createStaircase(points.map(transposePoint), rectCount, pointValue, usableSize.height).map(transposeRect);
    return rects.map(rect => constrainRect(normalizeRect(rect, usableSize), usableSize));
}
