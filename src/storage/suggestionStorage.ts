import { type Suggestion, SuggestionSchema } from '../domain/detection/suggestion';
import { type Decoded, decodeList, readValue, writeValues } from './jsonStorage';

export function readSuggestions(runId: string): Promise<Decoded<Suggestion[]> | null> {
    return readValue(`suggestions:${runId}`, json => decodeList(SuggestionSchema, json));
}

export function writeSuggestions(runId: string, suggestions: readonly Suggestion[]): Promise<void> {
    return writeValues({ [`suggestions:${runId}`]: suggestions });
}
