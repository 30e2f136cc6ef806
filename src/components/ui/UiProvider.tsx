import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import type { Appearance } from '@/constants/theme';

import { ConfirmationHost } from './overlay/ConfirmationHost';
import { resetConfirmation } from './overlay/confirmationStore';
import { resetLayers } from './overlay/layerStore';
import { ToastHost } from './overlay/ToastHost';
import { hideToast } from './overlay/toastStore';
import { ColorSchemeContext } from './theme/ThemeContext';
import { ThemeScope } from './theme/ThemeScope';

type UiProviderProps = { appearance?: Appearance; children: ReactNode };

function resetOverlays(): void {
  resetLayers();
  resetConfirmation();
  hideToast();
}

/** Provides the theme and hosts confirmations and toasts. Mount it once, above the navigator. */
export function UiProvider({ appearance = 'system', children }: UiProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // Native keyboards and pickers follow this setting.
  useEffect(() => colorScheme.set(appearance), [appearance]);
  useEffect(() => resetOverlays, []);

  return (
    <ColorSchemeContext value={scheme}>
      <ThemeScope>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <View className="flex-1 bg-page">{children}</View>
        <ConfirmationHost />
        <ToastHost />
      </ThemeScope>
    </ColorSchemeContext>
  );
}
