import { type Rect, scaleRect, type Size } from './geometry';

/** A rectangle is a strip when one side is at least this long and the other at most this short, in fractions. */
const MIN_STRIP_LENGTH = 0.5;
const MAX_STRIP_THICKNESS = 0.3;
const MAX_EDGE_DISTANCE = 0.04;

type Triple<Item> = readonly [Item, Item, Item];

const CELL_NAMES: Triple<Triple<string>> = [
    ['Top left', 'Top center', 'Top right'],
    ['Middle left', 'Center', 'Middle right'],
    ['Bottom left', 'Bottom center', 'Bottom right'],
];

/** Selects the item for the third of 0..1 that holds the interval's center. */
function selectByThird<Item>(start: number, length: number, [first, second, third]: Triple<Item>): Item {
    const center = start + length / 2;
    if (center < 1 / 3) {
        return first;
    }
    return center > 2 / 3 ? third : second;
}

function isAtEdge(start: number, length: number): boolean {
    return start <= MAX_EDGE_DISTANCE || start + length >= 1 - MAX_EDGE_DISTANCE;
}

/** Names `rect` (fractions) by where it lies, such as "Right edge" or "Bottom left". */
export function getPositionName({ x, y, width, height }: Rect): string {
    if (height >= MIN_STRIP_LENGTH && width <= MAX_STRIP_THICKNESS) {
        return `${selectByThird(x, width, ['Left', 'Middle', 'Right'])} ${isAtEdge(x, width) ? 'edge' : 'column'}`;
    }
    if (width >= MIN_STRIP_LENGTH && height <= MAX_STRIP_THICKNESS) {
        return `${selectByThird(y, height, ['Top', 'Middle', 'Bottom'])} ${isAtEdge(y, height) ? 'edge' : 'row'}`;
    }
    return selectByThird(x, width, selectByThird(y, height, CELL_NAMES));
}

/** Returns the position name of `rect`, numbered when one of `existingAreas` already has it. */
export function getDefaultAreaName(rect: Rect, existingAreas: readonly { name: string }[]): string {
    const positionName = getPositionName(rect);
    const existingNames = new Set(existingAreas.map(area => area.name));
    let name = positionName;
    for (let suffix = 2; existingNames.has(name); suffix++) {
        name = `${positionName} ${suffix}`;
    }
    return name;
}

/** Returns text for screen readers, such as "Right edge, 44 by 610". `usableSize` is in dp. */
export function describeRect(rect: Rect, usableSize: Size): string {
    const { width, height } = scaleRect(rect, usableSize);
    return `${getPositionName(rect)}, ${Math.round(width)} by ${Math.round(height)}`;
}
