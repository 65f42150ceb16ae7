import { systemClock, type LifecycleEvent, type Ports } from '../ports';
import { Scheduler } from '../scheduler';
import { createLocalServices } from '../services/local/createLocalServices';
import { DeviceSettings } from '../stores/preferences';
import { openWorkspace } from '../workspace';
import { MemorySecrets, MemoryStorage } from './MemoryStorage';

const serverUrl = 'https://notes.example.org';

/** A device in memory. `emit` plays the part of the operating system. */
export function createTestPorts(overrides: Partial<Ports> = {}) {
  const listeners = new Set<(event: LifecycleEvent) => void>();
  const openedLinks: string[] = [];
  const basics = {
    storage: new MemoryStorage(),
    clock: systemClock,
    newId: () => crypto.randomUUID(),
    ...overrides,
  };
  const ports: Ports = {
    server: { url: serverUrl, ownUrl: serverUrl, servicesAt: null },
    services: createLocalServices(basics),
    scheduler: new Scheduler(basics.clock),
    secrets: new MemorySecrets(),
    lifecycle: {
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    links: {
      open: async (url) => openedLinks.push(url) > 0,
      openInBrowser: async (url) => void openedLinks.push(url),
      isInstalled: async () => false,
      onAndroid: false,
    },
    // There is nothing to draw with, so only what is a JPEG already can be read.
    encodePicture: async (source) => source as Uint8Array,
    reminders: null,
    deviceLanguage: () => 'en',
    ...basics,
  };
  const emit = (event: LifecycleEvent) => listeners.forEach((listener) => listener(event));
  return Object.assign(ports, { emit, openedLinks });
}

/** A workspace without an account, for testing stores. */
export async function openTestWorkspace(ports: Ports = createTestPorts()) {
  const device = await DeviceSettings.open(ports);
  return openWorkspace(ports, device, { userId: null, token: () => null });
}
