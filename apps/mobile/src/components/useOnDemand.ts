import { useEffect, useState } from 'react';

/** Loads a module that is kept out of the first script. `load` must be the same on every render. */
export function useOnDemand<Module extends object>(
  load: () => Promise<Module>,
): { loaded: Module | 'loading' | 'failed'; retry(): void } {
  const [loaded, setLoaded] = useState<Module | 'loading' | 'failed'>('loading');
  useEffect(() => {
    if (loaded === 'loading') load().then(setLoaded, () => setLoaded('failed'));
  }, [load, loaded]);
  return { loaded, retry: () => setLoaded('loading') };
}
