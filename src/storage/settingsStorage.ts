import { dequal } from 'dequal/lite';
import * as z from 'zod/mini';

import { customPatternSchema } from '../domain/customPattern';
import { presetSchema } from '../domain/preset';
import { scheduleSchema } from '../domain/schedule';
import {
  DEFAULT_SETTINGS,
  RECORD_NAMES,
  RECORD_SCHEMAS,
  sortCollections,
  type Settings,
  type SettingsCollections,
  type SettingsRecords,
} from '../domain/settings';
import type { KeyValueStore } from '../services/services';
import { DAMAGED_KEY_PREFIX, readRecord, writeRecord } from './recordStorage';

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';
const formatVersionSchema = z.literal(FORMAT_VERSION);

type CollectionName = keyof SettingsCollections;
const COLLECTION_NAMES: CollectionName[] = ['presets', 'customPatterns', 'schedules'];

export function readSettings(store: KeyValueStore): Settings {
  const records = RECORD_NAMES.map((name) => [
    name,
    readRecord<unknown>(store, name, RECORD_SCHEMAS[name]) ?? DEFAULT_SETTINGS[name],
  ]);
  return {
    ...(Object.fromEntries(records) as SettingsRecords),
    ...sortCollections({
      presets: readCollection(store, 'presets', presetSchema),
      customPatterns: readCollection(store, 'customPatterns', customPatternSchema),
      schedules: readCollection(store, 'schedules', scheduleSchema),
    }),
  };
}

/** Writes the records and the collection items that differ from `storedSettings`. */
export function writeSettings(
  store: KeyValueStore,
  settings: Settings,
  storedSettings: Settings,
): void {
  writeFormatVersion(store);
  for (const name of RECORD_NAMES) {
    if (!dequal(settings[name], storedSettings[name])) writeRecord(store, name, settings[name]);
  }
  for (const name of COLLECTION_NAMES) {
    if (settings[name] === storedSettings[name]) continue;
    const storedItems = new Map(storedSettings[name].map((item) => [item.id, item]));
    for (const item of settings[name]) {
      if (!dequal(storedItems.get(item.id), item)) writeRecord(store, `${name}/${item.id}`, item);
      storedItems.delete(item.id);
    }
    for (const removedId of storedItems.keys()) store.remove(`${name}/${removedId}`);
  }
}

export function deleteSettings(store: KeyValueStore): void {
  const keyPrefixes = [DAMAGED_KEY_PREFIX, ...RECORD_NAMES, ...COLLECTION_NAMES];
  for (const key of store.getAllKeys()) {
    if (keyPrefixes.some((prefix) => key.startsWith(prefix))) store.remove(key);
  }
}

/** Writes the version if it is absent or damaged. */
export function writeFormatVersion(store: KeyValueStore): void {
  if (readRecord(store, FORMAT_VERSION_KEY, formatVersionSchema) === undefined) {
    writeRecord(store, FORMAT_VERSION_KEY, FORMAT_VERSION);
  }
}

/** Each item has its own key, so a damaged item cannot take the others with it. */
function readCollection<Item extends { id: string }>(
  store: KeyValueStore,
  name: CollectionName,
  schema: z.ZodMiniType<Item>,
): Item[] {
  const keyPrefix = `${name}/`;
  return store
    .getAllKeys()
    .filter((key) => key.startsWith(keyPrefix))
    .flatMap((key) => {
      const item = readRecord(store, key, schema);
      // The key decides the id, because an update or a deletion finds the record by it.
      return item === undefined ? [] : { ...item, id: key.slice(keyPrefix.length) };
    });
}
