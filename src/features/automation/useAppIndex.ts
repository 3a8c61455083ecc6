import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../components/context/AppContext';
import { useTimeFormat } from '../../components/context/useTimeFormat';
import { createAppIndex, type AppIndex } from '../../domain/appSearch';
import type { InstalledApp } from '../../services/nativeContract';

type AppIndexResult =
  { phase: 'loading' } | { phase: 'failed' } | { phase: 'loaded'; index: AppIndex<InstalledApp> };

/** Loads the installed apps. The order is fixed at load, so a row never moves under the finger. */
export function useAppIndex(isListedFirst: (app: InstalledApp) => boolean): {
  result: AppIndexResult;
  reloadApps(): void;
} {
  const { installedApps } = useServices();
  const { language } = useTimeFormat();
  const [result, setResult] = useState<AppIndexResult>({ phase: 'loading' });

  const indexApps = useEffectEvent((apps: InstalledApp[]) => {
    const firstPackageNames = apps.filter(isListedFirst).map(({ packageName }) => packageName);
    setResult({ phase: 'loaded', index: createAppIndex(apps, firstPackageNames, language) });
  });
  useEffect(() => {
    if (result.phase !== 'loading') return;
    installedApps.listApps().then(
      (apps) => indexApps(apps),
      () => setResult({ phase: 'failed' }),
    );
  }, [installedApps, result.phase]);

  return { result, reloadApps: () => setResult({ phase: 'loading' }) };
}
