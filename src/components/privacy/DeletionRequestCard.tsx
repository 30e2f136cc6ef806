import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, Card, Text } from '@/components/ui';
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
      <View className="flex-row items-center gap-3">
        <Avatar name={employeeName} />
        <View className="flex-1">
          <Text variant="cardTitle">{employeeName}</Text>
          <Text variant="secondary">{t('requestedOn', { date: formatDay(createdAt) })}</Text>
        </View>
        <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />
      </View>
      {decidedAt && (
        <Text variant="secondary">
          {t('decidedBy', { name: decidedByName, date: formatDay(decidedAt) })}
        </Text>
      )}
    </Card>
  );
}
