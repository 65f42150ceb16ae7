import { usePathname } from 'expo-router';
import { useEffect, type ReactNode, type RefObject } from 'react';
import { goTo } from '@/components/navigation';

/** The navigator forgets where it was while another tab has the notebook. `place` outlives it. */
export function KeepPlace({ place }: { place: RefObject<string | null> }): ReactNode {
  const pathname = usePathname();
  useEffect(() => void (place.current && goTo(place.current)), [place]);
  useEffect(() => void (place.current = pathname), [place, pathname]);
  return null;
}
