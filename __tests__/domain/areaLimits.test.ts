import fc from 'fast-check';
import * as v from 'valibot';
import { buildArea, buildAreas } from '../../dev/builders';
import { constrainRect, findLimitViolation, getCoverage, hasMinimumSize } from '../../src/domain/areaLimits';
import { BlockAreaSchema } from '../../src/domain/blockArea';

const USABLE_SIZE = { width: 390, height: 756 };

test('coverage equals the count of covered cells for rectangles on a grid', () => {
    const edgePair = fc.uniqueArray(fc.integer({ min: 0, max: 10 }), { minLength: 2, maxLength: 2 });
    fc.assert(
        fc.property(fc.array(fc.tuple(edgePair, edgePair), { maxLength: 10 }), edges => {
            const cells = new Set();
            const areas = edges.map(([columns, rows]) => {
                const [left, right] = columns.sort((first, second) => first - second);
                const [top, bottom] = rows.sort((first, second) => first - second);
                for (let column = left; column < right; column++) {
                    for (let row = top; row < bottom; row++) {
                        cells.add(`${column},${row}`);
                    }
                }
                return buildArea({
                    x: left / 10,
                    y: top / 10,
                    width: (right - left) / 10,
                    height: (bottom - top) / 10,
                });
            });

            expect(getCoverage(areas)).toBeCloseTo(cells.size / 100, 9);
        }),
        { seed: 1, numRuns: 500 },
    );
});

test('a disabled area covers nothing', () => {
    expect(getCoverage([buildArea({ enabled: false })])).toBe(0);
});

test.each([
    [0.7, null],
    [0.701, 'COVERAGE_EXCEEDED'],
])('a coverage of %f gives the violation %s', (height, expectedViolation) => {
    expect(findLimitViolation([buildArea({ x: 0, y: 0.1, width: 1, height })])).toBe(expectedViolation);
});

test('disabled areas count toward the 10', () => {
    expect(findLimitViolation(buildAreas(11).map(area => ({ ...area, enabled: false })))).toBe('TOO_MANY_AREAS');
});

test('any rectangle is a valid area after constrainRect', () => {
    const coordinate = fc.double({ min: -2, max: 2, noNaN: true });
    const length = fc.double({ min: 0, max: 3, noNaN: true });
    fc.assert(
        fc.property(fc.record({ x: coordinate, y: coordinate, width: length, height: length }), rect => {
            const area = buildArea(constrainRect(rect, USABLE_SIZE));

            expect(v.is(BlockAreaSchema, area) && hasMinimumSize(area, USABLE_SIZE)).toBe(true);
        }),
        { seed: 2, numRuns: 1000 },
    );
});
