import type { ReactElement } from 'react';
import { View } from 'react-native';

import { fillClassNames, type Tone } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { toneIcons } from './toneIcons';
import type { Action, IconSource } from './types';

type BannerProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconSource;
  action?: Action;
  className?: string;
};

export function Banner({
  message,
  title,
  tone = 'brand',
  icon = toneIcons[tone],
  action,
  className = '',
}: BannerProps): ReactElement {
  return (
    <View
      aria-live="polite"
      // Flattening would move the text out of the live region.
      collapsable={false}
      className={`min-h-11 flex-row items-center gap-2.5 rounded-[14px] px-3.5 ${fillClassNames[tone]} ${className}`}
    >
      <View className={title ? 'mt-3 self-start' : ''}>
        <Icon icon={icon} color={tone} />
      </View>
      {/* The action wraps below the text when it would leave the text too narrow. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1.5 py-3">
        <View className={`shrink grow ${title ? 'basis-full' : 'basis-48'}`}>
          {title ? (
            <Text variant="cardTitle" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="secondary" color={title ? 'secondary' : tone}>
            {message}
          </Text>
        </View>
        {action && (
          <TextLink {...action} variant="smallLabel" color={tone} className="-my-3 shrink" />
        )}
      </View>
    </View>
  );
}
