import { formatCount, formatPercent, formatTimer } from '../../src/domain/formatting';

test('formatCount groups thousands', () => {
    expect([0, 999, 1284, 1234567].map(formatCount)).toEqual(['0', '999', '1,284', '1,234,567']);
});

test('formatPercent shows 0% and 100% only when exact', () => {
    expect([0, 0.001, 0.125, 0.999, 1].map(formatPercent)).toEqual(['0%', '<1%', '13%', '99%', '100%']);
});

test('formatTimer pads the seconds', () => {
    expect(formatTimer(187)).toBe('3:07');
});
