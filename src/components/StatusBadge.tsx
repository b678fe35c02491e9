import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACE } from '../theme/metrics';
import { getToneColors, type Tone } from '../theme/palette';
import { usePalette } from '../theme/ThemeProvider';
import { AppText } from './AppText';

export function StatusBadge({ label, tone }: { label: string; tone: Tone }): ReactNode {
    const { foreground, background } = getToneColors(usePalette(), tone);
    return (
        <View style={[styles.badge, { backgroundColor: background }]}>
            <View style={[styles.dot, { backgroundColor: foreground }]} />
            <AppText variant="overline" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={{ color: foreground }}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        alignItems: 'center',
        borderRadius: RADII.badge,
        flexDirection: 'row',
        gap: 6,
        paddingHorizontal: SPACE.sm,
        paddingVertical: SPACE.xs,
    },
    dot: { borderRadius: 3, height: 6, width: 6 },
});
