import { Redirect, usePathname } from 'expo-router';
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { withListBehind } from '@/components/navigation';

const LastPlaceContext = createContext({ current: '/notes' });

/** The navigator starts again from `/` after another tab has had the notebook. This outlives it. */
export function LastPlaceProvider({ children }: PropsWithChildren): ReactNode {
  const pathname = usePathname();
  const place = useRef('/notes');
  useEffect(() => {
    if (/^\/(notes|reading|themes|lists|groups)\b/.test(pathname)) place.current = pathname;
  }, [pathname]);
  return <LastPlaceContext value={place}>{children}</LastPlaceContext>;
}

export function ToLastPlace(): ReactNode {
  const [place] = useState(useContext(LastPlaceContext).current);
  return <Redirect href={place} {...withListBehind(place)} />;
}
