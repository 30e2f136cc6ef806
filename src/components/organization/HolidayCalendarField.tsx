import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField, type Option } from '@/components/ui';
import { useHolidayCalendars } from '@/hooks/organization/holidays';
import { useFormat } from '@/hooks/useFormat';
import type { Schema } from '@/lib/api';

function createOptions(calendars: Schema<'HolidayCalendar'>[], locale: string): Option[] {
  const countryNames = new Intl.DisplayNames(locale, { type: 'region' });
  return calendars
    .map(({ code, country, region }) => ({
      value: code,
      label: [countryNames.of(country), region].filter(Boolean).join(' · '),
    }))
    .sort((first, second) => first.label.localeCompare(second.label, locale));
}

/** The formik value is the code of a country's or region's calendar. */
export function HolidayCalendarField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation('organization');
  const { locale } = useFormat();
  const { data, isFetching, isError, refetch } = useHolidayCalendars();
  const options = useMemo(() => createOptions(data ?? [], locale), [data, locale]);
  return (
    <SelectField
      name={name}
      label={t('import.country')}
      required
      searchable
      options={options}
      isLoading={!data && isFetching}
      isError={!data && isError}
      onRetry={() => void refetch()}
    />
  );
}
