import FileImportIcon from '@hugeicons/core-free-icons/FileImportIcon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkPeriodField } from '@/components/organization/WorkPeriodField';
import {
  Banner,
  DateField,
  FormScreen,
  IconButton,
  SectionHeader,
  SelectField,
  SwitchField,
  TextField,
  type Option,
} from '@/components/ui';
import { useEmployeePicker } from '@/hooks/people/useEmployeePicker';
import { useEmployeeForm } from '@/hooks/people/useEmployeeForm';
import type { Employee } from '@/hooks/people/useEmployees';
import { useAppNavigation } from '@/navigation/hooks';

import { InviteRow } from './InviteRow';
import { RolesField } from './RolesField';

function listStoredOption(value?: string | null, label?: string | null): Option[] {
  return value && label ? [{ value, label }] : [];
}

export function EmployeeForm({ employee }: { employee?: Employee }): ReactElement {
  const { t } = useTranslation('people');
  const navigation = useAppNavigation();
  const form = useEmployeeForm(employee);
  const approvers = useEmployeePicker();
  const importButton = (
    <IconButton
      icon={FileImportIcon}
      label={t('import.title')}
      disabled={form.isSubmitting}
      onPress={() => navigation.replace('EmployeeImport')}
    />
  );

  return (
    <FormScreen
      form={form}
      title={t(employee ? 'editor.editTitle' : 'editor.newTitle')}
      headerRight={!employee && importButton}
    >
      {employee?.active === false && <Banner tone="neutral" message={t('editor.inactive')} />}
      {employee && <InviteRow employee={employee} />}
      <TextField name="fullName" label={t('fields.fullName')} required autoCapitalize="words" />
      <TextField
        name="employeeNo"
        label={t('fields.employeeNo')}
        required
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        name="email"
        label={t('fields.email')}
        hint={employee ? undefined : t('editor.emailHint')}
        required
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField name="phone" label={t('fields.phone')} keyboardType="phone-pad" />
      <DateField name="hireDate" label={t('fields.hireDate')} required />
      <WorkPeriodField
        name="defaultWorkPeriodId"
        label={t('fields.workPeriod')}
        hint={t('editor.workPeriodHint')}
        clearable
        initialOptions={listStoredOption(
          employee?.defaultWorkPeriodId,
          employee?.defaultWorkPeriodName,
        )}
      />
      <SelectField
        {...approvers}
        options={approvers.options.filter((option) => option.value !== employee?.id)}
        name="approverId"
        label={t('fields.approver')}
        placeholder={t('editor.anyManager')}
        hint={t('editor.approverHint')}
        clearable
        initialOptions={listStoredOption(employee?.approverId, employee?.approverName)}
      />
      <SectionHeader title={t('fields.roles')} />
      <RolesField />
      <SwitchField name="active" label={t('editor.active')} hint={t('editor.activeHint')} />
    </FormScreen>
  );
}
