import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import type { Schema } from '@/lib/api';
import { VALUE_TYPES, type DisplayedChange } from '@/utils/auditChanges';

type Props = { event: Schema<'AuditEvent'>; change: DisplayedChange };

/** One changed field as a sentence, such as "Hours: from 8 h to 7.25 h". */
export function AuditChangeLine({ event, change }: Props): ReactElement {
  const { t } = useTranslation(['privacy', 'common']);
  const format = useFormat();
  const { firm } = useMe();
  const valueType = VALUE_TYPES[change.field];

  function formatValue(value: string, name: string | null): string {
    switch (valueType) {
      case 'name':
        return name ?? t('history.deletedItem');
      case 'date':
        return format.formatDate(value);
      case 'instant':
        return format.formatInstant(value, event.timeZone ?? firm.timeZone, 'short');
      case 'hours':
        return format.formatHours(Number(value));
      case 'money':
        return format.formatMoney(value, firm.currency);
      case 'boolean':
        return t(value === 'true' ? 'history.yes' : 'history.no');
      case 'roles':
        return format.formatList(
          (value.split(',') as Schema<'Role'>[]).map((role) => t(`common:roles.${role}`)),
        );
      default:
        return value;
    }
  }

  function describeChange(): string {
    if (valueType === 'personal') return t('history.changed');
    const from = change.from && formatValue(change.from, change.fromName);
    const to = change.to && formatValue(change.to, change.toName);
    if (from && to) return t('history.fromTo', { from, to });
    if (from && event.action !== 'deleted') return t('history.removed', { from });
    return to ?? from ?? '';
  }

  return (
    <Text variant="secondary" color="foreground">
      <Text variant="secondary">{t(`history.fields.${change.field}`)}: </Text>
      {describeChange()}
    </Text>
  );
}
