import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getButtonColors } from '../theme/buttonColors';
import { MAX_CONTROL_FONT_SCALE, SPACE } from '../theme/metrics';
import { usePalette } from '../theme/ThemeProvider';
import type { ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import { MultiTouchButton, type MultiTouchButtonProps } from './MultiTouchButton';
import { usePendingAction } from './usePendingAction';

export type MultiTouchTextButtonProps = MultiTouchButtonProps & Pick<ActionButtonProps, 'variant' | 'isSmall'>;

/** Looks and acts like `ActionButton`, and also works while a ghost pointer is stuck. */
export function MultiTouchTextButton(props: MultiTouchTextButtonProps): ReactNode {
    const { variant = 'primary', isSmall, onPress, style, ...buttonProps } = props;
    const { labelColor, ...frameColors } = getButtonColors(usePalette(), variant);
    const { runAction } = usePendingAction(onPress);
    return (
        <MultiTouchButton {...buttonProps} onPress={runAction} style={[styles.button, frameColors, style]}>
            <AppText
                variant={isSmall ? 'captionStrong' : 'button'}
                isCentered
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={{ color: labelColor }}>
                {buttonProps.label}
            </AppText>
        </MultiTouchButton>
    );
}

const styles = StyleSheet.create({
    button: { borderWidth: 1, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
