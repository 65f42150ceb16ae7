/** A page outlives an uncaught error, so none is fatal. */
export function onUncaughtError(listener: (error: unknown, fatal: boolean) => void): () => void {
  const abort = new AbortController();
  // A browser's own warnings, such as ResizeObserver's, come without an error.
  addEventListener('error', ({ error }) => error && listener(error, false), abort);
  addEventListener('unhandledrejection', ({ reason }) => listener(reason, false), abort);
  return () => abort.abort();
}

/** At the Notebook, since the screen that crashed would crash again. */
export function restartApp(): void {
  location.assign('/');
}
