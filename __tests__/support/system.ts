import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';

const appStateListeners = new Set<(state: string) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((eventName, listener) => {
    if (eventName === 'change') {
        appStateListeners.add(listener);
    }
    return { remove: () => appStateListeners.delete(listener) };
});

export function setAppState(state: 'active' | 'background') {
    AppState.currentState = state;
    [...appStateListeners].forEach(listener => listener(state));
}

/** Advances the fake timers by `durationMs` and flushes the resulting promises and renders. */
export async function advanceTime(durationMs = 0) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Sends system Back to the `BackHandler` listeners, which include React Navigation's and Paper's. */
export async function pressBack() {
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Returns the parsed value under `key`, or null. */
export async function readStoredValue(key: string) {
    return JSON.parse(await AsyncStorage.getItem(key));
}
