import type { Spec } from './NativeOverlayControl';
import type { OverlayControl, OverlayEvents } from './OverlayControl';

type EventSubscribers = {
    [Name in keyof OverlayEvents]: (listener: (payload: OverlayEvents[Name]) => void) => { remove(): void };
};

/** Each method is forwarded by name: a TurboModule resolves its methods lazily, so spreading it copies none. */
export function createOverlayControl(nativeModule: Spec): OverlayControl {
    const subscribers: EventSubscribers = {
        stateChanged: listener => nativeModule.onStateChanged(listener),
        captureSample: listener => nativeModule.onCaptureSample(listener),
        captureEnded: listener => nativeModule.onCaptureEnded(listener),
        permissionLost: listener => nativeModule.onPermissionLost(listener),
    };
    return {
        applyAreas: (areas, appearance, tintOpacity, displayGeometry) =>
            nativeModule.applyAreas(areas, appearance, tintOpacity, displayGeometry),
        applySettings: settings => nativeModule.applySettings(settings),
        setState: state => nativeModule.setState(state),
        getStatus: () => nativeModule.getStatus(),
        setSuspended: isSuspended => nativeModule.setSuspended(isSuspended),
        getPermissions: () => nativeModule.getPermissions(),
        openPermissionSettings: kind => nativeModule.openPermissionSettings(kind),
        openSystemSettings: page => nativeModule.openSystemSettings(page),
        requestAddTile: () => nativeModule.requestAddTile(),
        getDisplayGeometry: () => nativeModule.getDisplayGeometry(),
        getDeviceInfo: () => nativeModule.getDeviceInfo(),
        performHaptic: kind => nativeModule.performHaptic(kind),
        getMirroredAreas: () => nativeModule.getMirroredAreas(),
        getBlockedTouchCounts: () => nativeModule.getBlockedTouchCounts(),
        clearData: () => nativeModule.clearData(),
        startCapture: durationSec => nativeModule.startCapture(durationSec),
        stopCapture: () => nativeModule.stopCapture(),
        addListener: (eventName, listener) => subscribers[eventName](listener),
    };
}
