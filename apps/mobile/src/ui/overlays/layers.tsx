import { createContext, useContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ModalQueue } from './modalQueue';
import { noneMounted, useMountOrder } from './useMountOrder';

/** The ids of the open overlays, lowest first. */
const LayersContext = createContext(noneMounted);

export function LayersProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <LayersContext value={useState<string[]>([])}>
      <ModalQueue>{children}</ModalQueue>
    </LayersContext>
  );
}

export function useHasOverlay(): boolean {
  return useContext(LayersContext)[0].length > 0;
}

/** Counts the caller as an overlay, and says whether a later one covers it. */
export function useLayerIsCovered(): boolean {
  const [layers, id] = useMountOrder(useContext(LayersContext));
  return layers.includes(id) && layers.at(-1) !== id;
}
