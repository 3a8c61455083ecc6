import * as z from 'zod/mini';

import { filterStateSchema } from '../domain/filterState';
import type { KeyValueStore } from '../services/services';
import { readRecord, writeRecord } from './recordStorage';
import { writeFormatVersion } from './settingsStorage';

const FILTER_KEY = 'filter';

const storedFilterSchema = z.object({
  filter: filterStateSchema,
  bootCount: z.number(),
  /** Each schedule boundary up to this time, in `timeZone`, has been applied to `filter`. */
  lastEvaluatedAtMs: z.number().check(z.gte(0), z.lte(Date.UTC(9999, 0))),
  timeZone: z.string(),
  isNotificationRetained: z.boolean(),
});

/** What the runtime needs in order to continue after its process is killed. */
export type StoredFilter = z.infer<typeof storedFilterSchema>;

export function readStoredFilter(store: KeyValueStore): StoredFilter | undefined {
  return readRecord(store, FILTER_KEY, storedFilterSchema);
}

export function writeStoredFilter(store: KeyValueStore, storedFilter: StoredFilter): void {
  writeFormatVersion(store);
  writeRecord(store, FILTER_KEY, storedFilter);
}
