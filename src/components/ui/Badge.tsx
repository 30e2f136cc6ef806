import type { ReactElement } from 'react';
import { View } from 'react-native';

import { fillClassNames, type Tone } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import type { IconSource } from './types';

type BadgeProps = { label: string; tone?: Tone; icon?: IconSource; className?: string };

/** In a column, add `self-start` to keep the badge at its text's width. */
export function Badge({ label, tone = 'neutral', icon, className = '' }: BadgeProps): ReactElement {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-xl px-2.5 py-[3px] ${fillClassNames[tone]} ${className}`}
    >
      {icon && <Icon icon={icon} size={13} color={tone} strokeWidth={1.8} />}
      <Text variant="badge" color={tone} maxFontSizeMultiplier={1.5} className="shrink">
        {label}
      </Text>
    </View>
  );
}
