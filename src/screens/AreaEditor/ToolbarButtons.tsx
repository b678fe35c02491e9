import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { MultiTouchButton } from '../../components/MultiTouchButton';
import { MultiTouchIconButton, type MultiTouchIconButtonProps } from '../../components/MultiTouchIconButton';
import { MultiTouchTextButton, type MultiTouchTextButtonProps } from '../../components/MultiTouchTextButton';
import { MAX_NARROW_FONT_SCALE, SPACE } from '../../theme/metrics';
import type { ColorRole } from '../../theme/palette';
import { usePalette } from '../../theme/ThemeProvider';

/** Called when a pointer goes down on any toolbar button. */
export const ToolbarPressContext = createContext<() => void>(() => {});

/** The toolbar's width is fixed, so large text shrinks to fit it. */
export const FITTED_TEXT_PROPS = {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: MAX_NARROW_FONT_SCALE,
} as const;

export function TextButton(props: MultiTouchTextButtonProps): ReactNode {
    return <MultiTouchTextButton {...props} isSmall onPressIn={useContext(ToolbarPressContext)} style={styles.text} />;
}

export function IconButton(props: MultiTouchIconButtonProps): ReactNode {
    return <MultiTouchIconButton {...props} onPressIn={useContext(ToolbarPressContext)} />;
}

/** An icon above its label. It shares its row equally with its siblings. */
export function ToolButton(props: MultiTouchIconButtonProps & { color?: ColorRole }): ReactNode {
    const { icon: Icon, color = 'text', style, ...buttonProps } = props;
    const palette = usePalette();
    const colorRole = buttonProps.isExpanded ? 'accent' : color;
    return (
        <MultiTouchButton {...buttonProps} onPressIn={useContext(ToolbarPressContext)} style={[styles.tool, style]}>
            <Icon color={palette[colorRole]} size={20} />
            <AppText {...FITTED_TEXT_PROPS} variant="small" color={colorRole}>
                {buttonProps.label}
            </AppText>
        </MultiTouchButton>
    );
}

const styles = StyleSheet.create({
    text: { flexShrink: 1, minWidth: 64 },
    tool: { flex: 1, gap: 2, paddingHorizontal: 2, paddingVertical: SPACE.sm - 1 },
});
