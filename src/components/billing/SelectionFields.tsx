import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClientCompanyField } from '@/components/organization/ClientCompanyField';
import { Chips, DateField, SelectField, type Option } from '@/components/ui';
import type { TimesheetFormValues } from '@/hooks/billing/useTimesheetForm';
import { useProjectPicker } from '@/hooks/projects/useProjectPicker';
import type { PeriodPreset } from '@/utils/billing';

function ClientProjectField({ clientCompanyId }: { clientCompanyId: string }): ReactElement {
  const { t } = useTranslation('billing');
  const source = useProjectPicker(clientCompanyId);
  return (
    <SelectField
      name="projectId"
      label={t('project')}
      placeholder={t('editor.allProjects')}
      clearable
      {...source}
    />
  );
}

type Props = { presets: PeriodPreset[]; initialClient?: Option };

export function SelectionFields({ presets, initialClient }: Props): ReactElement {
  const { t } = useTranslation('billing');
  const { values, setValues, setFieldValue } = useFormikContext<TimesheetFormValues>();
  const { clientCompanyId } = values;

  function clearProjectOfOtherClient(client: Option): void {
    if (client.value !== clientCompanyId) void setFieldValue('projectId', '', false);
  }

  function applyPreset(name: string): void {
    const preset = presets.find((candidate) => candidate.name === name);
    if (preset) void setValues({ ...values, from: preset.from, to: preset.to });
  }

  return (
    <>
      <ClientCompanyField
        name="clientCompanyId"
        required
        includeInactive
        initialOptions={initialClient && [initialClient]}
        onSelect={clearProjectOfOtherClient}
      />
      {clientCompanyId !== '' && (
        <ClientProjectField key={clientCompanyId} clientCompanyId={clientCompanyId} />
      )}
      <View className="flex-row flex-wrap gap-3">
        <DateField name="from" label={t('editor.from')} required className="min-w-40 flex-1" />
        <DateField name="to" label={t('editor.to')} required className="min-w-40 flex-1" />
      </View>
      <Chips
        label={t('period')}
        options={presets.map(({ name }) => ({ value: name, label: t(`editor.presets.${name}`) }))}
        value={presets.find(({ from, to }) => from === values.from && to === values.to)?.name ?? ''}
        onChange={applyPreset}
      />
    </>
  );
}
