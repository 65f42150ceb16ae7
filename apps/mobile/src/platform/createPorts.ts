import { createHttpServices, createLocalServices, type Ports } from '@notebook/client';
import { clock } from './time/clock';
import { deviceLanguage } from './language/deviceLocale';
import { lifecycle } from './lifecycle';
import { links } from './otherApps/links';
import { newId } from './newId';
import { encodePicture } from './pictures/encodePicture';
import { reminders } from './time/reminders';
import { scheduler } from './time/scheduler';
import { createSecrets } from './storage/secrets';
import { serverUrl } from './serverUrl';
import { createStorage } from './storage/storage';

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
    encodePicture,
    reminders,
    deviceLanguage,
  };
}
