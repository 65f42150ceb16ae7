import { createClient } from '@notebook/client';
import { cleanupAsync, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import requireContext from 'expo-router/build/testing-library/require-context-ponyfill';
import { resolve } from 'node:path';
import { Dimensions } from 'react-native';
import { system } from './system';

// Only watched, so that a killed app's timers and socket can be stopped.
jest.mock('@notebook/client', () => {
  const client = jest.requireActual('@notebook/client');
  return { ...client, createClient: jest.fn(client.createClient) };
});

export const routeFiles = requireContext(resolve(__dirname, '../../../../app'));

const linkTo = (path) => process.env.EXPO_PUBLIC_SERVER_URL + path;

/** From the home screen, or by a link. */
export function launch(path?) {
  system.launchedBy = path ? linkTo(path) : null;
  render(<ExpoRoot context={routeFiles} />);
}

export function followLink(path) {
  system.events.emit('url', { url: linkTo(path) });
}

/** After the task that is running, nothing more reaches the disk or the server. */
export async function kill() {
  await new Promise(setImmediate);
  const { online } = system;
  system.kills++;
  system.online = false;
  await cleanupAsync();
  for (const { value } of jest.mocked(createClient).mock.results.splice(0)) {
    await (await value).session.close();
  }
  system.online = online;
}

export function setOnline(online) {
  system.online = online;
  const type = online ? 'WIFI' : 'NONE';
  system.events.emit('network', { type, isConnected: online, isInternetReachable: online });
}

export function setInFront(inFront) {
  system.events.emit('change', inFront ? 'active' : 'background');
}

export const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const tablet = { width: 1194, height: 834, scale: 2, fontScale: 1 };

export function setDisplay(display) {
  Dimensions.set({ window: display, screen: display });
}

export function textOnDevice() {
  return JSON.stringify([...system.disk.values(), system.keychain].map((file) => [...file]));
}
