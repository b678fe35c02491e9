import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/metrics';
import { AppText } from './AppText';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
    return (
        <View style={styles.section}>
            <AppText variant="overline" color="secondaryText" role="heading" style={styles.title}>
                {title}
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: SPACE.sm, marginTop: SPACE.sm },
    title: { paddingHorizontal: 2 },
});
