import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { CodedError } from '../domain/errors';
import { CountSchema } from '../domain/schemas';

const SCHEMA_VERSION = 1;

/** The readable part of a stored value. */
export interface Decoded<Value> {
    value: Value;
    isDamaged: boolean;
}

const JsonTextSchema = v.pipe(v.string(), v.parseJson());

/** For each key whose stored text is damaged, the backup entry that the next write of the key must include. */
const pendingBackups = new Map<string, [backupKey: string, text: string]>();

/** Returns the first of `<key>:unreadable`, `<key>:unreadable:2` and so on that holds no other text. */
async function findBackupKey(key: string, text: string): Promise<string> {
    for (let suffix = 1; ; suffix++) {
        const backupKey = suffix === 1 ? `${key}:unreadable` : `${key}:unreadable:${suffix}`;
        const backupText = await AsyncStorage.getItem(backupKey);
        if (backupText === null || backupText === text) {
            return backupKey;
        }
    }
}

/**
 * Reads `key` and passes its JSON to `decode`, or `undefined` when the text is not JSON. Resolves to null when the
 * key is absent. Never writes: damaged text moves to a backup key in the transaction that replaces it.
 */
export async function readValue<Value>(
    key: string,
    decode: (json: unknown) => Decoded<Value>,
): Promise<Decoded<Value> | null> {
    const text = await AsyncStorage.getItem(key);
    pendingBackups.delete(key);
    if (text === null) {
        return null;
    }
    const json = v.safeParse(JsonTextSchema, text);
    const decoded = decode(json.success ? json.output : undefined);
    if (decoded.isDamaged) {
        pendingBackups.set(key, [await findBackupKey(key, text), text]);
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

/** Keeps the valid items of a list, and of those that share an `id`, the first. */
export function decodeUniqueList<Item extends { id: string }>(
    itemSchema: v.GenericSchema<unknown, Item>,
    json: unknown,
): Decoded<Item[]> {
    const { value: items, isDamaged } = decodeList(itemSchema, json);
    const uniqueItems = items.filter((item, index) => items.findIndex(({ id }) => id === item.id) === index);
    return { value: uniqueItems, isDamaged: isDamaged || uniqueItems.length < items.length };
}

/** Writes all values, the schema version and the backups of the damaged texts they replace in one transaction. */
export async function writeValues(valuesByKey: Record<string, unknown>): Promise<void> {
    const entries = Object.entries({ ...valuesByKey, schemaVersion: SCHEMA_VERSION });
    const keys = entries.map(([key]) => key);
    const textEntries = entries.map(([key, value]) => [key, JSON.stringify(value)]);
    const backupEntries = keys.map(key => pendingBackups.get(key)).filter(entry => entry !== undefined);
    try {
        await AsyncStorage.setMany(Object.fromEntries([...textEntries, ...backupEntries]));
    } catch (error) {
        throw new CodedError('STORAGE_WRITE_FAILED', `Cannot write keys ${keys.join(', ')}`, error);
    }
    keys.forEach(key => pendingBackups.delete(key));
}

/**
 * Rejects when a later release wrote the data, which this one would misread as damaged and then overwrite. A damaged
 * version counts as the current one, since every other value is validated on its own.
 */
export async function assertSupportedSchemaVersion(): Promise<void> {
    const stored = await readValue('schemaVersion', json => decodeRecord(CountSchema, json));
    const storedVersion = stored?.value ?? SCHEMA_VERSION;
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
