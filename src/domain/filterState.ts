import * as z from 'zod/mini';

import { timestampSchema } from './fieldSchemas';
import { MS_PER_MINUTE, MS_PER_SECOND } from './time';

export const PAUSE_DURATION_MS = 5 * MS_PER_MINUTE;
export const CONFIRMATION_TIMEOUT_MS = 10 * MS_PER_SECOND;

export const filterStateSchema = z.object({
  status: z.enum(['off', 'on', 'paused', 'peek']),
  /** What last turned the filter on or off. */
  cause: z.enum([
    'initial',
    'manual',
    'schedule',
    'screen',
    'app',
    'autoOff',
    'boot',
    'permission',
    'failure',
  ]),
  onSinceMs: z.nullable(timestampSchema),
  /** Survives an automatic off, so that an automatic on continues the pause. */
  pausedUntilMs: z.nullable(timestampSchema),
  /** When an unconfirmed strength is replaced by the last confirmed one. */
  confirmationDeadlineMs: z.nullable(timestampSchema),
  /** True from the screen-off that turned the filter off until the next screen-on or turn-on. */
  wasTurnedOffByScreen: z.boolean(),
  /** True from a reboot until the first turn-on. */
  isHeldOffAfterBoot: z.boolean(),
});

export type FilterState = z.infer<typeof filterStateSchema>;
export type FilterStatus = FilterState['status'];
export type StatusCause = FilterState['cause'];

export const INITIAL_FILTER_STATE: FilterState = {
  status: 'off',
  cause: 'initial',
  onSinceMs: null,
  pausedUntilMs: null,
  confirmationDeadlineMs: null,
  wasTurnedOffByScreen: false,
  isHeldOffAfterBoot: false,
};

export function isOnOrPeeking({ status }: FilterState): boolean {
  return status === 'on' || status === 'peek';
}

/** Also true when the filter was turned off and on again between the two states. */
export function wasTurnedOn(previous: FilterState, filter: FilterState): boolean {
  return (filter.onSinceMs ?? -Infinity) > (previous.onSinceMs ?? -Infinity);
}

export function getAutoOffAtMs({ onSinceMs }: FilterState, autoOffMinutes: number): number | null {
  if (onSinceMs === null || autoOffMinutes === 0) return null;
  return onSinceMs + autoOffMinutes * MS_PER_MINUTE;
}

/** After the clock is set back, no timer ends later than its full duration from `nowMs`. */
export function limitTimers(filter: FilterState, nowMs: number): FilterState {
  const limitTime = (timeMs: number | null, durationMs: number): number | null =>
    timeMs === null ? null : Math.min(timeMs, nowMs + durationMs);
  return {
    ...filter,
    onSinceMs: limitTime(filter.onSinceMs, 0),
    pausedUntilMs: limitTime(filter.pausedUntilMs, PAUSE_DURATION_MS),
    confirmationDeadlineMs: limitTime(filter.confirmationDeadlineMs, CONFIRMATION_TIMEOUT_MS),
  };
}
