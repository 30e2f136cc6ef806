import { useContext, useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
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
const FOOTER_HEIGHT = 84;

function ToastCard({ message, tone = 'success', action }: ToastOptions): ReactElement {
  const colors = useThemeColors();

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View className="w-full px-4">
      <View
        role="alert"
        aria-live="polite"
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
      </View>
    </View>
  );
}

function ToastPresenter({
  toast,
  position,
}: {
  toast: ActiveToast;
  position: 'top' | 'bottom';
}): ReactElement {
  const { top, bottom } = useSafeAreaInsets();

  useEffect(() => {
    Toast.show({ visibilityTime: Math.max(toast.expiresAt - Date.now(), 0), onHide: hideToast });
  }, [toast]);

  return (
    <Toast
      type="card"
      position={position}
      topOffset={top + GAP}
      bottomOffset={bottom + BOTTOM_OFFSET}
      keyboardOffset={FOOTER_HEIGHT}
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
  // A sheet's controls are at the bottom of the screen.
  return <ToastPresenter toast={toast} position={id === null ? 'bottom' : 'top'} />;
}
