import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconTile, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import type { Schema } from '@/lib/api';

import { getKindAppearance } from './kindAppearance';

type Props = { notification: Schema<'Notification'>; onPress(): void };

export function NotificationCard({ notification, onPress }: Props): ReactElement {
  const { t } = useTranslation('notifications');
  const { formatTime } = useFormat();
  const { firm } = useMe();
  const { kind, title, body, createdAt, readAt } = notification;
  const { icon, tone } = getKindAppearance(kind);
  const time = formatTime(createdAt, firm.timeZone);
  const label = `${title}. ${body} ${time}`;

  return (
    <Card
      onPress={onPress}
      aria-label={readAt ? label : `${t('list.unreadItem')}: ${label}`}
      className="flex-row gap-3"
    >
      <IconTile icon={icon} tone={tone} size={40} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="cardTitle" color={readAt ? 'secondary' : 'foreground'} className="flex-1">
            {title}
          </Text>
          <Text variant="caption" color={readAt ? 'muted' : 'brand'}>
            {time}
          </Text>
          {!readAt && <View className="h-2.5 w-2.5 rounded-full bg-brand" />}
        </View>
        <Text variant="secondary" color={readAt ? 'muted' : 'secondary'}>
          {body}
        </Text>
      </View>
    </Card>
  );
}
