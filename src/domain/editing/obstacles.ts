import { getBoundingRect, type Point, type Rect, scaleRect, translateRect } from '../geometry';
import { getHandleCenter, getHandleFrame, HANDLES } from './handles';
import { getLabelPlacement, HANDLE_CLEARANCE_DP, LABEL_HEIGHT_DP } from './labelPlacement';

/** Covering 1 dp² of `rect` costs as much as moving `weight` dp from the preferred position. */
export interface Obstacle {
    rect: Rect;
    weight: number;
}

const AREA_WEIGHT = 2;
const HANDLE_FRAME_WEIGHT = 0.5;
/** Where the toolbar must overlap an area, as on a small screen, this weight puts it between the handles. */
const HANDLE = { weight: 12, sideDp: 24 };
const LABEL = { weight: 0.5, widthDp: 168 };
const TOUCH_CELL = { weight: 4, sideDp: 24 };

function inflateRect({ x, y, width, height }: Rect, margin: number): Rect {
    return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/**
 * Returns each area, its handle frame and its label, whether or not it is selected. `areas` are fractions of `region`.
 */
export function createAreaObstacles(areas: readonly Rect[], region: Rect): Obstacle[] {
    const obstacles = areas.flatMap(area => {
        const rect = scaleRect(area, region);
        const bounds = getBoundingRect(rect, getHandleFrame(rect, region));
        const { top, isRightAligned } = getLabelPlacement(bounds, region, HANDLE_CLEARANCE_DP);
        const labelX = isRightAligned ? bounds.x + bounds.width - LABEL.widthDp : bounds.x;
        return [
            { rect, weight: AREA_WEIGHT },
            { rect: inflateRect(bounds, HANDLE_CLEARANCE_DP), weight: HANDLE_FRAME_WEIGHT },
            { rect: { x: labelX, y: top, width: LABEL.widthDp, height: LABEL_HEIGHT_DP }, weight: LABEL.weight },
        ];
    });
    return obstacles.map(({ rect, weight }) => ({ rect: translateRect(rect, region), weight }));
}

/** Returns a square around each handle of each area. `areas` are fractions of `region`. */
export function createHandleObstacles(areas: readonly Rect[], region: Rect): Obstacle[] {
    const { weight, sideDp } = HANDLE;
    return areas.flatMap(area => {
        const frame = translateRect(getHandleFrame(scaleRect(area, region), region), region);
        return HANDLES.map(handle => {
            const center = getHandleCenter(frame, handle);
            return { rect: inflateRect({ ...center, width: 0, height: 0 }, sideDp / 2), weight };
        });
    });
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
