// Codegen reads this file alone and follows no import, so it restates the domain types.
// createOverlayControl.ts fails to compile when the two disagree.
import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

type NativeBlockArea = {
    id: string;
    name: string;
    x: number;
    y: number;
    width: number;
    height: number;
    enabled: boolean;
    source: 'manual' | 'detected';
    createdAt: string;
    updatedAt: string;
};

type NativeDisplayGeometry = {
    widthPx: number;
    heightPx: number;
    density: number;
    rotation: 0 | 1 | 2 | 3;
    insets: { top: number; right: number; bottom: number; left: number };
};

type NativeServiceSettings = {
    floatingButton: boolean;
    notificationEnabled: boolean;
    startOnBoot: boolean;
    autoResumeSec: number;
};

type NativeBlockingStatus = {
    state: 'off' | 'paused' | 'active';
    offReason: 'permissionLost' | 'crashed' | 'startRefused' | 'restarted' | null;
    floatingX: number;
    floatingY: number;
    resumeAtMs: number | null;
};

type NativeMirroredAreas = { areas: NativeBlockArea[]; displayGeometry: NativeDisplayGeometry };

type NativeBlockedTouchCount = { epochDay: number; areaId: string; count: number; chargingCount: number };

type NativeCaptureSample = { t: number; x: number; y: number; action: 'down' | 'move' | 'up'; pointerId: number };

type NativeCaptureEnd = {
    status: 'completed' | 'cancelled';
    reason: 'deadline' | 'stopped' | 'volumeKey' | 'interrupted';
    elapsedMs: number;
};

/** OverlayControl.ts documents each call and event. */
export interface Spec extends TurboModule {
    applyAreas(
        areas: ReadonlyArray<NativeBlockArea>,
        appearance: string,
        tintOpacity: number,
        displayGeometry: NativeDisplayGeometry,
    ): Promise<void>;
    applySettings(settings: NativeServiceSettings): Promise<void>;
    setState(state: string): Promise<void>;
    getStatus(): Promise<NativeBlockingStatus>;
    setSuspended(isSuspended: boolean): Promise<void>;

    getPermissions(): Promise<{ overlay: boolean; notifications: boolean }>;
    openPermissionSettings(kind: string): Promise<void>;
    openSystemSettings(page: string): Promise<void>;
    requestAddTile(): Promise<'added' | 'alreadyAdded' | 'declined' | 'unsupported'>;

    getDisplayGeometry(): Promise<NativeDisplayGeometry>;
    getDeviceInfo(): Promise<{ apiLevel: number; isLowRamDevice: boolean; appVersion: string }>;
    performHaptic(kind: string): void;

    getMirroredAreas(): Promise<NativeMirroredAreas | null>;
    getBlockedTouchCounts(): Promise<NativeBlockedTouchCount[]>;
    clearData(): Promise<void>;

    startCapture(durationSec: number): Promise<{ wasCharging: boolean }>;
    stopCapture(): Promise<void>;

    readonly onStateChanged: CodegenTypes.EventEmitter<NativeBlockingStatus>;
    readonly onCaptureSample: CodegenTypes.EventEmitter<NativeCaptureSample>;
    readonly onCaptureEnded: CodegenTypes.EventEmitter<NativeCaptureEnd>;
    readonly onPermissionLost: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('OverlayControl');
