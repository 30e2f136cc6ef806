import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { Tokens, TokenStorage } from '@/types/services';

const TOKENS_KEY = 'tokens';
/** The iOS keychain outlives an uninstall and AsyncStorage does not, so this marks valid tokens. */
const INSTALLATION_KEY = 'tokens-saved-by-installation';

// Readable while the phone is locked, so that an upload can finish, and excluded from backups.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  async load() {
    if (!(await AsyncStorage.getItem(INSTALLATION_KEY))) return null;
    const json = await SecureStore.getItemAsync(TOKENS_KEY, KEYCHAIN_OPTIONS);
    return json ? (JSON.parse(json) as Tokens) : null;
  },
  async save(tokens) {
    await SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), KEYCHAIN_OPTIONS);
    await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
  },
  clear: () => SecureStore.deleteItemAsync(TOKENS_KEY, KEYCHAIN_OPTIONS),
};
