import * as v from 'valibot';
import { getUsableRect } from '../displayGeometry';
import { EPSILON } from '../geometry';
import { CountSchema, FractionSchema } from '../schemas';
import { computeSuggestions, doListsDifferMaterially } from '../suggestions/computeSuggestions';
import type { DetectionRun } from './detectionRun';
import type { TouchSample } from './touchSample';

export const SUGGESTION_METHODS = ['grid', 'fitted'] as const;

export type SuggestionMethod = (typeof SUGGESTION_METHODS)[number];

export const SuggestionSchema = v.pipe(
    v.object({
        runId: v.string(),
        x: FractionSchema,
        y: FractionSchema,
        width: v.pipe(FractionSchema, v.gtValue(0)),
        height: v.pipe(FractionSchema, v.gtValue(0)),
        /** An estimate when the run's contacts were thinned. */
        touchCount: CountSchema,
        /** False means ignored, and null undecided. */
        accepted: v.nullable(v.boolean()),
        method: v.picklist(SUGGESTION_METHODS),
        /** The area that accepting created or extended. It may have been deleted since. */
        areaId: v.optional(v.string()),
    }),
    v.check(
        ({ x, y, width, height }) => x + width <= 1 + EPSILON && y + height <= 1 + EPSILON,
        'x + width and y + height must not exceed 1',
    ),
);

export type Suggestion = v.InferOutput<typeof SuggestionSchema>;

export type SuggestionDecision = Pick<Suggestion, 'accepted' | 'areaId'>;

export function countContacts(samples: readonly TouchSample[]): number {
    return samples.filter(sample => sample.action === 'down').length;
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
    const thinningRatio = run.touchCount / Math.max(countContacts(samples), 1);
    return methods.flatMap(method =>
        lists[method].map(({ touchCount, ...rect }) => ({
            runId: run.id,
            ...rect,
            touchCount: Math.round(touchCount * thinningRatio),
            accepted: null,
            method,
        })),
    );
}
