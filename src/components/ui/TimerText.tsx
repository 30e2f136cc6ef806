import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, type TextColor } from './Text';

type TimerTextProps = { value: string; label?: string; color?: TextColor };

/** Renders each character of `value` in a fixed-width cell, so that a running timer does not shift. */
export function TimerText({ value, label = value, color }: TimerTextProps): ReactElement {
  return (
    <View accessible role="timer" aria-label={label} className="flex-row">
      {Array.from(value).map((character, index) => (
        <View key={index} className={`items-center ${character === ':' ? 'w-[11px]' : 'w-[27px]'}`}>
          <Text variant="timer" color={color} allowFontScaling={false} className="w-10 text-center">
            {character}
          </Text>
        </View>
      ))}
    </View>
  );
}
