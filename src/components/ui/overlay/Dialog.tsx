import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { GAP, type Tone } from '@/constants/theme';

import { IconTile } from '../IconTile';
import { FieldScrollView } from '../layout/FieldScrollView';
import { Text } from '../Text';
import { toneIcons } from '../toneIcons';
import type { IconSource } from '../types';
import { Overlay, type OverlayProps } from './Overlay';

type DialogProps = Omit<OverlayProps, 'children'> & {
  message?: string;
  tone?: Tone;
  icon?: IconSource;
  /** The buttons. */ footer: ReactNode;
  children?: ReactNode;
};

export function Dialog({
  message,
  tone = 'brand',
  icon = toneIcons[tone],
  footer,
  children,
  ...overlayProps
}: DialogProps): ReactElement {
  return (
    <Overlay kind="dialog" {...overlayProps}>
      <View className="mx-5 shrink gap-5 rounded-[28px] border border-border bg-sheet p-5">
        <FieldScrollView alwaysBounceVertical={false} contentContainerStyle={{ gap: GAP }}>
          <IconTile icon={icon} tone={tone} size={48} />
          <View className="gap-1.5">
            <Text role="heading" variant="title">
              {overlayProps.title}
            </Text>
            {message ? <Text color="secondary">{message}</Text> : null}
          </View>
          {children}
        </FieldScrollView>
        {footer}
      </View>
    </Overlay>
  );
}
