import { EventEmitter } from 'node:events';

const unused = () => ({
  online: true,
  /** MMKV's files, by their ids. */
  disk: new Map(),
  keychain: new Map(),
  /** The schemes of the other apps that are installed. */
  schemes: ['https'],
  launchedBy: null,
  openedLinks: [],
  openedInBrowser: [],
  sharedFiles: [],
  alerts: new Map(),
  mayAlert: false,
  lastAlertTapped: null,
});

/** The operating system's side of the native modules. It outlives a launch of the app. */
export const system = {
  ...unused(),
  /** Counts the app's deaths, so that what is left of a killed one cannot write. */
  kills: 0,
  events: new EventEmitter().setMaxListeners(0),
  reset: () => Object.assign(system, unused()),
};

export function subscribe(event, listener) {
  system.events.on(event, listener);
  return { remove: () => void system.events.off(event, listener) };
}
