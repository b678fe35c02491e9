import * as v from 'valibot';
import type { Rect, Size } from './geometry';
import { CountSchema } from './schemas';

export const DisplayGeometrySchema = v.pipe(
    v.object({
        widthPx: CountSchema,
        heightPx: CountSchema,
        /** Pixels per dp. */
        density: v.pipe(v.number(), v.gtValue(0)),
        /** Android's `Surface.ROTATION_*`: quarter turns from the panel's natural orientation. */
        rotation: v.picklist([0, 1, 2, 3]),
        /** System bars and cutout in pixels, whether or not the bars are visible. */
        insets: v.object({
            top: CountSchema,
            right: CountSchema,
            bottom: CountSchema,
            left: CountSchema,
        }),
    }),
    v.check(
        ({ widthPx, heightPx, insets }) =>
            insets.left + insets.right < widthPx && insets.top + insets.bottom < heightPx,
        'insets must leave a usable region within widthPx and heightPx',
    ),
);

export type DisplayGeometry = v.InferOutput<typeof DisplayGeometrySchema>;

/** Returns the whole display in dp. */
export function getDisplaySize({ widthPx, heightPx, density }: DisplayGeometry): Size {
    return { width: widthPx / density, height: heightPx / density };
}

/** Returns the display minus the bars and cutout, in dp from the display's top left corner. */
export function getUsableRect({ widthPx, heightPx, density, insets }: DisplayGeometry): Rect {
    return {
        x: insets.left / density,
        y: insets.top / density,
        width: (widthPx - insets.left - insets.right) / density,
        height: (heightPx - insets.top - insets.bottom) / density,
    };
}

export function isPortrait({ widthPx, heightPx }: DisplayGeometry): boolean {
    return heightPx >= widthPx;
}
