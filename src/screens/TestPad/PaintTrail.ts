import { getDistance, type Point } from '../../domain/geometry';

/** Each cell is painted once, which bounds the paths however long the ghost touches go on. */
const CELL_SIZE_DP = 8;
/** A longer jump may have crossed a dead patch, which must stay blank. */
const MAX_SEGMENT_LENGTH_DP = 48;
/** Only the last path changes, so a stroke costs the same on an empty and on a full pad. */
const MAX_PATH_LENGTH = 2000;

/** Turns pointer positions in dp into SVG paths. */
export class PaintTrail {
    paths: readonly string[] = [];
    private readonly paintedCells = new Set<string>();

    /** Paints from `start` to `end`; pass the same point twice for a dot. */
    paintSegment(start: Point, end: Point): void {
        const cell = `${Math.floor(end.x / CELL_SIZE_DP)},${Math.floor(end.y / CELL_SIZE_DP)}`;
        if (this.paintedCells.has(cell)) {
            return;
        }
        this.paintedCells.add(cell);
        const origin = getDistance(start, end) > MAX_SEGMENT_LENGTH_DP ? end : start;
        const segment = `M${Math.round(origin.x)} ${Math.round(origin.y)}L${Math.round(end.x)} ${Math.round(end.y)}h.1`;
        const lastPath = this.paths.at(-1);
        this.paths =
            lastPath === undefined || lastPath.length > MAX_PATH_LENGTH
                ? [...this.paths, segment]
                : [...this.paths.slice(0, -1), lastPath + segment];
    }
}
