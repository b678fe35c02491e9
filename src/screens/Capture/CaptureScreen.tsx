import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ScreenMap } from '../../components/ScreenMap/ScreenMap';
import type { ScreenProps } from '../../constants/routes';
import { getDisplaySize } from '../../domain/displayGeometry';
import { useCaptureSession } from '../../hooks/useCaptureSession';
import { useErrorReporter } from '../../hooks/useErrorReporter';
import { useDisplayGeometry, useStoreState } from '../../hooks/useStoreState';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACE } from '../../theme/metrics';
import { applyOpacity, DARK_PALETTE, FIXED_COLORS } from '../../theme/palette';
import { PaletteContext, useReducedMotion } from '../../theme/ThemeProvider';
import { CountdownDial } from './CountdownDial';
import { LatestTouchRing } from './LatestTouchRing';
import { StopGestureSurface } from './StopGestureSurface';
import { StopHoldBar } from './StopHoldBar';

/** Has no control, since a ghost touch would press it. */
export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>): ReactNode {
    const { durationSec, startTapPosition } = route.params;
    const { session, outcome } = useCaptureSession(durationSec, startTapPosition);
    const { remainingSec, touchCount, recentTouches, holdStartedAtMs } = useStoreState(session, state => state);
    const geometry = useDisplayGeometry();
    const isMotionReduced = useReducedMotion();
    const reportError = useErrorReporter();
    const latestTouch = recentTouches[recentTouches.length - 1];

    // A ghost touch at the screen's edge can produce a Back swipe.
    usePreventRemove(outcome.status === 'running', () => {});

    useEffect(() => {
        if (outcome.status === 'finished') {
            navigation.replace('DetectionResult', { runId: outcome.runId });
        } else if (outcome.status === 'refused') {
            navigation.goBack();
        }
    }, [navigation, outcome]);

    return (
        <PaletteContext value={DARK_PALETTE}>
            <View style={styles.screen}>
                <StatusBar barStyle="light-content" />
                <StopGestureSurface session={session} />
                <View style={styles.layer}>
                    <ScreenMap
                        variant="bare"
                        geometry={geometry}
                        height={getDisplaySize(geometry).height}
                        touches={recentTouches}
                    />
                    {latestTouch && !isMotionReduced && (
                        <LatestTouchRing key={touchCount} touch={latestTouch} geometry={geometry} />
                    )}
                </View>
                <View style={[styles.layer, styles.content]}>
                    <CountdownDial
                        remainingSec={remainingSec}
                        durationSec={durationSec}
                        touchCount={touchCount}
                        onStop={() => session.stopCapture().catch(reportError)}
                    />
                    <View style={styles.instructions}>
                        <AppText
                            variant="heading"
                            role="heading"
                            isCentered
                            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                            {holdStartedAtMs === null ? 'Don’t touch the screen' : 'Keep holding to stop'}
                        </AppText>
                        {holdStartedAtMs === null ? (
                            <AppText
                                variant="caption"
                                color="secondaryText"
                                isCentered
                                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                                {'To stop, hold two fingers for 3 seconds\nor press a volume button'}
                            </AppText>
                        ) : (
                            <StopHoldBar holdStartedAtMs={holdStartedAtMs} />
                        )}
                    </View>
                </View>
            </View>
        </PaletteContext>
    );
}

const styles = StyleSheet.create({
    screen: { backgroundColor: FIXED_COLORS.black, flex: 1, overflow: 'hidden' },
    layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    content: { alignItems: 'center', gap: SPACE.xxl, justifyContent: 'center', padding: SPACE.lg },
    // The translucent background keeps the text legible over the dots.
    instructions: {
        alignItems: 'center',
        backgroundColor: applyOpacity(FIXED_COLORS.black, 0.7),
        borderRadius: RADII.card,
        gap: SPACE.xs,
        minHeight: 80,
        padding: SPACE.sm,
    },
});
