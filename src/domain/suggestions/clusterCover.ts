import { constrainRect, MIN_AREA_SIDE_DP } from '../areaLimits';
import { createRectFromEdges, normalizeRect, type Point, type Rect, type Size } from '../geometry';
import type { EvidencePoint } from './evidencePoints';
import { fitTail, getSidePosition, MISS_COST, type SideCosts, type Tail } from './margins';
import { getMoments } from './moments';
import { getRectArea } from './rectArea';

/** A tail has this factor times the square root of the point count. */
const TAIL_SIZE_FACTOR = 0.8;
/** The squared correlation of x and y from which a cluster counts as a diagonal line. */
const MIN_DIAGONAL_CORRELATION = 0.6;
const MIN_STEP_POINT_COUNT = 3;

export interface FitContext {
    usableSize: Size;
    /** The number of evidence points, strays included. */
    pointCount: number;
}

interface AxisTails {
    lower: Tail;
    upper: Tail;
    range: number;
}

/** The outermost points of a held pointer's path are one excursion, so its tails start at the median instead. */
function getTailSize(points: readonly EvidencePoint[]): number {
    const pathPointCount = points.filter(point => point.isOnPath).length;
    const tailSize = Math.max(TAIL_SIZE_FACTOR * Math.sqrt(points.length), pathPointCount / 2);
    return Math.min(Math.ceil(tailSize), points.length - 1);
}

function fitAxisTails(coordinates: number[], tailSize: number): AxisTails {
    const descending = coordinates.sort((first, second) => second - first);
    const upper = fitTail(descending, tailSize);
    const lower = fitTail(descending.map(value => -value).reverse(), tailSize);
    return { lower, upper, range: upper.outermost + lower.outermost };
}

function getInterval({ lower, upper }: AxisTails, costs: SideCosts): { start: number; end: number } {
    const sideCosts = { ...costs, sideLength: Math.max(costs.sideLength, MIN_AREA_SIDE_DP) };
    return { start: -getSidePosition(lower, sideCosts), end: getSidePosition(upper, sideCosts) };
}

/** Covers `points`, which extend mainly along x, with `stepCount` rectangles side by side on their regression line. */
function createStaircase(
    points: readonly EvidencePoint[],
    stepCount: number,
    pointValue: number,
    maxX: number,
): Rect[] {
    const { scatterXX, scatterXY } = getMoments(points);
    const slope = stepCount > 1 ? scatterXY / scatterXX : 0;
    const tailSize = getTailSize(points);
    const alongTails = fitAxisTails(
        points.map(point => point.x),
        tailSize,
    );
    const acrossTails = fitAxisTails(
        points.map(point => point.y - slope * point.x),
        tailSize,
    );
    const stepDepth = (Math.abs(slope) * alongTails.range) / stepCount;
    const across = getInterval(acrossTails, { pointValue, sideLength: alongTails.range, stepDepth });
    const sideLength = across.end - across.start + 2 * stepDepth;
    const along = getInterval(alongTails, { pointValue, sideLength, stepDepth: 0 });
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

function transposePoint<Value extends Point>(point: Value): Value {
    return { ...point, x: point.y, y: point.x };
}

function transposeRect(rect: Rect): Rect {
    return { ...transposePoint(rect), width: rect.height, height: rect.width };
}

/** Returns how many rectangles may cover `points`: several only on a diagonal line. */
export function getMaxRectCount(points: readonly Point[]): number {
    const { scatterXX, scatterXY, scatterYY } = getMoments(points);
    const isDiagonal = scatterXY ** 2 > MIN_DIAGONAL_CORRELATION * scatterXX * scatterYY;
    return isDiagonal ? Math.floor(points.length / MIN_STEP_POINT_COUNT) : 1;
}

/** Returns `rectCount` valid rectangles, in fractions, for the fault behind `points` (dp, at least two). */
export function coverCluster(points: readonly EvidencePoint[], rectCount: number, context: FitContext): Rect[] {
    const { usableSize, pointCount } = context;
    const pointValue = (MISS_COST * getRectArea(usableSize)) / pointCount;
    const { scatterXX, scatterYY } = getMoments(points);
    const rects =
        scatterXX >= scatterYY
            ? createStaircase(points, rectCount, pointValue, usableSize.width)
            : createStaircase(points.map(transposePoint), rectCount, pointValue, usableSize.height).map(transposeRect);
    return rects.map(rect => constrainRect(normalizeRect(rect, usableSize), usableSize));
}
