import { getEnabledAreas } from '../src/domain/blockArea';
import type { PermissionKind } from '../src/domain/blockingStatus';
import { isPortrait } from '../src/domain/displayGeometry';
import type { OverlayErrorCode } from '../src/domain/errors';
import type { OverlayControl, SystemSettingsPage } from '../src/native/OverlayControl';
import { EMPTY_NATIVE_DATA, getCurrentEpochDay } from './fake/deviceState';
import { FakeDevice } from './fake/FakeDevice';

type BridgeMethod = Exclude<keyof OverlayControl, 'addListener'>;
type AsyncMethod = Exclude<BridgeMethod, 'performHaptic'>;

export type SystemPage = PermissionKind | SystemSettingsPage;

const COUNT_RETENTION_DAYS = 30;

function createBridgeError(code: OverlayErrorCode): Error {
    return Object.assign(new Error(`OverlayControl rejected the call with ${code}`), { code });
}

/** The in-memory bridge for tests and the browser preview. `FakeDevice` has the controls of the phone behind it. */
export class FakeOverlayControl extends FakeDevice implements OverlayControl {
    /** Every bridge call in order, rejected ones included. */
    readonly calls: { method: BridgeMethod; args: unknown[] }[] = [];
    onOpenSystemPage?: (page: SystemPage) => void;
    private nextRejections = new Map<AsyncMethod, OverlayErrorCode>();
    private nextDelays = new Map<AsyncMethod, Promise<void>>();

    /** Returns the arguments of each call of `method`. */
    getCalls<Method extends BridgeMethod>(method: Method): Parameters<OverlayControl[Method]>[] {
        return this.calls
            .filter(call => call.method === method)
            .map(call => call.args as Parameters<OverlayControl[Method]>);
    }

    rejectNextCall(method: AsyncMethod, code: OverlayErrorCode): void {
        this.nextRejections.set(method, code);
    }

    /** Keeps the next call of `method` pending until the returned function is called. */
    deferNextCall(method: AsyncMethod): () => void {
        let releaseCall: () => void;
        this.nextDelays.set(method, new Promise(resolve => (releaseCall = resolve)));
        return () => releaseCall();
    }

    applyAreas = this.createMethod('applyAreas', (areas, appearance, tintOpacity, displayGeometry) => {
        this.updateState({ mirror: { areas: [...areas], appearance, tintOpacity, displayGeometry } });
        if (getEnabledAreas(areas).length === 0 && this.state.status.state !== 'off') {
            this.turnOff(null);
        }
    });

    applySettings = this.createMethod('applySettings', settings => {
        const { autoResumeSec } = settings;
        const hasNewDelay = autoResumeSec !== this.state.settings.autoResumeSec;
        this.updateState({ settings });
        if (hasNewDelay && this.state.status.state === 'paused') {
            this.updateStatus({ resumeAtMs: autoResumeSec > 0 ? Date.now() + autoResumeSec * 1000 : null });
        }
    });

    setState = this.createMethod('setState', state => {
        const refusal = this.requestState(state);
        if (refusal !== null) {
            throw createBridgeError(refusal);
        }
    });

    getStatus = this.createMethod('getStatus', () => {
        this.checkPermission();
        return { ...this.state.status };
    });

    setSuspended = this.createMethod('setSuspended', isSuspended => {
        this.isSuspended = isSuspended;
        this.emitEvent('change', undefined);
    });

    getPermissions = this.createMethod('getPermissions', () => ({ ...this.state.permissions }));

    openPermissionSettings = this.createMethod('openPermissionSettings', kind => this.onOpenSystemPage?.(kind));

    openSystemSettings = this.createMethod('openSystemSettings', page => this.onOpenSystemPage?.(page));

    requestAddTile = this.createMethod('requestAddTile', () => {
        const result = this.state.deviceInfo.apiLevel < 33 ? 'unsupported' : this.state.addTileResult;
        if (result === 'added') {
            this.updateState({ addTileResult: 'alreadyAdded' });
        }
        return result;
    });

    getDisplayGeometry = this.createMethod('getDisplayGeometry', () => ({ ...this.state.displayGeometry }));

    getDeviceInfo = this.createMethod('getDeviceInfo', () => this.state.deviceInfo);

    performHaptic: OverlayControl['performHaptic'] = kind => {
        this.calls.push({ method: 'performHaptic', args: [kind] });
    };

    getMirroredAreas = this.createMethod('getMirroredAreas', () => {
        const { mirror } = this.state;
        return mirror && { areas: mirror.areas, displayGeometry: mirror.displayGeometry };
    });

    getBlockedTouchCounts = this.createMethod('getBlockedTouchCounts', () =>
        this.state.blockedTouchCounts.filter(({ epochDay }) => epochDay > getCurrentEpochDay() - COUNT_RETENTION_DAYS),
    );

    clearData = this.createMethod('clearData', () => {
        this.updateStatus(EMPTY_NATIVE_DATA.status);
        this.updateState(EMPTY_NATIVE_DATA);
    });

    startCapture = this.createMethod('startCapture', durationSec => {
        if (!this.state.permissions.overlay) {
            throw createBridgeError('NO_PERMISSION');
        }
        if (this.capture !== null) {
            throw createBridgeError('CAPTURE_RUNNING');
        }
        if (!isPortrait(this.state.displayGeometry)) {
            throw createBridgeError('CAPTURE_UNAVAILABLE');
        }
        this.beginCapture(durationSec * 1000);
        return { wasCharging: this.state.isCharging };
    });

    stopCapture = this.createMethod('stopCapture', () => this.endCapture('stopped'));

    /** Wraps `handleCall` with the call log, `deferNextCall` and `rejectNextCall`. */
    private createMethod<Method extends AsyncMethod>(
        method: Method,
        handleCall: (...args: Parameters<OverlayControl[Method]>) => Awaited<ReturnType<OverlayControl[Method]>>,
    ): (...args: Parameters<OverlayControl[Method]>) => Promise<Awaited<ReturnType<OverlayControl[Method]>>> {
        return async (...args): Promise<Awaited<ReturnType<OverlayControl[Method]>>> => {
            const rejectionCode = this.nextRejections.get(method);
            const delay = this.nextDelays.get(method);
            this.calls.push({ method, args });
            this.nextRejections.delete(method);
            this.nextDelays.delete(method);
            // Also awaited when undefined: a native call never takes effect before it returns.
            await delay;
            if (rejectionCode !== undefined) {
                throw createBridgeError(rejectionCode);
            }
            return handleCall(...args);
        };
    }
}
