/**
 * Rebuilds each report from these schemas, which drop every key that they do not name. No field
 * accepts free text: an error message or a function name parsed from one can hold the user's data.
 */

import type { ErrorEvent, TransactionEvent } from '@sentry/react-native';
import * as z from 'zod/mini';

import { createListSchema } from '../../../domain/fieldSchemas';
import { filterStateSchema } from '../../../domain/filterState';

export const STATUS_BREADCRUMB_CATEGORY = 'filter.status';
export const APP_START_TRANSACTION_NAME = 'App start';
/** The name under which Sentry looks up the source map. */
const BUNDLE_FILENAME = 'app:///index.android.bundle';
const ERROR_TYPES = ['Error', 'RangeError', 'ReferenceError', 'SyntaxError', 'TypeError'] as const;

export interface ReportSource {
  appVersion: string;
  deviceModel: string;
}

function createHexIdSchema(digitCount: number): z.ZodMiniType<string> {
  return z.string().check(z.regex(new RegExp(`^[0-9a-f]{${digitCount}}$`)));
}

function createConstantSchema<Value extends string>(value: Value): z.ZodMiniType<Value> {
  return z.catch(z.literal(value), value);
}

function createOptionalSchema<Value>(
  schema: z.ZodMiniType<Value>,
): z.ZodMiniType<Value | undefined> {
  return z.catch(z.optional(schema), undefined);
}

const frameSchema = z.object({
  filename: z.literal(BUNDLE_FILENAME),
  lineno: z.int(),
  colno: z.int(),
});

const exceptionSchema = z.object({
  type: z.catch(z.enum(ERROR_TYPES), 'Error'),
  stacktrace: createOptionalSchema(z.object({ frames: createListSchema(frameSchema) })),
  // The native SDK writes an unhandled `onerror` event to disk before the process ends.
  mechanism: createOptionalSchema(
    z.object({
      type: z.enum(['generic', 'onerror', 'onunhandledrejection']),
      handled: z.boolean(),
    }),
  ),
});

const breadcrumbSchema = z.object({
  category: z.literal(STATUS_BREADCRUMB_CATEGORY),
  message: filterStateSchema.shape.status,
  timestamp: z.number(),
});

const sourceMapImageSchema = z.object({
  type: z.literal('sourcemap'),
  code_file: z.literal(BUNDLE_FILENAME),
  debug_id: z.guid(),
});

const commonFields = {
  event_id: createHexIdSchema(32),
  timestamp: z.number(),
  platform: createConstantSchema('javascript'),
  environment: z.catch(z.enum(['development', 'production']), 'production'),
};

const errorEventSchema = z.object({
  ...commonFields,
  level: z.catch(z.enum(['error', 'fatal']), 'error'),
  exception: z.object({ values: createListSchema(exceptionSchema) }),
  breadcrumbs: createListSchema(breadcrumbSchema),
  debug_meta: createOptionalSchema(z.object({ images: createListSchema(sourceMapImageSchema) })),
});

const durationSchema = z.object({ value: z.number(), unit: z.literal('millisecond') });

const appStartTransactionSchema = z.object({
  ...commonFields,
  transaction: createConstantSchema(APP_START_TRANSACTION_NAME),
  start_timestamp: z.number(),
  contexts: z.object({
    trace: z.object({
      trace_id: createHexIdSchema(32),
      span_id: createHexIdSchema(16),
      op: createConstantSchema('ui.load'),
    }),
  }),
  measurements: z.union([
    z.object({ app_start_cold: durationSchema }),
    z.object({ app_start_warm: durationSchema }),
  ]),
});

/** Returns null for an event without an exception. */
export function rebuildErrorEvent(event: ErrorEvent, source: ReportSource): ErrorEvent | null {
  const allowedFields = errorEventSchema.safeParse(event).data;
  if (allowedFields === undefined) return null;
  return addSource<ErrorEvent>({ ...allowedFields, type: undefined }, source);
}

/** Returns null for a transaction without an app start measurement. */
export function rebuildTransaction(
  event: TransactionEvent,
  source: ReportSource,
): TransactionEvent | null {
  const allowedFields = appStartTransactionSchema.safeParse(event).data;
  if (allowedFields === undefined) return null;
  return addSource<TransactionEvent>({ ...allowedFields, type: 'transaction' }, source);
}

function addSource<Report extends ErrorEvent | TransactionEvent>(
  report: Report,
  { appVersion, deviceModel }: ReportSource,
): Report {
  const contexts = { ...report.contexts, device: { model: deviceModel } };
  return { ...report, release: appVersion, contexts };
}
