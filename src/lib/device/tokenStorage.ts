import * as SecureStore from 'expo-secure-store';

import type { Tokens, TokenStorage } from '@/types/services';

const KEY = 'tokens';

// Readable while the phone is locked, so that an upload can finish, and excluded from backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  async load() {
    const json = await SecureStore.getItemAsync(KEY, OPTIONS);
    return json ? (JSON.parse(json) as Tokens) : null;
  },
  save: (tokens) => SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
