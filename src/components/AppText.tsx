import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorRole } from '../theme/palette';
import { usePalette } from '../theme/ThemeProvider';
import { TEXT_STYLES, type TextVariant } from '../theme/typography';

interface Props extends TextProps {
    variant?: TextVariant;
    color?: ColorRole;
    isCentered?: boolean;
}

export function AppText({ variant = 'body', color = 'text', isCentered, style, ...textProps }: Props): ReactNode {
    const palette = usePalette();
    return (
        <Text
            style={[TEXT_STYLES[variant], { color: palette[color] }, isCentered && styles.centered, style]}
            {...textProps}
            // At some densities, Android's fitting also shrinks text that fits, so only enlarged text uses it.
            adjustsFontSizeToFit={textProps.adjustsFontSizeToFit && PixelRatio.getFontScale() > 1}
        />
    );
}

const styles = StyleSheet.create({
    centered: { textAlign: 'center' },
});
