import { useCallback, useEffect, useState } from 'react';
import type { RunResult } from '../context/RunStore';
import { useServices } from '../context/ServicesContext';
import type { DetectionRun } from '../domain/detection/detectionRun';
import { useStoreState } from './useStoreState';

interface RunResultState {
    /** Undefined while it loads, after a failed read, and without a run. */
    result: RunResult | undefined;
    hasFailed: boolean;
    reloadResult: () => Promise<void>;
}

export function useRunResult(run: DetectionRun | undefined): RunResultState {
    const { runStore } = useServices();
    const result = useStoreState(runStore, state => run && state.resultsByRunId[run.id]);
    const [hasFailed, setHasFailed] = useState(false);

    const reloadResult = useCallback(async () => {
        setHasFailed(false);
        if (run !== undefined) {
            await runStore.loadResult(run).catch(() => setHasFailed(true));
        }
    }, [run, runStore]);

    useEffect(() => {
        void reloadResult();
    }, [reloadResult]);

    return { result, hasFailed, reloadResult };
}
