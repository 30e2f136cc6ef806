import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/theme';

import { FieldScrollContext } from '../layout/FieldScrollView';
import { ThemeScope } from '../theme/ThemeScope';
import type { Layer } from './layerStore';
import { ToastHost } from './ToastHost';
import { EXIT_DURATION_MS, LayerContext, useLayer } from './useLayer';

export type OverlayProps = {
  visible: boolean;
  title: string;
  /** Requests closing: the backdrop, Android's back button or the screen reader's escape gesture. */
  onClose: () => void;
  /** Called once the native modal is gone, when a system picker or share sheet can be presented. */
  onClosed?: () => void;
  children: ReactNode;
};

type FrameProps = Pick<OverlayProps, 'onClose' | 'children'> & {
  kind: Layer['kind'];
  isOpen: boolean;
};

const ENTER_DURATION_MS = 220;
const slideDistances = { sheet: 240, dialog: 16 };

function OverlayFrame({ kind, isOpen, onClose, children }: FrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const isSheet = kind === 'sheet';
  const slideDistance = slideDistances[kind];
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * slideDistance }],
  }));

  useEffect(() => {
    // Unmounting a focused input does not reliably hide the keyboard on Android.
    if (!isOpen) Keyboard.dismiss();
    progress.set(
      withTiming(isOpen ? 1 : 0, { duration: isOpen ? ENTER_DURATION_MS : EXIT_DURATION_MS }),
    );
  }, [isOpen, progress]);

  return (
    <Animated.View
      aria-hidden={!isOpen}
      style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? 'auto' : 'none' }, fadeStyle]}
    >
      {/* The escape gesture climbs the native tree, from which a plain View is flattened. */}
      <View collapsable={false} onAccessibilityEscape={onClose} className="flex-1 bg-scrim">
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={{ flex: 1 }}
        >
          <View
            className={`flex-1 ${isSheet ? 'justify-end' : 'justify-center'}`}
            style={{
              paddingTop: insets.top + GUTTER,
              // A sheet extends behind the home bar and pads its own content.
              paddingBottom: isSheet ? 0 : insets.bottom + GUTTER,
            }}
          >
            <Pressable
              testID="overlay-backdrop"
              accessible={false}
              tabIndex={-1}
              onPress={() => onClose()}
              className="absolute inset-0"
            />
            <Animated.View style={[{ flexShrink: 1 }, slideStyle]}>{children}</Animated.View>
          </View>
        </KeyboardAvoidingView>
      </View>
    </Animated.View>
  );
}

/**
 * The base of `Sheet` and `Dialog`. An overlay rendered inside another one opens above it. Any other
 * overlay waits until the open one has closed.
 */
export function Overlay({
  kind,
  visible,
  title,
  onClose,
  onClosed,
  children,
}: OverlayProps & { kind: Layer['kind'] }): ReactElement | null {
  const { id, isOpen, isPresented, isCovered } = useLayer(kind, visible, onClosed);
  const layer = useMemo(() => ({ id, isOpen }), [id, isOpen]);

  // The caller's data is often cleared on close, so the exit animation shows the last open content.
  const [content, setContent] = useState(children);
  if (isOpen && content !== children) setContent(children);

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  if (!isPresented) return null;
  return (
    <Modal
      visible
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // Keeps a hardware keyboard's focus in the topmost overlay; the types lack the prop.
      {...{ inert: isCovered }}
      onRequestClose={() => {
        // The exit animation ignores touches, but not Android's back button.
        if (isOpen) onClose();
      }}
    >
      {/* On Android a Modal is a separate native root, which needs its own gesture root. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <LayerContext value={layer}>
          {/* The tab bar and the scroll view of the screen below do not apply here. */}
          <BottomTabBarHeightContext value={undefined}>
            <FieldScrollContext value={null}>
              <ThemeScope>
                <OverlayFrame kind={kind} isOpen={isOpen} onClose={onClose}>
                  {content}
                </OverlayFrame>
                <ToastHost />
              </ThemeScope>
            </FieldScrollContext>
          </BottomTabBarHeightContext>
        </LayerContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
