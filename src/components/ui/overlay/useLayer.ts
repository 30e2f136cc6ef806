import { createContext, useContext, useEffect, useEffectEvent, useId, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { releaseLayer, presentLayer, setLayerPhase, useLayerStore, type Layer } from './layerStore';
import { useIsScreenFocused } from './useIsScreenFocused';

export const EXIT_DURATION_MS = 140;

/** The nearest enclosing overlay. `id` is `null` outside any overlay. */
export const LayerContext = createContext<{ id: string | null; isOpen: boolean }>({
  id: null,
  isOpen: true,
});

type LayerState = {
  id: string;
  isOpen: boolean;
  /** Stays true during the exit animation. */
  isPresented: boolean;
  /** Another overlay is above this one. */
  isCovered: boolean;
};

/** Moves one overlay through the layer stack. An exit always completes before a new presentation. */
export function useLayer(kind: Layer['kind'], visible: boolean, onClosed?: () => void): LayerState {
  const id = useId();
  const parent = useContext(LayerContext);
  // A link or a notification can open another screen, which a native modal would cover.
  const isSuspended = !useIsScreenFocused() && visible;
  const isRequested = visible && parent.isOpen && !isSuspended;
  const isCloseUnreported = useRef(false);
  const phase = useLayerStore(({ layers }) => layers.find((layer) => layer.id === id)?.phase);
  // An overlay that is closed and off the stack does not subscribe to the others' changes.
  const topId = useLayerStore(({ layers }) =>
    isRequested || phase ? layers.at(-1)?.id : undefined,
  );
  const exitDurationMs = useReducedMotion() ? 0 : EXIT_DURATION_MS;
  const finishExit = useEffectEvent(() => {
    isCloseUnreported.current = isSuspended;
    releaseLayer(id, isSuspended ? undefined : onClosed);
  });
  const reportClose = useEffectEvent(() => onClosed?.());

  useEffect(() => {
    if (isRequested && !phase) presentLayer(id, kind, parent.id);
    if (!isRequested && phase === 'open') setLayerPhase(id, 'closing');
  }, [id, kind, isRequested, parent.id, phase, topId]);

  useEffect(() => {
    if (phase !== 'closing' || topId !== id) return undefined;
    const timer = setTimeout(() => setLayerPhase(id, 'dismissed'), exitDurationMs);
    return () => clearTimeout(timer);
  }, [id, phase, topId, exitDurationMs]);

  useEffect(() => {
    if (phase === 'dismissed') finishExit();
  }, [phase]);

  useEffect(() => {
    if (isSuspended || !isCloseUnreported.current) return;
    isCloseUnreported.current = false;
    if (!visible) reportClose();
  }, [isSuspended, visible]);

  useEffect(() => () => releaseLayer(id), [id]);

  return {
    id,
    isOpen: isRequested && (!phase || phase === 'open'),
    isPresented: phase === 'open' || phase === 'closing',
    isCovered: topId !== id,
  };
}
