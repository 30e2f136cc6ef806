import type { PickerSource } from '@/components/ui';
import { useEmployees } from '@/hooks/people/useEmployees';
import { usePickerSource } from '@/hooks/usePickerSource';
import type { QueryOf } from '@/lib/api';

/** Feeds a picker with the employees that match `query`, deactivated ones included. */
export function useEmployeeSource(query: QueryOf<'/employees'> = {}): PickerSource {
  return usePickerSource(
    function useMatchingEmployees(search) {
      return useEmployees({ ...query, search });
    },
    ({ id, fullName, employeeNo }) => ({ value: id, label: fullName, description: employeeNo }),
  );
}
