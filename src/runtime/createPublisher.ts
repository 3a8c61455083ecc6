import { dequal } from 'dequal/lite';
import type { i18n as I18n } from 'i18next';

import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { resolveLanguage } from '../i18n/language';
import type { NativeState } from '../services/nativeContract';
import type { Services } from '../services/services';
import { writeStoredFilter, type StoredFilter } from '../storage/filterStorage';
import { buildNativeState } from './buildNativeState';
import { createCachedTranslator } from './createCachedTranslator';
import { toStoredFilter, type RuntimeState } from './runtimeState';

export interface Publisher {
  /** Sends the state to Kotlin and to storage, each only if its part changed. */
  publish(state: RuntimeState, currentSettings: Settings, lastEventSequence: number): NativeState;
  /** Publishes a failed state without the user's appearance, which may be what threw. */
  publishFailure(state: RuntimeState, lastEventSequence: number): NativeState;
}

export function createPublisher(
  services: Services,
  i18n: I18n,
  initialStoredFilter: StoredFilter | undefined,
): Publisher {
  const { overlay, keyValueStore, patternFiles, crashReporter } = services;
  const t = createCachedTranslator(i18n);
  let appliedState: NativeState | undefined;
  let storedFilter = initialStoredFilter;

  function storeFilter(nextStoredFilter: StoredFilter): void {
    if (dequal(nextStoredFilter, storedFilter)) return;
    try {
      writeStoredFilter(keyValueStore, nextStoredFilter);
      storedFilter = nextStoredFilter;
    } catch (error) {
      // A full disk must not turn the filter off. The next event writes again.
      crashReporter.captureException(error);
    }
  }

  function publish(
    state: RuntimeState,
    currentSettings: Settings,
    lastEventSequence: number,
  ): NativeState {
    const language = resolveLanguage(state.settings.preferences.language, state.locale);
    if (language !== i18n.language) void i18n.changeLanguage(language);

    const context = { currentSettings, lastEventSequence, patternFiles, t };
    const nativeState = buildNativeState(state, context);
    // Stored first, because the acknowledgement allows Android to kill the process.
    storeFilter(toStoredFilter(state));
    if (appliedState !== undefined && dequal(nativeState, appliedState)) return appliedState;

    const previousStatus = appliedState?.toggleControl.status;
    // If `applyState` throws, what Kotlin holds is unknown, so the next state must be sent.
    appliedState = undefined;
    overlay.applyState(nativeState);
    appliedState = nativeState;
    const { status } = nativeState.toggleControl;
    if (status !== previousStatus) crashReporter.recordStatusChange(status);
    return nativeState;
  }

  function publishFailure(state: RuntimeState, lastEventSequence: number): NativeState {
    const settings = { ...state.settings, appearance: DEFAULT_SETTINGS.appearance };
    return publish({ ...state, settings }, settings, lastEventSequence);
  }

  return { publish, publishFailure };
}
