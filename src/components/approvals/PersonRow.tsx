import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, Text } from '@/components/ui';

type Props = { name: string; subtitle: string; figure?: string; right?: ReactNode };

/** The first line of each card in the inbox. */
export function PersonRow({ name, subtitle, figure, right }: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} />
      <View className="flex-1">
        <Text variant="cardTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="secondary">{subtitle}</Text>
      </View>
      {figure ? (
        <Text variant="figure" maxFontSizeMultiplier={1.3}>
          {figure}
        </Text>
      ) : null}
      {right}
    </View>
  );
}
