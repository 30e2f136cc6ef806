import type { PickerSource } from '@/components/ui';
import { usePickerSource } from '@/hooks/usePickerSource';
import type { QueryOf } from '@/lib/api';

import { useEmployees } from './useEmployees';

/** Feeds a picker with the employees that match `query`, by default the active ones. */
export function useEmployeePicker(query: QueryOf<'/employees'> = { active: true }): PickerSource {
  return usePickerSource(
    function useMatchingEmployees(search) {
      return useEmployees({ ...query, search });
    },
    ({ id, fullName, employeeNo }) => ({ value: id, label: fullName, description: employeeNo }),
  );
}
