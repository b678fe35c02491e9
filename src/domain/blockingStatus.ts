export const BLOCKING_STATES = ['off', 'paused', 'active'] as const;

export type BlockingState = (typeof BLOCKING_STATES)[number];

/**
 * Why blocking went off without the user asking: the overlay permission was revoked, the service crashed twice,
 * Android refused to start the service, or the phone restarted with `startOnBoot` off.
 */
export type OffReason = 'permissionLost' | 'crashed' | 'startRefused' | 'restarted';

/** The values that the native side owns. */
export interface BlockingStatus {
    state: BlockingState;
    /** Null unless `state` is 'off'. */
    offReason: OffReason | null;
    floatingX: number;
    floatingY: number;
    /** Epoch milliseconds of the pending automatic resume. */
    resumeAtMs: number | null;
}

export interface PermissionStatus {
    overlay: boolean;
    notifications: boolean;
}

export type PermissionKind = keyof PermissionStatus;
