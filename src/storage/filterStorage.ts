import * as z from 'zod/mini';

import { timestampSchema } from '../domain/fieldSchemas';
import { filterStateSchema, type FilterState } from '../domain/filterState';
import type { KeyValueStore } from '../services/services';
import { readRecord, writeRecord } from './recordStorage';
import { writeFormatVersion } from './settingsStorage';

const FILTER_KEY = 'filter';

const storedFilterSchema = z.object({
  filter: filterStateSchema.check(z.refine(isRestorable)),
  bootCount: z.number(),
  /** Each schedule boundary up to this time, in `timeZone`, has been applied to `filter`. */
  lastEvaluatedAtMs: timestampSchema,
  timeZone: z.string(),
  hasOverlayPermission: z.boolean(),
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

/** Rejects a state that the machine could never leave, or whose deadline would never clear. */
function isRestorable({ status, onSinceMs, pausedUntilMs }: FilterState): boolean {
  switch (status) {
    case 'off':
      return onSinceMs === null;
    case 'on':
      return onSinceMs !== null;
    case 'paused':
      return onSinceMs !== null && pausedUntilMs !== null;
    case 'peek':
      return false;
  }
}
