/** How long the platform will keep what the app stores. */
export interface Keeping {
  /** A browser has not promised to keep it. */
  mayBeErased: boolean;
  /** Apple's browsers give an app on the Home Screen its own storage, which starts empty. */
  homeScreen: 'can-add' | 'running-there' | null;
  /** Where the browser offers to install the app, with the storage that it has now. */
  install: (() => void) | null;
}

const untilUninstalled: Keeping = { mayBeErased: false, homeScreen: null, install: null };

export function useKeeping(): Keeping {
  return untilUninstalled;
}

/** Firefox puts the question to the user, so ask only once there is something to keep. */
export function askToKeep(): void {}
