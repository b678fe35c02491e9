import payloads from '../../fixtures/bridge.json';
import { createOverlayControl } from '../../src/native/createOverlayControl';

/** Like a TurboModule, it has no own properties and resolves each member on access. */
function createNativeModule() {
    const members = {};
    return new Proxy({}, { get: (_target, name) => (members[name] ??= jest.fn(() => ({ source: name }))) });
}

test.each([
    ['applyAreas', Object.values(payloads.applyAreas)],
    ['applySettings', [payloads.applySettings]],
    ['setState', ['paused']],
    ['getStatus', []],
    ['setSuspended', [true]],
    ['getPermissions', []],
    ['openPermissionSettings', ['overlay']],
    ['openSystemSettings', ['battery']],
    ['requestAddTile', []],
    ['getDisplayGeometry', []],
    ['getDeviceInfo', []],
    ['performHaptic', ['snap']],
    ['getMirroredAreas', []],
    ['getBlockedTouchCounts', []],
    ['clearData', []],
    ['startCapture', [60]],
    ['stopCapture', []],
])('forwards %s and returns its result', (methodName, args) => {
    const nativeModule = createNativeModule();

    const result = createOverlayControl(nativeModule)[methodName](...args);

    expect(nativeModule[methodName].mock.calls).toEqual([args]);
    expect(result).toEqual({ source: methodName });
});

test.each([
    ['stateChanged', 'onStateChanged'],
    ['captureSample', 'onCaptureSample'],
    ['captureEnded', 'onCaptureEnded'],
    ['permissionLost', 'onPermissionLost'],
])('subscribes to %s through %s and returns the subscription', (eventName, emitterName) => {
    const nativeModule = createNativeModule();
    const listener = jest.fn();

    const subscription = createOverlayControl(nativeModule).addListener(eventName, listener);

    expect(nativeModule[emitterName]).toHaveBeenCalledWith(listener);
    expect(subscription).toEqual({ source: emitterName });
});
