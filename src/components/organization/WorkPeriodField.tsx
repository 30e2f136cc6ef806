import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkPeriods } from '@/hooks/organization/records';
import { useSearchText } from '@/hooks/useSearchText';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/hooks';
import { formatWeekdays } from '@/utils/workPeriod';

import { RecordSelectField, type RecordFieldProps } from './RecordSelectField';

/** Picks a work period's id. Pass a stored value's name in `initialOptions`. */
export function WorkPeriodField(props: RecordFieldProps): ReactElement {
  const { t } = useTranslation('organization');
  const { formatWeekday, formatTimeRange } = useFormat();
  const navigation = useAppNavigation();
  const search = useSearchText();
  return (
    <RecordSelectField
      label={t('periods.field')}
      list={useWorkPeriods({ search: search.parameter })}
      toOption={({ id, name, weekdays, startTime, endTime }) => ({
        value: id,
        label: name,
        description: `${formatWeekdays(weekdays, formatWeekday)} · ${formatTimeRange(startTime, endTime)}`,
      })}
      search={search}
      addAction={{
        label: t('periods.add'),
        onPress: () => navigation.navigate('WorkPeriodEditor'),
      }}
      {...props}
    />
  );
}
