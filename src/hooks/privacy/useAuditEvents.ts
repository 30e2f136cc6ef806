import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import type { QueryOf, Schema } from '@/lib/api';

const AUDITED_RESOURCES = [
  'employees',
  'assignments',
  'time-entries',
  'time-reports',
  'shifts',
  'leave-requests',
  'deletion-requests',
];

export function useAuditEvents(query: QueryOf<'/audit-events'>): PagedList<Schema<'AuditEvent'>> {
  return usePagedList('/audit-events', { query, meta: { dependsOn: AUDITED_RESOURCES } });
}
