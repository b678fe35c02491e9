import { type DetectionRun, DetectionRunSchema } from '../domain/detection/detectionRun';
import { type TouchSample, TouchSampleSchema } from '../domain/detection/touchSample';
import { type Decoded, decodeList, readValue, writeValues } from './jsonStorage';

export async function readRuns(): Promise<Decoded<DetectionRun[]>> {
    return (await readValue('runs', json => decodeList(DetectionRunSchema, json))) ?? { value: [], isDamaged: false };
}

export function writeRuns(runs: readonly DetectionRun[]): Promise<void> {
    return writeValues({ runs });
}

export function readSamples(runId: string): Promise<Decoded<TouchSample[]> | null> {
    return readValue(`samples:${runId}`, json => decodeList(TouchSampleSchema, json));
}
