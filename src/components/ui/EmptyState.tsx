import type { ReactElement } from 'react';
import { View } from 'react-native';

import { fillClassNames, type Tone } from '@/constants/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import type { Action, IconSource } from './types';

type EmptyStateProps = {
  icon: IconSource;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
};

export function EmptyState({
  icon,
  title,
  message,
  tone = 'brand',
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center px-4 py-10">
      <View className="mb-5 rounded-full bg-card p-5">
        <View
          className={`h-24 w-24 items-center justify-center rounded-full ${fillClassNames[tone]}`}
        >
          <Icon icon={icon} size={44} color={tone} strokeWidth={1.4} />
        </View>
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text color="secondary" className="mt-2 max-w-80 text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} className="mt-6 min-w-48 px-6" />}
    </View>
  );
}
