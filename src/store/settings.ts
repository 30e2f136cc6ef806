import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Appearance } from '@/constants/theme';
import { i18n } from '@/lib/i18n';
import { getDeviceLanguage, type Language } from '@/lib/i18n/languages';

type SettingsState = {
  /** Null follows the phone's language. */
  language: Language | null;
  appearance: Appearance;
  setLanguage(language: Language | null): void;
  setAppearance(appearance: Appearance): void;
};

/** Settings of this phone, shared by every account that signs in on it. */
export const useSettingsStore = create<SettingsState>()(
  persist(
    (set) => ({
      language: null,
      appearance: 'system',
      setLanguage: (language) => set({ language }),
      setAppearance: (appearance) => set({ appearance }),
    }),
    {
      name: 'settings',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      // startApp hydrates the store before the first render.
      skipHydration: true,
    },
  ),
);

/** Switches the app's text to the chosen language, else to the phone's current one. */
export function applyLanguage(): void {
  const language = useSettingsStore.getState().language ?? getDeviceLanguage();
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

useSettingsStore.subscribe(applyLanguage);
