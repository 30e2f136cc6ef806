import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClientCompanies } from '@/hooks/organization/records';
import { useSearchText } from '@/hooks/useSearchText';
import { useAppNavigation } from '@/navigation/hooks';

import { RecordSelectField, type RecordFieldProps } from './RecordSelectField';

type Props = RecordFieldProps & { includeInactive?: boolean };

/** Picks an active client's id. Pass a stored value's name in `initialOptions`. */
export function ClientCompanyField({ includeInactive, ...props }: Props): ReactElement {
  const { t } = useTranslation('organization');
  const navigation = useAppNavigation();
  const search = useSearchText();
  const list = useClientCompanies({
    search: search.parameter,
    active: includeInactive ? undefined : true,
  });
  return (
    <RecordSelectField
      label={t('clients.field')}
      list={list}
      toOption={({ id, name }) => ({ value: id, label: name })}
      search={search}
      addAction={{
        label: t('clients.add'),
        onPress: () => navigation.navigate('ClientCompanyEditor'),
      }}
      {...props}
    />
  );
}
