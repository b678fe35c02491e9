import { type ReactNode, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DialogBackground } from './src/components/DialogBackground';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastProvider } from './src/components/Toast';
import type { AppServices } from './src/context/loadServices';
import { ServicesContext } from './src/context/ServicesContext';
import type { HapticKind } from './src/domain/hapticKind';
import { useLaunch } from './src/hooks/useLaunch';
import { useStoreState } from './src/hooks/useStoreState';
import type { OverlayControl } from './src/native/OverlayControl';
import { RootNavigator } from './src/navigation/RootNavigator';
import { LoadingScreen } from './src/screens/LoadingScreen';
import { RecoveryScreen } from './src/screens/RecoveryScreen';
import { HapticsContext } from './src/theme/haptics';
import { ThemeProvider } from './src/theme/ThemeProvider';

/** The providers are outside ThemeProvider because dialogs render in its portal host. */
function LoadedApp({ services }: { services: AppServices }): ReactNode {
    const themePreference = useStoreState(services.configurationStore, state => state.settings.theme);
    const performHaptic = useCallback((kind: HapticKind) => services.overlayControl.performHaptic(kind), [services]);
    return (
        <ServicesContext value={services}>
            <HapticsContext value={performHaptic}>
                <ThemeProvider preference={themePreference}>
                    <ToastProvider>
                        <DialogBackground>
                            <RootNavigator />
                        </DialogBackground>
                    </ToastProvider>
                </ThemeProvider>
            </HapticsContext>
        </ServicesContext>
    );
}

export default function App({ overlayControl }: { overlayControl: OverlayControl }): ReactNode {
    const { launchState, relaunchApp } = useLaunch(overlayControl);
    const unloadedApp = (
        <ThemeProvider preference="system">
            {launchState.status === 'loading' ? (
                <LoadingScreen />
            ) : (
                <RecoveryScreen launchState={launchState} onRetry={relaunchApp} />
            )}
        </ThemeProvider>
    );
    return (
        <GestureHandlerRootView style={styles.root}>
            {launchState.status === 'ready' ? (
                <ErrorBoundary fallback={unloadedApp}>
                    <LoadedApp services={launchState.services} />
                </ErrorBoundary>
            ) : (
                unloadedApp
            )}
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1 },
});
