import { useQuery } from '@tanstack/react-query';

import { useLanguage } from '@/hooks/useLanguage';
import { useMe } from '@/hooks/useMe';
import { api } from '@/lib/api';
import type { Language } from '@/lib/i18n/languages';
import { queryClient } from '@/lib/query/queryClient';

async function saveLanguage(language: Language): Promise<Language> {
  await api.patch('/me', { body: { language } });
  // Responses hold text in the previous language: notifications and anonymized names.
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'language' });
  return language;
}

/**
 * Tells the server which language to use for mail and notifications. The request is idempotent and
 * runs as a query, so a failure is retried on navigation, on foreground and on reconnect.
 */
export function useLanguageSync(): void {
  const language = useLanguage();
  const storedLanguage = useMe().language;
  useQuery({
    queryKey: ['language', language, storedLanguage],
    queryFn: () => saveLanguage(language),
    enabled: language !== storedLanguage,
    gcTime: 0,
  });
}
