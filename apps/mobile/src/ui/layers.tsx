import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { ModalQueue } from './modalQueue';

/** The ids of the open overlays, lowest first. */
const LayersContext = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([[], () => {}]);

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
  const id = useId();
  const [layers, setLayers] = useContext(LayersContext);
  useEffect(() => {
    setLayers((below) => [...below, id]);
    return () => setLayers((all) => all.filter((layer) => layer !== id));
  }, [id, setLayers]);
  return layers.includes(id) && layers.at(-1) !== id;
}
