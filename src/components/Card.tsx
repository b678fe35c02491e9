import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII, SPACE } from '../theme/metrics';
import type { ColorRole } from '../theme/palette';
import { usePalette } from '../theme/ThemeProvider';

interface Props extends ViewProps {
    borderColor?: ColorRole;
}

export function Card({ borderColor = 'border', style, ...viewProps }: Props): ReactNode {
    const palette = usePalette();
    return (
        <View
            style={[styles.card, { backgroundColor: palette.card, borderColor: palette[borderColor] }, style]}
            {...viewProps}
        />
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: RADII.card, borderWidth: 1, gap: SPACE.md, padding: SPACE.lg },
});
