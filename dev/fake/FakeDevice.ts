import { getEnabledAreas } from '../../src/domain/blockArea';
import type { BlockingState, BlockingStatus, OffReason, PermissionStatus } from '../../src/domain/blockingStatus';
import type { CaptureSample } from '../../src/domain/detection/touchSample';
import type { OverlayErrorCode } from '../../src/domain/errors';
import { clampNumber, containsPoint, type Point } from '../../src/domain/geometry';
import type { CaptureEnd, OverlayEvents } from '../../src/native/OverlayControl';
import { type DeviceState, FRESH_INSTALL_STATE, getCurrentEpochDay } from './deviceState';
import {
    type AreaWindow,
    deriveNotification,
    deriveTileState,
    type FloatingButton,
    type NotificationAction,
    placeFloatingButton,
    projectAreas,
    type StatusNotification,
    type TileState,
} from './systemUi';

/** `change` is not a bridge event: it follows every change of the device, for the preview's stand-ins. */
type DeviceEvents = OverlayEvents & { change: void };
type Timer = ReturnType<typeof setTimeout>;

const CRASH_WINDOW_MS = 10 * 60_000;
const STATES_BY_ACTION = { Pause: 'paused', Resume: 'active', 'Turn off': 'off' } as const;

/** The phone behind the fake bridge: what a user or the system can do to it, and what it shows. */
export class FakeDevice {
    isSuspended = false;
    capture: { startedAtMs: number; durationMs: number } | null = null;
    protected state = FRESH_INSTALL_STATE;
    private subscriptions = new Set<{ eventName: keyof DeviceEvents; listener: (payload: never) => void }>();
    private resumeTimer?: Timer;
    private captureTimer?: Timer;

    constructor(state: Partial<DeviceState> = {}) {
        this.restoreSnapshot({ ...FRESH_INSTALL_STATE, ...state });
    }

    addListener = <Name extends keyof DeviceEvents>(
        eventName: Name,
        listener: (payload: DeviceEvents[Name]) => void,
    ): { remove(): void } => {
        const subscription = { eventName, listener };
        this.subscriptions.add(subscription);
        return { remove: () => this.subscriptions.delete(subscription) };
    };

    getSnapshot(): DeviceState {
        return this.state;
    }

    /** Acts as a new process that reads `snapshot`: the suspension and capture are gone, and no event reports it. */
    restoreSnapshot(snapshot: DeviceState): void {
        this.clearTimers();
        this.isSuspended = false;
        this.capture = null;
        this.updateState(snapshot);
        this.scheduleResume();
    }

    /**
     * Sets `displayGeometry`, `deviceInfo`, `isCharging`, `blockedTouchCounts` or any other field with no bridge event
     * and no policy. With `permissions`, it models a revocation that the service has not noticed yet.
     */
    updateState(changes: Partial<DeviceState>): void {
        this.state = { ...this.state, ...changes };
        this.emitEvent('change', undefined);
    }

    clearTimers(): void {
        clearTimeout(this.resumeTimer);
        clearTimeout(this.captureTimer);
    }

    setPermissions(changes: Partial<PermissionStatus>): void {
        this.updateState({ permissions: { ...this.state.permissions, ...changes } });
        this.checkPermission();
    }

    revokePermission(): void {
        this.setPermissions({ overlay: false });
    }

    getWindows(): AreaWindow[] {
        return this.state.status.state === 'active' && this.canShowWindows() ? projectAreas(this.state) : [];
    }

    getFloatingButton(): FloatingButton | null {
        const { settings, status } = this.state;
        if (!settings.floatingButton || status.state === 'off' || !this.canShowWindows()) {
            return null;
        }
        return { icon: status.state === 'active' ? 'pause' : 'play', bounds: placeFloatingButton(this.state) };
    }

    getTileState(): TileState {
        return deriveTileState(this.state);
    }

    getNotification(): StatusNotification | null {
        return deriveNotification(this.state);
    }

    /** `point` is in dp from the display's top left corner. An absorbed touch is counted for the topmost area. */
    touchDisplay(point: Point): 'absorbed' | 'delivered' {
        const areaWindow = this.getWindows()
            .reverse()
            .find(({ bounds }) => containsPoint(bounds, point));
        if (areaWindow === undefined) {
            return 'delivered';
        }
        const { blockedTouchCounts, isCharging } = this.state;
        const { areaId } = areaWindow;
        const epochDay = getCurrentEpochDay();
        const previous = blockedTouchCounts.find(entry => entry.areaId === areaId && entry.epochDay === epochDay);
        const count = (previous?.count ?? 0) + 1;
        const chargingCount = (previous?.chargingCount ?? 0) + Number(isCharging);
        const otherCounts = blockedTouchCounts.filter(entry => entry !== previous);
        this.updateState({ blockedTouchCounts: [...otherCounts, { epochDay, areaId, count, chargingCount }] });
        return 'absorbed';
    }

    /** Returns the refusal, upon which a phone opens the app, or null. */
    tapTile(): OverlayErrorCode | null {
        return this.requestState(this.state.status.state === 'active' ? 'paused' : 'active');
    }

    tapNotificationAction(action: NotificationAction): void {
        if (!this.getNotification()?.actions.includes(action)) {
            throw new Error(`The notification has no action "${action}"`);
        }
        if (action !== 'Open') {
            this.requestState(STATES_BY_ACTION[action]);
        }
    }

