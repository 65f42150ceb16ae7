/** Whether the app opens with no network. A browser allows that only on HTTPS or localhost. */
export const opensOffline: boolean = true;

/** Calls back when a newer version is ready, with the way to switch to it. The stores update phones. */
export function keepOfflineCopy(_onUpdate: (apply: () => void) => void): void {}
