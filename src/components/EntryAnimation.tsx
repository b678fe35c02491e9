import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';
import { ENTRY_DURATION_MS } from '../theme/metrics';
import { useReducedMotion } from '../theme/ThemeProvider';

const RISE_DP = 6;

/** Fades its children in with a short rise when it mounts. */
export function EntryAnimation({ style, ...viewProps }: ViewProps): ReactNode {
    const isMotionReduced = useReducedMotion();
    const [{ opacity, translateY }] = useState(() => {
        const progress = new Animated.Value(isMotionReduced ? 1 : 0);
        return {
            opacity: progress,
            translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [RISE_DP, 0] }),
        };
    });

    useEffect(() => {
        const animation = Animated.timing(opacity, {
            toValue: 1,
            duration: isMotionReduced ? 0 : ENTRY_DURATION_MS,
            easing: Easing.out(Easing.cubic),
            useNativeDriver: true,
        });
        animation.start();
        return () => animation.stop();
    }, [isMotionReduced, opacity]);

    return <Animated.View style={[style, { opacity, transform: [{ translateY }] }]} {...viewProps} />;
}
