import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { MapMark } from '../../components/ScreenMap/MarkLayer';
import { ScreenMap } from '../../components/ScreenMap/ScreenMap';
import { useCompactLayout } from '../../components/useCompactLayout';
import { describeRect } from '../../domain/areaNames';
import { getEnabledAreas } from '../../domain/blockArea';
import { type DetectionRun, getElapsedSec } from '../../domain/detection/detectionRun';
import { projectTouches } from '../../domain/detection/projectTouches';
import type { TouchSample } from '../../domain/detection/touchSample';
import { getUsableRect } from '../../domain/displayGeometry';
import { formatCount, formatPercent, formatTimer, formatTouchCount } from '../../domain/formatting';
import { MAX_CONTROL_FONT_SCALE, SPACE } from '../../theme/metrics';
import type { TextVariant } from '../../theme/typography';
import type { SuggestionList } from './useSuggestionList';

interface Props {
    run: DetectionRun;
    samples: readonly TouchSample[];
    list: SuggestionList;
}

function Figure({
    label,
    value,
    variant = 'title',
}: {
    label: string;
    value: string;
    variant?: TextVariant;
}): ReactNode {
    return (
        <View accessible aria-label={`${label}: ${value}`} style={styles.figure}>
            <AppText variant="overline" color="secondaryText" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                {label}
            </AppText>
            <AppText variant={variant} maxFontSizeMultiplier={1.15}>
                {value}
            </AppText>
        </View>
    );
}

function createMarks({ areas, items }: SuggestionList): MapMark[] {
    const acceptedAreaIds = items.flatMap(({ status }) => (status.kind === 'accepted' ? [status.area.id] : []));
    return [
        ...getEnabledAreas(areas)
            .filter(area => !acceptedAreaIds.includes(area.id))
            .map((area): MapMark => ({ rect: area, kind: 'area' })),
        ...items.map(({ suggestion, number, status }): MapMark =>
            status.kind === 'ignored'
                ? { rect: suggestion, kind: 'disabledArea' }
                : { rect: suggestion, kind: 'suggestion', number },
        ),
    ];
}

export function HeatMapCard({ run, samples, list }: Props): ReactNode {
    const { geometry, items, selectedSummary } = list;
    const isCompact = useCompactLayout();
    const touches = useMemo(() => projectTouches(run, samples, geometry), [geometry, run, samples]);
    const description = [
        `Screen map with ${formatTouchCount(run.touchCount)}.`,
        ...items.map(item => `Suggestion ${item.number}: ${describeRect(item.suggestion, getUsableRect(geometry))}.`),
    ].join(' ');
    // A foldable's inner panel is nearly square, and at full height it would leave no room for the figures.
    const mapHeight = Math.min(264, ((isCompact ? 104 : 132) * geometry.heightPx) / geometry.widthPx);
    return (
        <Card style={styles.card}>
            <ScreenMap
                geometry={geometry}
                height={mapHeight}
                touches={touches}
                marks={createMarks(list)}
                description={description}
            />
            <View style={styles.figures}>
                <Figure label="Touches" value={formatCount(run.touchCount)} variant="display" />
                {selectedSummary ? (
                    <>
                        <Figure label="Inside suggestions" value={formatPercent(selectedSummary.containedShare)} />
                        <Figure label="Screen they take" value={formatPercent(selectedSummary.screenShare)} />
                    </>
                ) : (
                    <>
                        <Figure label="Recorded for" value={formatTimer(getElapsedSec(run))} />
                        <Figure label="Power" value={run.wasCharging ? 'Charging' : 'Battery'} />
                    </>
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { alignItems: 'center', flexDirection: 'row', gap: SPACE.xl },
    figures: { alignSelf: 'stretch', flex: 1, gap: SPACE.sm, justifyContent: 'space-around' },
    figure: { gap: 2 },
});
