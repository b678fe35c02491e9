import { appendWithinCoverage, MAX_AREA_COUNT } from '../areaLimits';
import { getDefaultAreaName } from '../areaNames';
import { type BlockArea, createBlockArea } from '../blockArea';
import { createId } from '../createId';
import { CodedError } from '../errors';
import { getBoundingRect, type Rect } from '../geometry';

/**
 * Returns one new area for each of `rects`, in order, for as many as fit beside `existingAreas`. An area that would
 * exceed the coverage limit is disabled. Throws TOO_MANY_AREAS when none fits.
 */
export function createDetectedAreas(
    rects: readonly Rect[],
    existingAreas: readonly BlockArea[],
    now: Date,
): BlockArea[] {
    const freeSlotCount = MAX_AREA_COUNT - existingAreas.length;
    if (freeSlotCount <= 0) {
        throw new CodedError('TOO_MANY_AREAS', `existingAreas already has ${existingAreas.length} areas`);
    }
    let areas = existingAreas;
    for (const rect of rects.slice(0, freeSlotCount)) {
        const name = getDefaultAreaName(rect, areas);
        const area = createBlockArea(rect, { id: createId(), name, source: 'detected' }, now);
        areas = appendWithinCoverage(areas, area);
    }
    return areas.slice(existingAreas.length);
}

export function extendArea(area: BlockArea, rect: Rect, now: Date): BlockArea {
    const { x, y, width, height } = getBoundingRect(area, rect);
    // An edge may exceed 1 by a rounding error, but a side may not.
    return { ...area, x, y, width: Math.min(width, 1), height: Math.min(height, 1), updatedAt: now.toISOString() };
}
