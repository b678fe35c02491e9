import type { Point } from '../geometry';
import { combineMoments, getMoments, getPointMoments, type Moments } from './moments';

/** The size expected of a fault before any touch is seen: about the radius of a fingertip's contact. */
const PRIOR_SPREAD_DP = 12;
/** Structure finer than this, such as coordinates rounded to the sensor pitch, does not separate clusters. */
const RESOLUTION_DP = 4;
const INITIAL_CELL_SIZE_DP = 8;
const CELL_GROWTH_FACTOR = 1.4;
/** Merging takes cubic time in the number of initial clusters. */
const MAX_INITIAL_CLUSTER_COUNT = 56;
const REASSIGNMENT_COUNT = 2;

interface Cluster {
    moments: Moments;
    cost: number;
}

interface Merge {
    first: Cluster;
    second: Cluster;
    merged: Cluster;
    costChange: number;
}

/** Stirling's series; the error is below 0.003 for `value` >= 1. */
function getLogGamma(value: number): number {
    return (value - 0.5) * Math.log(value) - value + 0.5 * Math.log(2 * Math.PI) + 1 / (12 * value);
}

/**
 * The cost is the negative log probability that the points form one Gaussian cluster: its mean is uniform over
 * `screenArea`, its covariance has an inverse-Wishart prior with 2 degrees of freedom, and the partition has a
 * Dirichlet process prior. A cluster of one point, a stray touch, costs log(screenArea).
 */
function createCluster(moments: Moments, screenArea: number): Cluster {
    const { count, scatterXX, scatterXY, scatterYY } = moments;
    const priorScatter = PRIOR_SPREAD_DP ** 2;
    const addedScatter = priorScatter + (count - 1) * RESOLUTION_DP ** 2;
    const determinant = (scatterXX + addedScatter) * (scatterYY + addedScatter) - scatterXY ** 2;
    const cost =
        Math.log((screenArea * count) / priorScatter ** 2) +
        (count - 1) * Math.log(2 * Math.PI) +
        ((count + 1) / 2) * Math.log(determinant) -
        2 * getLogGamma(count);
    return { moments, cost };
}

function groupPoints<Key>(points: readonly Point[], getKey: (point: Point) => Key): Point[][] {
    const groups = new Map<Key, Point[]>();
    for (const point of points) {
        const key = getKey(point);
        const group = groups.get(key) ?? [];
        group.push(point);
        groups.set(key, group);
    }
    return [...groups.values()];
}

/** Groups `points` by the finest square grid on which they occupy at most MAX_INITIAL_CLUSTER_COUNT cells. */
function groupByCell(points: readonly Point[], cellSize: number): Point[][] {
    const groups = groupPoints(points, ({ x, y }) => `${Math.floor(x / cellSize)},${Math.floor(y / cellSize)}`);
    return groups.length > MAX_INITIAL_CLUSTER_COUNT ? groupByCell(points, cellSize * CELL_GROWTH_FACTOR) : groups;
}

function createMerge(first: Cluster, second: Cluster, screenArea: number): Merge {
    const merged = createCluster(combineMoments(first.moments, second.moments), screenArea);
    return { first, second, merged, costChange: merged.cost - first.cost - second.cost };
}

/** Applies the cheapest merge until one cluster remains, and returns the stage with the lowest total cost. */
function mergeClusters(initialClusters: Cluster[], screenArea: number): Cluster[] {
    let clusters = initialClusters;
    let merges = clusters.flatMap((first, index) =>
        clusters.slice(index + 1).map(second => createMerge(first, second, screenArea)),
    );
    let bestClusters = clusters;
    let costAboveBest = 0;
    while (merges.length > 0) {
        const { first, second, merged, costChange } = merges.reduce((cheapest, merge) =>
            merge.costChange < cheapest.costChange ? merge : cheapest,
        );
        const otherClusters = clusters.filter(cluster => cluster !== first && cluster !== second);
        clusters = [...otherClusters, merged];
        merges = merges
            .filter(
                merge =>
                    merge.first !== first &&
                    merge.first !== second &&
                    merge.second !== first &&
                    merge.second !== second,
            )
            .concat(otherClusters.map(cluster => createMerge(cluster, merged, screenArea)));
        costAboveBest += costChange;
        if (costAboveBest < 0) {
            bestClusters = clusters;
            costAboveBest = 0;
        }
    }
    return bestClusters;
}

/** Moves each point to the cluster where it costs least, or to a group of its own when a stray costs less. */
function reassignPoints(points: readonly Point[], clusters: readonly Cluster[], screenArea: number): Point[][] {
    const candidates = clusters.filter(cluster => cluster.moments.count > 1);
    return groupPoints<Cluster | Point>(points, point => {
        const pointMoments = getPointMoments(point);
        let owner: Cluster | Point = point;
        let lowestCost = Math.log(screenArea);
        for (const cluster of candidates) {
            const cost = createCluster(combineMoments(cluster.moments, pointMoments), screenArea).cost - cluster.cost;
            if (cost < lowestCost) {
                owner = cluster;
                lowestCost = cost;
            }
        }
        return owner;
    });
}

/** Partitions `points` (dp) into round or elongated clusters and omits the strays. `screenArea` is in dp². */
export function findClusters(points: readonly Point[], screenArea: number): Point[][] {
    let groups = groupByCell(points, INITIAL_CELL_SIZE_DP);
    for (let iteration = 0; iteration < REASSIGNMENT_COUNT; iteration++) {
        const clusters = groups.map(group => createCluster(getMoments(group), screenArea));
        groups = reassignPoints(points, mergeClusters(clusters, screenArea), screenArea).filter(
            group => group.length > 1,
        );
    }
    return groups;
}
