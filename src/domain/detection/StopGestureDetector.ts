import { getDistance, type Point } from '../geometry';

export const STOP_HOLD_DURATION_MS = 3000;
/** Two fingers go down within this interval of each other. */
export const PAIR_INTERVAL_MS = 300;
/** A pointer that goes down this soon after the start was already down, since a user cannot react that fast. */
const STARTUP_INTERVAL_MS = 500;
const MAX_DRIFT_DP = 24;

interface HeldPointer {
    /** In dp. */
    start: Point;
    downAtMs: number;
    isEligible: boolean;
}

export interface StopHold {
    /** When the second finger went down. */
    startedAtMs: number;
    /** Where the two fingers went down, in dp. */
    points: Point[];
}

/**
 * Finds the two-finger hold among ghost touches: exactly two held pointers that went down within `PAIR_INTERVAL_MS`
 * of each other and have not moved. Pointers that lifted, or went down at other times, are ignored.
 */
export class StopGestureDetector {
    private readonly pointers = new Map<number, HeldPointer>();

    constructor(private readonly captureStartedAtMs: number) {}

    pressPointer(pointerId: number, start: Point, nowMs: number): void {
        const isEligible = nowMs - this.captureStartedAtMs >= STARTUP_INTERVAL_MS;
        this.pointers.set(pointerId, { start, downAtMs: nowMs, isEligible });
    }

    movePointer(pointerId: number, position: Point): void {
        const pointer = this.pointers.get(pointerId);
        if (pointer !== undefined && getDistance(position, pointer.start) > MAX_DRIFT_DP) {
            pointer.isEligible = false;
        }
    }

    releasePointer(pointerId: number, nowMs: number): void {
        const pointer = this.pointers.get(pointerId);
        // Otherwise a larger group that stayed down would stop the run as soon as only two of it remain.
        if (pointer !== undefined && nowMs - pointer.downAtMs >= STOP_HOLD_DURATION_MS) {
            this.getGroup(pointer).forEach(member => (member.isEligible = false));
        }
        this.pointers.delete(pointerId);
    }

    /** Forgets the held pointers, so that a completed hold is found only once. */
    clearPointers(): void {
        this.pointers.clear();
    }

    /** Returns the oldest hold, which is complete `STOP_HOLD_DURATION_MS` after its `startedAtMs`. */
    findHold(): StopHold | null {
        const pair = [...this.pointers.values()]
            .map(pointer => this.getGroup(pointer))
            .find(
                group =>
                    group.length === 2 &&
                    group.every(member => member.isEligible && this.getGroup(member).length === 2),
            );
        return pair === undefined
            ? null
            : {
                  startedAtMs: Math.max(...pair.map(member => member.downAtMs)),
                  points: pair.map(member => member.start),
              };
    }

    /** Returns the held pointers that went down together with `pointer`, including itself. */
    private getGroup(pointer: HeldPointer): HeldPointer[] {
        return [...this.pointers.values()].filter(
            other => Math.abs(other.downAtMs - pointer.downAtMs) <= PAIR_INTERVAL_MS,
        );
    }
}
