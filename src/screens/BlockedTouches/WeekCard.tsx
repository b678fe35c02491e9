import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DayChart } from '../../components/DayChart';
import type { WeekSummary } from '../../domain/blockedTouches/weekSummary';
import { formatCount, formatPercent } from '../../domain/formatting';
import { SPACE } from '../../theme/metrics';

const MIN_VISIBLE_CHANGE = 0.05;

function describeChange(weeklyChange: number): string {
    return Math.abs(weeklyChange) < MIN_VISIBLE_CHANGE
        ? 'about the same as the week before'
        : `${weeklyChange > 0 ? 'up' : 'down'} ${formatPercent(Math.abs(weeklyChange))} on the week before`;
}

export function WeekCard({ summary }: { summary: WeekSummary }): ReactNode {
    const { weekCount, weeklyChange, isRising, days } = summary;
    return (
        <Card>
            <View accessible style={styles.heading}>
                <AppText variant="overline" color="secondaryText">
                    Last 7 days
                </AppText>
                <View style={styles.total}>
                    <AppText variant="display">{formatCount(weekCount)}</AppText>
                    {weeklyChange !== null && (
                        <AppText variant="caption" color={isRising ? 'warning' : 'secondaryText'} style={styles.change}>
                            {describeChange(weeklyChange)}
                        </AppText>
                    )}
                </View>
            </View>
            <DayChart days={days} maxBarHeight={120} hasLabels />
        </Card>
    );
}

const styles = StyleSheet.create({
    heading: { gap: SPACE.xs },
    change: { flexShrink: 1 },
    total: { alignItems: 'baseline', columnGap: SPACE.sm, flexDirection: 'row', flexWrap: 'wrap' },
});
