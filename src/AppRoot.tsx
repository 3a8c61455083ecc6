import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import type { AppDependencies } from './components/context/AppContext';
import { AppProviders } from './components/context/AppProviders';
import { ICON_FONT } from './components/Icon';

const ROUTES = require.context('./app');
/** A new object on each render would remount every route. */
const LINKING = {};

void SplashScreen.preventAutoHideAsync();

export function AppRoot({ services, runtime }: AppDependencies): ReactNode {
  const [isFontLoaded, fontError] = useFonts(ICON_FONT);
  const isReady = isFontLoaded || fontError !== null;
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services} runtime={runtime}>
      <ExpoRoot context={ROUTES} linking={LINKING} />
    </AppProviders>
  );
}
