import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/theme';

import type { Layer } from './layerStore';
import { EXIT_DURATION_MS } from './useLayer';

type OverlayFrameProps = {
  kind: Layer['kind'];
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
};

const ENTER_DURATION_MS = 220;
const slideDistances = { sheet: 240, dialog: 16 };

/** The backdrop and the animated position of an overlay, clear of the system bars and the keyboard. */
export function OverlayFrame({ kind, isOpen, onClose, children }: OverlayFrameProps): ReactElement {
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