    tapFloatingButton(): void {
        if (this.getFloatingButton() === null) {
            throw new Error('The floating button is not shown');
        }
        this.tapTile();
    }

    /** `position` is in fractions of the usable region; `x` snaps to the nearest edge. */
    moveFloatingButton(position: Point): void {
        this.updateStatus({ floatingX: position.x < 0.5 ? 0 : 1, floatingY: clampNumber(position.y, 0, 1) });
    }

    tapLauncherShortcut(): void {
        this.requestState('paused');
    }

    /** Android's `Activity.onPause`. */
    pauseActivity(): void {
        this.isSuspended = false;
        this.endCapture('interrupted');
        this.emitEvent('change', undefined);
    }

    rebootDevice(): void {
        this.restoreSnapshot(this.state);
        if (!this.state.settings.startOnBoot && this.state.status.state !== 'off') {
            this.turnOff('restarted');
        }
        this.checkPermission();
    }

    /** The service restarts in the same state, unless it already crashed within `CRASH_WINDOW_MS`. */
    crashService(): void {
        const { lastCrashAtMs, status } = this.state;
        if (status.state === 'off') {
            return;
        }
        const isRepeated = lastCrashAtMs !== null && Date.now() - lastCrashAtMs <= CRASH_WINDOW_MS;
        this.updateState({ lastCrashAtMs: isRepeated ? null : Date.now() });
        if (isRepeated) {
            this.turnOff('crashed');
        }
    }

    /** `t` defaults to the elapsed time of the capture and `pointerId` to 0. */
    emitSample(sample: Omit<CaptureSample, 't' | 'pointerId'> & Partial<CaptureSample>): void {
        if (this.capture === null) {
            throw new Error('emitSample requires a running capture');
        }
        const { t = Date.now() - this.capture.startedAtMs, x, y, action, pointerId = 0 } = sample;
        this.emitEvent('captureSample', { t, x, y, action, pointerId });
    }

    /** Emits a 'down' and an 'up' at `point`, which is in fractions of the usable region. */
    emitTap(point: Point & Partial<Pick<CaptureSample, 't' | 'pointerId'>>): void {
        this.emitSample({ ...point, action: 'down' });
        this.emitSample({ ...point, action: 'up' });
    }

    /** Does nothing without a capture. `elapsedMs` defaults to the full duration for 'deadline', else to the clock. */
    endCapture(reason: CaptureEnd['reason'] = 'deadline', elapsedMs?: number): void {
        if (this.capture === null) {
            return;
        }
        const { startedAtMs, durationMs } = this.capture;
        const isComplete = reason === 'deadline';
        clearTimeout(this.captureTimer);
        this.capture = null;
        this.emitEvent('captureEnded', {
            status: isComplete ? 'completed' : 'cancelled',
            reason,
            elapsedMs: elapsedMs ?? (isComplete ? durationMs : Date.now() - startedAtMs),
        });
        this.emitEvent('change', undefined);
    }

    protected beginCapture(durationMs: number): void {
        this.capture = { startedAtMs: Date.now(), durationMs };
        this.captureTimer = setTimeout(() => this.endCapture('deadline'), durationMs);
        this.emitEvent('change', undefined);
    }

    /** Implements fixtures/transitions.json. Returns the refusal, or null. */
    protected requestState(nextState: BlockingState): OverlayErrorCode | null {
        const { mirror, permissions, settings, status } = this.state;
        if (nextState === 'off') {
            this.turnOff(null);
            return null;
        }
        if (status.state === 'off' && nextState === 'paused') {
            return 'INVALID_TRANSITION';
        }
        if (!permissions.overlay) {
            this.checkPermission();
            return 'NO_PERMISSION';
        }
        if (getEnabledAreas(mirror?.areas ?? []).length === 0) {
            return 'NO_ENABLED_AREAS';
        }
        if (nextState !== status.state) {
            const willResume = nextState === 'paused' && settings.autoResumeSec > 0;
            const resumeAtMs = willResume ? Date.now() + settings.autoResumeSec * 1000 : null;
            this.updateStatus({ state: nextState, offReason: null, resumeAtMs });
        }
        return null;
    }

    protected checkPermission(): void {
        if (!this.state.permissions.overlay && this.state.status.state !== 'off') {
            this.turnOff('permissionLost');
            this.emitEvent('permissionLost', undefined);
        }
    }

    protected turnOff(offReason: OffReason | null): void {
        this.updateStatus({ state: 'off', offReason, resumeAtMs: null });
    }

    protected updateStatus(changes: Partial<BlockingStatus>): void {
        const status = { ...this.state.status, ...changes };
        if (JSON.stringify(status) !== JSON.stringify(this.state.status)) {
            this.updateState({ status });
            this.scheduleResume();
            this.emitEvent('stateChanged', status);
        }
    }

    protected emitEvent<Name extends keyof DeviceEvents>(eventName: Name, payload: DeviceEvents[Name]): void {
        for (const subscription of [...this.subscriptions]) {
            if (subscription.eventName === eventName) {
                subscription.listener(payload as never);
            }
        }
    }

    private canShowWindows(): boolean {
        return this.state.permissions.overlay && !this.isSuspended && this.capture === null;
    }

    private scheduleResume(): void {
        const { resumeAtMs } = this.state.status;
        clearTimeout(this.resumeTimer);
        if (resumeAtMs !== null) {
            this.resumeTimer = setTimeout(() => this.requestState('active'), Math.max(resumeAtMs - Date.now(), 0));
        }
    }
}
