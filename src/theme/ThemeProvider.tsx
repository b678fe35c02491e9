import { createContext, type ReactNode, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StatusBar, useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider as PaperThemeOverride, useTheme } from 'react-native-paper';
import type { Settings } from '../domain/settings';
import { createPaperTheme } from './createPaperTheme';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

/** A subtree may override the palette, as the always dark capture screen does. */
export const PaletteContext = createContext<Palette>(LIGHT_PALETTE);
const ReducedMotionContext = createContext(false);

export function usePalette(): Palette {
    return useContext(PaletteContext);
}

export function useReducedMotion(): boolean {
    return useContext(ReducedMotionContext);
}

interface Props {
    preference: Settings['theme'];
    children: ReactNode;
}

export function ThemeProvider({ preference, children }: Props): ReactNode {
    // Paper's default theme. Importing MD3LightTheme instead would add every Paper component to the bundle.
    const baseTheme = useTheme();
    const systemScheme = useColorScheme();
    const [isMotionReduced, setIsMotionReduced] = useState(false);
    const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
    const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
    const paperTheme = useMemo(
        () => ({ ...createPaperTheme(baseTheme, palette, isDark), animation: { scale: isMotionReduced ? 0 : 1 } }),
        [baseTheme, isDark, isMotionReduced, palette],
    );

    useEffect(() => {
        void AccessibilityInfo.isReduceMotionEnabled().then(isEnabled => isEnabled && setIsMotionReduced(true));
        const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
        return () => subscription.remove();
    }, []);

    // PaperProvider discards `animation.scale`, so the theme is provided again inside it.
    return (
        <PaletteContext value={palette}>
            <ReducedMotionContext value={isMotionReduced}>
                <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
                <PaperProvider theme={paperTheme}>
                    <PaperThemeOverride theme={paperTheme}>{children}</PaperThemeOverride>
                </PaperProvider>
            </ReducedMotionContext>
        </PaletteContext>
    );
}
