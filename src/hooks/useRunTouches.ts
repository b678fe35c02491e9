import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import type { DetectionRun } from '../domain/detection/detectionRun';
import type { Point } from '../domain/geometry';
import { createPointProjection, isSamePanel } from '../domain/reprojection';
import { useErrorReporter } from './useErrorReporter';
import { useDisplayGeometry } from './useStoreState';

const NO_TOUCHES: readonly Point[] = [];

/** Returns the recorded positions of `run` in fractions of `useDisplayGeometry()`; empty while they load. */
export function useRunTouches(run: DetectionRun | undefined): readonly Point[] {
    const { runStore } = useServices();
    const geometry = useDisplayGeometry();
    const reportError = useErrorReporter();
    const [touches, setTouches] = useState(NO_TOUCHES);

    useEffect(() => {
        if (run === undefined || !isSamePanel(run.displayGeometry, geometry)) {
            setTouches(NO_TOUCHES);
            return;
        }
        const projectPoint = createPointProjection(run.displayGeometry, geometry);
        runStore
            .loadSamples(run.id)
            .then(samples => setTouches(samples.filter(sample => sample.action !== 'up').map(projectPoint)))
            .catch(reportError);
    }, [geometry, reportError, run, runStore]);

    return touches;
}
