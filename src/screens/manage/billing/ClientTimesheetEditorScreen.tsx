import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectionFields } from '@/components/billing/SelectionFields';
import { TimesheetPreview } from '@/components/billing/TimesheetPreview';
import { FormScreen, Text } from '@/components/ui';
import { useTimesheetForm } from '@/hooks/billing/useTimesheetForm';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { listPeriodPresets } from '@/utils/billing';
import { isCalendarDate } from '@/utils/calendarDate';

export function ClientTimesheetEditorScreen(): ReactElement {
  const { t } = useTranslation(['billing', 'common']);
  const navigation = useAppNavigation();
  const {
    clientCompanyId = '',
    clientName,
    firstDate = '',
    lastDate = '',
  } = useRouteParams<'ClientTimesheetEditor'>() ?? {};
  // A deep link can carry any text.
  const hasDates = isCalendarDate(firstDate) && isCalendarDate(lastDate) && firstDate <= lastDate;
  const presets = listPeriodPresets(
    useToday(),
    hasDates ? { from: firstDate, to: lastDate } : undefined,
  );
  const [{ from, to }] = presets;
  const { form, preview } = useTimesheetForm(
    { clientCompanyId, projectId: '', from, to },
    ({ id }) => navigation.replace('ClientTimesheetDetail', { timesheetId: id }),
  );

  return (
    <FormScreen
      form={form}
      title={t('editor.title')}
      submitLabel={t('common:actions.create')}
      // Nobody creates a timesheet whose preview they have not seen.
      submitDisabled={preview && (preview.isError || !preview.data?.lineCount)}
    >
      <SelectionFields
        presets={presets}
        initialClient={clientName ? { value: clientCompanyId, label: clientName } : undefined}
      />
      {preview ? (
        <TimesheetPreview query={preview} />
      ) : (
        <Text variant="secondary">{t('editor.incomplete')}</Text>
      )}
    </FormScreen>
  );
}
