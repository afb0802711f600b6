import { useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

const useLayerStore = create<{ layerIds: string[] }>(() => ({ layerIds: [] }));

/** Registers a layer while `isActive`, and returns whether it is the one registered last. */
export function useIsTopLayer(isActive = true): boolean {
  const layerId = useId();

  useLayoutEffect(() => {
    if (!isActive) return;
    useLayerStore.setState(({ layerIds }) => ({ layerIds: [...layerIds, layerId] }));
    return () =>
      useLayerStore.setState(({ layerIds }) => ({ layerIds: layerIds.filter((id) => id !== layerId) }));
  }, [isActive, layerId]);

  return useLayerStore(({ layerIds }) => layerIds.at(-1) === layerId);
}
