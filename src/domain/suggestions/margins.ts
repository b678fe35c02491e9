/** The share of the screen that is worth blocking per share of ghost touches caught. */
export const MISS_COST = 1.5;
/** Pseudo-observations that keep the margin plausible when the points are few or identical. */
const PRIOR_EXCESS_COUNT = 2;
const PRIOR_EXCESS_DP = 2;

/** The coordinates beyond one side of a cluster, with larger values further out. */
export interface Tail {
    threshold: number;
    /** The number of points beyond `threshold`. */
    count: number;
    /** The sum of their distances from `threshold`. */
    totalExcess: number;
    outermost: number;
}

export interface SideCosts {
    /** The area in dp² that catching one point is worth. */
    pointValue: number;
    sideLength: number;
    /** How far the steps of a staircase already extend beyond this side; 0 for a single rectangle. */
    stepDepth: number;
}

/** `coordinates` are in dp and in descending order; `count` is less than their number. */
export function fitTail(coordinates: readonly number[], count: number): Tail {
    const threshold = coordinates[count] ?? 0;
    const totalExcess = coordinates.slice(0, count).reduce((total, value) => total + value - threshold, 0);
    return { threshold, count, totalExcess, outermost: coordinates[0] ?? 0 };
}

/**
 * Exponential distances with an unknown scale predict a Lomax distribution for the next one. Returns the distance
 * at which its density, for `expectedCount` points, stops paying for the blocked area; negative if it never pays.
 */
function getBreakEvenDistance(
    totalDistance: number,
    distanceCount: number,
    expectedCount: number,
    { pointValue, sideLength, stepDepth }: SideCosts,
): number {
    const shape = distanceCount + PRIOR_EXCESS_COUNT;
    const scale = totalDistance + PRIOR_EXCESS_COUNT * PRIOR_EXCESS_DP;
    const benefitRatio = (expectedCount * pointValue) / (sideLength * (scale / shape + stepDepth));
    return scale * (benefitRatio ** (1 / (shape + 1)) - 1);
}

/**
 * Returns the coordinate of a rectangle's side: the further of two estimates. One assumes that the density decays
 * beyond the threshold. The other assumes that it is constant and ends about one gap beyond the outermost point.
 */
export function getSidePosition({ threshold, count, totalExcess, outermost }: Tail, costs: SideCosts): number {
    const decayMargin = getBreakEvenDistance(totalExcess, count, count, costs);
    const cutoffMargin = getBreakEvenDistance(outermost - threshold, count, 1, costs);
    return Math.max(threshold + Math.max(decayMargin, 0), cutoffMargin > 0 ? outermost + cutoffMargin : threshold);
}
