const WINDOW_MS = 5000;
const MIN_BURST_TAP_COUNT = 3;

/** Recognizes the repeated taps on one target that a fault produces and a user does not. */
export class BurstDetector {
    private recentTaps: { targetId: string | undefined; timeMs: number }[] = [];

    /** Returns whether the tap belongs to a burst. `targetId` is undefined for empty space. */
    recordTap(targetId: string | undefined, timeMs: number): boolean {
        this.recentTaps = [...this.recentTaps.filter(tap => timeMs - tap.timeMs < WINDOW_MS), { targetId, timeMs }];
        return this.recentTaps.filter(tap => tap.targetId === targetId).length >= MIN_BURST_TAP_COUNT;
    }
}
