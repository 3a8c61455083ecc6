import { Directory, Paths } from 'expo-file-system';

import type { CrashReporter } from '../../services';
import { deleteIfExists } from '../deleteIfExists';
import type { SentrySdk } from './buildSentryOptions';
import type { ReportSource } from './reportAllowlist';
import { startSentrySession, type SentrySession } from './startSentrySession';

interface CrashReporterDependencies {
  /** Without a DSN, the SDK is never loaded. */
  dsn: string | undefined;
  source: ReportSource;
  loadSdk(): SentrySdk;
}

export function createCrashReporter(dependencies: CrashReporterDependencies): CrashReporter {
  const { dsn, source, loadSdk } = dependencies;
  let isEnabled = false;
  let session: SentrySession | null = null;
  let isStopping = false;

  /** A start waits for a pending stop, which would otherwise close the new native SDK. */
  function updateSession(): void {
    if (!dsn || isStopping) return;
    if (isEnabled) session ??= startSentrySession(loadSdk(), { dsn, source });
    else if (session !== null) void stopSession(session);
  }

  async function stopSession(stoppedSession: SentrySession): Promise<void> {
    session = null;
    isStopping = true;
    await stoppedSession.stop().catch(logFailure);
    runGuarded(deleteQueuedReports);
    isStopping = false;
    runGuarded(updateSession);
  }

  return {
    setEnabled(isNowEnabled) {
      isEnabled = isNowEnabled;
      runGuarded(updateSession);
      // The stop waits on a JavaScript timer, which does not fire once the user leaves the app.
      if (!isEnabled) runGuarded(deleteQueuedReports);
    },
    captureException: (error) => runGuarded(() => session?.captureException(error)),
    recordStatusChange: (status) => runGuarded(() => session?.recordStatusChange(status)),
  };
}

/** The native SDK keeps unsent reports in this directory, and has no call that discards them. */
function deleteQueuedReports(): void {
  deleteIfExists(new Directory(Paths.cache, 'sentry'));
}

/** A failure of crash reporting must not reach the filter runtime. */
function runGuarded(action: () => void): void {
  try {
    action();
  } catch (error) {
    logFailure(error);
  }
}

function logFailure(error: unknown): void {
  console.warn('Crash reporting failed', error);
}
