import { type TouchSample, TouchSampleSchema } from '../domain/detection/touchSample';
import { type Decoded, decodeList, readValue, writeValues } from './jsonStorage';

export function readSamples(runId: string): Promise<Decoded<TouchSample[]> | null> {
    return readValue(`samples:${runId}`, json => decodeList(TouchSampleSchema, json));
}

export function writeSamples(runId: string, samples: readonly TouchSample[]): Promise<void> {
    return writeValues({ [`samples:${runId}`]: samples });
}
