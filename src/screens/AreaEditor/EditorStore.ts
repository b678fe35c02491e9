import { ObservableStore } from '../../context/ObservableStore';
import { type Draft, editDraft, getSelectedArea } from '../../domain/editing/draft';
import type { AreaEdit } from '../../domain/editing/draftAreas';
import type { DragTarget } from '../../domain/editing/handles';
import type { Point, Rect } from '../../domain/geometry';

export type ToolbarSection = 'add' | 'adjust';

interface EditorState {
    draft: Draft;
    drag: { target: DragTarget; isStalled: boolean } | null;
    /** In fractions. The only value that changes on a drag frame. */
    dragRect: Rect | null;
    section: ToolbarSection | null;
    /** The long-press menu. `anchor` is in window coordinates. */
    menu: { areaId: string; anchor: Point } | null;
    dialog: { type: 'discard' } | { type: 'rename'; areaId: string } | null;
}

const NO_INTERACTION = { drag: null, dragRect: null, menu: null };

/** The state of one open editor. Its parts subscribe to slices of it, so a drag frame renders one area. */
export class EditorStore extends ObservableStore<EditorState> {
    constructor(draft: Draft) {
        super({ ...NO_INTERACTION, draft, section: null, dialog: null });
    }

    /** Also ends a drag and closes the menu, since both refer to the previous draft. */
    updateDraft(getNextDraft: (draft: Draft) => Draft): void {
        const { draft: previousDraft, section } = this.getState();
        const draft = getNextDraft(previousDraft);
        const hasNothingToAdjust = section === 'adjust' && getSelectedArea(draft) === undefined;
        this.updateState({ ...NO_INTERACTION, draft, section: hasNothingToAdjust ? null : section });
    }

    applyEdit(edit: AreaEdit, isRepeat = false): void {
        this.updateDraft(draft => editDraft(draft, edit, isRepeat));
    }

    selectArea(areaId: string): void {
        const { draft } = this.getState();
        if (draft.selectedAreaId !== areaId) {
            this.updateState({ draft: { ...draft, selectedAreaId: areaId } });
        }
    }

    /** Wraps around at both ends. */
    selectAdjacentArea(direction: -1 | 1): void {
        const { areas, selectedAreaId } = this.getState().draft;
        const area = areas.at((areas.findIndex(({ id }) => id === selectedAreaId) + direction) % areas.length);
        if (area !== undefined) {
            this.selectArea(area.id);
        }
    }

    startDrag(target: DragTarget): void {
        if (target.type !== 'draw') {
            this.selectArea(target.area.id);
        }
        this.updateState({ ...NO_INTERACTION, drag: { target, isStalled: false }, section: null });
    }

    setDragRect(dragRect: Rect): void {
        this.updateState({ dragRect });
    }

    setDragStalled(isStalled: boolean): void {
        const { drag } = this.getState();
        this.updateState({ drag: drag && { ...drag, isStalled } });
    }

    cancelDrag(): void {
        this.updateState({ drag: null, dragRect: null });
    }

    setSection(section: EditorState['section']): void {
        if (section === 'adjust' && getSelectedArea(this.getState().draft) === undefined) {
            this.selectAdjacentArea(1);
        }
        this.updateState({ ...NO_INTERACTION, section });
    }

    setMenu(menu: EditorState['menu']): void {
        this.updateState({ menu });
    }

    setDialog(dialog: EditorState['dialog']): void {
        this.updateState({ ...NO_INTERACTION, dialog });
    }
}
