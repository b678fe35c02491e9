import type { CaptureSample } from '../../src/domain/detection/touchSample';
import { getUsableRect } from '../../src/domain/displayGeometry';
import { clampNumber, containsPoint, convertToFractions } from '../../src/domain/geometry';
import { createFaultPoints, type FaultKind } from '../sampleData';
import { fake } from './device';

const MOVE_INTERVAL_MS = 100;
const FAULT_TOUCH_COUNT = 40;
const FAULT_INTERVAL_MS = 60;
/** Above the ids of real pointers. */
const FAULT_POINTER_ID = 15;

/** The pointers that went down during the current capture, by the browser's pointer id. */
const activePointers = new Map<number, { pointerId: number; lastSampleAtMs: number }>();

/** Android gives a new pointer the lowest unused id. */
function allocatePointerId(): number {
    const usedIds = [...activePointers.values()].map(pointer => pointer.pointerId);
    let pointerId = 0;
    while (usedIds.includes(pointerId)) {
        pointerId++;
    }
    return pointerId;
}

function recordPointer(event: PointerEvent, action: CaptureSample['action']): void {
    if (fake.capture === null) {
        return;
    }
    const usableRect = getUsableRect(fake.getSnapshot().displayGeometry);
    const isOnApp = (event.target as Element).closest('#app') !== null;
    if (action === 'down' && isOnApp && containsPoint(usableRect, event)) {
        activePointers.set(event.pointerId, { pointerId: allocatePointerId(), lastSampleAtMs: event.timeStamp });
    }
    const pointer = activePointers.get(event.pointerId);
    if (pointer === undefined || (action === 'move' && event.timeStamp - pointer.lastSampleAtMs < MOVE_INTERVAL_MS)) {
        return;
    }
    pointer.lastSampleAtMs = event.timeStamp;
    if (action === 'up') {
        activePointers.delete(event.pointerId);
    }
    const { x, y } = convertToFractions(event, usableRect);
    fake.emitSample({ action, pointerId: pointer.pointerId, x: clampNumber(x, 0, 1), y: clampNumber(y, 0, 1) });
}

/** Emits `FAULT_TOUCH_COUNT` taps; those due after the current capture has ended are dropped. */
export function playFault(kind: FaultKind): void {
    const { capture } = fake;
    createFaultPoints(kind, FAULT_TOUCH_COUNT).forEach((point, index) => {
        setTimeout(() => {
            if (fake.capture === capture) {
                fake.emitTap({ ...point, pointerId: FAULT_POINTER_ID });
            }
        }, index * FAULT_INTERVAL_MS);
    });
}

// The capture phase sees each pointer before the app does, as the activity's dispatchTouchEvent does.
window.addEventListener('pointerdown', event => recordPointer(event, 'down'), true);
window.addEventListener('pointermove', event => recordPointer(event, 'move'), true);
window.addEventListener('pointerup', event => recordPointer(event, 'up'), true);
window.addEventListener('pointercancel', event => recordPointer(event, 'up'), true);
fake.addListener('captureEnded', () => activePointers.clear());
