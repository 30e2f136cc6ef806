import type { ReactElement } from 'react';
import { View } from 'react-native';

import { fillClassNames, type Tone } from '@/constants/theme';

import { Icon } from './Icon';
import type { IconSource } from './types';

type IconTileProps = { icon: IconSource; tone?: Tone; size?: number };

export function IconTile({ icon, tone = 'brand', size = 36 }: IconTileProps): ReactElement {
  return (
    <View
      className={`items-center justify-center ${fillClassNames[tone]}`}
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    >
      <Icon icon={icon} size={Math.round(size * 0.54)} color={tone} />
    </View>
  );
}
