import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactElement } from 'react';

import { clampDate } from '@/utils/calendarDate';

import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';

type DateFieldProps = Omit<DateTimeFieldProps, 'mode' | 'pickerDefault'>;

/** The formik value is a date such as `2027-01-14`, or `''`. */
export function DateField(props: DateFieldProps): ReactElement {
  const [deviceDate] = useState(() => lightFormat(new Date(), 'yyyy-MM-dd'));
  const minimumDate = props.minimumDate || undefined;
  const maximumDate = props.maximumDate || undefined;
  return (
    <DateTimeField
      {...props}
      mode="date"
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      pickerDefault={clampDate(deviceDate, minimumDate, maximumDate)}
    />
  );
}
