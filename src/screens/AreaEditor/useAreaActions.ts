import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { AccessibilityInfo } from 'react-native';
import { useToast } from '../../components/Toast';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { describeRect } from '../../domain/areaNames';
import { createId } from '../../domain/createId';
import { getUsableRect } from '../../domain/displayGeometry';
import { canAddArea, type DraftArea } from '../../domain/editing/draftAreas';
import type { Rect } from '../../domain/geometry';
import { useHaptics } from '../../theme/haptics';
import type { ColorRole } from '../../theme/palette';
import type { EditorStore } from './EditorStore';

interface AreaCommand {
    label: string;
    icon: LucideIcon;
    color: ColorRole;
    onPress: () => void;
}

interface AreaActions {
    /** Returns whether another area may be added, and explains the limit when not. */
    checkAreaCount: () => boolean;
    addArea: (rect: Rect) => void;
    /** The commands of the toolbar and the long-press menu. They do nothing without `area`. */
    getAreaCommands: (area: DraftArea | undefined) => AreaCommand[];
}

export function useAreaActions(store: EditorStore): AreaActions {
    const showToast = useToast();
    const performHaptic = useHaptics();

    function checkAreaCount(): boolean {
        const canAdd = canAddArea(store.getState().draft.areas);
        if (!canAdd) {
            showToast(ERROR_MESSAGES.TOO_MANY_AREAS, 'refusal');
        }
        return canAdd;
    }

    function addArea(rect: Rect): void {
        if (checkAreaCount()) {
            store.applyEdit({ type: 'add', areaId: createId(), rect, now: new Date() });
            const usableRect = getUsableRect(store.getState().draft.geometry);
            AccessibilityInfo.announceForAccessibility(`Added ${describeRect(rect, usableRect)}`);
        }
    }

    function toggleArea({ id }: DraftArea): void {
        store.applyEdit({ type: 'toggleEnabled', areaId: id });
        performHaptic('toggle');
    }

    function deleteArea({ id, name }: DraftArea): void {
        store.applyEdit({ type: 'delete', areaId: id });
        showToast(`Deleted “${name}”. Undo brings it back.`);
    }

    function getAreaCommands(area: DraftArea | undefined): AreaCommand[] {
        return [
            {
                label: 'Rename',
                icon: Pencil,
                color: 'text',
                onPress: () => area && store.setDialog({ type: 'rename', areaId: area.id }),
            },
            {
                ...(area?.enabled === false ? { label: 'Enable', icon: Eye } : { label: 'Disable', icon: EyeOff }),
                color: 'text',
                onPress: () => area && toggleArea(area),
            },
            { label: 'Delete', icon: Trash, color: 'danger', onPress: () => area && deleteArea(area) },
        ];
    }

    return { checkAreaCount, addArea, getAreaCommands };
}
