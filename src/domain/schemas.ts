import * as v from 'valibot';
import { EPSILON, type Rect } from './geometry';

export const FractionSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

export const CountSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

/** The ISO pattern alone admits forms that `Date.parse` rejects, such as an offset without minutes. */
export const TimestampSchema = v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.check(text => !Number.isNaN(Date.parse(text))),
);

const SideSchema = v.pipe(FractionSchema, v.gtValue(0));

/** The fields of a rectangle in fractions. Check the object with `isWithinUnitSquare`. */
export const RECT_ENTRIES = { x: FractionSchema, y: FractionSchema, width: SideSchema, height: SideSchema };

export const UNIT_SQUARE_MESSAGE = 'x + width and y + height must not exceed 1';

export function isWithinUnitSquare({ x, y, width, height }: Rect): boolean {
    return x + width <= 1 + EPSILON && y + height <= 1 + EPSILON;
}
