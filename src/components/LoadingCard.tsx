import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '../theme/metrics';
import { usePalette } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Card } from './Card';

export function LoadingCard({ label }: { label: string }): ReactNode {
    const palette = usePalette();
    return (
        <Card accessible aria-label={label} style={styles.card}>
            <ActivityIndicator color={palette.accent} />
            <AppText color="secondaryText" isCentered>
                {label}…
            </AppText>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: 2 * SPACE.xxl },
});
