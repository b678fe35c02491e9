import { constrainRect } from './areaLimits';
import { type DisplayGeometry, getDisplaySize, getUsableRect, isPortrait } from './displayGeometry';
import {
    convertFromFractions,
    convertToFractions,
    createRectFromEdges,
    normalizeRect,
    type Point,
    type Rect,
} from './geometry';

/** A change of resolution alters the aspect ratio by rounding only; a foldable's other panel alters it by far more. */
const ASPECT_RATIO_TOLERANCE = 0.02;

/** Returns height over width in the panel's natural orientation. */
function getNaturalAspectRatio({ widthPx, heightPx, rotation }: DisplayGeometry): number {
    return rotation % 2 === 0 ? heightPx / widthPx : widthPx / heightPx;
}

export function isSamePanel(first: DisplayGeometry, second: DisplayGeometry): boolean {
    return Math.abs(getNaturalAspectRatio(first) / getNaturalAspectRatio(second) - 1) <= ASPECT_RATIO_TOLERANCE;
}

/**
 * Returns the portrait geometry in which areas are shown and edited. `stored` is the geometry of the saved areas.
 * Portrait insets cannot be measured in landscape, so there `stored` is kept, or the landscape insets are reused.
 */
export function selectPortraitGeometry(current: DisplayGeometry, stored: DisplayGeometry | null): DisplayGeometry {
    if (stored !== null && !(isPortrait(current) && isSamePanel(current, stored))) {
        return stored;
    }
    if (isPortrait(current)) {
        return current;
    }
    const rotation = current.rotation % 2 === 1 ? 0 : 1;
    return { ...current, widthPx: current.heightPx, heightPx: current.widthPx, rotation };
}

/**
 * Returns a function from fractions of the usable region of `source` to those of `target`, for the same physical
 * pixel. Both are portrait geometries of one panel. The result may lie outside 0..1.
 */
export function createPointProjection(source: DisplayGeometry, target: DisplayGeometry): (point: Point) => Point {
    const sourceRegion = normalizeRect(getUsableRect(source), getDisplaySize(source));
    const targetRegion = normalizeRect(getUsableRect(target), getDisplaySize(target));
    const isHalfTurn = Math.abs(source.rotation - target.rotation) === 2;
    return point => {
        const { x, y } = convertFromFractions(point, sourceRegion);
        return convertToFractions(isHalfTurn ? { x: 1 - x, y: 1 - y } : { x, y }, targetRegion);
    };
}

export function isSameGeometry(first: DisplayGeometry, second: DisplayGeometry): boolean {
    return (
        (['widthPx', 'heightPx', 'density', 'rotation'] as const).every(key => first[key] === second[key]) &&
        (['top', 'right', 'bottom', 'left'] as const).every(side => first.insets[side] === second.insets[side])
    );
}

/** Returns `rects` over the same physical pixels in `target`, within its usable region and the minimum size. */
export function reprojectRects<Item extends Rect>(
    rects: readonly Item[],
    source: DisplayGeometry,
    target: DisplayGeometry,
): readonly Item[] {
    if (isSameGeometry(source, target)) {
        return rects;
    }
    const projectPoint = createPointProjection(source, target);
    return rects.map(rect => {
        const start = projectPoint(rect);
        const end = projectPoint({ x: rect.x + rect.width, y: rect.y + rect.height });
        const projectedRect = createRectFromEdges(
            Math.min(start.x, end.x),
            Math.min(start.y, end.y),
            Math.max(start.x, end.x),
            Math.max(start.y, end.y),
        );
        return { ...rect, ...constrainRect(projectedRect, getUsableRect(target)) };
    });
}
