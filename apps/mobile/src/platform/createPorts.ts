import { createHttpServices, createLocalServices, type Ports } from '@notebook/client';
import { clock } from './clock';
import { deviceLanguage } from './deviceLocale';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { newId } from './newId';
import { reminders } from './reminders';
import { scheduler } from './scheduler';
import { createSecrets } from './secrets';
import { serverUrl } from './serverUrl';
import { createStorage } from './storage';

export function createPorts(): Ports {
  const basics = { storage: createStorage(), clock, newId };
  const services =
    process.env.EXPO_PUBLIC_SERVICES === 'local'
      ? // With no server there is no mail, so the links for reset and verification go to the console.
        createLocalServices(basics, (_email, path) => console.info(path))
      : createHttpServices({
          serverUrl,
          fetch: (url, init) => fetch(url, init),
          WebSocket,
          clock,
        });
  return {
    ...basics,
    services,
    scheduler,
    secrets: createSecrets(basics.storage),
    lifecycle,
    links,
    reminders,
    deviceLanguage,
  };
}
