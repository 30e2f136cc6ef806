import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FieldScrollContext } from '../layout/FieldScrollView';
import { ThemeScope } from '../theme/ThemeScope';
import type { Layer } from './layerStore';
import { OverlayFrame } from './OverlayFrame';
import { ToastHost } from './ToastHost';
import { LayerContext, useLayer } from './useLayer';

export type OverlayProps = {
  visible: boolean;
  title: string;
  /** Requests closing: the backdrop, Android's back button or the screen reader's escape gesture. */
  onClose: () => void;
  /** Called once the native modal is gone, when a system picker or share sheet can be presented. */
  onClosed?: () => void;
  children: ReactNode;
};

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
