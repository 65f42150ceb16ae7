import { Redirect, usePathname } from 'expo-router';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { withListBehind } from '@/components/navigation';

const LastPlaceContext = createContext('/notes');

/** The navigator starts again from `/` after another tab has had the notebook. This outlives it. */
export function LastPlaceProvider({ children }: PropsWithChildren): ReactNode {
  const pathname = usePathname();
  const [place, setPlace] = useState('/notes');
  useEffect(() => {
    if (/^\/(notes|reading|themes|lists|groups)\b/.test(pathname)) setPlace(pathname);
  }, [pathname]);
  return <LastPlaceContext value={place}>{children}</LastPlaceContext>;
}

export function ToLastPlace(): ReactNode {
  const [place] = useState(useContext(LastPlaceContext));
  return <Redirect href={place} {...withListBehind(place)} />;
}
