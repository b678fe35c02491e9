import { hasMinimumSize } from '../../src/domain/areaLimits';
import { computeSuggestions, type InputSample } from '../../src/domain/suggestions/computeSuggestions';
import { createTaps, createUniformPoints, findMissedPoints, repeatPoint, USABLE_SIZE } from './sampleBuilders';

const CORNERS = [
    [0, 0],
    [360, 0],
    [0, 800],
    [360, 800],
];

function computeRecommendedRects(samples: InputSample[]) {
    const result = computeSuggestions(samples, USABLE_SIZE);
    return result.recommended === 'none' ? [] : result[result.recommended];
}

test('one tap a second at one position for a minute gives exactly one suggestion', () => {
    expect(computeRecommendedRects(createTaps(repeatPoint(60, 123, 456)))).toMatchObject([{ touchCount: 60 }]);
});

describe.each(['grid', 'fitted'] as const)('the %s list', listName => {
    test.each(CORNERS)('reaches both edges for a burst at the corner %i, %i', (x, y) => {
        const rects = computeSuggestions(createTaps(repeatPoint(30, x, y)), USABLE_SIZE)[listName];
        expect(rects.map(rect => hasMinimumSize(rect, USABLE_SIZE))).toEqual([true]);
        expect(findMissedPoints(rects, [{ x, y }])).toEqual([]);
    });
});

test.each(CORNERS)('five taps within 15 dp near the corner %i, %i give one suggestion in 99%% of trials', (x, y) => {
    const trialCount = 300;
    const successCount = Array.from({ length: trialCount }, (_, seed) => {
        const inset = seed % 30;
        const region = {
            x: x === 0 ? inset : x - 30 - inset,
            y: y === 0 ? inset : y - 30 - inset,
            width: 30,
            height: 30,
        };
        return computeRecommendedRects(createTaps(createUniformPoints(5, region, seed)));
    }).filter(rects => rects.length === 1).length;
    expect(successCount / trialCount).toBeGreaterThanOrEqual(0.99);
});

test.each([1, 2, 3, 4, 5])('200 touches over the whole screen get no suggestion (seed %i)', seed => {
    const samples = createTaps(createUniformPoints(200, undefined, seed));
    expect(computeRecommendedRects(samples)).toEqual([]);
});
