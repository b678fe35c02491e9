import { clampNumber, getDistance, getIntersectionArea, type Point, type Rect, type Size } from '../geometry';
import type { Obstacle } from './obstacles';

const SEARCH_STEP_DP = 16;

export function clampPosition({ x, y }: Point, size: Size, bounds: Rect): Point {
    return {
        x: clampNumber(x, bounds.x, Math.max(bounds.x + bounds.width - size.width, bounds.x)),
        y: clampNumber(y, bounds.y, Math.max(bounds.y + bounds.height - size.height, bounds.y)),
    };
}

/**
 * Returns the top left corner, near `preferred`, at which a panel of `size` in `bounds` covers least of `obstacles`.
 */
export function findClearPosition(preferred: Point, size: Size, bounds: Rect, obstacles: readonly Obstacle[]): Point {
    const start = clampPosition(preferred, size, bounds);
    const remainingWidth = bounds.width - size.width;
    const candidates = [start];
    for (const x of new Set([start.x, bounds.x, bounds.x + remainingWidth / 2, bounds.x + remainingWidth])) {
        for (let offset = 0; offset < bounds.height - size.height + SEARCH_STEP_DP; offset += SEARCH_STEP_DP) {
            candidates.push(clampPosition({ x, y: bounds.y + offset }, size, bounds));
        }
    }
    let best = { position: start, cost: Infinity };
    for (const position of candidates) {
        const panelRect = { ...size, ...position };
        let cost = getDistance(position, start);
        for (const { rect, weight } of obstacles) {
            if (cost >= best.cost) {
                break;
            }
            cost += weight * getIntersectionArea(panelRect, rect);
        }
        if (cost < best.cost) {
            best = { position, cost };
        }
    }
    return best.position;
}
