import { useContext, useEffect, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { fillClassNames, GAP } from '@/constants/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { TextLink } from '../TextLink';
import { useThemeColors } from '../theme/ThemeContext';
import { toneIcons } from '../toneIcons';
import { useLayerStore } from './layerStore';
import { hideToast, useToastStore, type ActiveToast, type ToastOptions } from './toastStore';
import { LayerContext } from './useLayer';

/** Clears the tab bar together with a footer or a floating add button. */
const BOTTOM_OFFSET = 144;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

function ToastCard({ message, tone = 'success', action }: ToastOptions): ReactElement {
  const colors = useThemeColors();

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View className="w-full px-4">
      <Pressable
        role="alert"
        // A screen reader must reach the action inside.
        accessible={false}
        tabIndex={-1}
        onPress={hideToast}
        className={`min-h-14 flex-row items-center gap-3 rounded-2xl py-1.5 pl-2.5 pr-4 ${fillClassNames[tone]}`}
        style={{ boxShadow: `0 6px 20px -8px ${colors.scrim}` }}
      >
        <View className="h-9 w-9 items-center justify-center rounded-xl bg-sheet">
          <Icon icon={toneIcons[tone]} color={tone} />
        </View>
        <Text variant="smallLabel" className="flex-1 py-1">
          {message}
        </Text>
        {action && (
          <TextLink label={action.label} variant="label" color={tone} onPress={runAction} />
        )}
      </Pressable>
    </View>
  );
}

type ToastPresenterProps = { toast: ActiveToast; isInOverlay: boolean };

function ToastPresenter({ toast, isInOverlay }: ToastPresenterProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // The library avoids the keyboard only on iOS, and only one that opens after it has mounted.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  // An overlay's controls are at the bottom of the screen.
  const position = isInOverlay || isKeyboardVisible ? 'top' : 'bottom';

  useEffect(() => {
    const visibilityTime = Math.max(toast.expiresAt - Date.now(), 0);
    Toast.show({ position, visibilityTime, onHide: hideToast });
  }, [toast, position]);

  return (
    <Toast
      type="card"
      position={position}
      topOffset={top + GAP}
      bottomOffset={bottom + BOTTOM_OFFSET}
      avoidKeyboard={false}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      config={{ card: () => <ToastCard {...toast} /> }}
    />
  );
}

/** Mounted at the root and in each overlay. The host in the topmost open layer shows the toast. */
export function ToastHost(): ReactElement | null {
  const { id } = useContext(LayerContext);
  const toast = useToastStore((state) => state.toast);
  const isActiveHost = useLayerStore(
    ({ layers }) => (layers.filter((layer) => layer.phase === 'open').at(-1)?.id ?? null) === id,
  );
  if (!toast || !isActiveHost) return null;
  return <ToastPresenter toast={toast} isInOverlay={id !== null} />;
}
