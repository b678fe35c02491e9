export interface Point {
    x: number;
    y: number;
}

export interface Size {
    width: number;
    height: number;
}

/** Stored rectangles are in fractions of the usable region; the functions here work in any one unit. */
export interface Rect extends Point, Size {}

/** Absorbs floating-point error when fractions are compared with a limit. */
export const EPSILON = 1e-6;

export function clampNumber(value: number, minimum: number, maximum: number): number {
    return Math.min(Math.max(value, minimum), maximum);
}

export function getDistance(first: Point, second: Point): number {
    return Math.hypot(first.x - second.x, first.y - second.y);
}

export function getRectArea({ width, height }: Size): number {
    return width * height;
}

export function getRectCenter({ x, y, width, height }: Rect): Point {
    return { x: x + width / 2, y: y + height / 2 };
}

export function isSameRect(first: Rect, second: Rect): boolean {
    return (['x', 'y', 'width', 'height'] as const).every(key => Math.abs(first[key] - second[key]) <= EPSILON);
}

export function createRectFromEdges(left: number, top: number, right: number, bottom: number): Rect {
    return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Converts `rect` from fractions of `size` to the unit of `size`. */
export function scaleRect(rect: Rect, size: Size): Rect {
    return {
        x: rect.x * size.width,
        y: rect.y * size.height,
        width: rect.width * size.width,
        height: rect.height * size.height,
    };
}

/** Converts `rect` from the unit of `size` to fractions of `size`. */
export function normalizeRect(rect: Rect, size: Size): Rect {
    return {
        x: rect.x / size.width,
        y: rect.y / size.height,
        width: rect.width / size.width,
        height: rect.height / size.height,
    };
}

/** Converts `point` from the unit of `size` to fractions of `size`. */
export function normalizePoint({ x, y }: Point, size: Size): Point {
    return { x: x / size.width, y: y / size.height };
}

/** Converts `point` from the coordinates that `region` is given in to fractions of `region`. */
export function convertToFractions({ x, y }: Point, region: Rect): Point {
    return { x: (x - region.x) / region.width, y: (y - region.y) / region.height };
}

/** The inverse of `convertToFractions`. */
export function convertFromFractions({ x, y }: Point, region: Rect): Point {
    return { x: region.x + x * region.width, y: region.y + y * region.height };
}

export function translateRect(rect: Rect, offset: Point): Rect {
    return { ...rect, x: offset.x + rect.x, y: offset.y + rect.y };
}

/** All four edges are inclusive. */
export function containsPoint(rect: Rect, point: Point): boolean {
    return (
        point.x >= rect.x - EPSILON &&
        point.x <= rect.x + rect.width + EPSILON &&
        point.y >= rect.y - EPSILON &&
        point.y <= rect.y + rect.height + EPSILON
    );
}

export function getIntersectionArea(first: Rect, second: Rect): number {
    const width = Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
    const height = Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
    return Math.max(width, 0) * Math.max(height, 0);
}

export function getBoundingRect(first: Rect, second: Rect): Rect {
    return createRectFromEdges(
        Math.min(first.x, second.x),
        Math.min(first.y, second.y),
        Math.max(first.x + first.width, second.x + second.width),
        Math.max(first.y + first.height, second.y + second.height),
    );
}

/** Returns the exact area of the union of `rects`, by summing the covered height of each vertical slab. */
export function getUnionArea(rects: readonly Rect[]): number {
    const slabEdges = rects.flatMap(rect => [rect.x, rect.x + rect.width]).sort((first, second) => first - second);
    const rectsByTop = [...rects].sort((first, second) => first.y - second.y);
    let unionArea = 0;
    let slabLeft = slabEdges[0] ?? 0;
    for (const slabRight of slabEdges) {
        let coveredBottom = -Infinity;
        for (const rect of rectsByTop) {
            const bottom = rect.y + rect.height;
            if (rect.x <= slabLeft && rect.x + rect.width >= slabRight && bottom > coveredBottom) {
                unionArea += (bottom - Math.max(rect.y, coveredBottom)) * (slabRight - slabLeft);
                coveredBottom = bottom;
            }
        }
        slabLeft = slabRight;
    }
    return unionArea;
}
