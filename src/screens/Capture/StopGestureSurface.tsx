import { memo, type ReactNode, useEffect, useRef } from 'react';
import { type Pointer, PointerSurface } from '../../components/PointerSurface';
import type { CaptureSession } from '../../context/CaptureSession';
import { STOP_HOLD_DURATION_MS } from '../../domain/detection/StopGestureDetector';
import { useErrorReporter } from '../../hooks/useErrorReporter';
import { useHaptics } from '../../theme/haptics';

/** Feeds every pointer to the session's stop gesture, and stops the capture when a hold completes. */
export const StopGestureSurface = memo(({ session }: { session: CaptureSession }): ReactNode => {
    const { stopGesture } = session;
    const reportError = useErrorReporter();
    const performHaptic = useHaptics();
    const holdTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

    useEffect(() => () => clearTimeout(holdTimer.current), []);

    function scheduleStop(): void {
        clearTimeout(holdTimer.current);
        const hold = stopGesture.findHold();
        if (hold === null) {
            return;
        }
        const remainingMs = hold.startedAtMs + STOP_HOLD_DURATION_MS - Date.now();
        if (remainingMs > 0) {
            holdTimer.current = setTimeout(scheduleStop, remainingMs);
        } else {
            performHaptic('toggle');
            session.stopByGesture(hold).catch(reportError);
        }
    }

    function handlePointerDown(pointer: Pointer): void {
        stopGesture.pressPointer(pointer.id, pointer, Date.now());
        scheduleStop();
    }

    function handlePointerEnd(pointer: Pointer): void {
        stopGesture.releasePointer(pointer.id, Date.now());
        scheduleStop();
    }

    // A move can only end a hold, which `scheduleStop` finds when its timer fires.
    return (
        <PointerSurface
            testID="capture-surface"
            onPointerDown={handlePointerDown}
            onPointerMove={pointer => stopGesture.movePointer(pointer.id, pointer)}
            onPointerUp={handlePointerEnd}
            onPointerCancel={handlePointerEnd}
        />
    );
});
