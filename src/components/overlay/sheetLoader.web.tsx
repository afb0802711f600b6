/** Keeps @gorhom/bottom-sheet, 34 KB gzipped, out of the scripts that precede the first screen. */
import { useEffect, type ComponentType } from 'react';
import { create } from 'zustand';

import { useConnectivityStore } from '../../stores/connectivityStore';
import type { SheetProps } from './PresentedSheet';
import type { SheetLoader } from './sheetLoaderTypes';

const useSheetModule = create<{ PresentedSheet?: ComponentType<SheetProps> }>(() => ({}));

function loadSheetModule(): void {
  import('./PresentedSheet').then(
    ({ PresentedSheet }) => useSheetModule.setState({ PresentedSheet }),
    // DeferredSheet repeats a failed download when it mounts and on reconnection.
    () => undefined,
  );
}

function DeferredSheet(props: SheetProps) {
  const { PresentedSheet } = useSheetModule();
  const isOnline = useConnectivityStore((state) => state.isOnline);
  useEffect(loadSheetModule, [isOnline]);
  return PresentedSheet ? <PresentedSheet {...props} /> : null;
}

export const sheetLoader: SheetLoader = { load: loadSheetModule, Component: DeferredSheet };
