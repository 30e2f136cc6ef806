import { onlineManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';

import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { fonts } from '@/constants/fonts';
import { AppProviders } from '@/context/AppProviders';
import type { Services } from '@/context/services';
import { queryClient } from '@/lib/query/queryClient';
import { startApp } from '@/lib/startApp';
import { RootNavigator } from '@/navigation/RootNavigator';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const [isStarted, setIsStarted] = useState(false);
  const [isReloaded, setIsReloaded] = useState(false);
  // The system font replaces one that fails to load.
  const isReady = isStarted && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void startApp(services).finally(() => setIsStarted(true));
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  function prepareReload(): void {
    // Cached data that fails to render is never refetched, and would fail on every start.
    if (isReloaded && onlineManager.isOnline()) queryClient.clear();
    setIsReloaded(true);
  }

  if (!isReady) return null;
  return (
    <AppProviders services={services}>
      <ErrorBoundary onReload={prepareReload}>
        {/* The link that started the app may lead to the screen that failed. */}
        <RootNavigator opensLaunchLink={!isReloaded} />
      </ErrorBoundary>
    </AppProviders>
  );
}
