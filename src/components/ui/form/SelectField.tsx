import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PickerSheet, type PickerSource } from '../overlay/PickerSheet';
import type { Option } from '../types';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { useFormField } from './useFormField';

export type SelectFieldProps = FieldProps &
  PickerSource & {
    placeholder?: string;
    /** The formik value is then a `string[]`. Otherwise it is a string, `''` for no choice. */
    multiple?: boolean;
    clearable?: boolean;
    /** Labels for initial values that `options` may lack, as with paging or a remote search. */
    initialOptions?: readonly Option[];
    onSelect?: (option: Option) => void;
  };

export function SelectField({
  name,
  label,
  required,
  hint,
  disabled,
  className,
  placeholder,
  multiple = false,
  clearable = false,
  initialOptions = [],
  onSelect,
  ...source
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const { value, error, setValue } = useFormField<string | string[] | null | undefined>(name);
  const [isOpen, setIsOpen] = useState(false);
  // A remote search replaces `options`, so the labels of chosen options are kept here.
  const [chosenOptions, setChosenOptions] = useState<Option[]>([]);

  const selectedValues = value ? [value].flat() : [];
  const knownOptions = [...source.options, ...chosenOptions, ...initialOptions];
  const selectedLabels = selectedValues.flatMap(
    (selectedValue) => knownOptions.find((option) => option.value === selectedValue)?.label ?? [],
  );

  function selectOption(option: Option): void {
    setChosenOptions([...chosenOptions, option]);
    if (!multiple) setValue(option.value);
    else if (selectedValues.includes(option.value))
      setValue(selectedValues.filter((selectedValue) => selectedValue !== option.value));
    else setValue([...selectedValues, option.value]);
    onSelect?.(option);
  }

  return (
    <View className={className}>
      <PickerField
        label={label}
        required={required}
        hint={hint}
        disabled={disabled}
        error={error}
        icon={ArrowDown01Icon}
        text={selectedLabels.join(', ')}
        placeholder={placeholder ?? t('choose')}
        onPress={() => setIsOpen(true)}
        onClear={clearable ? () => setValue(multiple ? [] : '') : undefined}
      />
      <PickerSheet
        {...source}
        visible={isOpen}
        title={label}
        multiple={multiple}
        selectedValues={selectedValues}
        onSelect={selectOption}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
