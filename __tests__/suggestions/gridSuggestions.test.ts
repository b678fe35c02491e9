import { computeSuggestions } from '../../src/domain/suggestions/computeSuggestions';
import { createHold, createTaps, repeatPoint, USABLE_SIZE } from './sampleBuilders';

/** Each cell is [column, row, downCount]. */
function computeGridRects(cells: number[][], usableSize = USABLE_SIZE) {
    const points = cells.flatMap(([column, row, count]) => repeatPoint(count, column * 18 + 9, row * 20 + 10));
    return computeSuggestions(createTaps(points), usableSize).grid;
}

test('pads a cell with two downs by 5% of the usable region per side', () => {
    expect(computeGridRects([[10, 20, 2]])).toEqual([
        {
            x: expect.closeTo(0.45),
            y: expect.closeTo(0.45),
            width: expect.closeTo(0.15, 6),
            height: expect.closeTo(0.125, 6),
            touchCount: 2,
        },
    ]);
});

test('ignores adjacent cells with one down each', () => {
    expect(
        computeGridRects([
            [10, 20, 1],
            [11, 20, 1],
        ]),
    ).toEqual([]);
});

test('ignores moves', () => {
    expect(computeSuggestions(createHold(repeatPoint(50, 100, 100)), USABLE_SIZE).grid).toEqual([]);
});

test('joins cells across corners', () => {
    const diagonalCells = Array.from({ length: 16 }, (_, index) => [2 + index, 4 + index, 2]);
    expect(computeGridRects(diagonalCells)).toMatchObject([{ width: expect.closeTo(0.9), touchCount: 32 }]);
});

test('does not join the last cell of a row with the first cell of the next', () => {
    expect(
        computeGridRects([
            [19, 10, 2],
            [0, 11, 2],
        ]),
    ).toHaveLength(2);
});

test('merges overlapping boxes when the merged box is no larger than their sum', () => {
    expect(
        computeGridRects([
            [5, 10, 2],
            [7, 10, 3],
        ]),
    ).toMatchObject([{ width: expect.closeTo(0.25), touchCount: 5 }]);
});

test('keeps overlapping boxes apart when the merged box is larger than their sum', () => {
    expect(
        computeGridRects([
            [5, 10, 2],
            [7, 14, 2],
        ]),
    ).toHaveLength(2);
});

test('grows a clipped box to 24 dp', () => {
    const [rect] = computeGridRects([[0, 0, 2]], { width: 200, height: 200 });
    expect(rect).toMatchObject({ x: 0, y: 0, width: expect.closeTo(0.12, 6), height: expect.closeTo(0.12, 6) });
});

test('returns the five boxes with the most downs, in descending order', () => {
    const cells = [3, 7, 2, 5, 6, 4].map((count, index) => [10, index * 7, count]);
    expect(computeGridRects(cells).map(rect => rect.touchCount)).toEqual([7, 6, 5, 4, 3]);
});
