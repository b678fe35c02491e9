import {
    clampNumber,
    getBoundingRect,
    getIntersectionArea,
    type Point,
    type Rect,
    scaleRect,
    type Size,
} from '../geometry';
import { getDistance, getHandleFrame } from './handles';
import { getLabelPlacement, HANDLE_CLEARANCE_DP, LABEL_HEIGHT_DP } from './labelPlacement';

/** Covering 1 dp² of `rect` costs as much as moving `weight` dp from the preferred position. */
export interface Obstacle {
    rect: Rect;
    weight: number;
}

const AREA_WEIGHT = 2;
const HANDLE_WEIGHT = 0.5;
const LABEL = { weight: 0.5, widthDp: 168 };
const TOUCH_CELL = { weight: 4, sideDp: 24 };
const SEARCH_STEP_DP = 16;

function inflateRect({ x, y, width, height }: Rect, margin: number): Rect {
    return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** Returns each area, its handles and its label, whether or not it is selected. `areas` are fractions of `region`. */
export function createAreaObstacles(areas: readonly Rect[], region: Rect): Obstacle[] {
    const obstacles = areas.flatMap(area => {
        const rect = scaleRect(area, region);
        const bounds = getBoundingRect(rect, getHandleFrame(rect, region));
        const { top, isRightAligned } = getLabelPlacement(bounds, region, HANDLE_CLEARANCE_DP);
        const labelX = isRightAligned ? bounds.x + bounds.width - LABEL.widthDp : bounds.x;
        return [
            { rect, weight: AREA_WEIGHT },
            { rect: inflateRect(bounds, HANDLE_CLEARANCE_DP), weight: HANDLE_WEIGHT },
            { rect: { x: labelX, y: top, width: LABEL.widthDp, height: LABEL_HEIGHT_DP }, weight: LABEL.weight },
        ];
    });
    return obstacles.map(({ rect, weight }) => ({
        rect: { ...rect, x: region.x + rect.x, y: region.y + rect.y },
        weight,
    }));
}

/** Covers the grid cells that hold any of `touches`, which are fractions of `region`. Neighbors in a row are joined. */
export function createTouchObstacles(touches: readonly Point[], region: Rect): Obstacle[] {
    const { weight, sideDp } = TOUCH_CELL;
    // The last column is always empty, so consecutive cell indexes are in one row.
    const columnCount = Math.floor(region.width / sideDp) + 2;
    const cellIndexes = new Set<number>();
    for (const { x, y } of touches) {
        cellIndexes.add(
            Math.floor((y * region.height) / sideDp) * columnCount + Math.floor((x * region.width) / sideDp),
        );
    }
    return [...cellIndexes]
        .filter(index => !cellIndexes.has(index - 1))
        .map(firstIndex => {
            let cellCount = 1;
            while (cellIndexes.has(firstIndex + cellCount)) {
                cellCount++;
            }
            const x = region.x + (firstIndex % columnCount) * sideDp;
            const y = region.y + Math.floor(firstIndex / columnCount) * sideDp;
            return { rect: { x, y, width: cellCount * sideDp, height: sideDp }, weight };
        });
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
    for (const x of new Set([start.x, bounds.x, bounds.x + spareWidth / 2, bounds.x + spareWidth])) {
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
