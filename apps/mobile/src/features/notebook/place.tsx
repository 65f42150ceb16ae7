import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { afterPaint } from '@/ui';

/** The Passages tab, before a book is chosen. */
export const allBooks = 'all';

/** Undefined on the Notes tab. On Passages: `allBooks`, a book's code or a `referenceKey`. */
type Place = string | undefined;

const PlaceContext = createContext<Place>(undefined);
const SetPlaceContext = createContext<((place: Place) => void) | null>(null);

/** The place lives in the address as `?passage=`, and is remembered while a note is open beside it. */
export function PlaceProvider({ children }: { children: ReactNode }): ReactNode {
  const pathname = usePathname();
  const linked = useGlobalSearchParams().passage?.toString();
  const address = `${pathname}?${linked}`;
  const [place, setPlace] = useState<Place>();
  const [followed, setFollowed] = useState<string>();
  if (address !== followed) {
    setFollowed(address);
    if (pathname === '/notes' || (pathname.startsWith('/notes/') && linked)) setPlace(linked);
  }
  const goTo = useCallback((passage: Place) => {
    setPlace(passage);
    // A new address redraws every navigator, so the new place is painted first.
    afterPaint(() => router.setParams({ passage }));
  }, []);
  return (
    <SetPlaceContext value={goTo}>
      <PlaceContext value={place}>{children}</PlaceContext>
    </SetPlaceContext>
  );
}

export function usePlace(): Place {
  return useContext(PlaceContext);
}

export function useSetPlace(): (place: Place) => void {
  return useContext(SetPlaceContext)!;
}
