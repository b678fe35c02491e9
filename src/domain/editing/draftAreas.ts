import { MAX_AREA_COUNT } from '../areaLimits';
import { getDefaultAreaName, getPositionName } from '../areaNames';
import { type BlockArea, createBlockArea } from '../blockArea';
import { isSameRect, type Rect } from '../geometry';

export interface DraftArea extends BlockArea {
    /** The name follows the position. Holds from creation until a rename or a save. */
    hasAutomaticName?: boolean;
}

/** Each `rect` is in fractions of the usable region and within the size limits. */
export type AreaEdit = { areaId: string } & (
    | { type: 'add'; rect: Rect; now: Date }
    | { type: 'setRect'; rect: Rect }
    | { type: 'rename'; name: string }
    | { type: 'toggleEnabled' }
    | { type: 'delete' }
);

export function canAddArea(areas: readonly BlockArea[]): boolean {
    return areas.length < MAX_AREA_COUNT;
}

/** Returns the name that `area`, one of `areas`, has when it lies at `rect`. */
export function getAreaNameAt(area: DraftArea, rect: Rect, areas: readonly DraftArea[]): string {
    if (!area.hasAutomaticName || getPositionName(rect) === getPositionName(area)) {
        return area.name;
    }
    const otherAreas = areas.filter(({ id }) => id !== area.id);
    return getDefaultAreaName(rect, otherAreas);
}

/** Areas that `edit` does not affect keep their identity. */
export function applyEdit(areas: readonly DraftArea[], edit: AreaEdit): readonly DraftArea[] {
    function patchArea(getPatch: (area: DraftArea) => Partial<DraftArea>): DraftArea[] {
        return areas.map(area => (area.id === edit.areaId ? { ...area, ...getPatch(area) } : area));
    }

    switch (edit.type) {
        case 'add': {
            const name = getDefaultAreaName(edit.rect, areas);
            const area = createBlockArea(edit.rect, { id: edit.areaId, name, source: 'manual' }, edit.now);
            return canAddArea(areas) ? [...areas, { ...area, hasAutomaticName: true }] : areas;
        }
        case 'setRect':
            return patchArea(area => ({ ...edit.rect, name: getAreaNameAt(area, edit.rect, areas) }));
        case 'rename':
            return patchArea(() => ({ name: edit.name, hasAutomaticName: false }));
        case 'toggleEnabled':
            return patchArea(area => ({ enabled: !area.enabled }));
        case 'delete':
            return areas.filter(area => area.id !== edit.areaId);
    }
}

/** Ignores the timestamps. */
function includesSameArea(areas: readonly BlockArea[], area: BlockArea): boolean {
    return areas.some(
        other =>
            other.id === area.id &&
            other.name === area.name &&
            other.enabled === area.enabled &&
            isSameRect(other, area),
    );
}

export function areSameAreas(first: readonly BlockArea[], second: readonly BlockArea[]): boolean {
    return first.length === second.length && first.every(area => includesSameArea(second, area));
}

/** Sets `updatedAt` to `now` on the areas that differ from `savedAreas`. */
export function stampChangedAreas(
    areas: readonly BlockArea[],
    savedAreas: readonly BlockArea[],
    now: Date,
): BlockArea[] {
    return areas.map(area => (includesSameArea(savedAreas, area) ? area : { ...area, updatedAt: now.toISOString() }));
}
