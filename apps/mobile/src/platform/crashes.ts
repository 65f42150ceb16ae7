import { reloadAppAsync } from 'expo';

/** Hears of errors that nothing caught. Returns the way to stop listening. */
export function onUncaughtError(listener: (error: unknown, fatal: boolean) => void): () => void {
  const previous = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal = false) => {
    listener(error, fatal);
    // In a release the system's handler would close the app before the draft is stored.
    if (__DEV__ || !fatal) previous(error, fatal);
  });
  return () => ErrorUtils.setGlobalHandler(previous);
}

export function restartApp(): void {
  void reloadAppAsync();
}
