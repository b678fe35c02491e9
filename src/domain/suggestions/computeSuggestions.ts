import { exceedsMaxCoverage } from '../areaLimits';
import { getDowns } from '../detection/touchSample';
import { EPSILON, getUnionArea, type Point, type Rect, type Size } from '../geometry';
import { groupContacts } from './contacts';
import { computeFittedSuggestions, type FittedSuggestions } from './fittedSuggestions';
import { computeGridSuggestions } from './gridSuggestions';
import { MISS_COST } from './margins';
import { getPointShare } from './pointCoverage';
import type { InputSample, Recommendation, SuggestionResult } from './suggestionTypes';

export type { InputSample, Recommendation, SuggestedRect, SuggestionResult } from './suggestionTypes';

const SUFFICIENT_GRID_SHARE = 0.95;
/** Fewer contacts without a pattern are isolated touches, not evidence of electrical noise or moisture. */
const MIN_SCATTERED_CONTACT_COUNT = 8;
const MIN_EXPLAINED_SHARE = 0.5;
/** The share of the screen that a fitted list must save when it contains no more contacts than the grid's. */
const MIN_SAVED_AREA = 0.05;
/** Intersection over union of the regions that two lists cover. */
const MIN_EQUIVALENT_OVERLAP = 0.8;

/** Both parameters are positive when the fitted list is ahead of the grid's. */
function isFittedBetter(gainedContactShare: number, savedArea: number): boolean {
    return gainedContactShare > 0 || savedArea + MISS_COST * gainedContactShare > MIN_SAVED_AREA;
}

function chooseRecommendation(
    starts: readonly Point[],
    grid: readonly Rect[],
    fitted: FittedSuggestions,
): Recommendation {
    const gridArea = getUnionArea(grid);
    const isGridUsable = grid.length > 0 && !exceedsMaxCoverage(gridArea);
    const gridShare = getPointShare(starts, grid);
    if (isGridUsable && gridShare >= SUFFICIENT_GRID_SHARE - EPSILON) {
        return 'grid';
    }
    if (starts.length >= MIN_SCATTERED_CONTACT_COUNT && fitted.explainedShare < MIN_EXPLAINED_SHARE) {
        return 'none';
    }
    const gainedContactShare = getPointShare(starts, fitted.rects) - gridShare;
    if (isGridUsable && !isFittedBetter(gainedContactShare, gridArea - getUnionArea(fitted.rects))) {
        return 'grid';
    }
    return fitted.rects.length > 0 ? 'fitted' : 'none';
}

/** Returns both lists of suggestions and the one to preselect. `usableSize` is in dp. */
export function computeSuggestions(samples: readonly InputSample[], usableSize: Size): SuggestionResult {
    const contacts = groupContacts(samples);
    const grid = computeGridSuggestions(contacts, usableSize);
    const fitted = computeFittedSuggestions(contacts, usableSize);
    // Android delivers a whole gesture to the window under its 'down', so only the start of a contact is tested.
    const starts = contacts.map(contact => contact.start);
    return { grid, fitted: fitted.rects, recommended: chooseRecommendation(starts, grid, fitted) };
}

/** Tells the two reasons for `recommended: 'none'` apart: touches all over the screen, or too few to form a patch. */
export function areTouchesScattered(contactCount: number): boolean {
    return contactCount >= MIN_SCATTERED_CONTACT_COUNT;
}

/** Returns the share (0 to 1) of the downs in `samples` that are inside `rects`; 0 without downs. */
export function getContainedShare(samples: readonly InputSample[], rects: readonly Rect[]): number {
    return getPointShare(getDowns(samples), rects);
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
