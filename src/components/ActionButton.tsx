import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import type { Point } from '../domain/geometry';
import { type ButtonEmphasis, getButtonColors } from '../theme/buttonColors';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_TARGET, PRESSED_SCALE, SPACE } from '../theme/metrics';
import { usePalette, useReducedMotion } from '../theme/ThemeProvider';
import { TEXT_STYLES } from '../theme/typography';
import { useHasRoomForIcons } from './useCompactLayout';
import { usePendingAction } from './usePendingAction';

const SMALL_HEIGHT = 40;
const PRESS_DURATION_MS = 90;

export interface ActionButtonProps {
    label: string;
    /** Further taps are ignored while a returned promise is pending. */
    onPress: () => unknown;
    /** Receives the position of the touch in dp of the window. */
    onPressIn?: (position: Point) => void;
    variant?: ButtonEmphasis;
    icon?: LucideIcon;
    isSmall?: boolean;
    isDisabled?: boolean;
    accessibilityLabel?: string;
}

export function ActionButton(props: ActionButtonProps): ReactNode {
    const { label, onPress, variant = 'primary', icon, isSmall, isDisabled, accessibilityLabel } = props;
    const palette = usePalette();
    const Icon = useHasRoomForIcons() ? icon : undefined;
    const isMotionReduced = useReducedMotion();
    const { runAction } = usePendingAction(onPress);
    const [scale] = useState(() => new Animated.Value(1));
    const { backgroundColor, borderColor, labelColor } = getButtonColors(palette, variant);

    function animateScale(toValue: number): void {
        if (!isMotionReduced) {
            Animated.timing(scale, { toValue, duration: PRESS_DURATION_MS, useNativeDriver: true }).start();
        }
    }

    return (
        <Animated.View style={{ transform: [{ scale }] }}>
            <Button
                mode={variant === 'quiet' ? 'text' : 'contained'}
                buttonColor={backgroundColor}
                textColor={labelColor}
                icon={Icon && (({ color }) => <Icon color={color} size={isSmall ? 16 : 18} />)}
                disabled={isDisabled}
                accessibilityLabel={accessibilityLabel}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                hitSlop={isSmall ? (MIN_TOUCH_TARGET - SMALL_HEIGHT) / 2 : 0}
                onPress={runAction}
                onPressIn={({ nativeEvent }) => {
                    animateScale(PRESSED_SCALE);
                    props.onPressIn?.({ x: nativeEvent.pageX, y: nativeEvent.pageY });
                }}
                onPressOut={() => animateScale(1)}
                style={[styles.button, { borderColor: isDisabled ? palette.border : borderColor }]}
                contentStyle={isSmall ? styles.smallContent : styles.content}
                labelStyle={[
                    isSmall ? TEXT_STYLES.captionStrong : TEXT_STYLES.button,
                    styles.label,
                    Icon && styles.labelAfterIcon,
                ]}>
                {label}
            </Button>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    button: { borderWidth: 1 },
    content: { minHeight: MIN_TOUCH_TARGET },
    smallContent: { minHeight: SMALL_HEIGHT },
    label: { flexShrink: 1, marginHorizontal: SPACE.lg - 2, marginVertical: SPACE.sm },
    // Paper gives its icon a negative end margin, which this margin makes up for.
    labelAfterIcon: { marginLeft: 24 },
});
