import { dequal } from 'dequal/lite';
import type * as z from 'zod/mini';

import type { KeyValueStore } from '../services/services';

export const DAMAGED_KEY_PREFIX = 'damaged/';

/**
 * Reads and validates one JSON record. Returns undefined when it is absent or unreadable. If
 * validation changes or rejects it, its raw text is kept under `damaged/<key>`.
 */
export function readRecord<Value>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodMiniType<Value>,
): Value | undefined {
  const rawText = store.getString(key);
  if (rawText === undefined) return undefined;

  const storedValue = parseJson(rawText);
  const value = schema.safeParse(storedValue).data;
  if (value === undefined || !dequal(value, storedValue)) keepDamagedText(store, key, rawText);
  return value;
}

export function writeRecord(store: KeyValueStore, key: string, value: unknown): void {
  store.setString(key, JSON.stringify(value));
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function keepDamagedText(store: KeyValueStore, key: string, rawText: string): void {
  const damagedKey = DAMAGED_KEY_PREFIX + key;
  try {
    if (store.getString(damagedKey) !== rawText) store.setString(damagedKey, rawText);
  } catch {
    // A full disk must not stop the start. The text stays under `key` for the next attempt.
  }
}
