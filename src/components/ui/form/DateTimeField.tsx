import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useServices } from '@/context/services';
import { useFormat } from '@/hooks/useFormat';

import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { useFormField } from './useFormField';

export type DateTimeFieldProps = FieldProps & {
  mode: 'date' | 'time';
  /** Where the picker starts while the field is empty. */
  pickerDefault: string;
  placeholder?: string;
  clearable?: boolean;
  minimumDate?: string;
  maximumDate?: string;
  onChange?: (value: string) => void;
};

/** The shared body of `DateField` and `TimeField`. */
export function DateTimeField({
  name,
  mode,
  pickerDefault,
  placeholder,
  clearable = false,
  minimumDate,
  maximumDate,
  onChange,
  className,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const { DateTimePicker } = useServices();
  const { formatDate, formatTimeOfDay } = useFormat();
  const { value, error, setValue } = useFormField<string | null | undefined>(name);
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  const text = value && (isDate ? formatDate(value, 'medium') : formatTimeOfDay(value));

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function changeValue(nextValue: string): void {
    setIsOpen(false);
    setValue(nextValue);
    onChange?.(nextValue);
  }

  return (
    <View className={className}>
      <PickerField
        {...fieldProps}
        error={error}
        icon={isDate ? Calendar03Icon : Clock01Icon}
        text={text ?? ''}
        placeholder={placeholder ?? t('choose')}
        onPress={openPicker}
        onClear={clearable ? () => changeValue('') : undefined}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={value || pickerDefault}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={changeValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
