import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Lays out its direct children side by side at equal widths. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row gap-2.5">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((button) => (
          <View key={button.key} className="flex-1 justify-center">
            {button}
          </View>
        ))}
    </View>
  );
}
