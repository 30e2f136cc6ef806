import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { array, object } from 'yup';

import { DeleteRecordButton } from '@/components/organization/DeleteRecordButton';
import { RecordLoader } from '@/components/organization/RecordLoader';
import { WeekdaysField } from '@/components/organization/WeekdaysField';
import { Banner, FormScreen, TextField, TimeField } from '@/components/ui';
import { useRecordForm } from '@/hooks/organization/useRecordForm';
import { useFormat } from '@/hooks/useFormat';
import type { Schema } from '@/lib/api';
import { getCodeMessage } from '@/lib/errors';
import { decimalText, getRequiredMessage, requiredChoice, requiredText } from '@/lib/validation';
import { useRouteParams } from '@/navigation/hooks';
import { parseDecimal } from '@/utils/decimal';
import { isOvernight } from '@/utils/workCalendar';
import { countShiftMinutes } from '@/utils/workPeriod';

const NEW_PERIOD = {
  name: '',
  weekdays: [1, 2, 3, 4, 5],
  startTime: '08:00',
  endTime: '17:00',
  breakMinutes: 60,
  dailyTargetHours: 8,
};

const validationSchema = object({
  name: requiredText(),
  weekdays: array().min(1, () => getCodeMessage('too_few')),
  startTime: requiredChoice(),
  endTime: requiredChoice(),
  breakMinutes: decimalText({ fractionDigits: 0 }).test(
    'breakTooLong',
    () => getCodeMessage('break_too_long'),
    (text = '', { parent }) =>
      (parseDecimal(text) ?? 0) < countShiftMinutes(parent.startTime, parent.endTime),
  ),
  dailyTargetHours: decimalText({ max: 24 }).required(getRequiredMessage),
});

function WorkPeriodForm({ period }: { period?: Schema<'WorkPeriod'> }): ReactElement {
  const { t } = useTranslation('organization');
  const { formatDecimalInput } = useFormat();
  const { name, weekdays, startTime, endTime, breakMinutes, dailyTargetHours } =
    period ?? NEW_PERIOD;
  const form = useRecordForm({
    resource: 'work-periods',
    id: period?.id,
    validationSchema,
    initialValues: {
      name,
      weekdays,
      startTime,
      endTime,
      breakMinutes: String(breakMinutes),
      dailyTargetHours: formatDecimalInput(dailyTargetHours),
    },
    toBody: (values) => ({
      ...values,
      breakMinutes: parseDecimal(values.breakMinutes) ?? 0,
      dailyTargetHours: Number(parseDecimal(values.dailyTargetHours)),
    }),
  });

  return (
    <FormScreen
      form={form}
      title={t(period ? 'periods.editTitle' : 'periods.newTitle')}
      headerRight={period && <DeleteRecordButton resource="work-periods" record={period} />}
    >
      <TextField name="name" label={t('name')} placeholder={t('periods.nameExample')} required />
      <WeekdaysField name="weekdays" label={t('periods.weekdays')} />
      <View className="flex-row gap-3">
        <TimeField name="startTime" label={t('periods.start')} required className="flex-1" />
        <TimeField
          name="endTime"
          label={t('periods.end')}
          hint={isOvernight(form.values) ? t('periods.nextDay') : undefined}
          required
          className="flex-1"
        />
      </View>
      <View className="flex-row gap-3">
        <TextField
          name="breakMinutes"
          label={t('periods.break')}
          suffix="min"
          keyboardType="number-pad"
          className="flex-1"
        />
        <TextField
          name="dailyTargetHours"
          label={t('periods.target')}
          required
          suffix="h"
          keyboardType="decimal-pad"
          className="flex-1"
        />
      </View>
      {period && <Banner tone="info" message={t('periods.changeNotice')} />}
    </FormScreen>
  );
}

export function WorkPeriodEditorScreen(): ReactElement {
  const { t } = useTranslation('organization');
  const id = useRouteParams<'WorkPeriodEditor'>()?.workPeriodId;
  if (!id) return <WorkPeriodForm />;
  return (
    <RecordLoader resource="work-periods" id={id} title={t('periods.editTitle')}>
      {(period) => <WorkPeriodForm period={period} />}
    </RecordLoader>
  );
}
