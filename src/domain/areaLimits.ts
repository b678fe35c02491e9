import { type BlockArea, getEnabledAreas } from './blockArea';
import { clampNumber, EPSILON, getUnionArea, type Rect, type Size } from './geometry';

export const MIN_AREA_SIDE_DP = 24;
/** Disabled areas count too. */
export const MAX_AREA_COUNT = 10;
/** The largest share of the usable region that the enabled areas may cover together. */
export const MAX_COVERAGE = 0.7;

export type AreaLimitViolation = 'TOO_MANY_AREAS' | 'COVERAGE_EXCEEDED';

/** Returns the share of the usable region under the enabled `areas`; an overlap counts once. */
export function getCoverage(areas: readonly BlockArea[]): number {
    return getUnionArea(getEnabledAreas(areas));
}

export function exceedsMaxCoverage(coverage: number): boolean {
    return coverage > MAX_COVERAGE + EPSILON;
}

/** Returns `areas` followed by `area`, which is disabled when it would exceed the coverage limit. */
export function appendWithinCoverage(areas: readonly BlockArea[], area: BlockArea): BlockArea[] {
    return [...areas, exceedsMaxCoverage(getCoverage([...areas, area])) ? { ...area, enabled: false } : area];
}

export function findLimitViolation(areas: readonly BlockArea[]): AreaLimitViolation | null {
    if (areas.length > MAX_AREA_COUNT) {
        return 'TOO_MANY_AREAS';
    }
    return exceedsMaxCoverage(getCoverage(areas)) ? 'COVERAGE_EXCEEDED' : null;
}

/** `rect` is in fractions and `usableSize` in dp. */
export function hasMinimumSize(rect: Rect, usableSize: Size): boolean {
    return Math.min(rect.width * usableSize.width, rect.height * usableSize.height) >= MIN_AREA_SIDE_DP - EPSILON;
}

/** Clips an interval to 0..1, then grows it around its center to `minimumLength` without leaving 0..1. */
function constrainInterval(start: number, length: number, minimumLength: number): [start: number, length: number] {
    const clippedStart = clampNumber(start, 0, 1);
    const clippedLength = clampNumber(start + length, 0, 1) - clippedStart;
    if (clippedLength >= minimumLength) {
        return [clippedStart, clippedLength];
    }
    const grownLength = Math.min(minimumLength, 1);
    return [clampNumber(clippedStart - (grownLength - clippedLength) / 2, 0, 1 - grownLength), grownLength];
}

/** Clips `rect` (fractions) to the usable region and grows each side to the minimum. `usableSize` is in dp. */
export function constrainRect(rect: Rect, usableSize: Size): Rect {
    const [x, width] = constrainInterval(rect.x, rect.width, MIN_AREA_SIDE_DP / usableSize.width);
    const [y, height] = constrainInterval(rect.y, rect.height, MIN_AREA_SIDE_DP / usableSize.height);
    return { x, y, width, height };
}
