import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import type { IconSource } from '../types';
import { Field, getFieldBoxClassName, type FieldProps } from './Field';

type PickerFieldProps = Omit<FieldProps, 'name'> & {
  text: string;
  placeholder: string;
  icon: IconSource;
  error?: string;
  onPress: () => void;
  onClear?: () => void;
};

/** A field whose box shows `text` and opens a picker. It is not bound to formik. */
export function PickerField({
  text,
  placeholder,
  icon,
  onPress,
  onClear,
  disabled = false,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const { label, error, hint } = fieldProps;
  const canClear = onClear && text !== '' && !disabled;
  return (
    <Field {...fieldProps}>
      <View className={`${getFieldBoxClassName(Boolean(error))} ${disabled ? 'opacity-60' : ''}`}>
        <Pressable
          role="button"
          aria-label={label}
          accessibilityValue={{ text: text || placeholder }}
          accessibilityHint={error ?? hint}
          disabled={disabled}
          onPress={() => onPress()}
          className={`min-h-[50px] flex-1 flex-row items-center gap-2 py-1 pl-4 active:opacity-60 ${canClear ? '' : 'pr-3.5'}`}
        >
          <Text color={text ? 'foreground' : 'muted'} numberOfLines={2} className="flex-1">
            {text || placeholder}
          </Text>
          {!canClear && <Icon icon={icon} color="secondary" />}
        </Pressable>
        {canClear && (
          <IconButton
            icon={Cancel01Icon}
            label={t('clearField', { label })}
            size={18}
            color="muted"
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}
