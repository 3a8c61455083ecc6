import type { FilterStatus } from '../../../domain/filterState';
import { buildSentryOptions, type SentryConfig, type SentrySdk } from './buildSentryOptions';
import { APP_START_TRANSACTION_NAME, STATUS_BREADCRUMB_CATEGORY } from './reportAllowlist';

/** The SDK's lifetime from one opt-in, or process start, to the next opt-out. */
export interface SentrySession {
  captureException(error: unknown): void;
  recordStatusChange(status: FilterStatus): void;
  /** Drops the reports that are still being prepared, and resolves when the native SDK is closed. */
  stop(): Promise<void>;
}

export function startSentrySession(sdk: SentrySdk, config: SentryConfig): SentrySession {
  let hasConsent = true;

  sdk.init({
    ...buildSentryOptions(sdk, config, () => hasConsent),
    // The app start integration attaches its measurement to the first transaction.
    onReady: () => sdk.startInactiveSpan({ name: APP_START_TRANSACTION_NAME }).end(),
  });

  async function stop(): Promise<void> {
    hasConsent = false;
    sdk.getIsolationScope().clearBreadcrumbs();
    await sdk.close();
  }

  return {
    captureException: (error) => sdk.captureException(error),
    recordStatusChange: (status) =>
      sdk.addBreadcrumb({ category: STATUS_BREADCRUMB_CATEGORY, message: status }),
    stop,
  };
}
