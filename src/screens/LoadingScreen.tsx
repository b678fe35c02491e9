import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppMark } from '../components/AppMark';
import { usePalette } from '../theme/ThemeProvider';

export function LoadingScreen(): ReactNode {
    const palette = usePalette();
    return (
        <View
            accessible
            role="progressbar"
            aria-label="Opening Stillglass"
            style={[styles.screen, { backgroundColor: palette.page }]}>
            <AppMark size={80} />
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { alignItems: 'center', flex: 1, justifyContent: 'center' },
});
