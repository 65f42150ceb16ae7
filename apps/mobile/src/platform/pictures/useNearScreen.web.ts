import { useEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';

export function useNearScreen(view: RefObject<View | null>): boolean {
  const [isNear, setNear] = useState(false);
  useEffect(() => {
    const options = { scrollMargin: '100%' } as IntersectionObserverInit;
    const observer = new IntersectionObserver(
      (seen) => setNear(seen.at(-1)!.isIntersecting),
      options,
    );
    observer.observe(view.current as unknown as Element);
    return () => observer.disconnect();
  }, [view]);
  return isNear;
}
