import { findLimitViolation, hasMinimumSize } from '../domain/areaLimits';
import { type AreaLayout, type BlockArea, BlockAreaSchema } from '../domain/blockArea';
import { type DisplayGeometry, DisplayGeometrySchema, getUsableRect } from '../domain/displayGeometry';
import { type Decoded, decodeRecord, decodeUniqueList, readValue, writeValues } from './jsonStorage';

/** The minimum size is checked only with the `geometry` that the fractions refer to. */
export function readAreas(geometry: DisplayGeometry | null): Promise<Decoded<BlockArea[]> | null> {
    return readValue('areas', json => {
        const { value: areas, isDamaged } = decodeUniqueList(BlockAreaSchema, json);
        const isUndersized = geometry !== null && areas.some(area => !hasMinimumSize(area, getUsableRect(geometry)));
        return { value: areas, isDamaged: isDamaged || isUndersized || findLimitViolation(areas) !== null };
    });
}

export function readDisplayGeometry(): Promise<Decoded<DisplayGeometry | null> | null> {
    return readValue('displayGeometry', json => decodeRecord(DisplayGeometrySchema, json));
}

export function writeAreaLayout({ areas, displayGeometry }: AreaLayout): Promise<void> {
    return writeValues({ areas, displayGeometry });
}
