import { getDistance, type Point } from '../geometry';

const TOUCH_SLOP_DP = 8;
const LONG_PRESS_DELAY_MS = 500;
/** A pointer that stays within the slop of its origin for this long is a fault, and is ignored until it lifts. */
const STUCK_TIMEOUT_MS = 4000;
/** A drag that rests for this long may be a stuck pointer, so another pointer may replace it. */
const STALL_TIMEOUT_MS = 2000;

type Timer = ReturnType<typeof setTimeout>;

export interface GestureListener {
    /** Returns false to ignore the pointer. */
    onDragStart(origin: Point): boolean;
    onDragMove(origin: Point, position: Point): void;
    onDragEnd(): void;
    onDragCancel(): void;
    onDragStallChange?(isStalled: boolean): void;
    onTap(point: Point): void;
    /** Returns false to keep the pointer available for a drag. */
    onLongPressStart?(point: Point): boolean;
    onLongPressEnd?(point: Point, isStuck: boolean): void;
}

interface Press {
    origin: Point;
    phase: 'tap' | 'hold' | 'longPress';
    timer: Timer;
}

interface Drag {
    pointerId: number;
    origin: Point;
    restPosition: Point;
    isStalled: boolean;
    stallTimer?: Timer;
}

/** Classifies each pointer by itself as a tap, a long press or a drag. At most one pointer drags at a time. */
export class PointerTracker {
    private readonly presses = new Map<number, Press>();
    private drag: Drag | null = null;

    constructor(private readonly getListener: () => GestureListener) {}

    pressPointer(pointerId: number, origin: Point): void {
        this.cancelPointer(pointerId);
        const press: Press = {
            origin,
            phase: 'tap',
            timer: setTimeout(() => this.holdPress(pointerId, press), LONG_PRESS_DELAY_MS),
        };
        this.presses.set(pointerId, press);
    }

    movePointer(pointerId: number, position: Point): void {
        const press = this.presses.get(pointerId);
        if (press !== undefined && getDistance(press.origin, position) > TOUCH_SLOP_DP) {
            this.removePress(pointerId);
            this.startDrag(pointerId, press.origin);
        }
        if (this.drag?.pointerId === pointerId) {
            this.updateDrag(this.drag, position);
        }
    }

    releasePointer(pointerId: number, position: Point): void {
        const press = this.removePress(pointerId);
        if (press?.phase === 'tap') {
            this.getListener().onTap(press.origin);
        } else if (press?.phase === 'longPress') {
            this.getListener().onLongPressEnd?.(press.origin, false);
        } else if (this.drag?.pointerId === pointerId) {
            this.getListener().onDragMove(this.drag.origin, position);
            this.removeDrag();
            this.getListener().onDragEnd();
        }
    }

    cancelPointer(pointerId: number): void {
        this.removePress(pointerId);
        if (this.drag?.pointerId === pointerId) {
            this.cancelDrag();
        }
    }

    /** The pointers that are down are ignored until they lift. */
    cancelAllPointers(): void {
        [...this.presses.keys()].forEach(pointerId => this.removePress(pointerId));
        this.cancelDrag();
    }

    private holdPress(pointerId: number, press: Press): void {
        const isLongPress = this.drag === null && this.getListener().onLongPressStart?.(press.origin);
        press.phase = isLongPress ? 'longPress' : 'hold';
        press.timer = setTimeout(() => {
            this.removePress(pointerId);
            if (isLongPress) {
                this.getListener().onLongPressEnd?.(press.origin, true);
            }
        }, STUCK_TIMEOUT_MS - LONG_PRESS_DELAY_MS);
    }

    private removePress(pointerId: number): Press | undefined {
        const press = this.presses.get(pointerId);
        clearTimeout(press?.timer);
        this.presses.delete(pointerId);
        return press;
    }

    private startDrag(pointerId: number, origin: Point): void {
        if (this.drag?.isStalled) {
            this.cancelDrag();
        }
        if (this.drag === null && this.getListener().onDragStart(origin)) {
            this.drag = { pointerId, origin, restPosition: origin, isStalled: false };
        }
    }

    private updateDrag(drag: Drag, position: Point): void {
        if (getDistance(drag.restPosition, position) > TOUCH_SLOP_DP) {
            drag.restPosition = position;
            this.setStalled(drag, false);
            clearTimeout(drag.stallTimer);
            drag.stallTimer = setTimeout(() => this.setStalled(drag, true), STALL_TIMEOUT_MS);
        }
        this.getListener().onDragMove(drag.origin, position);
    }

    private setStalled(drag: Drag, isStalled: boolean): void {
        if (drag.isStalled !== isStalled) {
            drag.isStalled = isStalled;
            this.getListener().onDragStallChange?.(isStalled);
        }
    }

    private cancelDrag(): void {
        if (this.drag !== null) {
            this.removeDrag();
            this.getListener().onDragCancel();
        }
    }

    private removeDrag(): void {
        clearTimeout(this.drag?.stallTimer);
        this.drag = null;
    }
}
