import { useMemo, useState } from 'react';
import type { RunResult } from '../../context/RunStore';
import { useServices } from '../../context/ServicesContext';
import { getDefaultAreaName } from '../../domain/areaNames';
import type { BlockArea } from '../../domain/blockArea';
import type { DetectionRun } from '../../domain/detection/detectionRun';
import { type Suggestion, SUGGESTION_METHODS, type SuggestionMethod } from '../../domain/detection/suggestion';
import { getSuggestionStatus, type SuggestionStatus } from '../../domain/detection/suggestionStatus';
import type { DisplayGeometry } from '../../domain/displayGeometry';
import { getUnionArea } from '../../domain/geometry';
import { isSamePanel, reprojectRects } from '../../domain/reprojection';
import { getContainedShare } from '../../domain/suggestions/computeSuggestions';
import { useStoreState } from '../../hooks/useStoreState';

const NO_AREAS: readonly BlockArea[] = [];

export interface SuggestionItem {
    /** The index in the result's `suggestions`. */
    index: number;
    /** The number on the map and in the list. */
    number: number;
    name: string;
    /** In fractions of the list's `geometry`. */
    suggestion: Suggestion;
    status: SuggestionStatus;
}

export interface MethodSummary {
    method: SuggestionMethod;
    /** The share of the contacts that start inside the method's suggestions. */
    containedShare: number;
    screenShare: number;
}

export interface SuggestionList {
    /** The current geometry, or the run's own when it belongs to another panel than the areas. */
    geometry: DisplayGeometry;
    /** The existing areas on the run's panel. */
    areas: readonly BlockArea[];
    /** False when the run, the areas and the display in use are not all on one panel. */
    canAccept: boolean;
    summaries: readonly MethodSummary[];
    /** Undefined without suggestions. */
    selectedSummary: MethodSummary | undefined;
    selectMethod: (method: SuggestionMethod) => void;
    /** The selected method's suggestions. */
    items: readonly SuggestionItem[];
}

function summarizeMethods({ samples, suggestions }: Pick<RunResult, 'samples' | 'suggestions'>): MethodSummary[] {
    return SUGGESTION_METHODS.flatMap(method => {
        const rects = suggestions.filter(suggestion => suggestion.method === method);
        return rects.length > 0
            ? [{ method, containedShare: getContainedShare(samples, rects), screenShare: getUnionArea(rects) }]
            : [];
    });
}

function createItems(
    suggestions: readonly Suggestion[],
    method: SuggestionMethod | undefined,
    areas: readonly BlockArea[],
): SuggestionItem[] {
    const items: SuggestionItem[] = [];
    suggestions.forEach((suggestion, index) => {
        if (suggestion.method === method) {
            const name = getDefaultAreaName(suggestion, items);
            const status = getSuggestionStatus(suggestion, areas);
            items.push({ index, number: items.length + 1, name, suggestion, status });
        }
    });
    return items;
}

/** Relates the suggestions of `result` to the current geometry and areas. The recommended method is preselected. */
export function useSuggestionList(run: DetectionRun, { samples, suggestions }: RunResult): SuggestionList {
    const configuration = useStoreState(useServices().configurationStore, state => state);
    const [method, selectMethod] = useState(suggestions[0]?.method);
    const isAreaPanel = isSamePanel(run.displayGeometry, configuration.displayGeometry);
    const geometry = isAreaPanel ? configuration.displayGeometry : run.displayGeometry;
    const areas = isAreaPanel ? configuration.areas : NO_AREAS;
    const summaries = useMemo(() => summarizeMethods({ samples, suggestions }), [samples, suggestions]);
    return {
        geometry,
        areas,
        canAccept: isAreaPanel && !configuration.isOtherPanel,
        summaries,
        selectedSummary: summaries.find(summary => summary.method === method),
        selectMethod,
        items: createItems(reprojectRects(suggestions, run.displayGeometry, geometry), method, areas),
    };
}
