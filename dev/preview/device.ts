import { useSyncExternalStore } from 'react';
import { isSamePanel } from '../../src/domain/reprojection';
import { createDisplayGeometry, getNavigationMode, type NavigationMode } from '../fake/deviceState';
import { FakeOverlayControl, type SystemPage } from '../fakeOverlayControl';
import type { Seed } from '../seed';
import { DEVICE_STORAGE_KEY } from './storageKey';

type Foreground = 'app' | 'otherApp' | SystemPage;

/** Marks a page load as a boot, after which the app is not running. */
const BOOT_HASH = '#boot';

export const fake = new FakeOverlayControl(JSON.parse(localStorage.getItem(DEVICE_STORAGE_KEY) ?? '{}'));

const listeners = new Set<() => void>();
let revision = 0;
let foreground: Foreground = window.location.hash === BOOT_HASH ? 'otherApp' : 'app';
let isAppRunning = foreground === 'app';

function saveDeviceState(): void {
    localStorage.setItem(DEVICE_STORAGE_KEY, JSON.stringify(fake.getSnapshot()));
}

function notifyListeners(): void {
    revision += 1;
    listeners.forEach(listener => listener());
}

function subscribeToDevice(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

/** Re-renders the caller after every change of `fake` or of the foreground. */
export function useDevice(): { foreground: Foreground; isAppRunning: boolean } {
    useSyncExternalStore(subscribeToDevice, () => revision);
    return { foreground, isAppRunning };
}

/** react-native-web derives `AppState` from the document's visibility. */
function emitAppState(): void {
    document.dispatchEvent(new Event('visibilitychange'));
}

export function setForeground(nextForeground: Foreground): void {
    const previousVisibility = document.visibilityState;
    foreground = nextForeground;
    if (foreground === 'app') {
        isAppRunning = true;
    } else {
        fake.pauseActivity();
    }
    if (document.visibilityState !== previousVisibility) {
        emitAppState();
    }
    notifyListeners();
}

/** Fits the display to the window. A running app rereads it on the `AppState` event. */
export function updateDisplay(mode: NavigationMode = getNavigationMode(fake.getSnapshot().displayGeometry)): void {
    const size = { width: window.innerWidth, height: window.innerHeight };
    fake.updateState({ displayGeometry: createDisplayGeometry(size, mode) });
    emitAppState();
}

/**
 * Moves the stored areas and runs to a window of another shape, which the app would take for a foldable's other screen.
 */
function migrateToCurrentDisplay(): void {
    const { mirror, displayGeometry } = fake.getSnapshot();
    if (mirror !== null && !isSamePanel(mirror.displayGeometry, displayGeometry)) {
        const runs: object[] = JSON.parse(localStorage.getItem('runs') ?? '[]');
        localStorage.setItem('runs', JSON.stringify(runs.map(run => ({ ...run, displayGeometry }))));
        localStorage.setItem('displayGeometry', JSON.stringify(displayGeometry));
        fake.updateState({ mirror: { ...mirror, displayGeometry } });
    }
}

export function rebootPhone(): void {
    fake.rebootDevice();
    window.location.hash = BOOT_HASH;
    window.location.reload();
}

/** Replaces all data and restarts the app. */
export function loadSeed({ storageEntries, deviceState }: Seed): void {
    localStorage.clear();
    Object.entries(storageEntries).forEach(([key, value]) => localStorage.setItem(key, value));
    fake.restoreSnapshot(deviceState);
    window.location.reload();
}

fake.onOpenSystemPage = setForeground;
fake.addListener('change', saveDeviceState);
fake.addListener('change', notifyListeners);
// "Delete all data" empties localStorage, but a phone keeps its permissions.
window.addEventListener('pagehide', () => fake.getCalls('clearData').length > 0 && saveDeviceState());
Object.defineProperty(document, 'visibilityState', { get: () => (foreground === 'app' ? 'visible' : 'hidden') });
// For the browser console and for `page.evaluate`.
Object.assign(window, { fakeOverlayControl: fake });
window.history.replaceState(null, '', window.location.pathname + window.location.search);
window.addEventListener('resize', () => updateDisplay());
updateDisplay();
migrateToCurrentDisplay();
