import { findLimitViolation } from '../domain/areaLimits';
import type { AreaLayout } from '../domain/areaRecovery';
import { type BlockArea, BlockAreaSchema } from '../domain/blockArea';
import { type DisplayGeometry, DisplayGeometrySchema } from '../domain/displayGeometry';
import { type Decoded, decodeList, decodeRecord, readValue, writeValues } from './jsonStorage';

function decodeAreas(json: unknown): Decoded<BlockArea[]> {
    const { value: areas, isDamaged } = decodeList(BlockAreaSchema, json);
    const hasDuplicateIds = new Set(areas.map(area => area.id)).size < areas.length;
    return { value: areas, isDamaged: isDamaged || hasDuplicateIds || findLimitViolation(areas) !== null };
}

export function readAreas(): Promise<Decoded<BlockArea[]> | null> {
    return readValue('areas', decodeAreas);
}

export function readDisplayGeometry(): Promise<Decoded<DisplayGeometry | null> | null> {
    return readValue('displayGeometry', json => decodeRecord(DisplayGeometrySchema, json));
}

export function writeAreaLayout({ areas, displayGeometry }: AreaLayout): Promise<void> {
    return writeValues({ areas, displayGeometry });
}
