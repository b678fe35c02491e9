import { type Rect, scaleRect, type Size } from './geometry';

/** The limits of a strip, in fractions. They differ by direction because a phone is about twice as tall as wide. */
const COLUMN_LIMITS = { minHeight: 0.35, maxWidth: 0.3 };
const ROW_LIMITS = { minWidth: 0.5, maxHeight: 0.16 };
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
    if (height >= COLUMN_LIMITS.minHeight && width <= COLUMN_LIMITS.maxWidth) {
        return `${selectByThird(x, width, ['Left', 'Middle', 'Right'])} ${isAtEdge(x, width) ? 'edge' : 'column'}`;
    }
    if (width >= ROW_LIMITS.minWidth && height <= ROW_LIMITS.maxHeight) {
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
