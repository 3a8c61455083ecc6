import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Settings } from '../../domain/settings';
import type { FilterRuntime, RuntimeSnapshot } from '../../runtime/startFilterRuntime';
import type { PermissionName } from '../../services/nativeContract';
import type { Services } from '../../services/services';
import type { SettingsStore } from '../../storage/settingsStore';

export interface AppDependencies {
  services: Services;
  runtime: FilterRuntime;
}

export const AppContext = createContext<AppDependencies | null>(null);

function useAppDependencies(): AppDependencies {
  const dependencies = use(AppContext);
  if (dependencies === null) throw new Error('AppContext is null: render inside AppProviders');
  return dependencies;
}

export function useServices(): Services {
  return useAppDependencies().services;
}

export function useRuntime(): FilterRuntime {
  return useAppDependencies().runtime;
}

export function useSettingsStore(): SettingsStore {
  return useRuntime().settingsStore;
}

/** Includes the value of a dragged slider. Renders again only when the selected value changes. */
export function useSettings<Value>(selectValue: (settings: Settings) => Value): Value {
  return useStore(useSettingsStore(), ({ current }) => selectValue(current));
}

/** Renders again only when the selected value changes. */
export function useSnapshot<Value>(selectValue: (snapshot: RuntimeSnapshot) => Value): Value {
  return useStore(useRuntime().snapshotStore, selectValue);
}

export function usePermission(name: PermissionName): boolean {
  return useSnapshot(({ device }) => device.permissions[name]);
}

export function useIsOverlayVisible(): boolean {
  return useSnapshot(({ nativeState }) => nativeState.overlay !== null);
}
