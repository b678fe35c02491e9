/** Groups digits with a pattern, since `toLocaleString` costs a JNI call on Hermes. */
export function formatCount(count: number): string {
    return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Never rounds a share between 0 and 1 to "0%" or "100%". */
export function formatPercent(share: number): string {
    const percent = Math.round(share * 100);
    if (percent === 0 && share > 0) {
        return '<1%';
    }
    return `${share < 1 ? Math.min(percent, 99) : percent}%`;
}

export function formatQuantity(count: number, singular: string, plural: string): string {
    return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

export function formatTouchCount(touchCount: number): string {
    return formatQuantity(touchCount, 'touch', 'touches');
}

/** Returns minutes and seconds, such as "3:07". */
export function formatTimer(totalSec: number): string {
    return `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`;
}
