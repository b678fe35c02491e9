import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { AppDialog } from '../../components/AppDialog';
import { useStoreState } from '../../hooks/useStoreState';
import type { EditorStore } from './EditorStore';
import { RenameDialog } from './RenameDialog';

export function EditorDialogs({ store, onDiscard }: { store: EditorStore; onDiscard: () => void }): ReactNode {
    const dialog = useStoreState(store, state => state.dialog);
    const areas = useStoreState(store, state => state.draft.areas);
    const closeDialog = (): void => store.setDialog(null);

    if (dialog?.type === 'discard') {
        return (
            <AppDialog
                icon={TriangleAlert}
                tone="danger"
                title="Discard your changes?"
                message="Your areas stay as they were before you opened the editor."
                dismissLabel="Keep editing"
                onDismiss={closeDialog}
                confirmation={{ label: 'Discard', onPress: onDiscard }}
            />
        );
    }
    const area = areas.find(({ id }) => id === dialog?.areaId);
    return (
        area && (
            <RenameDialog
                initialName={area.name}
                onDismiss={closeDialog}
                onRename={name => {
                    store.applyEdit({ type: 'rename', areaId: area.id, name });
                    closeDialog();
                }}
            />
        )
    );
}
