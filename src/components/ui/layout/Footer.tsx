import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { GAP } from '@/constants/theme';

import { ButtonRow } from './ButtonRow';
import { useBottomInset } from './useBottomInset';

/** Fixed actions below the scrolling content, above the home bar and the keyboard. */
export function Footer({
  children,
  bordered = true,
}: {
  children: ReactNode;
  bordered?: boolean;
}): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <View
      className={`border-border bg-page px-4 pt-3 ${bordered ? 'border-t' : ''}`}
      style={{ paddingBottom: bottomInset + GAP }}
    >
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}
