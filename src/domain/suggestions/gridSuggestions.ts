import { constrainRect } from '../areaLimits';
import {
    createRectFromEdges,
    EPSILON,
    getBoundingRect,
    getIntersectionArea,
    getRectArea,
    type Size,
} from '../geometry';
import type { Contact } from './contacts';
import { compareTouchCounts } from './pointCoverage';
import { MAX_SUGGESTION_COUNT, type SuggestedRect } from './suggestionTypes';

const COLUMN_COUNT = 20;
const ROW_COUNT = 40;
const MIN_CELL_DOWN_COUNT = 2;
/** Per side, as a fraction of the usable region. */
const PADDING = 0.05;

interface Cell {
    column: number;
    row: number;
    downCount: number;
}

function getCellIndex(column: number, row: number): number {
    return row * COLUMN_COUNT + column;
}

/** Returns the cells with at least MIN_CELL_DOWN_COUNT downs, by cell index. */
function findQualifyingCells(contacts: readonly Contact[]): Map<number, Cell> {
    const downCounts = new Uint32Array(COLUMN_COUNT * ROW_COUNT);
    for (const { start } of contacts) {
        if (start.action === 'down') {
            const column = Math.min(Math.floor(start.x * COLUMN_COUNT), COLUMN_COUNT - 1);
            const row = Math.min(Math.floor(start.y * ROW_COUNT), ROW_COUNT - 1);
            const index = getCellIndex(column, row);
            downCounts[index] = (downCounts[index] ?? 0) + 1;
        }
    }
    const cells = new Map<number, Cell>();
    downCounts.forEach((downCount, index) => {
        if (downCount >= MIN_CELL_DOWN_COUNT) {
            cells.set(index, { column: index % COLUMN_COUNT, row: Math.floor(index / COLUMN_COUNT), downCount });
        }
    });
    return cells;
}

/** Removes from `cells` and returns those connected to `firstCell` across sides and corners. */
function extractConnectedCells(cells: Map<number, Cell>, firstCell: Cell): Cell[] {
    const connectedCells = [firstCell];
    cells.delete(getCellIndex(firstCell.column, firstCell.row));
    for (const cell of connectedCells) {
        for (let row = cell.row - 1; row <= cell.row + 1; row++) {
            for (let column = cell.column - 1; column <= cell.column + 1; column++) {
                const neighbor = cells.get(getCellIndex(column, row));
                // The index of a column outside the grid belongs to a cell of the adjacent row.
                if (neighbor?.column === column) {
                    cells.delete(getCellIndex(column, row));
                    connectedCells.push(neighbor);
                }
            }
        }
    }
    return connectedCells;
}

function createPaddedRect(cells: readonly Cell[], usableSize: Size): SuggestedRect {
    const columns = cells.map(cell => cell.column);
    const rows = cells.map(cell => cell.row);
    const paddedRect = createRectFromEdges(
        Math.min(...columns) / COLUMN_COUNT - PADDING,
        Math.min(...rows) / ROW_COUNT - PADDING,
        (Math.max(...columns) + 1) / COLUMN_COUNT + PADDING,
        (Math.max(...rows) + 1) / ROW_COUNT + PADDING,
    );
    return {
        ...constrainRect(paddedRect, usableSize),
        touchCount: cells.reduce((total, cell) => total + cell.downCount, 0),
    };
}

function canMergeRects(first: SuggestedRect, second: SuggestedRect): boolean {
    return (
        getIntersectionArea(first, second) > EPSILON &&
        getRectArea(getBoundingRect(first, second)) <= getRectArea(first) + getRectArea(second) + EPSILON
    );
}

/** Adds `rect` to `rects`, repeating the merge for as long as the grown rectangle qualifies for another. */
function insertMergedRect(rects: SuggestedRect[], rect: SuggestedRect): SuggestedRect[] {
    const mergeableRect = rects.find(candidate => canMergeRects(candidate, rect));
    if (!mergeableRect) {
        return [...rects, rect];
    }
    return insertMergedRect(
        rects.filter(candidate => candidate !== mergeableRect),
        { ...getBoundingRect(mergeableRect, rect), touchCount: mergeableRect.touchCount + rect.touchCount },
    );
}

/** `touchCount` is the number of downs in a rectangle's qualifying cells. The list may exceed MAX_COVERAGE. */
export function computeGridSuggestions(contacts: readonly Contact[], usableSize: Size): SuggestedRect[] {
    const cells = findQualifyingCells(contacts);
    const rects: SuggestedRect[] = [];
    for (const cell of cells.values()) {
        rects.push(createPaddedRect(extractConnectedCells(cells, cell), usableSize));
    }
    return rects.reduce(insertMergedRect, []).sort(compareTouchCounts).slice(0, MAX_SUGGESTION_COUNT);
}
