import { formatRelativeDay } from '../../src/domain/calendar';
import { createId } from '../../src/domain/createId';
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

test.each([
    [new Date(2027, 0, 11, 0, 1), 'Today'],
    [new Date(2027, 0, 10, 23, 59), 'Yesterday'],
    [new Date(2027, 0, 9), 'Saturday'],
    [new Date(2027, 0, 4), 'Jan 4'],
])('formatRelativeDay names %s as %s', (date, expectedText) => {
    expect(formatRelativeDay(date, new Date(2027, 0, 11, 0, 5))).toBe(expectedText);
});

test('createId returns a version 4 UUID without crypto, as on Hermes', () => {
    delete globalThis.crypto;

    expect(createId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});
