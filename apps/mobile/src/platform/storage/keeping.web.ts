import { useSyncExternalStore } from 'react';
import type { Keeping } from './keeping';

// Only Apple's browsers have this.
const { standalone } = navigator as { standalone?: boolean };
const listeners = new Set<() => void>();

let keeping: Keeping = {
  // Until the browser has answered, so that no warning flashes by.
  mayBeErased: false,
  homeScreen: standalone === undefined ? null : standalone ? 'running-there' : 'can-add',
  install: null,
};

export function useKeeping(): Keeping {
  return useSyncExternalStore(subscribe, () => keeping);
}

export function askToKeep(): void {
  void hear(navigator.storage?.persist());
}

/** Plain HTTP has no `navigator.storage`, and so no promise. */
async function hear(answer: Promise<boolean> | undefined) {
  update({ mayBeErased: !(await answer?.catch(() => false)) });
}

function update(change: Partial<Keeping>) {
  keeping = { ...keeping, ...change };
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

void hear(navigator.storage?.persisted());
// The offer comes once, soon after the page loads, and can be taken once.
addEventListener('beforeinstallprompt', (offer) =>
  update({
    install() {
      update({ install: null });
      void (offer as Event & { prompt(): Promise<unknown> }).prompt();
    },
  }),
);
addEventListener('appinstalled', askToKeep);
