import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { StatusBadge } from '../../components/StatusBadge';
import { useCompactLayout } from '../../components/useCompactLayout';
import { formatPercent, formatTouchCount } from '../../domain/formatting';
import { getBoundingRect, getUnionArea } from '../../domain/geometry';
import { RADII, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeProvider';
import type { SuggestionActions } from './useSuggestionActions';
import type { SuggestionItem } from './useSuggestionList';

interface Props {
    item: SuggestionItem;
    actions: SuggestionActions;
    canAccept: boolean;
    isCountEstimated: boolean;
    /** The only suggestion's Accept is the screen's main action. */
    isOnlyItem: boolean;
}

function renderControls({ item, actions, canAccept, isOnlyItem }: Props): ReactNode {
    const { name, status } = item;
    switch (status.kind) {
        case 'accepted':
            return status.area.enabled ? (
                <StatusBadge label="Accepted" tone="success" />
            ) : (
                <StatusBadge label="Added, disabled" tone="warning" />
            );
        case 'covered':
            return <StatusBadge label="Already covered" tone="accent" />;
        case 'ignored':
            return (
                <ActionButton
                    key="undo"
                    isSmall
                    variant="quiet"
                    label="Undo"
                    accessibilityLabel={`Undo ignoring ${name}`}
                    onPress={() => actions.setIgnored(item, false)}
                />
            );
        case 'pending':
            return (
                <>
                    <ActionButton
                        isSmall
                        variant="quiet"
                        label="Ignore"
                        accessibilityLabel={`Ignore ${name}`}
                        onPress={() => actions.setIgnored(item, true)}
                    />
                    <ActionButton
                        isSmall
                        variant={isOnlyItem ? 'primary' : 'secondary'}
                        label="Accept"
                        accessibilityLabel={`Accept ${name}`}
                        isDisabled={!canAccept}
                        onPress={() => actions.acceptItems([item])}
                    />
                </>
            );
    }
}

export function SuggestionRow(props: Props): ReactNode {
    const { item, actions, canAccept, isCountEstimated } = props;
    const { number, name, suggestion, status } = item;
    const palette = usePalette();
    const isCompact = useCompactLayout();
    const countText = `${isCountEstimated ? 'About ' : ''}${formatTouchCount(suggestion.touchCount)}`;
    const isIgnored = status.kind === 'ignored';
    const overlappedArea = status.kind === 'pending' && canAccept ? status.overlappedArea : undefined;
    return (
        <View>
            <Row
                icon={number}
                tone={isIgnored ? 'neutral' : 'accent'}
                title={name}
                description={isIgnored ? `Ignored · ${countText}` : countText}
                actions={renderControls(props)}
            />
            {overlappedArea && (
                <View style={[styles.overlap, !isCompact && styles.overlapRow, { backgroundColor: palette.page }]}>
                    <AppText variant="caption" color="secondaryText" style={styles.overlapText}>
                        {`Overlaps “${overlappedArea.name}”. Extend that area instead and it covers ${formatPercent(
                            getUnionArea([getBoundingRect(overlappedArea, suggestion)]),
                        )} of the screen.`}
                    </AppText>
                    <ActionButton
                        isSmall
                        variant="secondary"
                        label="Extend"
                        accessibilityLabel={`Extend ${overlappedArea.name}`}
                        onPress={() => actions.extendOverlappedArea(item, overlappedArea)}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    overlap: {
        borderRadius: RADII.control,
        gap: SPACE.md,
        marginBottom: SPACE.sm,
        marginHorizontal: SPACE.sm,
        padding: SPACE.sm,
    },
    overlapRow: { alignItems: 'center', flexDirection: 'row' },
    overlapText: { flexGrow: 1, flexShrink: 1, marginLeft: SPACE.xs },
});
