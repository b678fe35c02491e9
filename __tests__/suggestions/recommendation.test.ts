import {
    areTouchesScattered,
    computeSuggestions,
    doListsDifferMaterially,
    getContainedShare,
} from '../../src/domain/suggestions/computeSuggestions';
import {
    createHold,
    createLinePoints,
    createTaps,
    createUniformPoints,
    repeatPoint,
    USABLE_SIZE,
} from './sampleBuilders';

const LEFT_HALF = { x: 0, y: 0, width: 0.5, height: 1 };

function computeRecommendation(points: Array<{ x: number; y: number }>) {
    return computeSuggestions(createTaps(points), USABLE_SIZE).recommended;
}

describe('recommended', () => {
    test('is grid at exactly 95% of the contacts, although the fitted list contains more', () => {
        const straddlingPair = [
            { x: 179, y: 600 },
            { x: 181, y: 600 },
        ];
        const result = computeSuggestions(createTaps([...repeatPoint(38, 100, 100), ...straddlingPair]), USABLE_SIZE);
        expect(result.fitted).toHaveLength(2);
        expect(result.recommended).toBe('grid');
    });

    test('is grid below 95% when both lists miss the same outliers', () => {
        expect(computeRecommendation([...repeatPoint(10, 100, 100), { x: 300, y: 700 }])).toBe('grid');
    });

    test('is fitted when it contains the same contacts on far less of the screen', () => {
        const column = createLinePoints(200, { x: 100, y: 0 }, { x: 100, y: 800 });
        const outliers = Array.from({ length: 12 }, (_, index) => ({ x: 170 + ((index * 113) % 190), y: index * 70 }));
        expect(computeRecommendation([...column, ...outliers])).toBe('fitted');
    });

    test('is fitted for a sparse column', () => {
        expect(computeRecommendation(createLinePoints(20, { x: 100, y: 0 }, { x: 100, y: 800 }))).toBe('fitted');
    });

    test('is fitted for three close touches in different cells', () => {
        expect(
            computeRecommendation([
                { x: 178, y: 398 },
                { x: 182, y: 398 },
                { x: 180, y: 402 },
            ]),
        ).toBe('fitted');
    });

    test('is fitted when the grid exceeds the coverage limit', () => {
        expect(computeRecommendation(createLinePoints(400, { x: 0, y: 0 }, { x: 360, y: 800 }))).toBe('fitted');
    });

    test('is none for a single tap', () => {
        expect(computeRecommendation([{ x: 100, y: 100 }])).toBe('none');
    });

    test('is none, with empty lists, without samples', () => {
        expect(computeSuggestions([], USABLE_SIZE)).toEqual({ grid: [], fitted: [], recommended: 'none' });
    });
});

describe('scattered touches', () => {
    test.each([20, 60, 2000])('%i uniform touches get no recommendation', count => {
        expect(computeSuggestions(createTaps(createUniformPoints(count)), USABLE_SIZE).recommended).toBe('none');
    });

    test('a spot among fewer uniform touches gets a recommendation', () => {
        const points = [...repeatPoint(70, 100, 100), ...createUniformPoints(30)];
        expect(computeSuggestions(createTaps(points), USABLE_SIZE).recommended).not.toBe('none');
    });

    test.each([
        [7, false],
        [8, true],
    ])('areTouchesScattered(%i) is %s', (contactCount, expected) => {
        expect(areTouchesScattered(contactCount)).toBe(expected);
    });
});

describe('getContainedShare', () => {
    test('counts a contact once, where it starts', () => {
        const drift = createHold(createLinePoints(50, { x: 100, y: 100 }, { x: 350, y: 100 }));
        expect(getContainedShare([...drift, ...createTaps(repeatPoint(3, 300, 500))], [LEFT_HALF, LEFT_HALF])).toBe(
            0.25,
        );
    });

    test('is 0 without contacts', () => {
        expect(getContainedShare([], [LEFT_HALF])).toBe(0);
    });
});

describe('doListsDifferMaterially', () => {
    test.each([
        ['nearly the same region', [{ ...LEFT_HALF, width: 0.48 }], false],
        ['an empty list', [], false],
        ['a much smaller region', [{ ...LEFT_HALF, width: 0.2 }], true],
        ['a region of the same size elsewhere', [{ ...LEFT_HALF, x: 0.5 }], true],
    ])('compares a list with %s', (_, rects, expected) => {
        expect(doListsDifferMaterially([LEFT_HALF], rects)).toBe(expected);
    });
});
