import fc from 'fast-check';
import { exceedsMaxCoverage, hasMinimumSize } from '../../src/domain/areaLimits';
import { clampNumber, containsPoint, getUnionArea, type Size } from '../../src/domain/geometry';
import {
    computeSuggestions,
    type InputSample,
    type SuggestionResult,
} from '../../src/domain/suggestions/computeSuggestions';

const USABLE_REGION = { x: 0, y: 0, width: 1, height: 1 };

const fraction = fc.integer({ min: 0, max: 1000 }).map(value => value / 1000);
const usableSize = fc.record({
    width: fc.integer({ min: 200, max: 1400 }),
    height: fc.integer({ min: 200, max: 1400 }),
});

function createSampleArbitrary(coordinate: fc.Arbitrary<number>) {
    return fc.record({
        t: fc.integer({ min: 0, max: 600000 }),
        x: coordinate,
        y: coordinate,
        action: fc.constantFrom<InputSample['action']>('down', 'down', 'move', 'up'),
        pointerId: fc.option(fc.integer({ min: 0, max: 9 }), { nil: undefined }),
    });
}

/** Uniform samples rarely form a cluster, so each group is mapped onto a random sheared band. */
const faultSamples = fc
    .tuple(
        fc.array(createSampleArbitrary(fraction), { maxLength: 60, size: 'max' }),
        fc.array(fraction, { minLength: 5, maxLength: 5 }),
    )
    .map(([samples, [left, top, width, height, shear]]) =>
        samples.map(sample => ({
            ...sample,
            x: clampNumber(left + (sample.x - 0.5) * width ** 2, 0, 1),
            y: clampNumber(top + (sample.y - 0.5) * height ** 4 + (sample.x - 0.5) * width * (shear - 0.5), 0, 1),
        })),
    );
const anySamples = fc.oneof(
    { weight: 4, arbitrary: fc.array(faultSamples, { maxLength: 8 }).map(groups => groups.flat()) },
    {
        weight: 1,
        arbitrary: fc.array(createSampleArbitrary(fc.oneof(fraction, fc.double())), { maxLength: 200, size: 'max' }),
    },
);

function assertProperty(assertResult: (result: SuggestionResult, size: Size, samples: InputSample[]) => void) {
    const property = fc.property(anySamples, usableSize, (samples, size) => {
        assertResult(computeSuggestions(Object.freeze(samples), size), size, samples);
    });
    fc.assert(property, { seed: 20, numRuns: 200 });
}

test('every rectangle is inside the usable region', () => {
    assertProperty(({ grid, fitted }) => {
        const corners = [...grid, ...fitted].flatMap(rect => [
            rect,
            { x: rect.x + rect.width, y: rect.y + rect.height },
        ]);
        expect(corners.filter(corner => !containsPoint(USABLE_REGION, corner))).toEqual([]);
    });
});

test('every rectangle is at least 24 dp', () => {
    assertProperty(({ grid, fitted }, size) => {
        expect([...grid, ...fitted].filter(rect => !hasMinimumSize(rect, size))).toEqual([]);
    });
});

test('the fitted list covers at most 70%', () => {
    assertProperty(({ fitted }) => expect(exceedsMaxCoverage(getUnionArea(fitted))).toBe(false));
});

test('each list has at most five rectangles, in descending order of touchCount', () => {
    assertProperty(({ grid, fitted }) => {
        for (const rects of [grid, fitted]) {
            expect(rects).toEqual([...rects].sort((first, second) => second.touchCount - first.touchCount).slice(0, 5));
        }
    });
});

test('a recommended list is not empty', () => {
    assertProperty(result => expect(result.recommended === 'none' || result[result.recommended].length > 0).toBe(true));
});

test('the same samples give the same result', () => {
    assertProperty((result, size, samples) => expect(computeSuggestions(samples, size)).toEqual(result));
});
