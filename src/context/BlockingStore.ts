import type { BlockingState, BlockingStatus, PermissionStatus } from '../domain/blockingStatus';
import type { OverlayControl } from '../native/OverlayControl';
import { ObservableStore } from './ObservableStore';

interface BlockingSnapshot {
    status: BlockingStatus;
    permissions: PermissionStatus;
}

export async function readBlockingSnapshot(overlayControl: OverlayControl): Promise<BlockingSnapshot> {
    const [status, permissions] = await Promise.all([overlayControl.getStatus(), overlayControl.getPermissions()]);
    return { status, permissions };
}

/** A read-only copy of the state and permissions that the native side owns. */
export class BlockingStore extends ObservableStore<BlockingSnapshot> {
    constructor(
        private readonly overlayControl: OverlayControl,
        initialSnapshot: BlockingSnapshot,
    ) {
        super(initialSnapshot);
    }

    /** Follows native events until the returned function is called. */
    observeNativeEvents(): () => void {
        const subscriptions = [
            this.overlayControl.addListener('stateChanged', status => this.applyStatus(status)),
            this.overlayControl.addListener('permissionLost', () => this.setOverlayPermission(false)),
        ];
        return () => subscriptions.forEach(subscription => subscription.remove());
    }

    /** Reads again when an event or another refresh arrived during the read, whose result may then be stale. */
    async refreshSnapshot(): Promise<void> {
        const previous = this.getState();
        const snapshot = await readBlockingSnapshot(this.overlayControl);
        if (this.getState() === previous) {
            this.updateState(snapshot);
        } else {
            await this.refreshSnapshot();
        }
    }

    /** The new state arrives through the `stateChanged` event. */
    requestState(state: BlockingState): Promise<void> {
        return this.overlayControl.setState(state);
    }

    private applyStatus(status: BlockingStatus): void {
        this.updateState({ status });
        // No event reports the permission's return, but blocking runs only with it.
        if (status.state !== 'off') {
            this.setOverlayPermission(true);
        }
    }

    private setOverlayPermission(overlay: boolean): void {
        this.updateState({ permissions: { ...this.getState().permissions, overlay } });
    }
}
