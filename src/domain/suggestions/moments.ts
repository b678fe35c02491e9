import type { Point } from '../geometry';

/** The count, mean and scatter matrix (sums of products of deviations from the mean) of a set of points. */
export interface Moments {
    count: number;
    meanX: number;
    meanY: number;
    scatterXX: number;
    scatterXY: number;
    scatterYY: number;
}

export function getPointMoments({ x, y }: Point): Moments {
    return { count: 1, meanX: x, meanY: y, scatterXX: 0, scatterXY: 0, scatterYY: 0 };
}

export function combineMoments(first: Moments, second: Moments): Moments {
    const count = first.count + second.count;
    const deltaX = second.meanX - first.meanX;
    const deltaY = second.meanY - first.meanY;
    const weight = (first.count * second.count) / count;
    return {
        count,
        meanX: first.meanX + (deltaX * second.count) / count,
        meanY: first.meanY + (deltaY * second.count) / count,
        scatterXX: first.scatterXX + second.scatterXX + weight * deltaX * deltaX,
        scatterXY: first.scatterXY + second.scatterXY + weight * deltaX * deltaY,
        scatterYY: first.scatterYY + second.scatterYY + weight * deltaY * deltaY,
    };
}

/** `points` must not be empty. */
export function getMoments(points: readonly Point[]): Moments {
    return points.map(getPointMoments).reduce(combineMoments);
}
