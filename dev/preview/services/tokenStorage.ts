import type { TokenStorage } from '@/types/services';

const KEY = 'tokens';

export const tokenStorage: TokenStorage = {
  load: async () => JSON.parse(localStorage.getItem(KEY) ?? 'null'),
  save: async (tokens) => localStorage.setItem(KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(KEY),
};
