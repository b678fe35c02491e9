import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DayChart } from '../../components/DayChart';
import { MeterBar } from '../../components/MeterBar';
import { createAreaMarks, describeAreaMap } from '../../components/ScreenMap/areaMarks';
import { ScreenMap } from '../../components/ScreenMap/ScreenMap';
import { useCompactLayout } from '../../components/useCompactLayout';
import type { AppNavigation } from '../../constants/routes';
import { getCoverage } from '../../domain/areaLimits';
import type { WeekSummary } from '../../domain/blockedTouches/weekSummary';
import { formatCount, formatPercent } from '../../domain/formatting';
import { useAreas, useDisplayGeometry } from '../../hooks/useStoreState';
import { RADII, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeProvider';

interface Props {
    summary: WeekSummary;
    /** False while the counts load or when they cannot be read. */
    hasCounts: boolean;
}

export function MapCard({ summary, hasCounts }: Props): ReactNode {
    const navigation = useNavigation<AppNavigation>();
    const palette = usePalette();
    const areas = useAreas();
    const geometry = useDisplayGeometry();
    const isCompact = useCompactLayout();
    const marks = useMemo(() => createAreaMarks(areas), [areas]);
    const usableShare = 1 - getCoverage(areas);
    const todayText = hasCounts ? formatCount(summary.todayCount) : '–';
    const editButton = (
        <ActionButton
            variant="secondary"
            icon={Pencil}
            label="Edit areas"
            onPress={() => navigation.navigate('AreaEditor')}
        />
    );

    return (
        <Card>
            <View style={styles.columns}>
                <ScreenMap
                    geometry={geometry}
                    height={isCompact ? 150 : 200}
                    marks={marks}
                    description={describeAreaMap(areas, geometry)}
                />
                <View style={styles.details}>
                    <TouchableRipple
                        borderless
                        role="button"
                        aria-label={hasCounts ? `Blocked touches, ${todayText} today` : 'Blocked touches'}
                        onPress={() => navigation.navigate('BlockedTouches')}
                        style={styles.today}>
                        <View style={styles.todayContent}>
                            <View style={styles.todayHeader}>
                                <AppText variant="overline" color="secondaryText" style={styles.todayLabel}>
                                    Blocked today
                                </AppText>
                                <ChevronRight color={palette.secondaryText} size={18} />
                            </View>
                            <AppText variant="display" maxFontSizeMultiplier={1.15}>
                                {todayText}
                            </AppText>
                            <DayChart days={summary.days} maxBarHeight={32} />
                        </View>
                    </TouchableRipple>
                    <MeterBar
                        isSmall
                        label="Screen still usable"
                        valueText={formatPercent(usableShare)}
                        share={usableShare}
                    />
                    {!isCompact && editButton}
                </View>
            </View>
            {isCompact && editButton}
        </Card>
    );
}

const styles = StyleSheet.create({
    columns: { alignItems: 'center', flexDirection: 'row', gap: SPACE.xl },
    details: { flex: 1, gap: SPACE.md },
    today: { borderRadius: RADII.badge, margin: -SPACE.xs, padding: SPACE.xs },
    todayContent: { gap: 2 },
    todayHeader: { alignItems: 'center', flexDirection: 'row' },
    todayLabel: { flex: 1 },
});
