import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, GUTTER } from '@/constants/theme';

import { IconButton } from '../IconButton';
import { FieldScrollView } from '../layout/FieldScrollView';
import { Text } from '../Text';
import { ConfirmationHost } from './ConfirmationHost';
import { Overlay, type OverlayProps } from './Overlay';

export type SheetProps = OverlayProps & {
  /** Fixed below the content. Wrap two buttons in a `ButtonRow`. */
  footer?: ReactNode;
  /** `scroll` fits and scrolls the content. `fill` is tall and unpadded, for a `List`. */
  layout?: 'scroll' | 'fill';
};

const CLOSE_DRAG_DISTANCE = 80;
const FILL_HEIGHT_RATIO = 0.85;

function SheetPanel({
  title,
  onClose,
  footer,
  layout = 'scroll',
  children,
}: Omit<SheetProps, 'visible'>): ReactElement {
  const { t } = useTranslation('ui');
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const isFilled = layout === 'fill';

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate((event) => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd((event, isReleased) => {
      if (isReleased && event.translationY > CLOSE_DRAG_DISTANCE) onClose();
      dragOffset.set(withTiming(0));
    });

  return (
    <Animated.View style={[{ flexShrink: 1 }, dragStyle]}>
      <View
        className="shrink rounded-t-[28px] bg-sheet"
        style={{
          height: isFilled ? height * FILL_HEIGHT_RATIO : undefined,
          paddingBottom: isFilled && !footer ? 0 : bottom + GAP,
        }}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} className="items-center pt-2.5">
            <View className="h-1 w-10 rounded-full bg-border" />
            <View className="w-full flex-row items-center pl-[52px] pr-2 pt-1.5">
              <Text
                role="heading"
                variant="title"
                numberOfLines={2}
                maxFontSizeMultiplier={1.5}
                className="flex-1 text-center"
              >
                {title}
              </Text>
              <IconButton
                icon={Cancel01Icon}
                label={t('close')}
                size={20}
                color="muted"
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        {isFilled ? (
          <View className="flex-1">{children}</View>
        ) : (
          <FieldScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={{ gap: GUTTER, paddingHorizontal: GUTTER, paddingVertical: 4 }}
          >
            {children}
          </FieldScrollView>
        )}
        {footer ? <View className="px-4 pt-3">{footer}</View> : null}
      </View>
    </Animated.View>
  );
}

export function Sheet({ visible, onClosed, ...panelProps }: SheetProps): ReactElement {
  return (
    <Overlay
      kind="sheet"
      visible={visible}
      title={panelProps.title}
      onClose={panelProps.onClose}
      onClosed={onClosed}
    >
      <SheetPanel {...panelProps} />
      <ConfirmationHost />
    </Overlay>
  );
}
