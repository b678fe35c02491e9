import { exceedsMaxCoverage } from '../areaLimits';
import { EPSILON, getUnionArea, type Rect, type Size } from '../geometry';
import { type Contact, getContactShare, groupContacts } from './contacts';
import { computeFittedSuggestions } from './fittedSuggestions';
import { computeGridSuggestions } from './gridSuggestions';
import type { InputSample, Recommendation, SuggestionResult } from './suggestionTypes';

export type { InputSample, Recommendation, SuggestedRect, SuggestionResult } from './suggestionTypes';

const SUFFICIENT_GRID_SHARE = 0.95;
/** Fewer contacts without a pattern are isolated touches, not evidence of electrical noise or moisture. */
const MIN_SCATTERED_CONTACT_COUNT = 8;
const MAX_SCATTERED_FITTED_SHARE = 0.5;
/** Intersection over union of the regions that two lists cover. */
const MIN_EQUIVALENT_OVERLAP = 0.8;

function isGridSufficient(grid: readonly Rect[], gridShare: number): boolean {
    return gridShare >= SUFFICIENT_GRID_SHARE - EPSILON && !exceedsMaxCoverage(getUnionArea(grid));
}

function chooseRecommendation(
    contacts: readonly Contact[],
    grid: readonly Rect[],
    fitted: readonly Rect[],
): Recommendation | 'scattered' {
    const gridShare = getContactShare(contacts, grid);
    if (isGridSufficient(grid, gridShare)) {
        return 'grid';
    }
    const fittedShare = getContactShare(contacts, fitted);
    if (contacts.length >= MIN_SCATTERED_CONTACT_COUNT && fittedShare < MAX_SCATTERED_FITTED_SHARE) {
        return 'scattered';
    }
    if (grid.length > 0 && !exceedsMaxCoverage(getUnionArea(grid)) && fittedShare <= gridShare) {
        return 'grid';
    }
    return fitted.length > 0 ? 'fitted' : 'none';
}

function analyzeSamples(
    samples: readonly InputSample[],
    usableSize: Size,
): Omit<SuggestionResult, 'recommended'> & { outcome: Recommendation | 'scattered' } {
    const contacts = groupContacts(samples);
    const grid = computeGridSuggestions(contacts, usableSize);
    const fitted = computeFittedSuggestions(contacts, usableSize);
    return { grid, fitted, outcome: chooseRecommendation(contacts, grid, fitted) };
}

/** Returns both lists of suggestions and the one to preselect. `usableSize` is in dp. */
export function computeSuggestions(samples: readonly InputSample[], usableSize: Size): SuggestionResult {
    const { grid, fitted, outcome } = analyzeSamples(samples, usableSize);
    return { grid, fitted, recommended: outcome === 'scattered' ? 'none' : outcome };
}

/** True when `recommended` is 'none' because the touches are all over the screen. Costs one full computation. */
export function areTouchesScattered(samples: readonly InputSample[], usableSize: Size): boolean {
    return analyzeSamples(samples, usableSize).outcome === 'scattered';
}

/** Returns the share (0 to 1) of the contacts in `samples` that start inside `rects`; 0 without contacts. */
export function getContainedShare(samples: readonly InputSample[], rects: readonly Rect[]): number {
    return getContactShare(groupContacts(samples), rects);
}

/** True when both lists have rectangles and the regions that they cover are different enough to offer a choice. */
export function doListsDifferMaterially(first: readonly Rect[], second: readonly Rect[]): boolean {
    if (first.length === 0 || second.length === 0) {
        return false;
    }
    const unionArea = getUnionArea([...first, ...second]);
    const intersectionArea = getUnionArea(first) + getUnionArea(second) - unionArea;
    return intersectionArea / unionArea < MIN_EQUIVALENT_OVERLAP;
}
