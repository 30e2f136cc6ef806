import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '@/types/services';

export const PICKER_TEST_ID = 'date-time-picker';

/** Confirms whatever text it receives. Tests drive it with `pickDateTime`. */
export function DateTimePicker({ value, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  return (
    <TextInput testID={PICKER_TEST_ID} value={value} onChangeText={onConfirm} onBlur={onCancel} />
  );
}
