import type { Metrics } from 'react-native-safe-area-context';
import type { AreaLayout } from '../../src/domain/blockArea';
import type { BlockedTouchCount } from '../../src/domain/blockedTouches/blockedTouchCount';
import type { BlockingStatus, PermissionStatus } from '../../src/domain/blockingStatus';
import { getEpochDay } from '../../src/domain/calendar';
import { type DisplayGeometry, getDisplaySize } from '../../src/domain/displayGeometry';
import type { Size } from '../../src/domain/geometry';
import { type Appearance, DEFAULT_SETTINGS, getServiceSettings, type ServiceSettings } from '../../src/domain/settings';
import type { AddTileResult, DeviceInfo } from '../../src/native/OverlayControl';

export type NavigationMode = 'buttons' | 'gestures';

/** What the app's native side stores; `clearData` resets it. */
interface NativeData {
    mirror: (AreaLayout & { appearance: Appearance; tintOpacity: number }) | null;
    settings: ServiceSettings;
    status: BlockingStatus;
    blockedTouchCounts: BlockedTouchCount[];
    lastCrashAtMs: number | null;
}

/** Everything that survives process death. It is JSON-serializable and never mutated. */
export interface DeviceState extends NativeData {
    permissions: PermissionStatus;
    displayGeometry: DisplayGeometry;
    deviceInfo: DeviceInfo;
    isCharging: boolean;
    /** The result of the next `requestAddTile` on API level 33 and above. */
    addTileResult: AddTileResult;
}

const DENSITY = 3;
const STATUS_BAR_HEIGHT_DP = 40;
const NAVIGATION_BAR_HEIGHTS_DP: Record<NavigationMode, number> = { buttons: 48, gestures: 24 };

/** `size` is in dp. The default display has a usable region of 390 x 756 dp whose top is at 40 dp. */
export function createDisplayGeometry(
    size: Size = { width: 390, height: 844 },
    navigationMode: NavigationMode = 'buttons',
): DisplayGeometry {
    return {
        widthPx: size.width * DENSITY,
        heightPx: size.height * DENSITY,
        density: DENSITY,
        rotation: 0,
        insets: {
            top: STATUS_BAR_HEIGHT_DP * DENSITY,
            right: 0,
            bottom: NAVIGATION_BAR_HEIGHTS_DP[navigationMode] * DENSITY,
            left: 0,
        },
    };
}

export function getNavigationMode({ insets, density }: DisplayGeometry): NavigationMode {
    return insets.bottom / density === NAVIGATION_BAR_HEIGHTS_DP.gestures ? 'gestures' : 'buttons';
}

export function getSafeAreaMetrics(displayGeometry: DisplayGeometry): Metrics {
    const { density, insets } = displayGeometry;
    return {
        frame: { x: 0, y: 0, ...getDisplaySize(displayGeometry) },
        insets: {
            top: insets.top / density,
            right: insets.right / density,
            bottom: insets.bottom / density,
            left: insets.left / density,
        },
    };
}

export const EMPTY_NATIVE_DATA: NativeData = {
    mirror: null,
    settings: getServiceSettings(DEFAULT_SETTINGS),
    status: {
        state: 'off',
        offReason: null,
        floatingX: DEFAULT_SETTINGS.floatingX,
        floatingY: DEFAULT_SETTINGS.floatingY,
        resumeAtMs: null,
    },
    blockedTouchCounts: [],
    lastCrashAtMs: null,
};

export const FRESH_INSTALL_STATE: DeviceState = {
    ...EMPTY_NATIVE_DATA,
    permissions: { overlay: false, notifications: false },
    displayGeometry: createDisplayGeometry(),
    deviceInfo: { apiLevel: 35, isLowRamDevice: false, appVersion: '1.0.0' },
    isCharging: false,
    addTileResult: 'added',
};

export function getCurrentEpochDay(): number {
    return getEpochDay(new Date());
}
