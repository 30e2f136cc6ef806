import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button, Sheet, useThemeColors, useThemeScheme } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { DateTimePickerProps } from '@/types/services';

import { clampPickerValue, fromPickerDate, getPickerRange, toPickerDate } from './pickerValue';

/** The system dialog, opened once: the declarative component reopens it on every render. */
function AndroidPicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const { t } = useTranslation();
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(fromPickerDate(mode, date)));
  const cancel = useEffectEvent(props.onCancel);
  const getOptions = useEffectEvent(() => ({
    ...getPickerRange(props),
    value: toPickerDate(mode, clampPickerValue(props)),
    // The default labels follow the phone's language, not the app's.
    positiveButton: { label: t('actions.done') },
    negativeButton: { label: t('actions.cancel') },
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      mode,
      is24Hour: true,
      firstDayOfWeek: 1,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

/** iOS has only an inline control, which reports every change; the sheet adds the confirmation. */
function IosPicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const { locale } = useFormat();
  const colors = useThemeColors();
  const scheme = useThemeScheme();
  const [value, setValue] = useState(() => clampPickerValue(props));
  // Reported after the exit animation, since the caller then unmounts the picker.
  const [outcome, setOutcome] = useState<'confirmed' | 'cancelled' | null>(null);

  return (
    <Sheet
      visible={outcome === null}
      title={title}
      onClose={() => setOutcome('cancelled')}
      onClosed={() => (outcome === 'confirmed' ? onConfirm(value) : onCancel())}
      footer={<Button label={t('actions.done')} onPress={() => setOutcome('confirmed')} />}
    >
      <View className="items-center">
        <NativePicker
          {...getPickerRange(props)}
          testID="native-date-time-picker"
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={toPickerDate(mode, value)}
          locale={locale}
          themeVariant={scheme}
          accentColor={colors.brand}
          onValueChange={(_event, date) => setValue(fromPickerDate(mode, date))}
        />
      </View>
    </Sheet>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
