import type { IconSvgElement } from '@hugeicons/react-native';

export type IconSource = IconSvgElement;

export type Action = { label: string; onPress: () => void; icon?: IconSource };

export type Option<Value extends string = string> = {
  value: Value;
  label: string;
  description?: string;
};
