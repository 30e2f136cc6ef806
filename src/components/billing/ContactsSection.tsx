import Mail01Icon from '@hugeicons/core-free-icons/Mail01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { useToday } from '@/hooks/useToday';
import type { Schema } from '@/lib/api';
import { getWallTime } from '@/utils/zonedTime';

import { RowSection } from './RowSection';

type Contact = Schema<'SignOffContact'>;

export function ContactsSection({ contacts }: { contacts: Contact[] }): ReactElement {
  const { t } = useTranslation('billing');
  const { formatDate } = useFormat();
  const { firm } = useMe();
  const today = useToday();

  function describeLink({ delivery, expiresAt, includesAmounts }: Contact): string {
    if (delivery !== 'mailed') return t(`contacts.${delivery}`);
    const { date } = getWallTime(expiresAt, firm.timeZone);
    const validity = t(date < today ? 'contacts.expired' : 'contacts.valid', {
      date: formatDate(date),
    });
    return includesAmounts ? validity : `${validity} · ${t('contacts.withoutAmounts')}`;
  }

  return (
    <RowSection
      title={t('contacts.title')}
      items={contacts}
      renderRow={(contact) => (
        <ListRow
          key={contact.email}
          icon={Mail01Icon}
          tone={contact.delivery === 'failed' ? 'danger' : 'info'}
          title={contact.email}
          titleVariant="cell"
          subtitle={describeLink(contact)}
        />
      )}
    />
  );
}
