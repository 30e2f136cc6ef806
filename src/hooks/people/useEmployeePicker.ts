import type { PickerSource } from '@/components/ui';
import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { usePickerSource } from '@/hooks/usePickerSource';
import type { Schema } from '@/lib/api';

function useActiveEmployees(search: string | undefined): PagedList<Schema<'Employee'>> {
  return usePagedList('/employees', { query: { search, active: true } });
}

export function useEmployeePicker(): PickerSource {
  return usePickerSource(useActiveEmployees, ({ id, fullName, employeeNo }) => ({
    value: id,
    label: fullName,
    description: employeeNo ?? undefined,
  }));
}
