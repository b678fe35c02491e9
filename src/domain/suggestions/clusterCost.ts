import type { Moments } from './moments';

/** The size expected of a fault before any touch is seen: about the radius of a fingertip's contact. */
const PRIOR_SPREAD_DP = 12;
/** Structure finer than this, such as coordinates rounded to the sensor pitch, does not separate clusters. */
const RESOLUTION_DP = 4;
const PRIOR_OUTLIER_COUNT = 1;
const LOG_TWO_PI = Math.log(2 * Math.PI);

export interface Cluster {
    moments: Moments;
    cost: number;
}

/** Stirling's series; the error is below 0.003 for `value` >= 1. */
function getLogGamma(value: number): number {
    return (value - 0.5) * Math.log(value) - value + 0.5 * LOG_TWO_PI + 1 / (12 * value);
}

/**
 * The cost is the negative log probability that the points form one Gaussian cluster: its mean is uniform over
 * `screenArea`, its covariance has an inverse-Wishart prior with 2 degrees of freedom, and the partition has a
 * Dirichlet process prior. Tighter and larger clusters cost less per point.
 */
export function createCluster(moments: Moments, screenArea: number): Cluster {
    const { count, scatterXX, scatterXY, scatterYY } = moments;
    const priorScatter = PRIOR_SPREAD_DP ** 2;
    const addedScatter = priorScatter + (count - 1) * RESOLUTION_DP ** 2;
    const determinant = (scatterXX + addedScatter) * (scatterYY + addedScatter) - scatterXY ** 2;
    const cost =
        Math.log((screenArea * count) / priorScatter ** 2) +
        (count - 1) * LOG_TWO_PI +
        ((count + 1) / 2) * Math.log(determinant) -
        2 * getLogGamma(count);
    return { moments, cost };
}

/** Returns the cost, on the scale of `createCluster`, of `outlierCount` points that are uniform over `screenArea`. */
export function getOutlierCost(outlierCount: number, screenArea: number): number {
    return outlierCount * Math.log(screenArea) - getLogGamma(outlierCount + PRIOR_OUTLIER_COUNT);
}
