import { useCallback } from 'react';

import { useMe } from '@/hooks/useMe';
import { uploadWeek, type WeekUploadResult } from '@/lib/sync/actions';

/** Submit calls the returned function first, and continues only after `uploaded`. */
export function useUploadWeek(): (weekStart: string) => Promise<WeekUploadResult> {
  const { id } = useMe();
  return useCallback((weekStart) => uploadWeek(id, weekStart), [id]);
}
