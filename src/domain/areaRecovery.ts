import { appendWithinCoverage, constrainRect, hasMinimumSize, MAX_AREA_COUNT } from './areaLimits';
import type { AreaLayout, BlockArea } from './blockArea';
import { type DisplayGeometry, getUsableRect } from './displayGeometry';
import { reprojectRects } from './reprojection';

/**
 * Rebuilds a layout from the `readableAreas` of a damaged value and the native `mirror`. A mirrored area replaces the
 * readable one with its id, whose damage may have passed validation. The result obeys the size, count and coverage
 * limits, so that damaged data cannot block the whole screen.
 */
export function recoverAreaLayout(
    readableAreas: readonly BlockArea[],
    displayGeometry: DisplayGeometry,
    mirror: AreaLayout | null,
): AreaLayout {
    const usableSize = getUsableRect(displayGeometry);
    const mirroredAreas = mirror === null ? [] : reprojectRects(mirror.areas, mirror.displayGeometry, displayGeometry);
    const unmirroredAreas = readableAreas.filter(area => !mirroredAreas.some(({ id }) => id === area.id));
    const areas = [...mirroredAreas, ...unmirroredAreas]
        .slice(0, MAX_AREA_COUNT)
        .map(area => (hasMinimumSize(area, usableSize) ? area : { ...area, ...constrainRect(area, usableSize) }))
        .reduce(appendWithinCoverage, []);
    return { areas, displayGeometry };
}
