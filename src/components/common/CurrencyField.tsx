import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField, type Option, type SelectFieldProps } from '@/components/ui';
import { CURRENCY_CODES } from '@/constants/currencies';
import { useFormat } from '@/hooks/useFormat';

type Props = Omit<SelectFieldProps, 'options' | 'label'> & { label?: string };

function createOptions(locale: string): Option[] {
  const names = new Intl.DisplayNames(locale, { type: 'currency' });
  return CURRENCY_CODES.map((code) => ({ value: code, label: `${code} · ${names.of(code)}` }));
}

/** A searchable field whose value is an ISO 4217 code. */
export function CurrencyField(props: Props): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const options = useMemo(() => createOptions(locale), [locale]);
  return (
    <SelectField
      label={t('fields.currency')}
      placeholder={t('fields.chooseCurrency')}
      options={options}
      {...props}
    />
  );
}
