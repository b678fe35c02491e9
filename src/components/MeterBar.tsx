import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/metrics';
import { usePalette } from '../theme/ThemeProvider';
import { AppText } from './AppText';

interface Props {
    label: string;
    valueText: string;
    /** The filled part, 0 to 1. */
    share: number;
    isSmall?: boolean;
}

export function MeterBar({ label, valueText, share, isSmall }: Props): ReactNode {
    const palette = usePalette();
    return (
        <View accessible style={styles.meter}>
            <View style={styles.labels}>
                <AppText
                    variant={isSmall ? 'caption' : 'rowTitle'}
                    color={isSmall ? 'secondaryText' : 'text'}
                    style={styles.label}>
                    {label}
                </AppText>
                <AppText variant={isSmall ? 'captionStrong' : 'button'}>{valueText}</AppText>
            </View>
            <View style={[styles.track, { backgroundColor: palette.raised }]}>
                <View style={[styles.track, { backgroundColor: palette.accent, width: `${share * 100}%` }]} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    meter: { gap: 6 },
    labels: { alignItems: 'flex-end', flexDirection: 'row', gap: SPACE.sm },
    label: { flex: 1 },
    track: { borderRadius: 3, height: 6 },
});
