import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toOptions } from '@/utils/toOptions';

import { ClientCompanyField } from '@/components/organization/ClientCompanyField';
import { WorkLocationField } from '@/components/organization/WorkLocationField';
import { DateField, FormScreen, SelectField, TextField, type Option } from '@/components/ui';
import { useProjectForm } from '@/hooks/projects/useProjectForm';
import type { Project } from '@/hooks/projects/useProjects';

import { PROJECT_STATUSES } from './projectTones';

type Props = { title: string; project?: Project; onSaved(project: Project): void };

export function ProjectForm({ title, project, onSaved }: Props): ReactElement {
  const { t } = useTranslation('projects');
  const form = useProjectForm(project, onSaved);
  const { clientCompanyId, startDate, status } = form.values;

  function clearLocationOfOtherClient(client: Option): void {
    if (client.value === clientCompanyId) return;
    void form.setValues({ ...form.values, clientCompanyId: client.value, workLocationId: '' });
  }

  return (
    <FormScreen form={form} title={title}>
      <TextField name="name" label={t('fields.name')} required />
      <TextField
        name="code"
        label={t('fields.code')}
        hint={t('editor.codeHint')}
        required
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ClientCompanyField
        name="clientCompanyId"
        required
        initialOptions={toOptions(project?.clientCompanyId, project?.clientCompanyName)}
        onSelect={clearLocationOfOtherClient}
      />
      <WorkLocationField
        name="workLocationId"
        hint={t('editor.locationHint')}
        clearable
        clientCompanyId={clientCompanyId}
        disabled={!clientCompanyId}
        placeholder={clientCompanyId ? undefined : t('editor.chooseClientFirst')}
        initialOptions={toOptions(project?.workLocationId, project?.workLocationName)}
      />
      <DateField name="startDate" label={t('fields.startDate')} required />
      <DateField
        name="endDate"
        label={t('fields.endDate')}
        placeholder={t('fields.noEndDate')}
        minimumDate={startDate}
        clearable
      />
      <TextField
        name="budgetHours"
        label={t('fields.budget')}
        hint={t('editor.budgetHint')}
        suffix="h"
        keyboardType="decimal-pad"
      />
      <SelectField
        name="status"
        label={t('fields.status')}
        hint={status === 'active' ? undefined : t('inactiveNotice')}
        required
        options={PROJECT_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
      />
      <TextField
        name="purchaseOrderNumber"
        label={t('fields.purchaseOrder')}
        hint={t('editor.purchaseOrderHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
