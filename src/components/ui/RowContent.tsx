import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';

import { IconTile } from './IconTile';
import { Text, type TextColor, type TextVariant } from './Text';
import type { IconSource } from './types';

export type RowContentProps = {
  title: string;
  titleColor?: TextColor;
  titleVariant?: TextVariant;
  subtitle?: string;
  /** Shown in an `IconTile` of `tone`. Use `left` for anything else, such as an `Avatar`. */
  icon?: IconSource;
  tone?: Tone;
  left?: ReactNode;
};

export const rowClassName = 'min-h-[54px] flex-row items-center gap-3 py-2';

/** The icon and the texts that start a list, switch, checkbox or radio row. */
export function RowContent({
  title,
  titleColor,
  subtitle,
  titleVariant = 'cardTitle',
  icon,
  tone,
  left,
}: RowContentProps): ReactElement {
  return (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : left}
      <View className="flex-1">
        <Text variant={titleVariant} color={titleColor}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
    </>
  );
}
