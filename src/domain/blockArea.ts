import * as v from 'valibot';
import { EPSILON, type Rect } from './geometry';
import { FractionSchema, TimestampSchema } from './schemas';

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
        x: FractionSchema,
        y: FractionSchema,
        width: v.pipe(FractionSchema, v.gtValue(0)),
        height: v.pipe(FractionSchema, v.gtValue(0)),
        enabled: v.boolean(),
        source: v.picklist(['manual', 'detected']),
        createdAt: TimestampSchema,
        updatedAt: TimestampSchema,
    }),
    v.check(
        area => area.x + area.width <= 1 + EPSILON && area.y + area.height <= 1 + EPSILON,
        'x + width and y + height must not exceed 1',
    ),
);

export type BlockArea = v.InferOutput<typeof BlockAreaSchema>;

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
