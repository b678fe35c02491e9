import * as v from 'valibot';
import { DEFAULT_SETTINGS, type Settings, SettingsSchema } from '../domain/settings';
import { type Decoded, readValue, writeValues } from './jsonStorage';

/** Each invalid field falls back to its default; the other fields survive. */
function decodeSettings(json: unknown): Decoded<Settings> {
    const storedFields: Record<string, unknown> = { ...(json as object) };
    const validEntries = Object.entries(SettingsSchema.entries)
        .filter(([name, schema]) => v.is(schema, storedFields[name]))
        .map(([name]) => [name, storedFields[name]]);
    return {
        value: { ...DEFAULT_SETTINGS, ...Object.fromEntries(validEntries) },
        isDamaged: !v.is(SettingsSchema, json),
    };
}

export async function readSettings(): Promise<Decoded<Settings>> {
    return (await readValue('settings', decodeSettings)) ?? { value: DEFAULT_SETTINGS, isDamaged: false };
}

export function writeSettings(settings: Settings): Promise<void> {
    return writeValues({ settings });
}
