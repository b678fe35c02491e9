import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../../App';
import { getSafeAreaMetrics } from '../../dev/fake/deviceState';
import { FakeOverlayControl } from '../../dev/fakeOverlayControl';
import { createSeed, type SeedOptions } from '../../dev/seed';
import { advanceTime, setAppState } from './system';

export interface RenderAppOptions extends SeedOptions {
    /** Runs after seeding and before the first render, for example to reject a call made at launch. */
    beforeLaunch?: (fake: FakeOverlayControl) => unknown;
}

async function launchApp(fake: FakeOverlayControl) {
    const { displayGeometry } = fake.getSnapshot();
    const metrics = getSafeAreaMetrics(displayGeometry);
    const size = {
        width: metrics.frame.width,
        height: metrics.frame.height,
        scale: displayGeometry.density,
        fontScale: 1,
    };
    Dimensions.set({ window: size, screen: size });
    setAppState('active');
    render(
        <SafeAreaProvider initialMetrics={metrics}>
            <App overlayControl={fake} />
        </SafeAreaProvider>,
    );
    await advanceTime();
}

/** Unmounts the app and discards whatever its cleanup wrote, since a killed process runs none. */
async function killApp(fake: FakeOverlayControl) {
    const snapshot = fake.getSnapshot();
    const storageEntries = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
    screen.unmount();
    await advanceTime();
    await AsyncStorage.clear();
    await AsyncStorage.setMany(storageEntries);
    fake.restoreSnapshot(snapshot);
}

/**
 * Seeds storage and the fake, switches to fake timers and launches App.
 * Wrap a control of `fake` in `await act(async () => ...)` when the app reacts to it.
 */
export async function renderApp({ beforeLaunch, ...seedOptions }: RenderAppOptions = {}) {
    jest.useFakeTimers({ now: Date.now() });
    const { storageEntries, deviceState } = createSeed(seedOptions);
    const fake = new FakeOverlayControl(deviceState);
    await AsyncStorage.setMany(storageEntries);
    await beforeLaunch?.(fake);
    await launchApp(fake);

    return {
        fake,
        /** Kills the process, runs `whileStopped` without JavaScript, and launches the app again. */
        async restartApp(whileStopped?: () => unknown) {
            await killApp(fake);
            await whileStopped?.();
            await launchApp(fake);
        },
        async sendToBackground() {
            await act(async () => {
                fake.pauseActivity();
                setAppState('background');
            });
        },
        async bringToForeground() {
            await act(async () => setAppState('active'));
        },
    };
}
