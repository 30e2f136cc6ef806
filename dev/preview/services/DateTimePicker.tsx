import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, useThemeColors, useThemeScheme } from '@/components/ui';
import { clampPickerValue } from '@/lib/device/pickerValue';
import type { DateTimePickerProps } from '@/types/services';

/** The browser's date or time input in a sheet. */
export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const colors = useThemeColors();
  const colorScheme = useThemeScheme();
  const [value, setValue] = useState(props.value);

  function confirmValue(): void {
    onConfirm(clampPickerValue({ ...props, value }));
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onCancel}
      footer={<Button label={t('actions.done')} disabled={!value} onPress={confirmValue} />}
    >
      <input
        data-testid="date-time-picker"
        aria-label={title}
        type={mode}
        value={value}
        min={minimumDate}
        max={maximumDate}
        onChange={(event) => setValue(event.target.value)}
        style={{
          colorScheme,
          padding: 16,
          border: 0,
          borderRadius: 16,
          font: '16px Poppins_400Regular',
          color: colors.foreground,
          background: colors.card,
        }}
      />
    </Sheet>
  );
}
