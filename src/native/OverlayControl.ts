import type { AreaLayout, BlockArea } from '../domain/blockArea';
import type { BlockedTouchCount } from '../domain/blockedTouches/blockedTouchCount';
import type { BlockingState, BlockingStatus, PermissionKind, PermissionStatus } from '../domain/blockingStatus';
import type { CaptureDurationSec } from '../domain/detection/detectionRun';
import type { CaptureSample } from '../domain/detection/touchSample';
import type { DisplayGeometry } from '../domain/displayGeometry';
import type { HapticKind } from '../domain/hapticKind';
import type { Appearance, ServiceSettings } from '../domain/settings';

export type SystemSettingsPage = 'battery' | 'appInfo' | 'statusNotification';
export type AddTileResult = 'added' | 'alreadyAdded' | 'declined' | 'unsupported';

export interface DeviceInfo {
    apiLevel: number;
    isLowRamDevice: boolean;
    appVersion: string;
}

export interface CaptureEnd {
    status: 'completed' | 'cancelled';
    /** 'stopped' follows `stopCapture`; 'interrupted' is a call, the screen going off or leaving the app. */
    reason: 'deadline' | 'stopped' | 'volumeKey' | 'interrupted';
    elapsedMs: number;
}

export interface OverlayEvents {
    /** Any field of the status changed, whatever the cause. */
    stateChanged: BlockingStatus;
    captureSample: CaptureSample;
    /** Sent exactly once for each successful `startCapture`, after its last sample. */
    captureEnded: CaptureEnd;
    permissionLost: void;
}

/** The bridge to the Kotlin side. A rejected call changes nothing and carries an `OverlayErrorCode`. */
export interface OverlayControl {
    /**
     * Stores `areas` in the native mirror and updates the live windows. The fractions refer to `displayGeometry`.
     * Blocking turns off when no area is enabled.
     */
    applyAreas(
        areas: readonly BlockArea[],
        appearance: Appearance,
        tintOpacity: number,
        displayGeometry: DisplayGeometry,
    ): Promise<void>;
    applySettings(settings: ServiceSettings): Promise<void>;
    /** Follows fixtures/transitions.json; a permission found missing here also turns blocking off. */
    setState(state: BlockingState): Promise<void>;
    /** Also rechecks the permission and restarts the service when the stored state needs it. */
    getStatus(): Promise<BlockingStatus>;
    /** Removes every window without changing the state. The suspension also ends when the activity pauses. */
    setSuspended(isSuspended: boolean): Promise<void>;

    getPermissions(): Promise<PermissionStatus>;
    /** For 'notifications', shows the system prompt when Android still offers it, and the settings page otherwise. */
    openPermissionSettings(kind: PermissionKind): Promise<void>;
    openSystemSettings(page: SystemSettingsPage): Promise<void>;
    requestAddTile(): Promise<AddTileResult>;

    /** Describes the display in its current rotation. */
    getDisplayGeometry(): Promise<DisplayGeometry>;
    getDeviceInfo(): Promise<DeviceInfo>;
    performHaptic(kind: HapticKind): void;

    /** Resolves to null when `applyAreas` has not been called since installation or `clearData`. */
    getMirroredAreas(): Promise<AreaLayout | null>;
    /** Covers the last 30 days. */
    getBlockedTouchCounts(): Promise<BlockedTouchCount[]>;
    /** Turns blocking off and deletes everything that the native side stores. */
    clearData(): Promise<void>;

    /**
     * Removes every window, dims the screen and keeps it on until `captureEnded`. Rejects with NO_PERMISSION,
     * CAPTURE_RUNNING, or CAPTURE_UNAVAILABLE when the activity does not fill a portrait display.
     */
    startCapture(durationSec: CaptureDurationSec): Promise<{ wasCharging: boolean }>;
    /** Ends the capture as 'cancelled'. Does nothing when none is running. */
    stopCapture(): Promise<void>;

    addListener<Name extends keyof OverlayEvents>(
        eventName: Name,
        listener: (payload: OverlayEvents[Name]) => void,
    ): { remove(): void };
}
