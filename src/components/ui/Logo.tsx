import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Gradient } from './Gradient';
import { Text } from './Text';
import { useThemeColors } from './theme/ThemeContext';

const PRODUCT_NAME = 'Sitehour';

/** A site pin whose head is a clock face. The same drawing is in assets/logo.svg. */
export function Logo({
  size = 52,
  withName = false,
}: {
  size?: number;
  withName?: boolean;
}): ReactElement {
  const colors = useThemeColors();
  return (
    <View accessible role="img" aria-label={PRODUCT_NAME} className="flex-row items-center gap-3">
      <View className="overflow-hidden" style={{ borderRadius: size * 0.28 }}>
        <Gradient />
        <View>
          <Svg width={size} height={size} viewBox="0 0 100 100">
            <Path
              d="M50 16a28 28 0 0 1 28 28c0 16-13 29-24.5 39a5.3 5.3 0 0 1-7 0C35 73 22 60 22 44a28 28 0 0 1 28-28Z"
              fill={colors['on-primary']}
            />
            <Path
              d="M50 44V23a21 21 0 0 1 18.2 31.5Z"
              fill={colors['primary-light']}
              opacity={0.45}
            />
            <Path
              d="M50 26v18l11 6.4"
              fill="none"
              stroke={colors.primary}
              strokeWidth={6}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Circle cx={50} cy={44} r={5} fill={colors.primary} />
          </Svg>
        </View>
      </View>
      {withName && <Text variant="screenTitle">{PRODUCT_NAME}</Text>}
    </View>
  );
}
