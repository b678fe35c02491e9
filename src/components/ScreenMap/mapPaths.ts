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

/**
 * Returns a path with a dot, drawn by its round line caps, for each cell of `cellSize` that holds at least
 * `minTouchCount` of `touches`. `touches` are fractions of `usableRect`.
 */
export function createDotPath(
    touches: readonly Point[],
    usableRect: Rect,
    cellSize: number,
    minTouchCount: number,
): string {
    const columnCount = Math.ceil(usableRect.width / cellSize) + 1;
    const touchCountsByCell = new Map<number, number>();
    let path = '';
    for (const touch of touches) {
        const x = touch.x * usableRect.width;
        const y = touch.y * usableRect.height;
        const cellIndex = Math.floor(y / cellSize) * columnCount + Math.floor(x / cellSize);
        const touchCount = (touchCountsByCell.get(cellIndex) ?? 0) + 1;
        touchCountsByCell.set(cellIndex, touchCount);
        if (touchCount === minTouchCount) {
            path += `M${Math.round((usableRect.x + x) * 10) / 10} ${Math.round((usableRect.y + y) * 10) / 10}h.1`;
        }
    }
    return path;
}
