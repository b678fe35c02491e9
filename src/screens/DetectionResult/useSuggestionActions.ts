import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useToast } from '../../components/Toast';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import type { AppNavigation } from '../../constants/routes';
import { useServices } from '../../context/ServicesContext';
import { MAX_AREA_COUNT } from '../../domain/areaLimits';
import type { BlockArea } from '../../domain/blockArea';
import { createDetectedAreas, extendArea } from '../../domain/detection/detectedAreas';
import type { DetectionRun } from '../../domain/detection/detectionRun';
import { getSuggestionStatus } from '../../domain/detection/suggestionStatus';
import { formatQuantity } from '../../domain/formatting';
import { useErrorReporter } from '../../hooks/useErrorReporter';
import { useUpdateAreas } from '../../hooks/useUpdateAreas';
import type { SuggestionItem, SuggestionList } from './useSuggestionList';

export interface SuggestionActions {
    acceptItems: (items: readonly SuggestionItem[]) => Promise<void>;
    extendOverlappedArea: (item: SuggestionItem, area: BlockArea) => Promise<void>;
    setIgnored: (item: SuggestionItem, isIgnored: boolean) => Promise<unknown>;
}

export function useSuggestionActions(run: DetectionRun, list: SuggestionList): SuggestionActions {
    const navigation = useNavigation<AppNavigation>();
    const { runStore, configurationStore } = useServices();
    const updateAreas = useUpdateAreas();
    const showToast = useToast();
    const reportError = useErrorReporter();
    // Each button guards only itself, and Accept with Accept all would add one suggestion twice.
    const isAcceptPending = useRef(false);

    /**
     * `saveAreas` resolves to the area for each of `items` that got one. The areas are written before the decisions:
     * a status derives from the areas, so it stays correct when either write fails.
     */
    async function commitAcceptance(
        items: readonly SuggestionItem[],
        saveAreas: () => Promise<readonly BlockArea[]>,
    ): Promise<void> {
        if (isAcceptPending.current) {
            return;
        }
        isAcceptPending.current = true;
        try {
            const savedAreas = await saveAreas();
            const decisions = savedAreas.map(
                (area, itemIndex) => [items[itemIndex]!.index, { accepted: true, areaId: area.id }] as const,
            );
            await runStore.recordDecisions(run, new Map(decisions));
            openEditor(savedAreas[0]?.id);
        } catch (error) {
            reportError(error);
        } finally {
            isAcceptPending.current = false;
        }
    }

    function openEditor(selectedAreaId: string | undefined): void {
        const { areas } = configurationStore.getState();
        const savedSuggestions = runStore.getState().resultsByRunId[run.id]?.suggestions ?? [];
        const hasPendingItems = list.items.some(({ index, suggestion }) => {
            const decidedSuggestion = { ...suggestion, areaId: savedSuggestions[index]?.areaId };
            return getSuggestionStatus(decidedSuggestion, areas).kind === 'pending';
        });
        if (navigation.isFocused()) {
            navigation.navigate('AreaEditor', { selectedAreaId, runId: run.id, returnsHomeOnSave: !hasPendingItems });
        }
    }

    async function addAreas(items: readonly SuggestionItem[]): Promise<BlockArea[]> {
        const rects = items.map(item => item.suggestion);
        const newAreas = createDetectedAreas(rects, list.areas, new Date());
        await updateAreas(areas => [...areas, ...newAreas]);
        const disabledArea = newAreas.find(area => !area.enabled);
        const remainingCount = list.items.filter(item => item.status.kind === 'pending').length - items.length;
        if (newAreas.length < items.length) {
            showToast(`Added ${newAreas.length} of ${items.length}. You can have up to ${MAX_AREA_COUNT} areas.`);
        } else if (disabledArea !== undefined) {
            showToast(`“${disabledArea.name}” was added disabled. ${ERROR_MESSAGES.COVERAGE_EXCEEDED}`);
        } else if (remainingCount > 0) {
            showToast(
                `Added. ${formatQuantity(remainingCount, 'more suggestion is', 'more suggestions are')} waiting in the results.`,
            );
        }
        return newAreas;
    }

    async function saveExtension(item: SuggestionItem, area: BlockArea): Promise<BlockArea[]> {
        const extendedArea = extendArea(area, item.suggestion, new Date());
        await updateAreas(areas => areas.map(existing => (existing.id === area.id ? extendedArea : existing)));
        return [extendedArea];
    }

    return {
        acceptItems: items => commitAcceptance(items, () => addAreas(items)),
        extendOverlappedArea: (item, area) => commitAcceptance([item], () => saveExtension(item, area)),
        setIgnored: (item, isIgnored) =>
            runStore.recordDecisions(
                run,
                new Map([[item.index, { accepted: isIgnored ? false : null, areaId: undefined }]]),
            ),
    };
}
