/** The share of the screen that is worth blocking per share of ghost touches caught. */
export const MISS_COST = 1.5;
/** Added to the observed excesses as one more observation, so that identical coordinates still get a margin. */
const PRIOR_EXCESS_DP = 3;
const TAIL_SIZE_FACTOR = 0.8;

/** The distribution of coordinates beyond one side of a cluster, with larger values further out. */
export interface Tail {
    threshold: number;
    /** The number of points beyond `threshold`. */
    count: number;
    /** The sum of their distances from `threshold`. */
    totalExcess: number;
    outermost: number;
}

/** `coordinates` are in dp, in descending order, and at least two. */
export function fitTail(coordinates: readonly number[]): Tail {
    const count = Math.min(Math.ceil(TAIL_SIZE_FACTOR * Math.sqrt(coordinates.length)), coordinates.length - 1);
    const threshold = coordinates[count] ?? 0;
    const totalExcess = coordinates.slice(0, count).reduce((total, value) => total + value - threshold, 0);
    return { threshold, count, totalExcess, outermost: coordinates[0] ?? 0 };
}

/**
 * Returns the coordinate at which moving a side further out blocks more area than the touches caught are worth.
 * Excesses are taken as exponential with an unknown scale, which predicts a Lomax distribution for the next one.
 *
 * `pointValue` is the area in dp² that one point is worth. `stepDepth` is how far the steps of a staircase already
 * extend beyond this side; it is 0 for a single rectangle.
 */
export function getSidePosition(tail: Tail, sideLength: number, pointValue: number, stepDepth: number): number {
    const shape = tail.count + 1;
    const scale = tail.totalExcess + PRIOR_EXCESS_DP;
    const benefitRatio = (tail.count * pointValue) / (sideLength * (scale / shape + stepDepth));
    return tail.threshold + scale * (Math.max(benefitRatio, 1) ** (1 / (shape + 1)) - 1);
}
