import type { NetworkService } from '@/types/services';

export const network: NetworkService = {
  isOnline: async () => navigator.onLine,
  subscribe(listener) {
    const subscription = new AbortController();
    const { signal } = subscription;
    window.addEventListener('online', () => listener(true), { signal });
    window.addEventListener('offline', () => listener(false), { signal });
    return () => subscription.abort();
  },
};
