import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { Tokens, TokenStorage } from '@/types/services';

const KEY = 'tokens';
/** The iOS keychain outlives an uninstall and AsyncStorage does not, so this marks valid tokens. */
const INSTALLATION_KEY = 'tokens-saved-by-installation';

// Readable while the phone is locked, so that an upload can finish, and excluded from backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  async load() {
    if (!(await AsyncStorage.getItem(INSTALLATION_KEY))) return null;
    const json = await SecureStore.getItemAsync(KEY, OPTIONS);
    return json ? (JSON.parse(json) as Tokens) : null;
  },
  async save(tokens) {
    await SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS);
    await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
  },
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
