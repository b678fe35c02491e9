import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo, useState } from 'react';
import type { RouteParams } from '../constants/routes';
import { useServices } from '../context/ServicesContext';
import { useNativeSync } from '../hooks/useNativeSync';
import { AreaEditorScreen } from '../screens/AreaEditor/AreaEditorScreen';
import { BlockedTouchesScreen } from '../screens/BlockedTouches/BlockedTouchesScreen';
import { CaptureScreen } from '../screens/Capture/CaptureScreen';
import { DetectionResultScreen } from '../screens/DetectionResult/DetectionResultScreen';
import { DetectionSetupScreen } from '../screens/DetectionSetup/DetectionSetupScreen';
import { HelpScreen } from '../screens/HelpScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TestPadScreen } from '../screens/TestPad/TestPadScreen';
import { TipsScreen } from '../screens/TipsScreen';
import { usePalette, useReducedMotion } from '../theme/ThemeProvider';

const Stack = createNativeStackNavigator<RouteParams>();

export function RootNavigator(): ReactNode {
    const { blockingStore, configurationStore } = useServices();
    const palette = usePalette();
    const isMotionReduced = useReducedMotion();
    const [initialRouteName] = useState<keyof RouteParams>(() =>
        configurationStore.getState().settings.onboardingDone && blockingStore.getState().permissions.overlay
            ? 'Home'
            : 'Onboarding',
    );
    const theme = useMemo(
        () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } }),
        [palette],
    );

    // `getComponent` with Metro's inline requires keeps a screen's modules unevaluated until it first opens.
    return (
        <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
            <NativeSync />
            <Stack.Navigator
                initialRouteName={initialRouteName}
                screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'fade' }}>
                <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
                <Stack.Screen name="Home" getComponent={() => HomeScreen} />
                <Stack.Screen name="AreaEditor" getComponent={() => AreaEditorScreen} />
                <Stack.Screen name="DetectionSetup" getComponent={() => DetectionSetupScreen} />
                <Stack.Screen name="Capture" getComponent={() => CaptureScreen} />
                <Stack.Screen name="DetectionResult" getComponent={() => DetectionResultScreen} />
                <Stack.Screen name="TestPad" getComponent={() => TestPadScreen} />
                <Stack.Screen name="BlockedTouches" getComponent={() => BlockedTouchesScreen} />
                <Stack.Screen name="Tips" getComponent={() => TipsScreen} />
                <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
                <Stack.Screen name="Help" getComponent={() => HelpScreen} />
            </Stack.Navigator>
        </NavigationContainer>
    );
}

/** A component of its own, so that a status change does not render the navigator. */
function NativeSync(): null {
    useNativeSync();
    return null;
}
