import type { ReactElement } from 'react';
import { View } from 'react-native';

import { fillClassNames, getIdentityTone, type Tone } from '@/constants/theme';

import { Text } from './Text';

type AvatarProps = { name: string; size?: number; round?: boolean; tone?: Tone };

function getInitials(name: string): string {
  const initials = name
    .normalize()
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

/** Decorative: show `name` beside it, or label the control that contains it. */
export function Avatar({
  name,
  size = 44,
  round = false,
  tone = getIdentityTone(name),
}: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      className={`items-center justify-center ${fillClassNames[tone]}`}
      style={{ width: size, height: size, borderRadius: size * (round ? 0.5 : 0.28) }}
    >
      <Text
        variant="section"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
