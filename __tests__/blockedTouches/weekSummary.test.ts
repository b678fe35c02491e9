import { summarizeWeek } from '../../src/domain/blockedTouches/weekSummary';

const TODAY = 20_000;

function buildCount(ageInDays, count, overrides = {}) {
    return { epochDay: TODAY - ageInDays, areaId: 'area-1', count, chargingCount: 0, ...overrides };
}

test('the week is the last 7 days, oldest first', () => {
    const { days } = summarizeWeek([buildCount(7, 1), buildCount(6, 2), buildCount(0, 3)], TODAY);

    expect(days.map(day => day.count)).toEqual([2, 0, 0, 0, 0, 0, 3]);
});

test('counts dated tomorrow after a time zone change belong to today', () => {
    expect(summarizeWeek([buildCount(-1, 4), buildCount(0, 1)], TODAY).todayCount).toBe(5);
});

test('a week with 38% more touches is rising', () => {
    const summary = summarizeWeek([buildCount(13, 100), buildCount(0, 138)], TODAY);

    expect(summary.weeklyChange).toBeCloseTo(0.38);
    expect(summary.isRising).toBe(true);
});

test('a steady fault is not rising when the history starts inside the previous week', () => {
    const counts = Array.from({ length: 9 }, (_, ageInDays) => buildCount(ageInDays, 100));

    expect(summarizeWeek(counts, TODAY)).toMatchObject({ weeklyChange: null, isRising: false });
});

test.each([
    [100, 82, true],
    [100, 40, false],
    [10, 10, false],
])('%i touches with %i while charging: isMostlyCharging is %s', (count, chargingCount, expected) => {
    expect(summarizeWeek([buildCount(0, count, { chargingCount })], TODAY).isMostlyCharging).toBe(expected);
});
