import type { DetectionRun } from '../domain/detection/detectionRun';
import type { TouchSample } from '../domain/detection/touchSample';
import { readSamples } from '../storage/runStorage';
import { ObservableStore } from './ObservableStore';

export interface RunState {
    /** Newest first. */
    runs: readonly DetectionRun[];
}

/** Owns the detection runs. Samples are read on demand, never at launch. */
export class RunStore extends ObservableStore<RunState> {
    async loadSamples(runId: string): Promise<readonly TouchSample[]> {
        return (await readSamples(runId))?.value ?? [];
    }
}
