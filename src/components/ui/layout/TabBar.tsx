import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { COMPACT_FONT_SCALE } from '@/constants/theme';

import { CountBadge } from '../CountBadge';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useThemeColors } from '../theme/ThemeContext';
import type { IconSource } from '../types';
import { SlidingIndicator } from './SlidingIndicator';

const ICON_SIZE = 24;

/** Returns a value for a tab's `tabBarIcon` option. */
export function createTabIcon(icon: IconSource): (props: { focused: boolean }) => ReactElement {
  return function TabIcon({ focused }) {
    return <Icon icon={icon} size={ICON_SIZE} color={focused ? 'brand' : 'muted'} />;
  };
}

function TabGlow(): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="items-center">
      <Svg width={104} height={60}>
        <Defs>
          <RadialGradient
            id="tabGlow"
            cx={52}
            cy={4}
            r={54}
            fx={52}
            fy={4}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={colors['brand-bar']} stopOpacity={0.26} />
            <Stop offset={1} stopColor={colors['brand-bar']} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={104} height={60} fill="url(#tabGlow)" />
      </Svg>
      <View className="absolute top-0 h-[3px] w-11 rounded-b-full bg-brand" />
    </View>
  );
}

/** The `tabBar` of the bottom tab navigator. Reads the options `title`, `tabBarIcon` and `tabBarBadge`. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="border-t border-border bg-page" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="flex-row">
        <SlidingIndicator index={state.index} weights={state.routes.map(() => 1)}>
          <TabGlow />
        </SlidingIndicator>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const label = options?.title ?? route.name;
          const count = Number(options?.tabBarBadge ?? 0);
          const focused = index === state.index;
          const color = focused ? 'brand' : 'muted';

          function selectTab(): void {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!focused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
          }

          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={label}
              accessibilityValue={count > 0 ? { text: String(count) } : undefined}
              aria-selected={focused}
              onPress={selectTab}
              className="min-h-[60px] flex-1 items-center gap-0.5 pb-1.5 pt-2.5 active:opacity-60"
            >
              <View className="w-12 items-center">
                {options?.tabBarIcon?.({ focused, color: colors[color], size: ICON_SIZE })}
                {count > 0 && <CountBadge count={count} className="-top-1.5 right-0" />}
              </View>
              <Text
                variant="badge"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
