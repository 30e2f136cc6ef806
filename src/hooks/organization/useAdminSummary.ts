import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { api, type Schema } from '@/lib/api';

/** Counts the firm's records. Many features change them, so it reloads on each focus. */
export function useAdminSummary(): UseQueryResult<Schema<'AdminSummary'>> {
  const query = useQuery({
    queryKey: ['admin-summary'],
    queryFn: ({ signal }) => api.get('/admin-summary', { signal }),
  });
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return query;
}
