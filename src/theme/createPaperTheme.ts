import { configureFonts, type MD3Theme } from 'react-native-paper';
import { applyOpacity, FIXED_COLORS, type Palette } from './palette';
import { FONT_FAMILIES } from './typography';

const PAPER_FONTS = configureFonts({ config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' } });

export function createPaperTheme(baseTheme: MD3Theme, palette: Palette, isDark: boolean): MD3Theme {
    const { card } = palette;
    return {
        ...baseTheme,
        dark: isDark,
        // Paper multiplies this by 5 for buttons and by 7 for dialogs, which gives the control and card radii.
        roundness: 2,
        fonts: PAPER_FONTS,
        colors: {
            ...baseTheme.colors,
            primary: palette.accent,
            onPrimary: palette.onAccent,
            background: palette.page,
            onBackground: palette.text,
            surface: card,
            onSurface: palette.text,
            surfaceVariant: palette.raised,
            onSurfaceVariant: palette.secondaryText,
            surfaceDisabled: palette.raised,
            onSurfaceDisabled: applyOpacity(palette.secondaryText, 0.7),
            outline: palette.strongBorder,
            outlineVariant: palette.border,
            error: palette.danger,
            backdrop: applyOpacity(FIXED_COLORS.black, isDark ? 0.7 : 0.45),
            elevation: { level0: 'transparent', level1: card, level2: card, level3: card, level4: card, level5: card },
        },
    };
}
