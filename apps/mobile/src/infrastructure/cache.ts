import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

// Everything here is a copy of what the server holds, so a failed read or write only costs a fetch.

/** The digit is the format's version. */
const PREFIX = 'cwg:1:';

function decode<Schema extends z.ZodTypeAny>(
  schema: Schema,
  text: string | null,
): z.infer<Schema>[] {
  try {
    return [schema.parse(JSON.parse(text ?? ''))];
  } catch {
    return [];
  }
}

async function keysUnder(group: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  return keys.filter((key) => key.startsWith(PREFIX + group));
}

export async function readCached<Schema extends z.ZodTypeAny>(
  key: string,
  schema: Schema,
): Promise<z.infer<Schema> | undefined> {
  return decode(schema, await AsyncStorage.getItem(PREFIX + key).catch(() => null))[0];
}

/** Every readable record whose key starts with `group`. */
export async function readCachedGroup<Schema extends z.ZodTypeAny>(
  group: string,
  schema: Schema,
): Promise<z.infer<Schema>[]> {
  const records = await AsyncStorage.multiGet(await keysUnder(group)).catch(() => []);
  return records.flatMap(([, text]) => decode(schema, text));
}

export async function writeCached(key: string, value: unknown): Promise<void> {
  await AsyncStorage.setItem(PREFIX + key, JSON.stringify(value)).catch(() => undefined);
}

/** Removes a group's records, but for those that `keep` picks from its keys in order. */
export async function trimCached(
  group: string,
  keep: (keys: string[]) => string[] = () => [],
): Promise<void> {
  const keys = (await keysUnder(group)).sort();
  const kept = new Set(keep(keys));
  await AsyncStorage.multiRemove(keys.filter((key) => !kept.has(key))).catch(() => undefined);
}
