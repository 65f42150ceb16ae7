import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';

/** The Passages tab, before a book is chosen. */
export const allBooks = 'all';

interface Place {
  /** Undefined on the Notes tab. On Passages: `allBooks`, a book's code or a `referenceKey`. */
  passage: string | undefined;
  setPassage(passage: string | undefined): void;
}

const PlaceContext = createContext<Place | null>(null);

/** The place lives in the address as `?passage=`, and is remembered while a note is open beside it. */
export function PlaceProvider({ children }: { children: ReactNode }): ReactNode {
  const pathname = usePathname();
  const linked = useGlobalSearchParams().passage?.toString();
  const [passage, setPassage] = useState<string>();
  const address = `${pathname}?${linked}`;
  const [followed, setFollowed] = useState<string>();
  if (address !== followed) {
    setFollowed(address);
    if (pathname === '/notes' || (pathname.startsWith('/notes/') && linked)) setPassage(linked);
  }
  const place = useMemo<Place>(
    () => ({
      passage,
      setPassage(next) {
        setPassage(next);
        router.setParams({ passage: next });
      },
    }),
    [passage],
  );
  return <PlaceContext value={place}>{children}</PlaceContext>;
}

export function usePlace(): Place {
  return useContext(PlaceContext)!;
}
