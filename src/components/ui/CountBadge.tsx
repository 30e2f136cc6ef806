import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const MAX_COUNT = 99;

/** The red count on an icon. Its parent positions it and includes `count` in its own label. */
export function CountBadge({
  count,
  className = '',
}: {
  count: number;
  className?: string;
}): ReactElement {
  return (
    <View
      className={`absolute h-5 min-w-5 items-center justify-center rounded-full border-2 border-page bg-danger-solid px-1 ${className}`}
    >
      <Text variant="badge" color="on-primary" allowFontScaling={false} numberOfLines={1}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}
