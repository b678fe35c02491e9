import { getUnionArea } from '../../src/domain/geometry';
import { computeSuggestions, type InputSample } from '../../src/domain/suggestions/computeSuggestions';
import {
    createHold,
    createLinePoints,
    createSample,
    createTaps,
    createUniformPoints,
    findMissedPoints,
    repeatPoint,
    USABLE_SIZE,
} from './sampleBuilders';

const SPOT = { x: 90, y: 290, width: 20, height: 20 };

function computeFittedRects(samples: InputSample[]) {
    return computeSuggestions(samples, USABLE_SIZE).fitted;
}

test.each([
    ['spot', SPOT, 0.015],
    ['row', { x: 0, y: 400, width: 360, height: 8 }, 0.04],
    ['column', { x: 200, y: 0, width: 8, height: 800 }, 0.08],
    ['edge', { x: 352, y: 100, width: 8, height: 500 }, 0.06],
    ['corner', { x: 0, y: 770, width: 30, height: 30 }, 0.015],
])('covers later touches of a %s with one tight rectangle', (_, region, maxArea) => {
    const fitted = computeFittedRects(createTaps(createUniformPoints(40, region)));
    expect(fitted).toHaveLength(1);
    expect(findMissedPoints(fitted, createUniformPoints(500, region, 2))).toEqual([]);
    expect(getUnionArea(fitted)).toBeLessThan(maxArea);
});

test('covers a diagonal crack without gaps on less than half of its bounding box', () => {
    const [start, end] = [
        { x: 0, y: 200 },
        { x: 360, y: 600 },
    ];
    const fitted = computeFittedRects(createTaps(createLinePoints(20, start, end)));
    expect(findMissedPoints(fitted, createLinePoints(500, start, end))).toEqual([]);
    expect(getUnionArea(fitted)).toBeLessThan(0.25);
});

test('covers a crack and a spot inside its bounding box separately', () => {
    const points = [...createLinePoints(50, { x: 60, y: 200 }, { x: 360, y: 600 }), ...repeatPoint(10, 300, 280)];
    const fitted = computeFittedRects(createTaps(points));
    expect(findMissedPoints(fitted, points)).toEqual([]);
    expect(getUnionArea(fitted)).toBeLessThan(0.2);
});

test('covers a long crack that has a minority of the touches', () => {
    const crack = createLinePoints(90, { x: 0, y: 100 }, { x: 360, y: 700 });
    const fitted = computeFittedRects(createTaps([...crack, ...repeatPoint(210, 280, 50)]));
    expect(findMissedPoints(fitted, crack)).toEqual([]);
});

test('gives each of several faults a rectangle, ordered by touch count', () => {
    const row = createLinePoints(20, { x: 0, y: 700 }, { x: 360, y: 700 });
    const fitted = computeFittedRects(
        createTaps([...repeatPoint(5, 300, 100), ...createUniformPoints(30, SPOT), ...row]),
    );
    expect(fitted.map(rect => rect.touchCount)).toEqual([30, 20, 5]);
});

test('covers seven spots with five rectangles', () => {
    const spots = [
        [40, 60],
        [320, 60],
        [40, 400],
        [130, 400],
        [320, 400],
        [40, 740],
        [130, 740],
    ];
    const points = spots.flatMap(([x, y]) => repeatPoint(20, x, y));
    const fitted = computeFittedRects(createTaps(points));
    expect(fitted).toHaveLength(5);
    expect(findMissedPoints(fitted, points)).toEqual([]);
});

test('does not inflate a rectangle for outlier touches', () => {
    const points = createUniformPoints(60, SPOT);
    const outliers = [
        { x: 180, y: 300 },
        { x: 20, y: 700 },
        { x: 340, y: 30 },
    ];
    const fitted = computeFittedRects(createTaps([...points, ...outliers]));
    expect(getUnionArea(fitted)).toBeLessThanOrEqual(getUnionArea(computeFittedRects(createTaps(points))));
});

test('uses a smaller margin when there is more evidence', () => {
    const computeArea = (count: number) =>
        getUnionArea(computeFittedRects(createTaps(createUniformPoints(count, SPOT))));
    expect(computeArea(300)).toBeLessThan(computeArea(10));
});

test('keeps both of two alternating faults in a long run', () => {
    const points = Array.from({ length: 4000 }, (_, index) => ({ x: 100, y: index % 2 === 0 ? 100 : 700 }));
    expect(computeFittedRects(createTaps(points)).map(rect => rect.touchCount)).toEqual([2000, 2000]);
});

test('ignores the paths of many swipes, because blocking their downs is enough', () => {
    const swipe = createHold(createLinePoints(15, { x: 2, y: 300 }, { x: 300, y: 300 }));
    const samples = Array.from({ length: 20 }, (_, index) =>
        swipe.map(sample => ({ ...sample, t: sample.t + index * 2000 })),
    );
    expect(getUnionArea(computeFittedRects(samples.flat()))).toBeLessThan(0.01);
});

describe('a held pointer', () => {
    const point = { x: 100, y: 300 };
    const path = createLinePoints(300, point, { x: 250, y: 500 });

    test('is covered along its whole drift', () => {
        expect(findMissedPoints(computeFittedRects(createHold(path)), path)).toEqual([]);
    });

    test('counts as one touch in each rectangle of its drift', () => {
        expect(new Set(computeFittedRects(createHold(path)).map(rect => rect.touchCount))).toEqual(new Set([1]));
    });

    test('is found when its moves were dropped', () => {
        const fitted = computeFittedRects([createSample('down', 0, point), createSample('up', 30000, point)]);
        expect(findMissedPoints(fitted, [point])).toEqual([]);
    });

    test('is found when its down was not recorded', () => {
        expect(findMissedPoints(computeFittedRects(createHold(path).slice(1)), path)).toEqual([]);
    });

    test('is found from a down that is never released while other pointers tap', () => {
        const samples = [createSample('down', 0, point, 1), ...createTaps(repeatPoint(20, 300, 700))];
        expect(findMissedPoints(computeFittedRects(samples), [point])).toEqual([]);
    });

    test('is recommended although outlier taps outnumber it', () => {
        const samples = [...createHold(repeatPoint(600, 100, 300)), ...createTaps(createUniformPoints(10))];
        expect(computeSuggestions(samples, USABLE_SIZE).recommended).toBe('fitted');
    });
});
