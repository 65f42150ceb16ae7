import type { Lifecycle } from '@notebook/client';

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    const abort = new AbortController();
    const events = {
      focus: 'foreground',
      // A Bible app can open over a page that stays visible.
      blur: 'background',
      pagehide: 'background',
      online: 'online',
      offline: 'offline',
    } as const;
    for (const [name, event] of Object.entries(events)) {
      window.addEventListener(name, () => listener(event), abort);
    }
    document.addEventListener(
      'visibilitychange',
      () => listener(document.hidden ? 'background' : 'foreground'),
      abort,
    );
    return () => abort.abort();
  },
};
