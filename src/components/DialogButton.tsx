import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, SPACE } from '../theme/metrics';
import { usePalette } from '../theme/ThemeProvider';
import type { ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import { MultiTouchButton } from './MultiTouchButton';
import { usePendingAction } from './usePendingAction';

const VARIANTS = {
    primary: { background: 'accent', border: 'accent', label: 'onAccent' },
    secondary: { background: 'raised', border: 'border', label: 'text' },
    danger: { background: 'danger', border: 'danger', label: 'onAccent' },
} as const;

interface Props extends Pick<ActionButtonProps, 'label' | 'onPress' | 'isDisabled' | 'style'> {
    variant: keyof typeof VARIANTS;
}

/** Looks like `ActionButton`, and also works while a ghost pointer is stuck. */
export function DialogButton({ label, onPress, isDisabled, variant, style }: Props): ReactNode {
    const palette = usePalette();
    const { runAction } = usePendingAction(onPress);
    const roles = VARIANTS[variant];
    const colors = { backgroundColor: palette[roles.background], borderColor: palette[roles.border] };
    return (
        <MultiTouchButton
            label={label}
            isDisabled={isDisabled}
            onPress={runAction}
            style={[styles.button, colors, style]}>
            <AppText variant="button" color={roles.label} isCentered maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                {label}
            </AppText>
        </MultiTouchButton>
    );
}

const styles = StyleSheet.create({
    button: { borderWidth: 1, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
