import type { Point, Rect, Size } from '../../domain/geometry';

/** Returns diagonal lines that fill `strip`, each cut to its bounds. */
function createStripHatch({ x, y, width, height }: Rect, spacing: number): string {
    let path = '';
    for (let offset = spacing / 2; width > 0 && height > 0 && offset < width + height; offset += spacing) {
        const startX = Math.max(offset - height, 0);
        const endX = Math.min(offset, width);
        path += `M${x + startX} ${y + offset - startX}L${x + endX} ${y + offset - endX}`;
    }
    return path;
}

/** Returns a path that hatches everything in `mapSize` outside `usableRect`. */
export function createHatchPath(mapSize: Size, usableRect: Rect, spacing: number): string {
    const usableRight = usableRect.x + usableRect.width;
    const usableBottom = usableRect.y + usableRect.height;
    return [
        { x: 0, y: 0, width: mapSize.width, height: usableRect.y },
        { x: 0, y: usableBottom, width: mapSize.width, height: mapSize.height - usableBottom },
        { ...usableRect, x: 0, width: usableRect.x },
        { ...usableRect, x: usableRight, width: mapSize.width - usableRight },
    ]
        .filter(strip => Math.min(strip.width, strip.height) >= 1)
        .map(strip => createStripHatch(strip, spacing))
        .join('');
}

/** Returns horizontal lines `spacing` apart; a dash pattern turns them into a grid of dots. */
export function createGridPath(usableRect: Rect, spacing: number): string {
    let path = '';
    for (let offset = spacing; offset < usableRect.height; offset += spacing) {
        path += `M${usableRect.x + spacing / 2} ${usableRect.y + offset}h${usableRect.width - spacing / 2}`;
    }
    return path;
}

/** A point that stands for `weight` touches. */
interface WeightedPoint extends Point {
    weight?: number;
}

/**
 * Merges `points` (fractions of `size`) into one point per square cell of `cellSize`. Each result keeps the position
 * of its cell's first point, so that no grid pattern shows, and has the summed weight.
 */
export function mergePoints(points: readonly WeightedPoint[], size: Size, cellSize: number): Required<WeightedPoint>[] {
    const columnCount = size.width / cellSize;
    const rowCount = size.height / cellSize;
    const rowStride = Math.ceil(columnCount) + 1;
    const pointsByCell = new Map<number, Required<WeightedPoint>>();
    for (const { x, y, weight = 1 } of points) {
        const cellIndex = Math.floor(y * rowCount) * rowStride + Math.floor(x * columnCount);
        const mergedPoint = pointsByCell.get(cellIndex);
        if (mergedPoint === undefined) {
            pointsByCell.set(cellIndex, { x, y, weight });
        } else {
            mergedPoint.weight += weight;
        }
    }
    return [...pointsByCell.values()];
}

/** Returns a path with a dot, drawn by its round line caps, at each of `points` (fractions of `usableRect`). */
export function createDotPath(points: readonly Point[], { x, y, width, height }: Rect): string {
    return points
        .map(point => `M${Math.round((x + point.x * width) * 2) / 2} ${Math.round((y + point.y * height) * 2) / 2}h.1`)
        .join('');
}
