import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { MultiTouchIconButton } from '../../components/MultiTouchIconButton';
import { MultiTouchTextButton } from '../../components/MultiTouchTextButton';
import { useServices } from '../../context/ServicesContext';
import { getEnabledAreas } from '../../domain/blockArea';
import { formatTouchCount } from '../../domain/formatting';
import { getIntersectionArea, type Rect } from '../../domain/geometry';
import { useErrorReporter } from '../../hooks/useErrorReporter';
import { useAreas, useBlockingStatus } from '../../hooks/useStoreState';
import { FLOATING_SHADOW, MAX_CONTROL_FONT_SCALE, RADII, SPACE } from '../../theme/metrics';

/** Roughly where the panel lies at each end, in fractions of the usable region. */
const TOP_POSITION: Rect = { x: 0.1, y: 0, width: 0.8, height: 0.25 };
const BOTTOM_POSITION: Rect = { ...TOP_POSITION, y: 0.75 };

function getOverlapArea(position: Rect, areas: readonly Rect[]): number {
    return areas.reduce((sum, area) => sum + getIntersectionArea(position, area), 0);
}

function getInstruction(isActive: boolean, hasSwipeCrossedArea: boolean): string {
    if (!isActive) {
        return 'Blocking isn’t on, so every touch leaves a mark. Paint the screen to find dead patches.';
    }
    return hasSwipeCrossedArea
        ? 'A swipe that starts outside an area can cross it. Taps and swipes that start inside are blocked.'
        : 'Tap around, or rest a finger on the glass. Areas stay blank; marks you didn’t make are ghosts.';
}

interface Props {
    touchCount: number;
    hasSwipeCrossedArea: boolean;
    onClear: () => void;
    onEdit: () => void;
    onBack: () => void;
}

export function TestPadPanel({ touchCount, hasSwipeCrossedArea, onClear, onEdit, onBack }: Props): ReactNode {
    const { blockingStore } = useServices();
    const insets = useSafeAreaInsets();
    const enabledAreas = getEnabledAreas(useAreas());
    const isActive = useBlockingStatus().state === 'active';
    const reportError = useErrorReporter();
    const [isAtTop, setIsAtTop] = useState(
        () => getOverlapArea(TOP_POSITION, enabledAreas) <= getOverlapArea(BOTTOM_POSITION, enabledAreas),
    );
    return (
        <Card style={[styles.panel, isAtTop ? { top: insets.top + SPACE.md } : { bottom: insets.bottom + SPACE.md }]}>
            <View style={styles.header}>
                <MultiTouchIconButton icon={ArrowLeft} label="Back" onPress={onBack} />
                <View style={styles.titles}>
                    <AppText variant="heading" role="heading" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                        Test blocking
                    </AppText>
                    <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                        {formatTouchCount(touchCount)} got through
                    </AppText>
                </View>
                <MultiTouchIconButton
                    icon={isAtTop ? ArrowDownToLine : ArrowUpToLine}
                    label={isAtTop ? 'Move panel to the bottom' : 'Move panel to the top'}
                    onPress={() => setIsAtTop(!isAtTop)}
                />
            </View>
            <AppText
                variant="caption"
                color={isActive ? 'secondaryText' : 'warning'}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                {getInstruction(isActive, hasSwipeCrossedArea)}
            </AppText>
            <View style={styles.buttons}>
                <MultiTouchTextButton
                    isSmall
                    variant="secondary"
                    label="Clear"
                    onPress={onClear}
                    style={styles.button}
                />
                <MultiTouchTextButton
                    isSmall
                    variant="secondary"
                    label="Edit areas"
                    onPress={onEdit}
                    style={styles.button}
                />
                {!isActive && enabledAreas.length > 0 && (
                    <MultiTouchTextButton
                        isSmall
                        label="Turn on"
                        onPress={() => blockingStore.requestState('active').catch(reportError)}
                        style={styles.button}
                    />
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    panel: {
        borderRadius: RADII.panel,
        boxShadow: FLOATING_SHADOW,
        gap: SPACE.sm,
        maxWidth: '90%',
        padding: SPACE.md,
        paddingTop: SPACE.xs,
        position: 'absolute',
        width: 300,
    },
    header: { alignItems: 'center', flexDirection: 'row', marginHorizontal: -SPACE.sm },
    titles: { flex: 1 },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    button: { flexGrow: 1 },
});
