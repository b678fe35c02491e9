import { clampNumber, getIntersectionArea, type Point, type Rect, scaleRect, type Size } from '../geometry';
import { getDistance } from './handles';

/** Covering 1 dp² of `rect` costs as much as moving `weight` dp from the preferred position. */
export interface Obstacle {
    rect: Rect;
    weight: number;
}

const AREA_WEIGHT = 2;
/** The margin holds an area's handles and its label. */
const AREA_MARGIN = { weight: 0.1, horizontalDp: 16, verticalDp: 44 };
const TOUCH_CELL = { weight: 8, sideDp: 16 };
const SEARCH_STEP_DP = 16;

/** `areas` are fractions of `region`. */
export function createAreaObstacles(areas: readonly Rect[], region: Rect): Obstacle[] {
    const { weight, horizontalDp, verticalDp } = AREA_MARGIN;
    return areas.flatMap(area => {
        const { x, y, width, height } = scaleRect(area, region);
        const rect = { x: region.x + x, y: region.y + y, width, height };
        const marginRect = {
            x: rect.x - horizontalDp,
            y: rect.y - verticalDp,
            width: width + 2 * horizontalDp,
            height: height + 2 * verticalDp,
        };
        return [
            { rect, weight: AREA_WEIGHT },
            { rect: marginRect, weight },
        ];
    });
}

/** Returns one obstacle for each grid cell that holds any of `touches`, which are fractions of `region`. */
export function createTouchObstacles(touches: readonly Point[], region: Rect): Obstacle[] {
    const { weight, sideDp } = TOUCH_CELL;
    const obstaclesByCell = new Map<string, Obstacle>();
    for (const touch of touches) {
        const x = region.x + Math.floor((touch.x * region.width) / sideDp) * sideDp;
        const y = region.y + Math.floor((touch.y * region.height) / sideDp) * sideDp;
        obstaclesByCell.set(`${x},${y}`, { rect: { x, y, width: sideDp, height: sideDp }, weight });
    }
    return [...obstaclesByCell.values()];
}

export function clampPosition({ x, y }: Point, size: Size, bounds: Rect): Point {
    return {
        x: clampNumber(x, bounds.x, Math.max(bounds.x + bounds.width - size.width, bounds.x)),
        y: clampNumber(y, bounds.y, Math.max(bounds.y + bounds.height - size.height, bounds.y)),
    };
}

/** Returns the top left corner, near `preferred`, at which a panel of `size` in `bounds` covers least of `obstacles`. */
export function findClearPosition(preferred: Point, size: Size, bounds: Rect, obstacles: readonly Obstacle[]): Point {
    const start = clampPosition(preferred, size, bounds);
    const spareWidth = bounds.width - size.width;
    const candidates = [start];
    for (const x of [start.x, bounds.x, bounds.x + spareWidth / 2, bounds.x + spareWidth]) {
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
