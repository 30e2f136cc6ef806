import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField, useFormField, type Option, type SelectFieldProps } from '@/components/ui';
import { getTimeZoneCity } from '@/utils/zonedTime';

type Props = Omit<SelectFieldProps, 'options' | 'label'> & { label?: string };

function toOption(timeZone: string): Option {
  return { value: timeZone, label: getTimeZoneCity(timeZone), description: timeZone };
}

let cachedOptions: Option[] | undefined;

function getTimeZoneOptions(): Option[] {
  cachedOptions ??= Intl.supportedValuesOf('timeZone').map(toOption);
  return cachedOptions;
}

/** A searchable field whose value is an IANA time zone name. */
export function TimeZoneField(props: Props): ReactElement {
  const { t } = useTranslation();
  const { value } = useFormField<string | null>(props.name);
  return (
    <SelectField
      label={t('fields.timeZone')}
      placeholder={t('fields.chooseTimeZone')}
      options={getTimeZoneOptions()}
      // A phone or the server may use an alias that the list lacks, such as Asia/Calcutta.
      initialOptions={value ? [toOption(value)] : []}
      {...props}
    />
  );
}
