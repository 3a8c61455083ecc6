import type * as Sentry from '@sentry/react-native';

import { rebuildErrorEvent, rebuildTransaction, type ReportSource } from './reportAllowlist';

export type SentrySdk = typeof Sentry;

export interface SentryConfig {
  dsn: string;
  source: ReportSource;
}

/** Sessions, client reports and native crashes would be sent without passing the allowlist. */
const UNFILTERED_DATA_DISABLED: Sentry.ReactNativeOptions = {
  enableNativeCrashHandling: false,
  enableNdk: false,
  enableAutoSessionTracking: false,
  sendClientReports: false,
  sendDefaultPii: false,
  attachScreenshot: false,
  attachViewHierarchy: false,
};

/** The SDK reports a failure of its own event processing without calling `beforeSend`. */
const INTERNAL_ERROR_FILTER = {
  name: 'InternalErrorFilter',
  processEvent: (event: Sentry.Event): Sentry.Event | null =>
    event.exception?.values?.some(({ mechanism }) => mechanism?.type === 'internal') ? null : event,
};

/** Each report is dropped while `hasConsent` returns false. */
export function buildSentryOptions(
  sdk: SentrySdk,
  { dsn, source }: SentryConfig,
  hasConsent: () => boolean,
): Sentry.ReactNativeOptions {
  return {
    ...UNFILTERED_DATA_DISABLED,
    dsn,
    release: source.appVersion,
    maxBreadcrumbs: 20,
    tracesSampleRate: 1,
    // The default integrations record console output, touches, requests and native context.
    defaultIntegrations: false,
    integrations: [
      INTERNAL_ERROR_FILTER,
      sdk.reactNativeErrorHandlersIntegration(),
      sdk.createReactNativeRewriteFrames(),
      sdk.dedupeIntegration(),
      sdk.appStartIntegration(),
    ],
    beforeSend(event, hint) {
      hint.attachments = [];
      return hasConsent() ? rebuildErrorEvent(event, source) : null;
    },
    beforeSendTransaction(event, hint) {
      hint.attachments = [];
      return hasConsent() ? rebuildTransaction(event, source) : null;
    },
  };
}
