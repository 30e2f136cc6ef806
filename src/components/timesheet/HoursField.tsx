import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import MinusSignIcon from '@hugeicons/core-free-icons/MinusSignIcon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { IconButton, TextField, useFormField } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { stepEntryHours } from '@/utils/timesheet/hours';

const MAX_TEXT_LENGTH = 12;

export function HoursField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation('timesheet');
  const { formatDecimalInput } = useFormat();
  const { value, setValue } = useFormField<string>(name);
  const stepHours = (direction: 1 | -1): void =>
    setValue(formatDecimalInput(stepEntryHours(value, direction)));

  return (
    <TextField
      name={name}
      label={t('editor.hours')}
      required
      variant="figure"
      placeholder="0"
      // A decimal pad has no colon and no h. Android's password layout has a row of digits.
      keyboardType={Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation'}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      maxLength={MAX_TEXT_LENGTH}
      selectTextOnFocus
      left={
        <IconButton
          filled
          icon={MinusSignIcon}
          label={t('editor.decrease')}
          onPress={() => stepHours(-1)}
        />
      }
      right={
        <IconButton
          filled
          icon={Add01Icon}
          label={t('editor.increase')}
          onPress={() => stepHours(1)}
        />
      }
    />
  );
}
