import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { api, type BodyOf, type QueryOf, type Schema } from '@/lib/api';
import { findListedItem } from '@/lib/query/findListedItem';
import { invalidateResources } from '@/lib/query/queryClient';

export type RecordsByResource = {
  'client-companies': Schema<'ClientCompany'>;
  'work-locations': Schema<'WorkLocation'>;
  'work-periods': Schema<'WorkPeriod'>;
  holidays: Schema<'Holiday'>;
};

export type Resource = keyof RecordsByResource;
export type RecordBody<R extends Resource> = { [Name in Resource]: BodyOf<'post', `/${Name}`> }[R];

/** The other resources whose responses show a resource's values. */
const DEPENDENT_RESOURCES: Record<Resource, string[]> = {
  'client-companies': ['work-locations', 'projects', 'assignments'],
  'work-locations': ['holidays', 'projects', 'assignments'],
  'work-periods': ['assignments', 'employees'],
  holidays: [],
};

export function invalidateRecords(resource: Resource): void {
  void invalidateResources(resource, ...DEPENDENT_RESOURCES[resource]);
}

export function useClientCompanies(
  query: QueryOf<'/client-companies'>,
): PagedList<Schema<'ClientCompany'>> {
  return usePagedList('/client-companies', { query });
}

export function useWorkLocations(
  query: QueryOf<'/work-locations'>,
): PagedList<Schema<'WorkLocation'>> {
  return usePagedList('/work-locations', { query });
}

export function useWorkPeriods(query: QueryOf<'/work-periods'>): PagedList<Schema<'WorkPeriod'>> {
  return usePagedList('/work-periods', { query });
}

/**
 * Returns the record that an editor starts from: the row that its list shows, else the server's.
 * It is not refetched, so that nothing replaces the form while the user types.
 */
export function useEditedRecord<R extends Resource>(
  resource: R,
  id: string,
): UseQueryResult<RecordsByResource[R]> {
  const route: `/${Resource}/{id}` = `/${resource}/{id}`;
  return useQuery({
    queryKey: [resource, id],
    queryFn: ({ signal }) =>
      api.get(route, { path: { id }, signal }) as Promise<RecordsByResource[R]>,
    initialData: () => findListedItem<RecordsByResource[R]>(resource, id),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Returns a function that changes the record with `id`, or creates one without it. */
export function useSaveRecord<R extends Resource>(
  resource: R,
  id?: string,
): (body: RecordBody<R>) => Promise<unknown> {
  const route: `/${Resource}` = `/${resource}`;
  return useMutation({
    mutationFn: (body: RecordBody<Resource>): Promise<unknown> =>
      id ? api.patch(`${route}/{id}`, { path: { id }, body }) : api.post(route, { body }),
    onSuccess: () => invalidateRecords(resource),
  }).mutateAsync;
}

export function useDeleteRecord(resource: Resource): (id: string) => Promise<unknown> {
  return useMutation({
    mutationFn: (id: string) => api.delete(`/${resource}/{id}`, { path: { id } }),
    onSuccess: () => invalidateRecords(resource),
  }).mutateAsync;
}
