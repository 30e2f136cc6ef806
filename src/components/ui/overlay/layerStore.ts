import { Platform } from 'react-native';
import { create } from 'zustand';

/**
 * The stack of presented `Modal`s. iOS presents a modal only from the topmost one, and never while
 * another is being dismissed, so every presentation and dismissal is serialized here.
 */
export type Layer = {
  id: string;
  kind: 'sheet' | 'dialog';
  phase: 'open' | 'closing' | 'dismissed';
};

/** Time for UIKit to finish a non-animated dismissal. `Modal` reports none after it unmounts. */
const DISMISSAL_DURATION_MS = Platform.OS === 'ios' ? 80 : 0;

export const useLayerStore = create<{ layers: Layer[] }>(() => ({ layers: [] }));

function updateLayers(update: (layers: Layer[]) => Layer[]): void {
  useLayerStore.setState(({ layers }) => ({ layers: update(layers) }));
}

/** Pushes a layer if `parentId` is the top of the stack. `null` stands for the screen itself. */
export function presentLayer(id: string, kind: Layer['kind'], parentId: string | null): void {
  const topId = useLayerStore.getState().layers.at(-1)?.id ?? null;
  if (topId === parentId) updateLayers((layers) => [...layers, { id, kind, phase: 'open' }]);
}

export function setLayerPhase(id: string, phase: Layer['phase']): void {
  updateLayers((layers) => layers.map((layer) => (layer.id === id ? { ...layer, phase } : layer)));
}

/** Frees the position of a layer whose `Modal` has unmounted, then calls `onDismissed`. */
export function releaseLayer(id: string, onDismissed?: () => void): void {
  const hasLayer = (): boolean => useLayerStore.getState().layers.some((layer) => layer.id === id);
  if (!hasLayer()) return;
  setLayerPhase(id, 'dismissed');

  function removeLayer(): void {
    if (!hasLayer()) return;
    updateLayers((layers) => layers.filter((layer) => layer.id !== id));
    onDismissed?.();
  }
  if (DISMISSAL_DURATION_MS > 0) setTimeout(removeLayer, DISMISSAL_DURATION_MS);
  else removeLayer();
}

export function resetLayers(): void {
  updateLayers(() => []);
}
