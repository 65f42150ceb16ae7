import { useEffect, useState } from 'react';

// `import()` takes a turn even for a module that is at hand, which would be drawn as a wait.
const atHand = new WeakMap<() => Promise<object>, object>();

/** Loads a module that is kept out of the first script. `load` must be the same on every render. */
export function useOnDemand<Module extends object>(
  load: () => Promise<Module>,
): { loaded: Module | 'loading' | 'failed'; retry(): void } {
  const [loaded, setLoaded] = useState<Module | 'loading' | 'failed'>(
    (atHand.get(load) as Module | undefined) ?? 'loading',
  );
  useEffect(() => {
    if (loaded !== 'loading') return;
    load().then(
      (module) => {
        atHand.set(load, module);
        setLoaded(module);
      },
      () => setLoaded('failed'),
    );
  }, [load, loaded]);
  return { loaded, retry: () => setLoaded('loading') };
}
