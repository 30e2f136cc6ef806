import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, Icon, Text } from '@/components/ui';

type Props = {
  name: string;
  subtitle?: string;
  isInactive?: boolean;
  hasChevron?: boolean;
  /** Badges, which wrap below a long name. */
  children?: ReactNode;
};

/** The first row of a card about a person or a company. */
export function AvatarHeading({
  name,
  subtitle,
  isInactive,
  hasChevron,
  children,
}: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} tone={isInactive ? 'neutral' : undefined} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1.5">
        <View className="max-w-full">
          <Text variant="cardTitle">{name}</Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
        {children ? (
          <View className="max-w-full flex-row flex-wrap items-center gap-1">{children}</View>
        ) : null}
      </View>
      {hasChevron && <Icon icon={ArrowRight01Icon} size={18} color="secondary" />}
    </View>
  );
}
