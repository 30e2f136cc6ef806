import type { ReactElement } from 'react';

import { FormSheet } from '@/components/ui';
import type { Employee } from '@/hooks/people/useEmployees';
import { useEmployeeUpdate } from '@/hooks/people/useEmployeeUpdate';
import { useApiForm } from '@/hooks/useApiForm';
import { getRoleValues, listRoles } from '@/utils/employeeForm';

import { RolesField } from './RolesField';

type Props = { employee: Employee; visible: boolean; onClose(): void };

export function RolesSheet({ employee, visible, onClose }: Props): ReactElement {
  const updateEmployee = useEmployeeUpdate(onClose);
  const form = useApiForm({
    area: 'people',
    initialValues: getRoleValues(employee),
    enableReinitialize: true,
    onSubmit: (values) => updateEmployee(employee, { roles: listRoles(values) }),
  });
  return (
    <FormSheet form={form} visible={visible} title={employee.fullName} onClose={onClose}>
      <RolesField />
    </FormSheet>
  );
}
