import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayTotal } from '../domain/blockedTouches/weekSummary';
import { getWeekdayName } from '../domain/calendar';
import { formatCount } from '../domain/formatting';
import { SPACE } from '../theme/metrics';
import { usePalette } from '../theme/ThemeProvider';
import { AppText } from './AppText';

const MIN_BAR_HEIGHT = 3;

interface Props {
    /** Oldest first; the last day is highlighted. */
    days: readonly DayTotal[];
    maxBarHeight: number;
    hasLabels?: boolean;
}

export function DayChart({ days, maxBarHeight, hasLabels }: Props): ReactNode {
    const palette = usePalette();
    const maxCount = Math.max(1, ...days.map(day => day.count));
    const description = days.map(day => `${getWeekdayName(day.epochDay)} ${formatCount(day.count)}`).join(', ');
    return (
        <View
            accessible
            role="img"
            aria-label={`Blocked touches by day: ${description}`}
            style={[styles.chart, hasLabels && styles.labelledChart, { minHeight: maxBarHeight }]}>
            {days.map(({ epochDay, count }, index) => (
                <View key={epochDay} style={styles.column}>
                    <View
                        style={[
                            styles.bar,
                            {
                                backgroundColor: index === days.length - 1 ? palette.accent : palette.strongBorder,
                                height: Math.max(MIN_BAR_HEIGHT, (count / maxCount) * maxBarHeight),
                            },
                        ]}
                    />
                    {hasLabels && (
                        <AppText variant="small" color="secondaryText" isCentered maxFontSizeMultiplier={1.15}>
                            {getWeekdayName(epochDay).slice(0, 3)}
                        </AppText>
                    )}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { alignItems: 'flex-end', flexDirection: 'row', gap: SPACE.xs },
    labelledChart: { gap: SPACE.sm },
    column: { flex: 1, gap: 6 },
    bar: { borderRadius: 4 },
});
