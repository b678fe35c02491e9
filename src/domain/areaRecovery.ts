import { exceedsMaxCoverage, getCoverage, MAX_AREA_COUNT } from './areaLimits';
import type { BlockArea } from './blockArea';
import type { DisplayGeometry } from './displayGeometry';
import { reprojectRects } from './reprojection';

/** Areas with the geometry that their fractions refer to. */
export interface AreaLayout {
    areas: readonly BlockArea[];
    displayGeometry: DisplayGeometry;
}

/**
 * Rebuilds a layout from the `readableAreas` of a damaged value and the native `mirror`. The result obeys the
 * limits: excess coverage disables the areas, so that damaged data cannot block the whole screen.
 */
export function recoverAreaLayout(
    readableAreas: readonly BlockArea[],
    displayGeometry: DisplayGeometry,
    mirror: AreaLayout | null,
): AreaLayout {
    const mirroredAreas = mirror === null ? [] : reprojectRects(mirror.areas, mirror.displayGeometry, displayGeometry);
    // The mirror supplies the order; a readable area replaces the mirrored one with the same id.
    const areasById = new Map([...mirroredAreas, ...readableAreas].map(area => [area.id, area]));
    const areas = [...areasById.values()].slice(0, MAX_AREA_COUNT);
    return {
        areas: exceedsMaxCoverage(getCoverage(areas)) ? areas.map(area => ({ ...area, enabled: false })) : areas,
        displayGeometry,
    };
}
