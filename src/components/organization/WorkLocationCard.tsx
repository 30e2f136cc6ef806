import Globe02Icon from '@hugeicons/core-free-icons/Globe02Icon';
import Gps01Icon from '@hugeicons/core-free-icons/Gps01Icon';
import Location01Icon from '@hugeicons/core-free-icons/Location01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Divider, IconTile, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { Schema } from '@/lib/api';
import { formatCoordinates } from '@/utils/coordinates';
import { getTimeZoneCity } from '@/utils/zonedTime';

type Props = { location: Schema<'WorkLocation'>; onPress(): void };

export function WorkLocationCard({ location, onPress }: Props): ReactElement {
  const { t } = useTranslation('organization');
  const { formatNumber } = useFormat();
  const { latitude, longitude } = location;
  return (
    <Card onPress={onPress} className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={Location01Icon} tone="info" size={44} />
        <View className="flex-1">
          <Text variant="cardTitle">{location.name}</Text>
          <Text variant="secondary">{location.clientCompanyName}</Text>
        </View>
      </View>
      <Divider />
      <View className="flex-row flex-wrap items-center gap-1.5">
        {latitude === null || longitude === null ? (
          <Badge label={t('locations.noPosition')} />
        ) : (
          <>
            <Text variant="secondary" className="grow">
              {formatCoordinates({ latitude, longitude })}
            </Text>
            <Badge
              icon={Gps01Icon}
              tone="success"
              label={t('locations.radiusValue', { radius: formatNumber(location.radiusM) })}
            />
          </>
        )}
        {location.timeZone ? (
          <Badge icon={Globe02Icon} tone="info" label={getTimeZoneCity(location.timeZone)} />
        ) : null}
      </View>
    </Card>
  );
}
