import { constrainRect } from '../areaLimits';
import { createRectFromEdges, getRectArea, normalizeRect, type Point, type Rect, type Size } from '../geometry';
import type { EvidencePoint } from './evidencePoints';
import { fitInterval, getRange, MISS_COST } from './margins';
import { getMoments } from './moments';

/** A tail has this factor times the square root of the point count. */
const TAIL_SIZE_FACTOR = 0.8;
/** The squared correlation of x and y from which a cluster counts as a diagonal line. */
const MIN_DIAGONAL_CORRELATION = 0.6;
const MIN_STEP_POINT_COUNT = 3;

export interface FitContext {
    usableSize: Size;
    /** The number of evidence points, outliers included. */
    pointCount: number;
}

/** The outermost points of a held pointer's path are one excursion, so its tails start at the median instead. */
function getTailSize(points: readonly EvidencePoint[]): number {
    const pathPointCount = points.filter(point => point.isOnPath).length;
    const tailSize = Math.max(TAIL_SIZE_FACTOR * Math.sqrt(points.length), pathPointCount / 2);
    return Math.min(Math.ceil(tailSize), points.length - 1);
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
    const positions = points.map(point => point.x);
    const residuals = points.map(point => point.y - slope * point.x);
    const length = getRange(positions);
    const stepDepth = (Math.abs(slope) * length) / stepCount;
    const residualInterval = fitInterval(residuals, tailSize, { pointValue, sideLength: length, stepDepth });
    const thickness = residualInterval.end - residualInterval.start + 2 * stepDepth;
    const positionInterval = fitInterval(positions, tailSize, { pointValue, sideLength: thickness, stepDepth: 0 });
    // A longer margin would produce an end step that contains no point.
    const maxMargin = stepCount > 1 ? length / stepCount : Infinity;
    const start = Math.max(positionInterval.start, Math.min(...positions) - maxMargin, 0);
    const end = Math.min(positionInterval.end, Math.max(...positions) + maxMargin, maxX);
    const stepLength = (end - start) / stepCount;
    return Array.from({ length: stepCount }, (_, index) => {
        const left = start + index * stepLength;
        const right = left + stepLength;
        const top = residualInterval.start + Math.min(slope * left, slope * right);
        const bottom = residualInterval.end + Math.max(slope * left, slope * right);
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
    return isDiagonal ? Math.max(Math.floor(points.length / MIN_STEP_POINT_COUNT), 1) : 1;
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
