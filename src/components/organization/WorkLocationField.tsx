import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkLocations } from '@/hooks/organization/records';
import { useSearchText } from '@/hooks/useSearchText';
import { useAppNavigation } from '@/navigation/hooks';

import { RecordSelectField, type RecordFieldProps } from './RecordSelectField';

type Props = RecordFieldProps & {
  /** Offers this client's locations alone. */
  clientCompanyId?: string;
};

/** Picks a location's id. Pass a stored value's name in `initialOptions`. */
export function WorkLocationField({ clientCompanyId, ...props }: Props): ReactElement {
  const { t } = useTranslation('organization');
  const navigation = useAppNavigation();
  const search = useSearchText();
  const list = useWorkLocations({
    search: search.parameter,
    clientCompanyId: clientCompanyId || undefined,
  });
  return (
    <RecordSelectField
      label={t('locations.field')}
      list={list}
      toOption={({ id, name, clientCompanyName }) => ({
        value: id,
        label: name,
        description: clientCompanyName,
      })}
      search={search}
      addAction={{
        label: t('locations.add'),
        onPress: () => navigation.navigate('WorkLocationEditor', { clientCompanyId }),
      }}
      {...props}
    />
  );
}
