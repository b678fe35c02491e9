import { summarizeWeek } from '../../src/domain/blockedTouches/weekSummary';

const TODAY = 20_000;

/** `dailyCounts` ends today. */
function buildHistory(dailyCounts, areaId = 'area-1') {
    const firstDay = TODAY - dailyCounts.length + 1;
    return dailyCounts.map((count, index) => ({ epochDay: firstDay + index, areaId, count, chargingCount: 0 }));
}

function repeatCount(count, dayCount) {
    return Array(dayCount).fill(count);
}

test('a steady fault has not decreased on the morning of an incomplete day', () => {
    expect(summarizeWeek(buildHistory([...repeatCount(100, 13), 5]), TODAY).weeklyChange).toBe(0);
});

test('a fault that halved shows as halved on the morning of an incomplete day', () => {
    const counts = buildHistory([...repeatCount(100, 7), ...repeatCount(50, 6), 5]);

    expect(summarizeWeek(counts, TODAY).weeklyChange).toBeCloseTo(-0.5);
});

test('an area added this week does not make a steady fault rise', () => {
    const counts = [...buildHistory(repeatCount(100, 14)), ...buildHistory(repeatCount(100, 5), 'area-2')];

    expect(summarizeWeek(counts, TODAY)).toMatchObject({ weeklyChange: null, isRising: false });
});

test('a new area with a few touches does not hide a rise', () => {
    const counts = [...buildHistory([...repeatCount(100, 7), ...repeatCount(200, 7)]), ...buildHistory([3], 'area-2')];

    expect(summarizeWeek(counts, TODAY).isRising).toBe(true);
});

test('a clock set back by a year does not move the history into today', () => {
    expect(summarizeWeek(buildHistory(repeatCount(100, 14)), TODAY - 365).todayCount).toBe(0);
});
