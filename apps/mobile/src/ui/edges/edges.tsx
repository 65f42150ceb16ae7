import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

/** `lowest` lies under any other banner at the bottom. */
export type Edge = 'top' | 'bottom' | 'lowest';

const TakenContext = createContext<Edge[]>([]);
const SetTakenContext = createContext<Dispatch<SetStateAction<Edge[]>>>(() => {});

export function EdgesProvider({ children }: PropsWithChildren): ReactNode {
  const [taken, setTaken] = useState<Edge[]>([]);
  return (
    <SetTakenContext value={setTaken}>
      <TakenContext value={taken}>{children}</TakenContext>
    </SetTakenContext>
  );
}

/** The safe area for the page. Where a banner lies along an edge, the banner keeps clear of it. */
export function usePageInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const taken = useContext(TakenContext);
  return {
    ...insets,
    top: taken.includes('top') ? 0 : insets.top,
    bottom: taken.some((edge) => edge !== 'top') ? 0 : insets.bottom,
  };
}

/** For what lies along an edge of the screen, outside the page: its padding. */
export function useEdgePadding(edge: Edge): { paddingTop: number } | { paddingBottom: number } {
  const { top, bottom } = useSafeAreaInsets();
  const liesOnAnother = useContext(TakenContext).includes('lowest') && edge === 'bottom';
  const setTaken = useContext(SetTakenContext);
  useLayoutEffect(() => {
    setTaken((taken) => [...taken, edge]);
    return () => setTaken((taken) => taken.filter((_, at) => at !== taken.indexOf(edge)));
  }, [edge, setTaken]);
  return edge === 'top' ? { paddingTop: top } : { paddingBottom: liesOnAnother ? 0 : bottom };
}
