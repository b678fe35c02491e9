import { DAYS_PER_WEEK } from '../calendar';
import type { BlockedTouchCount } from './blockedTouchCount';

/** Fewer touches in a week are too little evidence for a trend or for advice. */
const MIN_EVIDENCE_COUNT = 50;
const MIN_CHARGING_SHARE = 0.7;
const MIN_RISING_CHANGE = 0.25;
/** The share of both weeks' touches that must come from areas that were counting when the earlier week began. */
const MIN_COMPARABLE_SHARE = 0.9;
/** Time zones span 26 hours, so two local dates differ by at most this many days. */
const MAX_TIME_ZONE_SHIFT_DAYS = 2;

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
    /** Relative to the 7 days before, such as 0.38; null when the two weeks cannot be compared. */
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

/** An area that started counting after `firstDay` would make a steady fault look as if it were growing. */
function isComparableSince(counts: readonly BlockedTouchCount[], firstDay: number): boolean {
    const earlyAreaIds = new Set(counts.filter(({ epochDay }) => epochDay <= firstDay).map(({ areaId }) => areaId));
    const recentCounts = counts.filter(({ epochDay }) => epochDay >= firstDay);
    const comparableCounts = recentCounts.filter(({ areaId }) => earlyAreaIds.has(areaId));
    return sumCounts(comparableCounts) >= MIN_COMPARABLE_SHARE * sumCounts(recentCounts);
}

/** Today is incomplete, so a decrease counts only as far as it would remain after an average day. */
function getWeeklyChange(weekCount: number, todayCount: number, previousWeekCount: number): number {
    const expectedWeekCount = ((weekCount - todayCount) * DAYS_PER_WEEK) / (DAYS_PER_WEEK - 1);
    return Math.max(weekCount, Math.min(expectedWeekCount, previousWeekCount)) / previousWeekCount - 1;
}

export function summarizeWeek(allCounts: readonly BlockedTouchCount[], today: number): WeekSummary {
    // After a move to an earlier time zone, the latest counts are dated tomorrow. Later dates come from a wrong clock.
    const counts = allCounts
        .filter(({ epochDay }) => epochDay <= today + MAX_TIME_ZONE_SHIFT_DAYS)
        .map(entry => ({ ...entry, epochDay: Math.min(entry.epochDay, today) }));
    const selectDays = (firstDay: number, lastDay: number): BlockedTouchCount[] =>
        counts.filter(({ epochDay }) => epochDay >= firstDay && epochDay <= lastDay);

    const weekStart = today - DAYS_PER_WEEK + 1;
    const previousWeekStart = weekStart - DAYS_PER_WEEK;
    const todayCounts = selectDays(today, today);
    const weekCounts = selectDays(weekStart, today);
    const todayCount = sumCounts(todayCounts);
    const weekCount = sumCounts(weekCounts);
    const previousWeekCount = sumCounts(selectDays(previousWeekStart, weekStart - 1));
    const isComparable = previousWeekCount >= MIN_EVIDENCE_COUNT && isComparableSince(counts, previousWeekStart);
    const weeklyChange = isComparable ? getWeeklyChange(weekCount, todayCount, previousWeekCount) : null;
    const chargingShare = weekCount > 0 ? sumCounts(weekCounts, 'chargingCount') / weekCount : 0;

    return {
        days: Array.from({ length: DAYS_PER_WEEK }, (_, index) => weekStart + index).map(epochDay => ({
            epochDay,
            count: sumCounts(selectDays(epochDay, epochDay)),
        })),
        todayCount,
        weekCount,
        todayCountsByArea: sumCountsByArea(todayCounts),
        weekCountsByArea: sumCountsByArea(weekCounts),
        chargingShare,
        weeklyChange,
        isMostlyCharging: weekCount >= MIN_EVIDENCE_COUNT && chargingShare >= MIN_CHARGING_SHARE,
        isRising: weeklyChange !== null && weeklyChange >= MIN_RISING_CHANGE,
    };
}
