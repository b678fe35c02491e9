import { exceedsMaxCoverage } from '../areaLimits';
import { EPSILON, getUnionArea, type Rect, type Size } from '../geometry';
import { type Contact, getContactShare, groupContacts } from './contacts';
import { computeFittedSuggestions, type FittedSuggestions } from './fittedSuggestions';
import { computeGridSuggestions } from './gridSuggestions';
import { MISS_COST } from './margins';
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

type DetectionOutcome = Recommendation | 'scattered';

interface Analysis extends Omit<SuggestionResult, 'recommended'> {
    outcome: DetectionOutcome;
}

/** Both parameters are positive when the fitted list is ahead of the grid's. */
function isFittedBetter(gainedContactShare: number, savedArea: number): boolean {
    return gainedContactShare > 0 || savedArea + MISS_COST * gainedContactShare > MIN_SAVED_AREA;
}

function chooseOutcome(
    contacts: readonly Contact[],
    grid: readonly Rect[],
    fitted: FittedSuggestions,
): DetectionOutcome {
    const gridArea = getUnionArea(grid);
    const isGridUsable = grid.length > 0 && !exceedsMaxCoverage(gridArea);
    const gridShare = getContactShare(contacts, grid);
    if (isGridUsable && gridShare >= SUFFICIENT_GRID_SHARE - EPSILON) {
        return 'grid';
    }
    if (contacts.length >= MIN_SCATTERED_CONTACT_COUNT && fitted.explainedShare < MIN_EXPLAINED_SHARE) {
        return 'scattered';
    }
    const gainedContactShare = getContactShare(contacts, fitted.rects) - gridShare;
    if (isGridUsable && !isFittedBetter(gainedContactShare, gridArea - getUnionArea(fitted.rects))) {
        return 'grid';
    }
    return fitted.rects.length > 0 ? 'fitted' : 'none';
}

function analyzeSamples(samples: readonly InputSample[], usableSize: Size): Analysis {
    const contacts = groupContacts(samples);
    const grid = computeGridSuggestions(contacts, usableSize);
    const fitted = computeFittedSuggestions(contacts, usableSize);
    return { grid, fitted: fitted.rects, outcome: chooseOutcome(contacts, grid, fitted) };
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
