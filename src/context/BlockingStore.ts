import type { BlockingState, BlockingStatus, PermissionStatus } from '../domain/blockingStatus';
import type { OverlayControl } from '../native/OverlayControl';
import { ObservableStore } from './ObservableStore';

export interface BlockingSnapshot {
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
            this.overlayControl.addListener('stateChanged', status => this.updateState({ status })),
            this.overlayControl.addListener('permissionLost', () =>
                this.updateState({ permissions: { ...this.getState().permissions, overlay: false } }),
            ),
        ];
        return () => subscriptions.forEach(subscription => subscription.remove());
    }

    async refreshSnapshot(): Promise<void> {
        this.updateState(await readBlockingSnapshot(this.overlayControl));
    }

    /** The new state arrives through the `stateChanged` event. */
    requestState(state: BlockingState): Promise<void> {
        return this.overlayControl.setState(state);
    }
}
