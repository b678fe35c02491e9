import * as v from 'valibot';
import { hasMinimumSize } from '../domain/areaLimits';
import { type DetectionRun, DetectionRunSchema } from '../domain/detection/detectionRun';
import { type Suggestion, SuggestionSchema } from '../domain/detection/suggestion';
import { type TouchSample, TouchSampleSchema } from '../domain/detection/touchSample';
import { getUsableRect } from '../domain/displayGeometry';
import {
    type Decoded,
    decodeList,
    decodeUniqueList,
    listKeys,
    readValue,
    removeKeys,
    writeValues,
} from './jsonStorage';

/** Captures the run id of a samples or suggestions key, or of one of its backup keys. */
const RUN_KEY_PATTERN = /^(?:samples|suggestions):(.+?)(?::unreadable.*)?$/;

export interface RunContent {
    samples: readonly TouchSample[];
    /** Absent while the run is in progress. */
    suggestions?: readonly Suggestion[];
}

export async function readRuns(): Promise<Decoded<DetectionRun[]>> {
    const storedRuns = await readValue('runs', json => decodeUniqueList(DetectionRunSchema, json));
    return storedRuns ?? { value: [], isDamaged: false };
}

export function readSamples(runId: string): Promise<Decoded<TouchSample[]> | null> {
    return readValue(`samples:${runId}`, json => decodeList(TouchSampleSchema, json));
}

export function readSuggestions(run: DetectionRun): Promise<Decoded<Suggestion[]> | null> {
    const usableSize = getUsableRect(run.displayGeometry);
    const schema = v.pipe(
        SuggestionSchema,
        v.check(suggestion => hasMinimumSize(suggestion, usableSize)),
    );
    return readValue(`suggestions:${run.id}`, json => decodeList(schema, json));
}

export function writeRuns(runs: readonly DetectionRun[]): Promise<void> {
    return writeValues({ runs });
}

export function writeSuggestions(runId: string, suggestions: readonly Suggestion[]): Promise<void> {
    return writeValues({ [`suggestions:${runId}`]: suggestions });
}

/** One transaction, so that a run's status and `touchCount` in `runs` always describe its stored samples. */
export function writeRunContent(
    runId: string,
    { samples, suggestions }: RunContent,
    runs: readonly DetectionRun[],
): Promise<void> {
    return writeValues({
        [`samples:${runId}`]: samples,
        ...(suggestions && { [`suggestions:${runId}`]: suggestions }),
        runs,
    });
}

/**
 * Deletes the samples and suggestions of every run that is not in `keptRuns`. While a damaged index is preserved, an
 * unknown key may belong to one of its runs, so only the keys of `previousRuns` are deleted.
 */
export async function deleteOrphanKeys(
    keptRuns: readonly DetectionRun[],
    previousRuns: readonly DetectionRun[],
): Promise<void> {
    const keys = await listKeys();
    const wasIndexDamaged = keys.includes('runs:unreadable');
    const orphanKeys = keys.filter(key => {
        const runId = RUN_KEY_PATTERN.exec(key)?.[1];
        const isOwner = (run: DetectionRun): boolean => run.id === runId;
        return runId !== undefined && !keptRuns.some(isOwner) && (!wasIndexDamaged || previousRuns.some(isOwner));
    });
    if (orphanKeys.length > 0) {
        await removeKeys(orphanKeys);
    }
}
