import { useMemo } from 'react';
import type { DetectionRun } from '../domain/detection/detectionRun';
import { projectTouches } from '../domain/detection/projectTouches';
import type { Point } from '../domain/geometry';
import { isSamePanel } from '../domain/reprojection';
import { useRunResult } from './useRunResult';
import { useDisplayGeometry } from './useStoreState';

/**
 * Returns the recorded positions of `run` in fractions of `useDisplayGeometry()`. The list is empty while they load,
 * when they cannot be read, and for a run on another panel.
 */
export function useRunTouches(run: DetectionRun | undefined): readonly Point[] {
    const geometry = useDisplayGeometry();
    const samples = useRunResult(run).result?.samples;
    return useMemo(
        () =>
            run && samples && isSamePanel(run.displayGeometry, geometry) ? projectTouches(run, samples, geometry) : [],
        [geometry, run, samples],
    );
}
