import { type Cluster, createCluster, getOutlierCost } from './clusterCost';
import type { EvidencePoint } from './evidencePoints';
import { combineMoments, getMoments, getPointMoments } from './moments';

const INITIAL_CELL_SIZE_DP = 8;
const CELL_GROWTH_FACTOR = 1.4;
/** More cells than fit across any screen. */
const MAX_COLUMN_COUNT = 4096;
/** Merging takes cubic time in the number of initial clusters. */
const MAX_INITIAL_CLUSTER_COUNT = 56;
/** Favors one fault over two, because a sparse line has gaps by chance. It does not apply to single points. */
const SPLIT_PENALTY = 2;
const REASSIGNMENT_COUNT = 2;

interface Merge {
    first: Cluster;
    second: Cluster;
    merged: Cluster;
    costChange: number;
}

function groupPoints<Key>(points: readonly EvidencePoint[], getKey: (point: EvidencePoint) => Key): EvidencePoint[][] {
    const groups = new Map<Key, EvidencePoint[]>();
    for (const point of points) {
        const key = getKey(point);
        const group = groups.get(key);
        if (group === undefined) {
            groups.set(key, [point]);
        } else {
            group.push(point);
        }
    }
    return [...groups.values()];
}

/** Groups `points` by the finest square grid on which they occupy at most MAX_INITIAL_CLUSTER_COUNT cells. */
function groupByCell(points: readonly EvidencePoint[], cellSize: number): EvidencePoint[][] {
    const groups = groupPoints(
        points,
        ({ x, y }) => Math.floor(y / cellSize) * MAX_COLUMN_COUNT + Math.floor(x / cellSize),
    );
    return groups.length > MAX_INITIAL_CLUSTER_COUNT ? groupByCell(points, cellSize * CELL_GROWTH_FACTOR) : groups;
}

function createMerge(first: Cluster, second: Cluster, screenArea: number): Merge {
    const merged = createCluster(combineMoments(first.moments, second.moments), screenArea);
    const splitPenalty = first.moments.count > 1 && second.moments.count > 1 ? SPLIT_PENALTY : 0;
    return { first, second, merged, costChange: merged.cost - first.cost - second.cost - splitPenalty };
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

/** Moves each point to the cluster where it costs least, and omits it when it costs less as an outlier. */
function reassignPoints(
    points: readonly EvidencePoint[],
    clusters: readonly Cluster[],
    outlierCount: number,
    screenArea: number,
): EvidencePoint[][] {
    const candidates = clusters.filter(cluster => cluster.moments.count > 1);
    const outlierCost = getOutlierCost(outlierCount + 1, screenArea) - getOutlierCost(outlierCount, screenArea);
    const groups = groupPoints<Cluster | EvidencePoint>(points, point => {
        const pointMoments = getPointMoments(point);
        let owner: Cluster | EvidencePoint = point;
        let lowestCost = outlierCost;
        for (const cluster of candidates) {
            const cost = createCluster(combineMoments(cluster.moments, pointMoments), screenArea).cost - cluster.cost;
            if (cost < lowestCost) {
                owner = cluster;
                lowestCost = cost;
            }
        }
        return owner;
    });
    return groups.filter(group => group.length > 1);
}

/** Keeps the densest `groups`, as many as give the lowest total cost when all other points count as outliers. */
function selectSignificantGroups(groups: EvidencePoint[][], pointCount: number, screenArea: number): EvidencePoint[][] {
    const candidates = groups
        .map(group => ({ group, cost: createCluster(getMoments(group), screenArea).cost }))
        .sort((first, second) => first.cost / first.group.length - second.cost / second.group.length);
    let outlierCount = pointCount;
    let clusterCost = 0;
    const totalCosts = [getOutlierCost(outlierCount, screenArea)];
    for (const { group, cost } of candidates) {
        outlierCount -= group.length;
        clusterCost += cost;
        totalCosts.push(clusterCost + getOutlierCost(outlierCount, screenArea));
    }
    return candidates.slice(0, totalCosts.indexOf(Math.min(...totalCosts))).map(({ group }) => group);
}

/** Partitions `points` into round or elongated clusters and omits the outliers. `screenArea` is in dp². */
export function findClusters(points: readonly EvidencePoint[], screenArea: number): EvidencePoint[][] {
    let groups = groupByCell(points, INITIAL_CELL_SIZE_DP);
    for (let iteration = 0; iteration < REASSIGNMENT_COUNT; iteration++) {
        const outlierCount = groups.reduce((count, group) => count - group.length, points.length);
        const clusters = groups.map(group => createCluster(getMoments(group), screenArea));
        const reassignedGroups = reassignPoints(points, mergeClusters(clusters, screenArea), outlierCount, screenArea);
        groups = selectSignificantGroups(reassignedGroups, points.length, screenArea);
    }
    return groups;
}
