import { type DetectionRun, MAX_RUN_COUNT, recoverRuns, upsertRun } from '../domain/detection/detectionRun';
import { createSuggestions, type Suggestion, type SuggestionDecision } from '../domain/detection/suggestion';
import type { TouchSample } from '../domain/detection/touchSample';
import {
    deleteOrphanKeys,
    readSamples,
    readSuggestions,
    type RunContent,
    writeRunContent,
    writeRuns,
    writeSuggestions,
} from '../storage/runStorage';
import { ObservableStore } from './ObservableStore';
import type { WriteQueue } from './WriteQueue';

/** The samples and suggestions of a finished run, in fractions of the run's `displayGeometry`. */
export interface RunResult {
    samples: readonly TouchSample[];
    /** The recommended method's list comes first. */
    suggestions: readonly Suggestion[];
    /** The stored value that could not be read in full. */
    damagedPart: 'samples' | 'suggestions' | null;
    /** The latest write failed, so this result differs from storage. */
    isUnsaved: boolean;
}

interface RunState {
    /** The finished runs, newest first. */
    runs: readonly DetectionRun[];
    /** Holds the runs that were finished or opened since the launch. */
    resultsByRunId: Readonly<Record<string, RunResult>>;
}

async function readResult(run: DetectionRun): Promise<RunResult> {
    const [storedSamples, storedSuggestions] = await Promise.all([readSamples(run.id), readSuggestions(run)]);
    const samples = storedSamples?.value ?? [];
    const areSamplesDamaged = storedSamples?.isDamaged ?? run.touchCount > 0;
    const suggestionDamage = storedSuggestions?.isDamaged ? 'suggestions' : null;
    return {
        samples,
        // A run that process death ended has samples but no suggestions.
        suggestions: storedSuggestions?.isDamaged === false ? storedSuggestions.value : createSuggestions(run, samples),
        damagedPart: areSamplesDamaged ? 'samples' : suggestionDamage,
        isUnsaved: false,
    };
}

/** Owns the detection runs. Samples are read on demand, never at launch. */
export class RunStore extends ObservableStore<RunState> {
    /** `storedRuns` mirrors the `runs` key. It also holds a running run, and lacks a run that was never saved. */
    constructor(
        private readonly writeQueue: WriteQueue,
        private storedRuns: readonly DetectionRun[],
    ) {
        super({ runs: recoverRuns(storedRuns), resultsByRunId: {} });
    }

    /**
     * Stores the runs that process death ended as cancelled, and deletes orphan keys. Never rejects: nothing depends
     * on the cleanup, and the next launch repeats it.
     */
    async cleanUpStorage(): Promise<void> {
        await this.writeQueue.tryWrite(async () => {
            const previousRuns = this.storedRuns;
            if (previousRuns.some(run => run.status === 'running')) {
                const runs = recoverRuns(previousRuns);
                await writeRuns(runs);
                this.storedRuns = runs;
            }
            await deleteOrphanKeys(this.storedRuns, previousRuns);
        });
    }

    /**
     * Evicts no run, so an earlier one is lost only to a finished one. Never rejects: the next checkpoint or the
     * final write replaces a failed one.
     */
    async writeCheckpoint(run: DetectionRun, samples: readonly TouchSample[]): Promise<void> {
        await this.writeQueue.tryWrite(() => this.writeContent(run.id, { samples }, upsertRun(this.storedRuns, run)));
    }

    /** Publishes the result at once and saves it in the background; a failure sets its `isUnsaved`. */
    finishRun(run: DetectionRun, samples: readonly TouchSample[]): void {
        this.updateState({ runs: upsertRun(this.getState().runs, run).slice(0, MAX_RUN_COUNT) });
        const suggestions = createSuggestions(run, samples);
        this.setResult(run.id, { samples, suggestions, damagedPart: null, isUnsaved: false });
        void this.saveResult(run);
    }

    /** Adds the result of `run` to the state, unless it is there already. */
    async loadResult(run: DetectionRun): Promise<void> {
        if (this.getState().resultsByRunId[run.id] === undefined) {
            const result = await readResult(run);
            // An overlapping load may have finished first, and its result may hold decisions by now.
            this.setResult(run.id, this.getState().resultsByRunId[run.id] ?? result);
        }
    }

    /** Applies `decisions`, whose keys are indexes into the loaded result's `suggestions`, and saves them. */
    recordDecisions(run: DetectionRun, decisions: ReadonlyMap<number, SuggestionDecision>): Promise<boolean> {
        const result = this.getResult(run.id);
        const suggestions = result.suggestions.map((suggestion, index) => ({ ...suggestion, ...decisions.get(index) }));
        this.setResult(run.id, { ...result, suggestions });
        return this.saveResult(run);
    }

    /** Writes whatever storage lacks of the loaded result of `run`. Resolves to whether that succeeded. */
    async saveResult(run: DetectionRun): Promise<boolean> {
        const isSaved = await this.writeQueue.tryWrite(() => this.writeResult(run));
        const result = this.getState().resultsByRunId[run.id];
        if (result !== undefined) {
            this.setResult(run.id, { ...result, isUnsaved: !isSaved });
        }
        return isSaved;
    }

    private async writeResult(run: DetectionRun): Promise<void> {
        const { samples, suggestions } = this.getResult(run.id);
        const previousRuns = this.storedRuns;
        if (previousRuns.some(({ id, status }) => id === run.id && status !== 'running')) {
            return writeSuggestions(run.id, suggestions);
        }
        // The state supplies the order, because a retried run may not be the newest.
        const runs = this.getState().runs.flatMap(({ id }) =>
            id === run.id ? [run] : previousRuns.filter(storedRun => storedRun.id === id),
        );
        await this.writeContent(run.id, { samples, suggestions }, runs);
        await Promise.allSettled([deleteOrphanKeys(this.storedRuns, previousRuns)]);
    }

    private async writeContent(runId: string, content: RunContent, runs: readonly DetectionRun[]): Promise<void> {
        await writeRunContent(runId, content, runs);
        this.storedRuns = runs;
    }

    private getResult(runId: string): RunResult {
        const result = this.getState().resultsByRunId[runId];
        if (result === undefined) {
            throw new Error(`The result of runId ${runId} is not loaded`);
        }
        return result;
    }

    /** Also releases the results of evicted runs. */
    private setResult(runId: string, result: RunResult): void {
        const { runs, resultsByRunId } = this.getState();
        const entries = Object.entries({ ...resultsByRunId, [runId]: result });
        this.updateState({
            resultsByRunId: Object.fromEntries(entries.filter(([id]) => runs.some(run => run.id === id))),
        });
    }
}
