import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { UiProvider } from '@/components/ui';
import { watchConnectivity } from '@/lib/query/connectivity';
import { queryClient } from '@/lib/query/queryClient';
import { applyLanguage, useSettingsStore } from '@/store/settings';

import { ServicesProvider, type Services } from './services';

type Props = { services: Services; children: ReactNode };

export function AppProviders({ services, children }: Props): ReactElement {
  const appearance = useSettingsStore((settings) => settings.appearance);
  useEffect(() => watchConnectivity(services.network), [services]);
  // Android does not restart the app when the phone's language changes.
  useEffect(() => focusManager.subscribe(applyLanguage), []);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <QueryClientProvider client={queryClient}>
              <UiProvider appearance={appearance}>{children}</UiProvider>
            </QueryClientProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
