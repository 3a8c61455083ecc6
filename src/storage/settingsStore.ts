import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  applySettingsChange,
  DEFAULT_SETTINGS,
  type Settings,
  type SettingsChange,
} from '../domain/settings';
import type { KeyValueStore } from '../services/services';
import { deleteSettings, readSettings, writeSettings } from './settingsStorage';

export interface SettingsStoreState {
  committed: Settings;
  /** `committed` with the value of the slider that is being dragged. It is what gets drawn. */
  current: Settings;
  /** The latest write threw. The settings hold in memory, and the next commit writes them again. */
  hasUnsavedChanges: boolean;
}

export interface SettingsStore extends Omit<StoreApi<SettingsStoreState>, 'setState'> {
  /** Validates and stores `change`, and discards the draft. */
  commit(change: SettingsChange): void;
  /** Shows `change` without storing it. Null discards the draft. */
  setDraft(change: SettingsChange | null): void;
  /** Stores validated `settings` and keeps the draft. For changes that the runtime makes. */
  replace(settings: Settings): void;
  /** Deletes every stored setting, including the text of damaged records. */
  reset(): void;
}

export function createSettingsStore(keyValueStore: KeyValueStore): SettingsStore {
  let storedSettings = readSettings(keyValueStore);
  let draft: SettingsChange | null = null;
  const { setState, ...store } = createStore<SettingsStoreState>(() => ({
    committed: storedSettings,
    current: storedSettings,
    hasUnsavedChanges: false,
  }));

  function applyDraft(settings: Settings): Settings {
    return draft === null ? settings : applySettingsChange(settings, draft);
  }

  function replace(settings: Settings): void {
    let hasUnsavedChanges = false;
    try {
      writeSettings(keyValueStore, settings, storedSettings);
      storedSettings = settings;
    } catch {
      hasUnsavedChanges = true;
      // Some keys may have been written or removed before the failure.
      storedSettings = readSettings(keyValueStore);
    }
    setState({ committed: settings, current: applyDraft(settings), hasUnsavedChanges });
  }

  return {
    ...store,
    replace,
    commit(change) {
      draft = null;
      replace(applySettingsChange(store.getState().committed, change));
    },
    setDraft(change) {
      draft = change;
      setState({ current: applyDraft(store.getState().committed) });
    },
    reset() {
      deleteSettings(keyValueStore);
      draft = null;
      storedSettings = DEFAULT_SETTINGS;
      replace(DEFAULT_SETTINGS);
    },
  };
}
