import { type DetectionRun, DetectionRunSchema } from '../domain/detection/detectionRun';
import { type Decoded, decodeList, listKeys, readValue, removeKeys, writeValues } from './jsonStorage';

/** Captures the run id of a samples or suggestions key, or of its unreadable copy. */
const RUN_KEY_PATTERN = /^(?:samples|suggestions):(.+?)(?::unreadable)?$/;

export async function readRuns(): Promise<Decoded<DetectionRun[]>> {
    return (await readValue('runs', json => decodeList(DetectionRunSchema, json))) ?? { value: [], isDamaged: false };
}

export function writeRuns(runs: readonly DetectionRun[]): Promise<void> {
    return writeValues({ runs });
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
