import type { ReactElement } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

type CardProps = ViewProps & { onPress?: () => void; onLongPress?: () => void };

/** With `onPress` the card is one button, so it must not contain another control. */
export function Card({
  onPress,
  onLongPress,
  className = '',
  ...viewProps
}: CardProps): ReactElement {
  const cardClassName = `rounded-2xl bg-card p-3.5 ${className}`;
  if (!onPress) return <View className={cardClassName} {...viewProps} />;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      onLongPress={onLongPress}
      className={`active:opacity-70 ${cardClassName}`}
      {...viewProps}
    />
  );
}
