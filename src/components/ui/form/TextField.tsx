import ViewIcon from '@hugeicons/core-free-icons/ViewIcon';
import ViewOffSlashIcon from '@hugeicons/core-free-icons/ViewOffSlashIcon';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../IconButton';
import { Input, type InputProps } from '../Input';
import { Text } from '../Text';
import { Field, getFieldBoxClassName, type FieldProps } from './Field';
import { useFormField } from './useFormField';

export type TextFieldProps = FieldProps &
  Omit<InputProps, 'value' | 'onFocus' | 'onBlur'> & {
    password?: boolean;
    /** A unit shown inside the box, such as "h". */
    suffix?: string;
    /** Controls beside the box, such as the buttons of a stepper. */
    left?: ReactNode;
    right?: ReactNode;
  };

/** The formik value at `name` is a string, also for numbers. */
export function TextField({
  name,
  label,
  required,
  hint,
  disabled = false,
  className,
  password = false,
  suffix,
  left,
  right,
  multiline,
  onChangeText,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const { value, error, setValue, markTouched } = useFormField<string | null | undefined>(name);
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  function changeText(text: string): void {
    setValue(text);
    onChangeText?.(text);
  }

  function handleBlur(): void {
    setIsFocused(false);
    // An empty field is reported on submit: an error here would move the control being tapped.
    if (value) markTouched();
  }

  return (
    <Field
      label={label}
      required={required}
      hint={hint}
      error={error}
      isFocused={isFocused}
      className={className}
    >
      <View className="flex-row items-center gap-2.5">
        {left}
        <View
          className={`flex-1 ${getFieldBoxClassName(Boolean(error), isFocused)} ${disabled ? 'opacity-60' : ''}`}
        >
          <Input
            aria-label={label}
            aria-required={required}
            aria-invalid={Boolean(error)}
            aria-disabled={disabled}
            accessibilityHint={error ?? hint}
            value={value ?? ''}
            onChangeText={changeText}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            editable={!disabled}
            multiline={multiline}
            textAlignVertical={multiline ? 'top' : 'center'}
            secureTextEntry={password && !isPasswordVisible}
            {...(password && { autoCapitalize: 'none', autoCorrect: false })}
            className={`flex-1 px-4 ${multiline ? 'max-h-40 min-h-[88px] py-3.5' : 'min-h-[50px] py-0'}`}
            {...inputProps}
          />
          {suffix ? (
            <Text color="muted" className="pr-4">
              {suffix}
            </Text>
          ) : null}
          {password && (
            <IconButton
              icon={isPasswordVisible ? ViewOffSlashIcon : ViewIcon}
              label={t(isPasswordVisible ? 'hidePassword' : 'showPassword')}
              size={20}
              className="mr-1"
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          )}
        </View>
        {right}
      </View>
    </Field>
  );
}
