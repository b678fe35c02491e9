import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACE } from '../theme/metrics';
import { usePalette } from '../theme/ThemeProvider';
import { AppText } from './AppText';

export function NumberedSteps({ steps }: { steps: readonly string[] }): ReactNode {
    const palette = usePalette();
    return (
        <View style={styles.list}>
            {steps.map((step, index) => (
                <View key={step} accessible style={styles.step}>
                    <View style={[styles.number, { borderColor: palette.strongBorder }]}>
                        <AppText variant="small" color="secondaryText">
                            {index + 1}
                        </AppText>
                    </View>
                    <AppText style={styles.text}>{step}</AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: SPACE.sm },
    step: { alignItems: 'flex-start', flexDirection: 'row', gap: SPACE.md },
    number: {
        alignItems: 'center',
        borderRadius: RADII.badge,
        borderWidth: 1,
        justifyContent: 'center',
        minHeight: 22,
        minWidth: 22,
    },
    text: { flex: 1 },
});
