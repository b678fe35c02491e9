import type { LucideIcon } from 'lucide-react-native';
import { type ComponentProps, createContext, type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { MultiTouchButton } from '../../components/MultiTouchButton';
import { MAX_CONTROL_FONT_SCALE, SPACE } from '../../theme/metrics';
import type { ColorRole } from '../../theme/palette';
import { usePalette } from '../../theme/ThemeProvider';

/** Called when a pointer goes down on any toolbar button. */
export const ToolbarPressContext = createContext<() => void>(() => {});

/** The toolbar's width is fixed, so large text shrinks to fit it. */
export const FITTED_TEXT_PROPS = {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
} as const;

type ButtonProps = ComponentProps<typeof MultiTouchButton>;

export function TextButton({ isPrimary, ...buttonProps }: ButtonProps & { isPrimary?: boolean }): ReactNode {
    const palette = usePalette();
    const colors = isPrimary
        ? { backgroundColor: palette.accent, borderColor: palette.accent }
        : { backgroundColor: palette.raised, borderColor: palette.border };
    return (
        <MultiTouchButton {...buttonProps} onPressIn={useContext(ToolbarPressContext)} style={[styles.text, colors]}>
            <AppText {...FITTED_TEXT_PROPS} variant="captionStrong" color={isPrimary ? 'onAccent' : 'text'}>
                {buttonProps.label}
            </AppText>
        </MultiTouchButton>
    );
}

export function IconButton({ icon: Icon, ...buttonProps }: ButtonProps & { icon: LucideIcon }): ReactNode {
    const palette = usePalette();
    return (
        <MultiTouchButton {...buttonProps} onPressIn={useContext(ToolbarPressContext)}>
            <Icon color={palette.text} size={20} />
        </MultiTouchButton>
    );
}

/** An icon above its label. It shares its row equally with its siblings. */
export function ToolButton(props: ButtonProps & { icon: LucideIcon; color?: ColorRole }): ReactNode {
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
    text: { borderWidth: 1, flexShrink: 1, paddingHorizontal: SPACE.lg - 2 },
    tool: { flex: 1, gap: 2, paddingVertical: SPACE.sm - 1 },
});
