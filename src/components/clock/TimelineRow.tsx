import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PendingBadge } from '@/components/sync/PendingBadge';
import { Badge, IconTile, Text, type IconSource } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { Schema } from '@/lib/api';

type Props = {
  icon: IconSource;
  tone: Tone;
  title: string;
  time: string;
  details: (string | null | false | undefined)[];
  flags?: Schema<'ClockFlag'>[];
  isPending: boolean;
  /** A later correction states other times. */
  isSuperseded: boolean;
};

export function TimelineRow(props: Props): ReactElement {
  const { icon, tone, title, time, details, flags = [], isPending, isSuperseded } = props;
  const { t } = useTranslation('clock');
  const color = isSuperseded ? 'muted' : 'foreground';
  const detailText = details.filter(Boolean).join(' · ');
  return (
    <View className="flex-row gap-3 py-1.5">
      <IconTile icon={icon} tone={isSuperseded ? 'neutral' : tone} />
      <View className="min-h-9 flex-1 justify-center">
        <View className="flex-row justify-between gap-3">
          <Text variant="cardTitle" color={color} className="shrink">
            {title}
          </Text>
          <Text variant="cardTitle" color={color} className={isSuperseded ? 'line-through' : ''}>
            {time}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-end gap-x-2">
          {detailText ? (
            <Text variant="caption" className="shrink grow">
              {detailText}
            </Text>
          ) : null}
          {isPending && <PendingBadge />}
        </View>
        {flags.length > 0 && (
          <View className="mt-1 flex-row flex-wrap gap-1">
            {flags.map((flag) => (
              <Badge key={flag} tone="warning" label={t(`flags.${flag}`)} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
