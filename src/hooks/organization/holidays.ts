import { skipToken, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { api, type Schema } from '@/lib/api';
import type { PickedFile } from '@/types/services';

import { invalidateRecords } from './records';

function getYearRange(year: number): { from: string; to: string } {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function useHolidays(year: number): PagedList<Schema<'Holiday'>> {
  return usePagedList('/holidays', { query: getYearRange(year) });
}

export function useAllHolidays(year: number): UseQueryResult<Schema<'Holiday'>[]> {
  return useQuery({
    queryKey: ['holidays', 'all', year],
    queryFn: ({ signal }) => api.getAll('/holidays', { query: getYearRange(year), signal }),
  });
}

export function useHolidayCalendars(): UseQueryResult<Schema<'HolidayCalendar'>[]> {
  return useQuery({
    queryKey: ['holiday-calendars'],
    queryFn: async ({ signal }) => (await api.get('/holiday-calendars', { signal })).calendars,
  });
}

/** The code of a country's calendar, or an iCalendar file. */
export type HolidaySource = string | PickedFile;

/** Returns the days that `source` has in `year`. It stores nothing. */
export function useProposedHolidays(
  source: HolidaySource | undefined,
  year: number,
): UseQueryResult<Schema<'ProposedHoliday'>[]> {
  const { files } = useServices();

  async function fetchProposal(from: HolidaySource): Promise<Schema<'HolidayProposal'>> {
    return typeof from === 'string'
      ? api.get('/public-holidays', { query: { calendar: from, year } })
      : api.upload('/holiday-previews', {
          query: { year },
          form: await files.createFormData(from),
        });
  }

  return useQuery({
    queryKey: ['holiday-previews', source, year],
    queryFn: source ? async () => (await fetchProposal(source)).holidays : skipToken,
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useImportHolidays(): (
  body: Schema<'HolidayImportInput'>,
) => Promise<Schema<'HolidayImportResult'>> {
  return useMutation({
    mutationFn: (body: Schema<'HolidayImportInput'>) => api.post('/holiday-imports', { body }),
    onSuccess: () => invalidateRecords('holidays'),
  }).mutateAsync;
}
