import { createContext, useContext, useEffect, useEffectEvent, useId } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { dismissLayer, presentLayer, setLayerPhase, useLayerStore, type Layer } from './layerStore';

export const EXIT_MS = 140;

export type LayerContextValue = { id: string | null; isOpen: boolean };

/** The nearest enclosing overlay. `id` is `null` outside any overlay. */
export const LayerContext = createContext<LayerContextValue>({ id: null, isOpen: true });

/** Moves one overlay through the layer stack. `isPresented` stays true during the exit animation. */
export function useLayer(
  kind: Layer['kind'],
  visible: boolean,
  onClosed?: () => void,
): { id: string; isOpen: boolean; isPresented: boolean } {
  const id = useId();
  const parent = useContext(LayerContext);
  const isOpen = visible && parent.isOpen;
  const phase = useLayerStore(({ layers }) => layers.find((layer) => layer.id === id)?.phase);
  // An overlay that is closed and off the stack does not subscribe to the others' changes.
  const topId = useLayerStore(({ layers }) => (isOpen || phase ? layers.at(-1)?.id : undefined));
  const exitMs = useReducedMotion() ? 0 : EXIT_MS;
  const finishExit = useEffectEvent(() => dismissLayer(id, onClosed));

  useEffect(() => {
    if (isOpen && !phase) presentLayer(id, kind, parent.id);
    if (isOpen && phase === 'closing') setLayerPhase(id, 'open');
    if (!isOpen && phase === 'open') setLayerPhase(id, 'closing');
  }, [id, kind, isOpen, parent.id, phase, topId]);

  useEffect(() => {
    if (phase !== 'closing' || topId !== id) return undefined;
    const timer = setTimeout(() => finishExit(), exitMs);
    return () => clearTimeout(timer);
  }, [id, phase, topId, exitMs]);

  useEffect(() => () => dismissLayer(id), [id]);

  return { id, isOpen, isPresented: phase === 'open' || phase === 'closing' };
}
