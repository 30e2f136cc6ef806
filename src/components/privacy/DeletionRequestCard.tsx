import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AvatarHeading } from '@/components/people/AvatarHeading';
import { Badge, Card, Text } from '@/components/ui';
import type { DeletionRequest } from '@/hooks/privacy/useDeletionRequests';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { getDateInZone } from '@/utils/zonedTime';

const STATUS_TONES = { open: 'warning', done: 'success', declined: 'neutral' } as const;

type Props = { request: DeletionRequest; onPress?(): void };

export function DeletionRequestCard({ request, onPress }: Props): ReactElement {
  const { t } = useTranslation('privacy');
  const { formatDate } = useFormat();
  const { timeZone } = useMe().firm;
  const { employeeName, status, createdAt, decidedAt, decidedByName } = request;
  const formatDay = (instant: string): string => formatDate(getDateInZone(instant, timeZone));

  return (
    <Card onPress={onPress} className="gap-2.5">
      <AvatarHeading
        name={employeeName}
        subtitle={t('requestedOn', { date: formatDay(createdAt) })}
      >
        <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />
      </AvatarHeading>
      {decidedAt && (
        <Text variant="secondary">
          {t('decidedBy', { name: decidedByName, date: formatDay(decidedAt) })}
        </Text>
      )}
    </Card>
  );
}
