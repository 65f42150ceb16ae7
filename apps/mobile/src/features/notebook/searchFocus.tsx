import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import type { TextInput } from 'react-native';
import { afterPaint } from '@/ui';

const SearchFocusContext = createContext<
  [isWanted: boolean, setWanted: (wanted: boolean) => void] | null
>(null);

/** The search field may not be on screen when its shortcut is pressed, so the wish waits for it. */
export function SearchFocusProvider({ children }: { children: ReactNode }): ReactNode {
  return <SearchFocusContext value={useState(false)}>{children}</SearchFocusContext>;
}

export function useRequestSearchFocus(): () => void {
  const [, setWanted] = useContext(SearchFocusContext)!;
  return () => setWanted(true);
}

export function useSearchFieldRef(): RefObject<TextInput | null> {
  const [isWanted, setWanted] = useContext(SearchFocusContext)!;
  const field = useRef<TextInput>(null);
  useEffect(() => {
    if (!isWanted) return;
    // By then a list that was hidden behind a note has been shown again.
    return afterPaint(() => {
      field.current?.focus();
      setWanted(false);
    });
  }, [isWanted, setWanted]);
  return field;
}
