import { createRandom } from '../../benchmarks/suggestions/random';
import { containsPoint, normalizePoint, type Point, type Rect } from '../../src/domain/geometry';
import type { InputSample } from '../../src/domain/suggestions/computeSuggestions';

/** A grid cell is 18 x 20 dp. All points in this file are in dp. */
export const USABLE_SIZE = { width: 360, height: 800 };

export function createSample(action: InputSample['action'], t: number, point: Point, pointerId = 0): InputSample {
    return { ...normalizePoint(point, USABLE_SIZE), t, action, pointerId };
}

export function createTaps(points: Point[]) {
    return points.flatMap((point, index) => [
        createSample('down', index * 1000, point),
        createSample('up', index * 1000 + 40, point),
    ]);
}

/** One 'down' followed by a move every 100 ms. */
export function createHold(points: Point[], pointerId = 1) {
    return points.map((point, index) => createSample(index === 0 ? 'down' : 'move', index * 100, point, pointerId));
}

export function repeatPoint(count: number, x: number, y: number): Point[] {
    return Array.from({ length: count }, () => ({ x, y }));
}

export function createLinePoints(count: number, start: Point, end: Point) {
    return Array.from({ length: count }, (_, index) => ({
        x: start.x + ((end.x - start.x) * index) / (count - 1),
        y: start.y + ((end.y - start.y) * index) / (count - 1),
    }));
}

export function createUniformPoints(count: number, region: Rect = { x: 0, y: 0, ...USABLE_SIZE }, seed = 1) {
    const random = createRandom(seed);
    return Array.from({ length: count }, () => ({
        x: region.x + random() * region.width,
        y: region.y + random() * region.height,
    }));
}

export function findMissedPoints(rects: Rect[], points: Point[]) {
    return points.filter(point => !rects.some(rect => containsPoint(rect, normalizePoint(point, USABLE_SIZE))));
}
