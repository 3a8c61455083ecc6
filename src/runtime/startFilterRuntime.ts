import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createI18n } from '../i18n/createI18n';
import type { NativeState } from '../services/nativeContract';
import type { Services } from '../services/services';
import { readStoredFilter } from '../storage/filterStorage';
import { createSettingsStore, type SettingsStore } from '../storage/settingsStore';
import { createPublisher } from './createPublisher';
import { followConsents } from './followConsents';
import {
  createFailedState,
  restoreState,
  type AppEvent,
  type RuntimeEvent,
  type RuntimeInputs,
  type RuntimeState,
} from './runtimeState';
import { stepRuntime } from './stepRuntime';

export interface RuntimeSnapshot extends RuntimeState {
  nativeState: NativeState;
}

export interface FilterRuntime {
  settingsStore: SettingsStore;
  snapshotStore: Omit<StoreApi<RuntimeSnapshot>, 'setState'>;
  i18n: I18n;
  send(event: AppEvent): void;
}

/** These arrive many times a second, so they reuse the device state and the locale. */
const CONTINUOUS_EVENT_TYPES: RuntimeEvent['type'][] = [
  'draftChanged',
  'tiltChanged',
  'clearRegionHandleMoved',
];

/** Runs for the life of the process, with or without a screen. */
export function startFilterRuntime(services: Services): FilterRuntime {
  const { overlay, clock, crashReporter } = services;
  const settingsStore = createSettingsStore(services.keyValueStore);
  followConsents(settingsStore, services);

  const i18n = createI18n();
  const storedFilter = readStoredFilter(services.keyValueStore);
  const publisher = createPublisher(services, i18n, storedFilter);
  const queue: RuntimeEvent[] = [];
  let state = restoreState(readInputs(), storedFilter);
  let lastEventSequence = 0;
  let isProcessing = true;

  function readInputs(reusedInputs?: RuntimeInputs): RuntimeInputs {
    return {
      nowMs: clock.getNowMs(),
      settings: settingsStore.getState().committed,
      device: reusedInputs?.device ?? overlay.getDeviceState(),
      locale: reusedInputs?.locale ?? services.locale.getLocale(),
    };
  }

  function recoverFrom(error: unknown): void {
    crashReporter.captureException(error);
    state = createFailedState(state, clock.getNowMs());
  }

  function step(event: RuntimeEvent): void {
    if ('sequence' in event) lastEventSequence = event.sequence;
    try {
      const inputs = readInputs(CONTINUOUS_EVENT_TYPES.includes(event.type) ? state : undefined);
      state = stepRuntime(state, event, inputs);
      if (state.settings !== inputs.settings) settingsStore.replace(state.settings);
    } catch (error) {
      recoverFrom(error);
    }
  }

  function publish(): NativeState {
    try {
      return publisher.publish(state, settingsStore.getState().current, lastEventSequence);
    } catch (error) {
      recoverFrom(error);
      return publisher.publishFailure(state, lastEventSequence);
    }
  }

  function stepAndPublish(events: RuntimeEvent[]): RuntimeSnapshot {
    events.forEach(step);
    const nativeState = publish();
    return { ...state, nativeState };
  }

  /** Events that arrive during a step, from a listener or from `applyState`, wait their turn. */
  function dispatch(...events: RuntimeEvent[]): void {
    queue.push(...events);
    if (isProcessing) return;
    isProcessing = true;
    try {
      while (queue.length > 0) snapshotStore.setState(stepAndPublish(queue.splice(0)));
    } finally {
      isProcessing = false;
    }
  }

  overlay.subscribeToEvents(() => dispatch(...overlay.drainEvents()));
  settingsStore.subscribe(({ committed }, previous) => {
    if (committed === previous.committed) dispatch({ type: 'draftChanged' });
    else if (committed !== state.settings) dispatch({ type: 'settingsCommitted' });
  });
  const waitingEvents = overlay
    .drainEvents()
    .map((event) => ({ ...event, isBeforeFirstState: true }));
  const snapshotStore = createStore(() =>
    stepAndPublish([{ type: 'processStarted' }, ...waitingEvents]),
  );
  isProcessing = false;
  dispatch();

  return { settingsStore, snapshotStore, i18n, send: dispatch };
}
