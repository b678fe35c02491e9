import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { CodedError } from '../domain/errors';

const SCHEMA_VERSION = 1;

/** The readable part of a stored value. */
export interface Decoded<Value> {
    value: Value;
    isDamaged: boolean;
}

const JsonTextSchema = v.pipe(v.string(), v.parseJson());

/**
 * Reads `key` and passes its JSON to `decode`, or `undefined` when the text is not JSON. Resolves to null when the
 * key is absent. Damaged text is copied to `<key>:unreadable` first, so that a later write cannot destroy it.
 */
export async function readValue<Value>(
    key: string,
    decode: (json: unknown) => Decoded<Value>,
): Promise<Decoded<Value> | null> {
    const text = await AsyncStorage.getItem(key);
    if (text === null) {
        return null;
    }
    const json = v.safeParse(JsonTextSchema, text);
    const decoded = decode(json.success ? json.output : undefined);
    if (decoded.isDamaged) {
        await writeTexts({ [`${key}:unreadable`]: text });
    }
    return decoded;
}

export function decodeRecord<Value>(schema: v.GenericSchema<unknown, Value>, json: unknown): Decoded<Value | null> {
    const result = v.safeParse(schema, json);
    return result.success ? { value: result.output, isDamaged: false } : { value: null, isDamaged: true };
}

/** Keeps the valid items of a list. */
export function decodeList<Item>(itemSchema: v.GenericSchema<unknown, Item>, json: unknown): Decoded<Item[]> {
    if (!Array.isArray(json)) {
        return { value: [], isDamaged: true };
    }
    const items = json.map(item => decodeRecord(itemSchema, item).value).filter(item => item !== null);
    return { value: items, isDamaged: items.length < json.length };
}

async function writeTexts(textsByKey: Record<string, string>): Promise<void> {
    try {
        await AsyncStorage.setMany(textsByKey);
    } catch (error) {
        throw new CodedError('STORAGE_WRITE_FAILED', `Cannot write keys ${Object.keys(textsByKey).join(', ')}`, error);
    }
}

/** Writes all values and the schema version in one transaction. */
export function writeValues(valuesByKey: Record<string, unknown>): Promise<void> {
    const entries = Object.entries({ ...valuesByKey, schemaVersion: SCHEMA_VERSION });
    return writeTexts(Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)])));
}

/** Rejects when a later release wrote the data, which this one would misread as damaged and then overwrite. */
export async function assertSupportedSchemaVersion(): Promise<void> {
    const storedVersion = Number(await AsyncStorage.getItem('schemaVersion'));
    if (storedVersion > SCHEMA_VERSION) {
        throw new CodedError('NEWER_SCHEMA_VERSION', `schemaVersion ${storedVersion} exceeds ${SCHEMA_VERSION}`);
    }
}

export function clearStorage(): Promise<void> {
    return AsyncStorage.clear();
}

export function listKeys(): Promise<string[]> {
    return AsyncStorage.getAllKeys();
}

export function removeKeys(keys: string[]): Promise<void> {
    return AsyncStorage.removeMany(keys);
}
