import type { FilterStatus } from '../../src/domain/filterState';
import type { CrashReporter } from '../../src/services/services';

/** Records each call, with or without consent, so that a test sees each reported error. */
export class FakeCrashReporter implements CrashReporter {
  isEnabled = false;
  readonly errors: unknown[] = [];
  readonly statuses: FilterStatus[] = [];

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
  }

  captureException(error: unknown): void {
    this.errors.push(error);
  }

  recordStatusChange(status: FilterStatus): void {
    this.statuses.push(status);
  }
}
