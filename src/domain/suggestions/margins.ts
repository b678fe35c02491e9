import { MIN_AREA_SIDE_DP } from '../areaLimits';

/** The share of the screen that is worth blocking per share of ghost touches caught. */
export const MISS_COST = 1.4;
/** Pseudo-observations that keep the margin plausible when the points are few or identical. */
const PRIOR_EXCESS_COUNT = 2;
const PRIOR_EXCESS_DP = 2;

interface Interval {
    start: number;
    end: number;
}

interface SideCosts {
    /** The area in dp² that catching one point is worth. */
    pointValue: number;
    sideLength: number;
    /** How far the steps of a staircase already extend beyond this side; 0 for a single rectangle. */
    stepDepth: number;
}

export function getRange(values: readonly number[]): number {
    return Math.max(...values) - Math.min(...values);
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
    const benefitRatio =
        (expectedCount * pointValue) / (Math.max(sideLength, MIN_AREA_SIDE_DP) * (scale / shape + stepDepth));
    return scale * (benefitRatio ** (1 / (shape + 1)) - 1);
}

/**
 * Returns the position of the side beyond the largest of `descendingValues` (dp), as the further of two estimates. One
 * assumes that the density decays as it does over the outermost `tailSize` points. The other assumes that it is
 * constant and ends about one mean gap beyond the outermost point.
 */
function getSidePosition(descendingValues: readonly number[], tailSize: number, costs: SideCosts): number {
    const threshold = descendingValues[tailSize] ?? 0;
    const totalExcess = descendingValues.slice(0, tailSize).reduce((total, value) => total + value - threshold, 0);
    const decayPosition = threshold + Math.max(getBreakEvenDistance(totalExcess, tailSize, tailSize, costs), 0);
    const cutoffMargin = getBreakEvenDistance(getRange(descendingValues), descendingValues.length - 1, 1, costs);
    return cutoffMargin > 0 ? Math.max(decayPosition, (descendingValues[0] ?? 0) + cutoffMargin) : decayPosition;
}

/** Returns the interval worth blocking around `coordinates` (dp). `tailSize` is less than their number. */
export function fitInterval(coordinates: readonly number[], tailSize: number, costs: SideCosts): Interval {
    const descendingValues = [...coordinates].sort((first, second) => second - first);
    const mirroredValues = descendingValues.map(value => -value).reverse();
    return {
        start: -getSidePosition(mirroredValues, tailSize, costs),
        end: getSidePosition(descendingValues, tailSize, costs),
    };
}
