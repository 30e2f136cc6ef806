import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { useThemeColors } from './ThemeContext';

/** Sets the CSS variables behind the Tailwind colours. Needed at the root and inside each `Modal`. */
export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  const colors = useThemeColors();
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(colors).map(([token, value]) => [`--color-${token}`, value]),
        ),
      ),
    [colors],
  );
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
