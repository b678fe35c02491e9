import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useManualGesture } from 'react-native-gesture-handler';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/** Covers its parent briefly after it mounts, so that a double tap does not press a control that just appeared. */
export function DoubleTapGuard(): ReactNode {
    const [isActive, setIsActive] = useState(true);
    // On Android, gesture-handler's hit test passes through a transparent view that has no gesture.
    const gesture = useManualGesture({});

    useEffect(() => {
        const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        isActive && (
            <GestureDetector gesture={gesture}>
                <View collapsable={false} style={StyleSheet.absoluteFill} />
            </GestureDetector>
        )
    );
}
