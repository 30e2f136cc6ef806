import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';

import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { fonts } from '@/constants/fonts';
import { AppProviders } from '@/context/AppProviders';
import type { Services } from '@/context/services';
import { startApp } from '@/lib/startApp';
import { RootNavigator } from '@/navigation/RootNavigator';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const [isStarted, setIsStarted] = useState(false);
  // The link that started the app may lead to the screen that failed.
  const [isReloaded, setIsReloaded] = useState(false);
  // The system font replaces one that fails to load.
  const isReady = isStarted && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void startApp(services).finally(() => setIsStarted(true));
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services}>
      <ErrorBoundary onReload={() => setIsReloaded(true)}>
        <RootNavigator opensLaunchLink={!isReloaded} />
      </ErrorBoundary>
    </AppProviders>
  );
}
