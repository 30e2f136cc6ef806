import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';

export function TabHeader({ title, right }: { title: string; right?: ReactNode }): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-4 pt-2">
      <Text
        role="heading"
        variant="screenTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        className="flex-1"
      >
        {title}
      </Text>
      {right}
    </View>
  );
}
