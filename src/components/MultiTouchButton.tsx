import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable, type TouchableProps } from 'react-native-gesture-handler';
import { DISABLED_OPACITY, MIN_TOUCH_TARGET, PRESSED_SCALE, RADII } from '../theme/metrics';
import { TINT_OPACITY } from '../theme/palette';
import { usePalette, useReducedMotion } from '../theme/ThemeProvider';

export interface MultiTouchButtonProps extends Pick<
    TouchableProps,
    'children' | 'style' | 'hitSlop' | 'delayLongPress' | 'onPressIn' | 'onPressOut' | 'onLongPress' | 'testID'
> {
    label: string;
    isDisabled?: boolean;
    isExpanded?: boolean;
    onPress: () => void;
}

/**
 * A button that works while other pointers are down. On Android, React Native sends every pointer of a touch sequence
 * to the first pointer's target, so a stuck ghost touch disables `Pressable`; gesture-handler hit-tests each pointer.
 */
export function MultiTouchButton(props: MultiTouchButtonProps): ReactNode {
    const { label, isDisabled = false, isExpanded, style, ...touchableProps } = props;
    const palette = usePalette();
    const isMotionReduced = useReducedMotion();
    // Touchable is not a View, so it does not map `aria-*` and `accessibilityState` to each other.
    return (
        <Touchable
            {...touchableProps}
            accessible
            accessibilityRole="button"
            accessibilityLabel={label}
            accessibilityState={{ disabled: isDisabled, expanded: isExpanded }}
            aria-disabled={isDisabled}
            aria-expanded={isExpanded}
            disabled={isDisabled}
            exclusive={false}
            underlayColor={palette.text}
            activeUnderlayOpacity={TINT_OPACITY}
            activeScale={isMotionReduced ? 1 : PRESSED_SCALE}
            style={[styles.button, style, isDisabled && styles.disabled]}
        />
    );
}

const styles = StyleSheet.create({
    button: {
        alignItems: 'center',
        borderRadius: RADII.control,
        justifyContent: 'center',
        minHeight: MIN_TOUCH_TARGET,
        minWidth: MIN_TOUCH_TARGET,
    },
    disabled: { opacity: DISABLED_OPACITY },
});
