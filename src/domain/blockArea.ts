import * as v from 'valibot';
import type { DisplayGeometry } from './displayGeometry';
import type { Rect } from './geometry';
import { isWithinUnitSquare, RECT_ENTRIES, TimestampSchema, UNIT_SQUARE_MESSAGE } from './schemas';

export const MAX_AREA_NAME_LENGTH = 30;

/** The length is in code points, so an emoji counts once. */
export const AreaNameSchema = v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('Enter a name.'),
    v.check(name => [...name].length <= MAX_AREA_NAME_LENGTH, `Use ${MAX_AREA_NAME_LENGTH} characters or fewer.`),
);

export const BlockAreaSchema = v.pipe(
    v.object({
        id: v.pipe(v.string(), v.nonEmpty()),
        name: AreaNameSchema,
        ...RECT_ENTRIES,
        enabled: v.boolean(),
        source: v.picklist(['manual', 'detected']),
        createdAt: TimestampSchema,
        updatedAt: TimestampSchema,
    }),
    v.check(area => isWithinUnitSquare(area), UNIT_SQUARE_MESSAGE),
);

export type BlockArea = v.InferOutput<typeof BlockAreaSchema>;

/** Areas with the geometry that their fractions refer to. */
export interface AreaLayout {
    areas: readonly BlockArea[];
    displayGeometry: DisplayGeometry;
}

export function createBlockArea(
    { x, y, width, height }: Rect,
    { id, name, source }: Pick<BlockArea, 'id' | 'name' | 'source'>,
    now: Date,
): BlockArea {
    const timestamp = now.toISOString();
    return { id, name, x, y, width, height, enabled: true, source, createdAt: timestamp, updatedAt: timestamp };
}

export function getEnabledAreas(areas: readonly BlockArea[]): BlockArea[] {
    return areas.filter(area => area.enabled);
}
