import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** The digit is the format's version. */
const PREFIX = 'cwg:1:';

type Schema<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

/** A value's place on the device. */
export interface Shelf<Value> {
  read(): Promise<Value | undefined>;
  write(value: Value): void;
}

let lastStep: Promise<unknown> = Promise.resolve();

/**
 * One step at a time, so that no write lands after sign-out has cleared the cache. All of it is
 * a copy of what the server holds, so a step that fails only costs a fetch.
 */
function inTurn<Result>(step: () => Promise<Result>): Promise<Result | undefined> {
  const done = lastStep.then(step).catch(() => undefined);
  lastStep = done;
  return done;
}

function decode<Value>(schema: Schema<Value>, text: string | null): Value | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}

async function keysUnder(group: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX + group));
}

export function recordShelf<Value>(name: string, schema: Schema<Value>): Shelf<Value> {
  return {
    read: () => inTurn(async () => decode(schema, await AsyncStorage.getItem(PREFIX + name))),
    write: (value) => void inTurn(() => AsyncStorage.setItem(PREFIX + name, JSON.stringify(value))),
  };
}

/**
 * A list with a key for each item, of which only the new and changed ones are written. It keeps
 * the first items that fit in `maxChars`, and reads back by falling id.
 */
export function listShelf<Item extends object>(
  group: string,
  schema: Schema<Item>,
  idOf: (item: Item) => string,
  maxChars = Infinity,
): Shelf<Item[]> {
  const storedChars = new WeakMap<Item, number>();

  async function read(): Promise<Item[] | undefined> {
    const records = await AsyncStorage.multiGet((await keysUnder(group)).sort().reverse());
    const items = records.flatMap(([, text]) => {
      const item = decode(schema, text);
      if (item) storedChars.set(item, text!.length);
      return item ?? [];
    });
    return items.length > 0 ? items : undefined;
  }

  async function write(items: Item[]): Promise<void> {
    const unwanted = new Set(await keysUnder(group));
    const changed = [];
    let room = maxChars;
    for (const item of items) {
      const key = PREFIX + group + idOf(item);
      const stored = unwanted.has(key) ? storedChars.get(item) : undefined;
      const text = stored ? '' : JSON.stringify(item);
      room -= stored ?? text.length;
      if (room < 0) break;
      unwanted.delete(key);
      if (!stored) changed.push({ item, key, text });
    }
    if (unwanted.size > 0) await AsyncStorage.multiRemove([...unwanted]);
    for (const { item, key, text } of changed) {
      await AsyncStorage.setItem(key, text);
      storedChars.set(item, text.length);
    }
  }

  return { read: () => inTurn(read), write: (items) => void inTurn(() => write(items)) };
}

export async function clearCache(): Promise<void> {
  await inTurn(async () => AsyncStorage.multiRemove(await keysUnder('')));
}
