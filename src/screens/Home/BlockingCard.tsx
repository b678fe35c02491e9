import { useNavigation } from '@react-navigation/native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Layers from 'lucide-react-native/icons/layers';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppDialog } from '../../components/AppDialog';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconSquare } from '../../components/IconSquare';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StatusBadge } from '../../components/StatusBadge';
import { useCompactLayout } from '../../components/useCompactLayout';
import { APPEARANCE_LABELS } from '../../constants/labels';
import { OVERLAY_PERMISSION_REASON } from '../../constants/permissionGuidance';
import type { AppNavigation } from '../../constants/routes';
import { useServices } from '../../context/ServicesContext';
import { getEnabledAreas } from '../../domain/blockArea';
import type { BlockingState } from '../../domain/blockingStatus';
import { getErrorCode } from '../../domain/errors';
import { formatQuantity } from '../../domain/formatting';
import { useErrorReporter } from '../../hooks/useErrorReporter';
import { useAreas, useBlockingStatus, usePermission, useSetting } from '../../hooks/useStoreState';
import { useHaptics } from '../../theme/haptics';
import { MAX_CONTROL_FONT_SCALE, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeProvider';
import { ResumeCountdown } from './ResumeCountdown';

const STATE_STYLES = {
    off: { icon: ShieldOff, tone: 'neutral', title: 'Blocking is off', label: 'Off' },
    paused: { icon: CirclePause, tone: 'warning', title: 'Blocking is paused', label: 'Paused' },
    active: { icon: ShieldCheck, tone: 'success', title: 'Blocking is on', label: 'Active' },
} as const;

/** The master switch. */
export function BlockingCard({ onGrant }: { onGrant: () => void }): ReactNode {
    const navigation = useNavigation<AppNavigation>();
    const { blockingStore } = useServices();
    const { state, offReason, resumeAtMs } = useBlockingStatus();
    const palette = usePalette();
    const hasPermission = usePermission('overlay');
    const areas = useAreas();
    const appearance = useSetting('appearance');
    const reportError = useErrorReporter();
    const performHaptic = useHaptics();
    const isCompact = useCompactLayout();
    const [refusal, setRefusal] = useState<'NO_PERMISSION' | 'NO_ENABLED_AREAS' | null>(null);
    const { icon, tone, title, label } = STATE_STYLES[state];
    const enabledAreaCount = getEnabledAreas(areas).length;
    // With an `offReason`, a notice above this card already offers to turn blocking on.
    const isReadyToStart = state === 'off' && offReason === null && hasPermission && enabledAreaCount > 0;

    function selectState(nextState: BlockingState): void {
        blockingStore.requestState(nextState).catch((error: unknown) => {
            const code = getErrorCode(error);
            if (code === 'NO_PERMISSION' || code === 'NO_ENABLED_AREAS') {
                performHaptic('refusal');
                setRefusal(code);
            } else {
                reportError(error);
            }
        });
    }

    function applyFix(): void {
        setRefusal(null);
        if (refusal === 'NO_PERMISSION') {
            onGrant();
        } else {
            navigation.navigate('AreaEditor');
        }
    }

    return (
        <Card borderColor={isReadyToStart ? 'accent' : 'border'}>
            <View style={styles.summary}>
                <IconSquare icon={icon} tone={tone} size={40} />
                <View style={styles.text}>
                    <View accessible aria-live="polite">
                        <AppText variant="rowTitle">{title}</AppText>
                    </View>
                    <AppText variant="caption" color="secondaryText">
                        {formatQuantity(enabledAreaCount, 'area', 'areas')} enabled · {APPEARANCE_LABELS[appearance]}
                    </AppText>
                    {resumeAtMs !== null && <ResumeCountdown key={resumeAtMs} resumeAtMs={resumeAtMs} />}
                </View>
                {state !== 'off' && !isCompact && <StatusBadge label={label} tone={tone} />}
            </View>
            <SegmentedControl
                label="Blocking"
                selectedValue={state}
                onSelect={selectState}
                segments={[
                    { value: 'off', label: 'Off' },
                    { value: 'paused', label: 'Paused', fill: 'warning', isUnavailable: state === 'off' },
                    { value: 'active', label: 'Active', fill: 'accent' },
                ]}
            />
            {isReadyToStart && (
                <View style={styles.prompt}>
                    <AppText
                        variant="captionStrong"
                        color="accent"
                        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                        style={styles.promptText}>
                        Choose Active to start blocking
                    </AppText>
                    <ArrowUp color={palette.accent} size={16} />
                </View>
            )}
            {refusal === 'NO_PERMISSION' && (
                <AppDialog
                    icon={Layers}
                    title="Blocking needs a permission"
                    message={OVERLAY_PERMISSION_REASON}
                    onDismiss={() => setRefusal(null)}
                    confirmation={{ label: 'Grant', onPress: applyFix }}
                />
            )}
            {refusal === 'NO_ENABLED_AREAS' && (
                <AppDialog
                    icon={SquareDashed}
                    title="Nothing to block yet"
                    message={
                        areas.length === 0
                            ? 'Draw an area over the faulty patch, then choose Active.'
                            : 'All your areas are disabled. Enable one, then choose Active.'
                    }
                    onDismiss={() => setRefusal(null)}
                    confirmation={{ label: areas.length === 0 ? 'Draw area' : 'Edit areas', onPress: applyFix }}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    summary: { alignItems: 'center', flexDirection: 'row', gap: SPACE.md },
    text: { flex: 1, gap: 1 },
    // The arrow lies under the middle of the last of the three segments.
    prompt: { alignItems: 'center', flexDirection: 'row', gap: SPACE.sm, marginTop: -SPACE.xs, paddingRight: '14%' },
    promptText: { flex: 1, textAlign: 'right' },
});
