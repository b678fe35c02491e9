import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { STOP_HOLD_DURATION_MS } from '../../domain/detection/StopGestureDetector';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeProvider';

const BAR_WIDTH = 200;

/** Fills until the stop gesture completes. The native driver moves it without a render. */
export function StopHoldBar({ holdStartedAtMs }: { holdStartedAtMs: number }): ReactNode {
    const palette = usePalette();
    const [offset] = useState(() => new Animated.Value(-BAR_WIDTH));

    useEffect(() => {
        const duration = Math.max(holdStartedAtMs + STOP_HOLD_DURATION_MS - Date.now(), 0);
        offset.setValue(-BAR_WIDTH);
        const animation = Animated.timing(offset, {
            toValue: 0,
            duration,
            easing: Easing.linear,
            useNativeDriver: true,
        });
        animation.start();
        return () => animation.stop();
    }, [holdStartedAtMs, offset]);

    return (
        <View
            accessible
            role="progressbar"
            aria-label="Stopping"
            style={[styles.track, { backgroundColor: palette.border }]}>
            <Animated.View
                style={[styles.fill, { backgroundColor: palette.text, transform: [{ translateX: offset }] }]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { borderRadius: 3, height: 6, marginTop: SPACE.sm, overflow: 'hidden', width: BAR_WIDTH },
    fill: { borderRadius: 3, flex: 1 },
});
