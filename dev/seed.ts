import type { BlockArea } from '../src/domain/blockArea';
import type { BlockingState, OffReason, PermissionStatus } from '../src/domain/blockingStatus';
import type { DetectionRun } from '../src/domain/detection/detectionRun';
import { DEFAULT_SETTINGS, getServiceSettings, type Settings } from '../src/domain/settings';
import { type DeviceState, FRESH_INSTALL_STATE } from './fake/deviceState';

/** The default is a user who finished onboarding, granted both permissions and has no areas. */
export interface SeedOptions extends Partial<
    Pick<DeviceState, 'displayGeometry' | 'blockedTouchCounts' | 'isCharging' | 'addTileResult'>
> {
    /** Leaves both stores empty and both permissions missing, apart from `storage` and `permissions`. */
    isFreshInstall?: boolean;
    areas?: BlockArea[];
    settings?: Partial<Settings>;
    permissions?: Partial<PermissionStatus>;
    state?: BlockingState;
    offReason?: OffReason;
    runs?: DetectionRun[];
    deviceInfo?: Partial<DeviceState['deviceInfo']>;
    /** Entries by storage key, written last. A string is stored as is and any other value as JSON. */
    storage?: Record<string, unknown>;
}

export interface Seed {
    storageEntries: Record<string, string>;
    deviceState: DeviceState;
}

/** Returns matching contents for AsyncStorage and the fake device. */
export function createSeed(options: SeedOptions = {}): Seed {
    const { isFreshInstall = false, areas = [], state = 'off', offReason = null, runs = [] } = options;
    const { displayGeometry, blockedTouchCounts, isCharging, addTileResult } = { ...FRESH_INSTALL_STATE, ...options };
    const settings: Settings = { ...DEFAULT_SETTINGS, onboardingDone: true, blockingState: state, ...options.settings };
    const { appearance, tintOpacity, floatingX, floatingY } = settings;
    const storedValues = {
        ...(isFreshInstall ? {} : { schemaVersion: 1, areas, displayGeometry, settings, runs }),
        ...options.storage,
    };
    return {
        storageEntries: Object.fromEntries(
            Object.entries(storedValues).map(([key, value]) => [
                key,
                typeof value === 'string' ? value : JSON.stringify(value),
            ]),
        ),
        deviceState: {
            mirror: isFreshInstall ? null : { areas, appearance, tintOpacity, displayGeometry },
            settings: getServiceSettings(settings),
            status: { state, offReason, floatingX, floatingY, resumeAtMs: null },
            permissions: { overlay: !isFreshInstall, notifications: !isFreshInstall, ...options.permissions },
            deviceInfo: { ...FRESH_INSTALL_STATE.deviceInfo, ...options.deviceInfo },
            lastCrashAtMs: null,
            displayGeometry,
            blockedTouchCounts,
            isCharging,
            addTileResult,
        },
    };
}
