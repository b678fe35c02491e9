import * as v from 'valibot';
import { getUsableRect } from '../displayGeometry';
import { CountSchema, isWithinUnitSquare, RECT_ENTRIES, UNIT_SQUARE_MESSAGE } from '../schemas';
import { computeSuggestions, doListsDifferMaterially, type SuggestedRect } from '../suggestions/computeSuggestions';
import { compareTouchCounts, countPointsByRect } from '../suggestions/pointCoverage';
import type { DetectionRun } from './detectionRun';
import { getDowns, type TouchSample } from './touchSample';

export const SUGGESTION_METHODS = ['grid', 'fitted'] as const;

export type SuggestionMethod = (typeof SUGGESTION_METHODS)[number];

export const SuggestionSchema = v.pipe(
    v.object({
        runId: v.string(),
        ...RECT_ENTRIES,
        /** An estimate when the run's contacts were thinned. */
        touchCount: CountSchema,
        /** False means ignored, and null undecided. */
        accepted: v.nullable(v.boolean()),
        method: v.picklist(SUGGESTION_METHODS),
        /** The area that accepting created or extended. It may have been deleted since. */
        areaId: v.optional(v.string()),
    }),
    v.check(suggestion => isWithinUnitSquare(suggestion), UNIT_SQUARE_MESSAGE),
);

export type Suggestion = v.InferOutput<typeof SuggestionSchema>;

export type SuggestionDecision = Pick<Suggestion, 'accepted' | 'areaId'>;

/** The grid counts only the touches of its qualifying cells, but the user compares a count with the dots inside. */
function recountTouches(rects: readonly SuggestedRect[], downs: readonly TouchSample[]): SuggestedRect[] {
    // The minimum is 1 because a rectangle on the path of a drifting contact contains no 'down'.
    return countPointsByRect(downs, rects)
        .map(rect => ({ ...rect, touchCount: Math.max(rect.touchCount, 1) }))
        .sort(compareTouchCounts);
}

/**
 * Returns the recommended method's list, followed by the other method's when it differs materially. Returns nothing
 * when no list is recommended.
 */
export function createSuggestions(run: DetectionRun, samples: readonly TouchSample[]): Suggestion[] {
    const { recommended, ...lists } = computeSuggestions(samples, getUsableRect(run.displayGeometry));
    if (recommended === 'none') {
        return [];
    }
    const alternative = recommended === 'grid' ? 'fitted' : 'grid';
    const methods: SuggestionMethod[] = doListsDifferMaterially(lists.grid, lists.fitted)
        ? [recommended, alternative]
        : [recommended];
    const downs = getDowns(samples);
    const thinningRatio = Math.max(run.touchCount / Math.max(downs.length, 1), 1);
    return methods.flatMap(method =>
        recountTouches(lists[method], downs).map(rect => ({
            runId: run.id,
            ...rect,
            touchCount: Math.round(rect.touchCount * thinningRatio),
            accepted: null,
            method,
        })),
    );
}
