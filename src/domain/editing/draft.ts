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
    // Confirming an automatic name keeps its text but fixes it.
    const fixesName =
        edit.type === 'rename' && draft.areas.some(area => area.id === edit.areaId && area.hasAutomaticName);
    if (!fixesName && areSameAreas(areas, draft.areas)) {
        return draft;
    }
    const revision = { areas, geometry: draft.geometry, selectedAreaId: edit.type === 'delete' ? null : edit.areaId };
    const undoStack = isRepeat && draft.canCoalesce ? draft.undoStack : [...draft.undoStack, captureRevision(draft)];
    return { ...revision, revision, undoStack, redoStack: [], canCoalesce: true };
}

/** Makes the last revision of the `source` stack current and pushes the current one on the other stack. */
function restoreRevision(draft: Draft, source: 'undoStack' | 'redoStack'): Draft {
    const destination = source === 'undoStack' ? 'redoStack' : 'undoStack';
    const revision = draft[source].at(-1);
    if (revision === undefined) {
        return draft;
    }
    return {
        ...draft,
        ...projectRevision(revision, draft.geometry),
        [source]: draft[source].slice(0, -1),
        [destination]: [...draft[destination], captureRevision(draft)],
        canCoalesce: false,
    };
}

export function undoEdit(draft: Draft): Draft {
    return restoreRevision(draft, 'undoStack');
}

export function redoEdit(draft: Draft): Draft {
    return restoreRevision(draft, 'redoStack');
}

/** Keeps the areas over the same physical pixels in `geometry`. */
export function reprojectDraft(draft: Draft, geometry: DisplayGeometry): Draft {
    return { ...draft, ...projectRevision(captureRevision(draft), geometry) };
}
