import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, DateField, Field, TextField } from '@/components/ui';
import type { LeaveFormValues } from '@/hooks/leave/useLeaveForm';
import { LEAVE_KINDS } from '@/utils/leave';

/** The fields that a request and HR's record share. */
export function LeaveFields({ noteHint }: { noteHint: string }): ReactElement {
  const { t } = useTranslation('leave');
  const { values, setValues, setFieldValue } = useFormikContext<LeaveFormValues>();

  function moveEndDate(startDate: string): void {
    if (values.endDate < startDate) void setValues({ ...values, startDate, endDate: startDate });
  }

  return (
    <>
      <Field label={t('fields.kind')}>
        <View
          role="radiogroup"
          aria-label={t('fields.kind')}
          className="flex-row flex-wrap gap-x-2"
        >
          {LEAVE_KINDS.map((kind) => (
            <Chip
              key={kind}
              role="radio"
              label={t(`kinds.${kind}`)}
              selected={values.kind === kind}
              onPress={() => void setFieldValue('kind', kind)}
            />
          ))}
        </View>
      </Field>
      <DateField name="startDate" label={t('fields.startDate')} required onChange={moveEndDate} />
      <DateField
        name="endDate"
        label={t('fields.endDate')}
        required
        minimumDate={values.startDate}
      />
      <TextField name="note" label={t('fields.note')} hint={noteHint} multiline />
    </>
  );
}
