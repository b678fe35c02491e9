import type { CaptureSample } from '../detection/touchSample';
import type { Rect } from '../geometry';

/** A `TouchSample` is assignable to this type. Traces from other recorders may lack `pointerId`. */
export type InputSample = Omit<CaptureSample, 'pointerId'> & { pointerId?: number };

/** In fractions of the usable region. */
export interface SuggestedRect extends Rect {
    /** The number of contacts behind this rectangle; 0 for a step that bridges a gap in a sparse diagonal line. */
    touchCount: number;
}

export type Recommendation = 'grid' | 'fitted' | 'none';

export interface SuggestionResult {
    grid: SuggestedRect[];
    fitted: SuggestedRect[];
    recommended: Recommendation;
}

export const MAX_SUGGESTION_COUNT = 5;
