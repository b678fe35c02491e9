import type { DisplayGeometry } from '../displayGeometry';
import { reprojectRects } from '../reprojection';
import { applyEdit, type AreaEdit, areSameAreas, type DraftArea } from './draftAreas';

/** A revision keeps the geometry it was made in, so switching the navigation mode and back is lossless. */
interface Revision {
    areas: readonly DraftArea[];
    geometry: DisplayGeometry;
    selectedAreaId: string | null;
}

/** The unsaved areas, projected to the current `geometry`, and their history. */
export interface Draft extends Revision {
    revision: Revision;
    undoStack: readonly Revision[];
    redoStack: readonly Revision[];
    /** The last change was an edit rather than an undo or redo, so a repeat of it may share its undo entry. */
    canCoalesce: boolean;
}

function projectRevision(revision: Revision, geometry: DisplayGeometry): Revision & Pick<Draft, 'revision'> {
    return { ...revision, revision, geometry, areas: reprojectRects(revision.areas, revision.geometry, geometry) };
}

function captureRevision({ revision, selectedAreaId }: Draft): Revision {
    return { ...revision, selectedAreaId };
}

/** Selects the first area unless `selectedAreaId` names another. */
export function createDraft(areas: readonly DraftArea[], geometry: DisplayGeometry, selectedAreaId?: string): Draft {
    const selectedArea = areas.find(area => area.id === selectedAreaId) ?? areas[0];
    const revision = { areas, geometry, selectedAreaId: selectedArea?.id ?? null };
    return { ...revision, revision, undoStack: [], redoStack: [], canCoalesce: false };
}

export function getSelectedArea({ areas, selectedAreaId }: Draft): DraftArea | undefined {
    return areas.find(area => area.id === selectedAreaId);
}

/** Selects the edited area. An edit without effect adds no undo entry, and neither does one with `isRepeat`. */
export function editDraft(draft: Draft, edit: AreaEdit, isRepeat = false): Draft {
    const areas = applyEdit(draft.areas, edit);
    // Confirming an automatic name keeps its text, but the name no longer follows the position.
    const endsAutomaticName =
        edit.type === 'rename' && draft.areas.some(area => area.id === edit.areaId && area.hasAutomaticName);
    if (!endsAutomaticName && areSameAreas(areas, draft.areas)) {
        return draft;
    }
    const revision = { areas, geometry: draft.geometry, selectedAreaId: edit.type === 'delete' ? null : edit.areaId };
    const undoStack = isRepeat && draft.canCoalesce ? draft.undoStack : [...draft.undoStack, captureRevision(draft)];
    return { ...revision, revision, undoStack, redoStack: [], canCoalesce: true };
}

export function undoEdit(draft: Draft): Draft {
    const revision = draft.undoStack.at(-1);
    if (revision === undefined) {
        return draft;
    }
    return {
        ...projectRevision(revision, draft.geometry),
        undoStack: draft.undoStack.slice(0, -1),
        redoStack: [...draft.redoStack, captureRevision(draft)],
        canCoalesce: false,
    };
}

export function redoEdit(draft: Draft): Draft {
    const revision = draft.redoStack.at(-1);
    if (revision === undefined) {
        return draft;
    }
    return {
        ...projectRevision(revision, draft.geometry),
        redoStack: draft.redoStack.slice(0, -1),
        undoStack: [...draft.undoStack, captureRevision(draft)],
        canCoalesce: false,
    };
}

/** Keeps the areas over the same physical pixels in `geometry`. */
export function reprojectDraft(draft: Draft, geometry: DisplayGeometry): Draft {
    return { ...draft, ...projectRevision(captureRevision(draft), geometry) };
}
