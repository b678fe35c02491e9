export const MS_PER_DAY = 86_400_000;
const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export const DAYS_PER_WEEK = 7;

/** Returns the days since 1970-01-01 in the local time zone. */
export function getEpochDay(date: Date): number {
    return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MS_PER_DAY;
}

export function getWeekdayName(epochDay: number): string {
    return WEEKDAY_NAMES[new Date(epochDay * MS_PER_DAY).getUTCDay()]!;
}

/** Returns "Today", "Yesterday", a weekday within the past week, or a date such as "Jan 4". */
export function formatRelativeDay(date: Date, now: Date): string {
    const ageInDays = getEpochDay(now) - getEpochDay(date);
    if (ageInDays === 0) {
        return 'Today';
    }
    if (ageInDays === 1) {
        return 'Yesterday';
    }
    return ageInDays > 0 && ageInDays < DAYS_PER_WEEK
        ? getWeekdayName(getEpochDay(date))
        : date.toLocaleDateString('en', { month: 'short', day: 'numeric' });
}
