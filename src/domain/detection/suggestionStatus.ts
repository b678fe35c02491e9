import { type BlockArea, getEnabledAreas } from '../blockArea';
import { EPSILON, getIntersectionArea, getRectArea, getUnionArea, type Rect } from '../geometry';
import type { Suggestion } from './suggestion';

const MIN_COVERED_SHARE = 0.98;

export type SuggestionStatus =
    | { kind: 'pending'; overlappedArea: BlockArea | undefined }
    | { kind: 'accepted'; area: BlockArea }
    | { kind: 'covered' | 'ignored' };

function getCoveredShare(rect: Rect, areas: readonly BlockArea[]): number {
    const uncoveredArea = getUnionArea([rect, ...areas]) - getUnionArea(areas);
    return 1 - uncoveredArea / getRectArea(rect);
}

/** Derives the status from the current `areas`, so that a suggestion whose area was deleted is pending again. */
export function getSuggestionStatus(suggestion: Suggestion, areas: readonly BlockArea[]): SuggestionStatus {
    const acceptedArea = areas.find(area => area.id === suggestion.areaId);
    if (acceptedArea !== undefined && getIntersectionArea(acceptedArea, suggestion) > EPSILON) {
        return { kind: 'accepted', area: acceptedArea };
    }
    const enabledAreas = getEnabledAreas(areas);
    if (getCoveredShare(suggestion, enabledAreas) >= MIN_COVERED_SHARE) {
        return { kind: 'covered' };
    }
    if (suggestion.accepted === false) {
        return { kind: 'ignored' };
    }
    const [overlappedArea] = enabledAreas
        .filter(area => getIntersectionArea(area, suggestion) > EPSILON)
        .sort((first, second) => getIntersectionArea(second, suggestion) - getIntersectionArea(first, suggestion));
    return { kind: 'pending', overlappedArea };
}
