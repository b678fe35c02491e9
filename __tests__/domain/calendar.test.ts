import { formatRelativeDay } from '../../src/domain/calendar';

test.each([
    [new Date(2027, 0, 11, 0, 1), 'Today'],
    [new Date(2027, 0, 10, 23, 59), 'Yesterday'],
    [new Date(2027, 0, 9), 'Saturday'],
    [new Date(2027, 0, 4), 'Jan 4'],
])('formatRelativeDay names %s as %s', (date, expectedText) => {
    expect(formatRelativeDay(date, new Date(2027, 0, 11, 0, 5))).toBe(expectedText);
});
