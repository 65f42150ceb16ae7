import { createHttpServices, type Ports, type Services } from '@notebook/client';
import { clock } from './time/clock';
import { deviceLanguage } from './language/deviceLocale';
import { lifecycle } from './lifecycle';
import { links } from './otherApps/links';
import { newId } from './newId';
import { encodePicture } from './pictures/encodePicture';
import { reminders } from './time/reminders';
import { scheduler } from './time/scheduler';
import { createSecrets } from './storage/secrets';
import { onChosenServer } from './server/onChosenServer';
import { ownServerUrl } from './server/ownServerUrl';
import { createStorage } from './storage/storage';

export async function createPorts(): Promise<Ports> {
  const basics = { storage: createStorage(), clock, newId };
  const ownUrl = ownServerUrl();
  const device = {
    ...basics,
    server: { url: ownUrl, ownUrl, servicesAt: null },
    scheduler,
    secrets: createSecrets(basics.storage),
    lifecycle,
    links,
    encodePicture,
    reminders,
    deviceLanguage,
  };
  if (process.env.EXPO_PUBLIC_SERVICES === 'local') {
    const { createLocalServices } = await import('@notebook/client/local');
    // With no server there is no mail, so the links for reset and verification go to the console.
    const services = createLocalServices(basics, (_email, path) => console.info(path));
    return { ...device, services };
  }
  return onChosenServer({ ...device, services: servicesAt(ownUrl) }, servicesAt);
}

function servicesAt(serverUrl: string | null): Services {
  return createHttpServices({
    serverUrl: serverUrl ?? '',
    fetch: (url, init) => (serverUrl ? fetch(url, init) : Promise.reject(new Error('No server'))),
    WebSocket,
    clock,
  });
}
