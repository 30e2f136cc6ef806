import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmployeeForm } from '@/components/people/EmployeeForm';
import { EditorLoader } from '@/components/common';
import { useEditedEmployee } from '@/hooks/people/useEmployees';
import { useRouteParams } from '@/navigation/hooks';

export function EmployeeEditorScreen(): ReactElement {
  const { t } = useTranslation('people');
  const employeeId = useRouteParams<'EmployeeEditor'>()?.employeeId;
  const query = useEditedEmployee(employeeId);
  if (employeeId && !query.data) {
    return <EditorLoader title={t('editor.editTitle')} query={query} />;
  }
  return <EmployeeForm employee={query.data} />;
}
