import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import type { ClientTimesheet } from '@/utils/billing';

import { statusAppearances } from './timesheetAppearance';

/** Shows the timesheet's latest event, or its next step. */
export function StatusNotice({
  timesheet: { status, events, contacts },
}: {
  timesheet: ClientTimesheet;
}): ReactElement | null {
  const { t } = useTranslation('billing');
  const { formatInstant } = useFormat();
  const { firm } = useMe();
  const event = events.at(-1);
  if (!event) return null;

  if (status === 'sent' && contacts.every(({ delivery }) => delivery === 'failed')) {
    return <Banner tone="danger" message={t('notice.undelivered')} />;
  }
  const time = formatInstant(event.createdAt, firm.timeZone);
  return (
    <Banner
      {...statusAppearances[status]}
      title={t(`notice.${status}.title`, { name: event.actorName })}
      message={
        status === 'disputed' && event.comment
          ? event.comment
          : t(`notice.${status}.message`, { time })
      }
    />
  );
}
