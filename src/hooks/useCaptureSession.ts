import { useEffect, useState } from 'react';
import { CaptureSession } from '../context/CaptureSession';
import { useServices } from '../context/ServicesContext';
import type { CaptureDurationSec } from '../domain/detection/detectionRun';
import type { Point } from '../domain/geometry';
import { useErrorReporter } from './useErrorReporter';

type CaptureOutcome = { status: 'running' | 'refused' } | { status: 'finished'; runId: string };

/** Starts a capture on mount and cancels it on unmount. A refusal is reported to the user. */
export function useCaptureSession(
    durationSec: CaptureDurationSec,
    startTapPosition: Point | undefined,
): {
    session: CaptureSession;
    outcome: CaptureOutcome;
} {
    const { overlayControl, runStore, configurationStore, blockingStore } = useServices();
    const reportError = useErrorReporter();
    const [outcome, setOutcome] = useState<CaptureOutcome>({ status: 'running' });
    const [session] = useState(
        () =>
            new CaptureSession(
                overlayControl,
                runStore,
                durationSec,
                configurationStore.getState().displayGeometry,
                startTapPosition,
            ),
    );

    useEffect(() => {
        session.recordRun().then(
            runId => setOutcome({ status: 'finished', runId }),
            error => {
                reportError(error);
                setOutcome({ status: 'refused' });
                // The refusal may be the first sign of a revoked permission.
                blockingStore.refreshSnapshot().catch(reportError);
            },
        );
        return () => {
            session.stopCapture().catch(reportError);
        };
    }, [blockingStore, reportError, session]);

    return { session, outcome };
}
