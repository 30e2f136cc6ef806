import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, Field, useFormField } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { WEEKDAYS } from '@/utils/workPeriod';

/** The formik value is a sorted array of weekdays, from 1 (Monday) to 7. */
export function WeekdaysField({ name, label }: { name: string; label: string }): ReactElement {
  const { formatWeekday } = useFormat();
  const { value, error, setValue } = useFormField<number[]>(name);

  function toggleWeekday(toggled: number): void {
    setValue(WEEKDAYS.filter((weekday) => value.includes(weekday) !== (weekday === toggled)));
  }

  return (
    <Field label={label} required error={error}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            label={formatWeekday(weekday, 'shortWeekday')}
            accessibilityLabel={formatWeekday(weekday)}
            selected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </View>
    </Field>
  );
}
