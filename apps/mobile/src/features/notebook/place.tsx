import { parseReferenceKey } from '@notebook/model';
import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { afterPaint, useInnerSteps, useWide } from '@/ui';

/** The Passages tab, before a book is chosen. */
export const allBooks = 'all';

/** The Series tab. */
export const allSeries = 'series';

/** Undefined on the Notes tab, or `allSeries`. On Passages: `allBooks`, a book's code or a `referenceKey`. */
type Place = string | undefined;

const PlaceContext = createContext<Place>(undefined);
const SetPlaceContext = createContext<((place: Place) => void) | null>(null);

/** The place lives in the address as `?passage=`, and is remembered while a note is open beside it. */
export function PlaceProvider({ children }: { children: ReactNode }): ReactNode {
  const pathname = usePathname();
  const linked = useGlobalSearchParams().passage?.toString();
  const wide = useWide();
  const [place, setPlace] = useState<Place>();
  const [followed, setFollowed] = useState<{ pathname: string; linked: Place }>();
  // The address behind a note is as old as its opening, but on a tablet the list has been in use.
  const [isStale, setStale] = useState(false);
  const isInFront = pathname === '/notes';
  if (pathname !== followed?.pathname || linked !== followed.linked) {
    setFollowed({ pathname, linked });
    if (wide && isInFront && followed?.pathname.startsWith('/notes/')) setStale(true);
    else if (isInFront ? !isStale : pathname.startsWith('/notes/') && linked) setPlace(linked);
  }
  useEffect(() => {
    if (!isStale) return;
    return afterPaint(() => {
      if (isInFront) router.setParams({ passage: place });
      setStale(false);
    });
  }, [isStale, isInFront, place]);

  const show = useCallback((passage: Place) => {
    setPlace(passage);
    // A new address redraws every navigator, so the new place is painted first.
    afterPaint(() => router.setParams({ passage }));
  }, []);
  const beginStep = useInnerSteps({
    path: isInFront ? pathname : null,
    stepOut: place === undefined ? null : () => show(placesAround(place)[0]),
    follow: (params) => show(params.get('passage') ?? undefined),
  });
  const current = useRef({ place, isInFront });
  useEffect(() => void (current.current = { place, isInFront }));
  const goTo = useCallback(
    (next: Place) => {
      const { place, isInFront } = current.current;
      // Back does not walk through every chapter that was tapped.
      if (isInFront && placesAround(next).length !== placesAround(place).length) beginStep();
      show(next);
    },
    [beginStep, show],
  );
  return (
    <SetPlaceContext value={goTo}>
      <PlaceContext value={place}>{children}</PlaceContext>
    </SetPlaceContext>
  );
}

/** From the nearest out: a chapter's book, all books, the Notes tab. */
function placesAround(place: Place): Place[] {
  if (place === undefined) return [];
  if (place === allBooks || place === allSeries) return [undefined];
  const outer = parseReferenceKey(place)?.bookCode ?? allBooks;
  return [outer, ...placesAround(outer)];
}

export function usePlace(): Place {
  return useContext(PlaceContext);
}

export function useSetPlace(): (place: Place) => void {
  return useContext(SetPlaceContext)!;
}
