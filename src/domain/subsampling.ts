const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/**
 * Maps consecutive indexes evenly onto 0..1; keeping the ranks below a threshold keeps that share of the items.
 * Unlike a fixed stride, it cannot alias with interleaved pointers or alternating faults.
 */
export function getSubsamplingRank(index: number): number {
    return (index * GOLDEN_RATIO) % 1;
}

/** Keeps about `targetCount` items, spread evenly over `items`. */
export function subsampleItems<Item>(items: readonly Item[], targetCount: number): Item[] {
    const keptShare = targetCount / items.length;
    return items.filter((_, index) => getSubsamplingRank(index) < keptShare);
}
