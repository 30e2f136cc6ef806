import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { TextLink } from './TextLink';
import type { Action } from './types';

type SectionHeaderProps = { title: string; action?: Action; right?: ReactNode; className?: string };

export function SectionHeader({
  title,
  action,
  right,
  className = '',
}: SectionHeaderProps): ReactElement {
  return (
    <View className={`min-h-7 flex-row items-center gap-3 ${className}`}>
      <Text role="heading" variant="section" className="flex-1">
        {title}
      </Text>
      {right}
      {action && <TextLink {...action} variant="smallLabel" className="-my-2 max-w-[50%]" />}
    </View>
  );
}
