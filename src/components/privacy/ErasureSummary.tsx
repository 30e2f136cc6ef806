import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, SectionHeader, Text } from '@/components/ui';

const GROUPS = [
  {
    name: 'deleted',
    icon: Delete02Icon,
    color: 'danger',
    items: ['identity', 'account', 'positions', 'files'],
  },
  { name: 'kept', icon: Tick02Icon, color: 'success', items: ['hours', 'texts'] },
] as const;

/** What an approved deletion request removes, and what it leaves. */
export function ErasureSummary(): ReactElement {
  const { t } = useTranslation('privacy');
  return (
    <>
      {GROUPS.map(({ name, icon, color, items }) => (
        <View key={name} className="gap-3">
          <SectionHeader title={t(`summary.${name}`)} />
          <Card className="gap-2.5">
            {items.map((item) => (
              <View key={item} className="flex-row gap-2.5">
                <Icon icon={icon} color={color} size={20} />
                <Text className="flex-1">{t(`summary.items.${item}`)}</Text>
              </View>
            ))}
          </Card>
        </View>
      ))}
    </>
  );
}
