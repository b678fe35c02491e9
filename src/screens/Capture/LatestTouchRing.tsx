import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { type DisplayGeometry, getUsableRect } from '../../domain/displayGeometry';
import { convertFromFractions, type Point } from '../../domain/geometry';
import { usePalette } from '../../theme/ThemeProvider';

const RADIUS = 26;
const DURATION_MS = 900;

/** A ring that grows and fades at `touch` (fractions of the usable region) once, when it mounts. */
export function LatestTouchRing({ touch, geometry }: { touch: Point; geometry: DisplayGeometry }): ReactNode {
    const palette = usePalette();
    const [progress] = useState(() => new Animated.Value(0));
    const center = convertFromFractions(touch, getUsableRect(geometry));

    useEffect(() => {
        const animation = Animated.timing(progress, {
            toValue: 1,
            duration: DURATION_MS,
            easing: Easing.out(Easing.quad),
            useNativeDriver: true,
        });
        animation.start();
        return () => animation.stop();
    }, [progress]);

    const ringStyle = {
        borderColor: palette.touch,
        left: center.x - RADIUS,
        top: center.y - RADIUS,
        opacity: progress.interpolate({ inputRange: [0, 1], outputRange: [1, 0] }),
        transform: [{ scale: progress.interpolate({ inputRange: [0, 1], outputRange: [0.3, 1] }) }],
    };
    return <Animated.View style={[styles.ring, ringStyle]} />;
}

const styles = StyleSheet.create({
    ring: { borderRadius: RADIUS, borderWidth: 2, height: 2 * RADIUS, position: 'absolute', width: 2 * RADIUS },
});
