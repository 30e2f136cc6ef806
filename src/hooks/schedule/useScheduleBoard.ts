import type { PickerSource } from '@/components/ui';
import { useClientCompanies } from '@/hooks/organization/records';
import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { usePickerSource } from '@/hooks/usePickerSource';
import type { QueryOf, Schema } from '@/lib/api';
import type { BoardRow } from '@/utils/scheduleBoard';

import { SCHEDULE_SOURCES } from './useMySchedule';

export type Board = PagedList<BoardRow, Schema<'ScheduleBoard'>>;

export function useScheduleBoard(query: QueryOf<'/schedule-board'>): Board {
  return usePagedList('/schedule-board', {
    query,
    meta: { dependsOn: [...SCHEDULE_SOURCES, 'shifts'] },
  });
}

function useClientList(search: string | undefined): PagedList<Schema<'ClientCompany'>> {
  return useClientCompanies({ search });
}

export function useClientPicker(): PickerSource {
  return usePickerSource(useClientList, ({ id, name }) => ({ value: id, label: name }));
}
