import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useHideToast } from '../../components/Toast';
import type { AppNavigation } from '../../constants/routes';
import { areSameAreas, stampChangedAreas } from '../../domain/editing/draftAreas';
import { useErrorReporter } from '../../hooks/useErrorReporter';
import { useAreas, useStoreState } from '../../hooks/useStoreState';
import { useUpdateAreas } from '../../hooks/useUpdateAreas';
import type { EditorStore } from './EditorStore';

interface EditorExit {
    saveDraft: () => Promise<void>;
    /** Asks for confirmation when there are changes. */
    requestDiscard: () => void;
    discardDraft: () => void;
}

/** Also handles system Back, which closes the menu or a toolbar section before it acts as Discard. */
export function useEditorExit(store: EditorStore, returnsHomeOnSave: boolean): EditorExit {
    const navigation = useNavigation<AppNavigation>();
    const savedAreas = useAreas();
    const updateAreas = useUpdateAreas();
    const reportError = useErrorReporter();
    const hideToast = useHideToast();
    const areas = useStoreState(store, state => state.draft.areas);
    const hasOpenPanel = useStoreState(store, state => state.menu !== null || state.section !== null);
    const hasChanges = !areSameAreas(areas, savedAreas);
    const isLeaving = useRef(false);

    usePreventRemove(hasChanges || hasOpenPanel, ({ data }) => {
        if (isLeaving.current) {
            navigation.dispatch(data.action);
        } else if (hasOpenPanel) {
            store.setSection(null);
        } else {
            store.setDialog({ type: 'discard' });
        }
    });

    /** The buttons stay mounted during the exit animation, so a second tap must not navigate again. */
    function leaveEditor(navigate: () => void): void {
        if (!isLeaving.current && navigation.isFocused()) {
            isLeaving.current = true;
            store.setDialog(null);
            navigate();
        }
    }

    async function saveDraft(): Promise<void> {
        if (isLeaving.current) {
            return;
        }
        // A toast about an edit is hidden first, since the save may show its own.
        hideToast();
        try {
            if (hasChanges) {
                await updateAreas(previous => stampChangedAreas(store.getState().draft.areas, previous, new Date()));
            }
            leaveEditor(returnsHomeOnSave ? () => navigation.popTo('Home') : navigation.goBack);
        } catch (error) {
            reportError(error);
        }
    }

    function discardDraft(): void {
        hideToast();
        leaveEditor(navigation.goBack);
    }

    function requestDiscard(): void {
        if (hasChanges) {
            store.setDialog({ type: 'discard' });
        } else {
            discardDraft();
        }
    }

    return { saveDraft, requestDiscard, discardDraft };
}
