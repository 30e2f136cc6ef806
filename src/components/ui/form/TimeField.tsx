import type { ReactElement } from 'react';

import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';

type TimeFieldProps = Omit<
  DateTimeFieldProps,
  'mode' | 'pickerDefault' | 'minimumDate' | 'maximumDate'
> & { pickerDefault?: string };

/** The formik value is a time of day such as `08:00`, or `''`. */
export function TimeField({
  pickerDefault = '08:00',
  ...fieldProps
}: TimeFieldProps): ReactElement {
  return <DateTimeField {...fieldProps} mode="time" pickerDefault={pickerDefault} />;
}
