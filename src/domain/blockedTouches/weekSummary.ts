import { DAYS_PER_WEEK } from '../calendar';
import type { BlockedTouchCount } from './blockedTouchCount';

/** Fewer touches in a week are too little evidence for a trend or for advice. */
const MIN_EVIDENCE_COUNT = 50;
const MIN_CHARGING_SHARE = 0.7;
const MIN_RISING_CHANGE = 0.25;

export interface DayTotal {
    epochDay: number;
    count: number;
}

export interface WeekSummary {
    /** The last 7 days, ending today. */
    days: DayTotal[];
    todayCount: number;
    weekCount: number;
    todayCountsByArea: Map<string, number>;
    weekCountsByArea: Map<string, number>;
    chargingShare: number;
    /** Relative to the 7 days before, such as 0.38; null when those are incomplete or have too few touches. */
    weeklyChange: number | null;
    isMostlyCharging: boolean;
    isRising: boolean;
}

function sumCounts(counts: readonly BlockedTouchCount[], field: 'count' | 'chargingCount' = 'count'): number {
    return counts.reduce((sum, entry) => sum + entry[field], 0);
}

function sumCountsByArea(counts: readonly BlockedTouchCount[]): Map<string, number> {
    const totals = new Map<string, number>();
    counts.forEach(({ areaId, count }) => totals.set(areaId, (totals.get(areaId) ?? 0) + count));
    return totals;
}

export function summarizeWeek(allCounts: readonly BlockedTouchCount[], today: number): WeekSummary {
    // After a move to an earlier time zone, the latest counts are dated tomorrow.
    const counts = allCounts.map(entry => ({ ...entry, epochDay: Math.min(entry.epochDay, today) }));
    const selectDays = (firstDay: number, lastDay: number): BlockedTouchCount[] =>
        counts.filter(({ epochDay }) => epochDay >= firstDay && epochDay <= lastDay);

    const weekStart = today - DAYS_PER_WEEK + 1;
    const previousWeekStart = weekStart - DAYS_PER_WEEK;
    const todayCounts = selectDays(today, today);
    const weekCounts = selectDays(weekStart, today);
    const weekCount = sumCounts(weekCounts);
    const previousWeekCount = sumCounts(selectDays(previousWeekStart, weekStart - 1));
    // A history that starts inside the previous week would make a steady fault look as if it were growing.
    const isComparable =
        previousWeekCount >= MIN_EVIDENCE_COUNT && counts.some(({ epochDay }) => epochDay <= previousWeekStart);
    const weeklyChange = isComparable ? weekCount / previousWeekCount - 1 : null;
    const chargingShare = weekCount > 0 ? sumCounts(weekCounts, 'chargingCount') / weekCount : 0;

    return {
        days: Array.from({ length: DAYS_PER_WEEK }, (_, index) => weekStart + index).map(epochDay => ({
            epochDay,
            count: sumCounts(selectDays(epochDay, epochDay)),
        })),
        todayCount: sumCounts(todayCounts),
        weekCount,
        todayCountsByArea: sumCountsByArea(todayCounts),
        weekCountsByArea: sumCountsByArea(weekCounts),
        chargingShare,
        weeklyChange,
        isMostlyCharging: weekCount >= MIN_EVIDENCE_COUNT && chargingShare >= MIN_CHARGING_SHARE,
        isRising: weeklyChange !== null && weeklyChange >= MIN_RISING_CHANGE,
    };
}
