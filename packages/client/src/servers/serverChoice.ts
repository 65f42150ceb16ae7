import { isSameServer } from '@notebook/model';
import type { Client } from '../createClient';
import type { Ports, Storage } from '../ports';

export const serverChoiceArea = 'server';
const urlKey = 'url';

/** Null for the build's own server, whatever address a later build gives it. */
export async function chosenServerIn(storage: Storage): Promise<string | null> {
  const [url] = await (await storage.open(serverChoiceArea)).read([urlKey]);
  return url ?? null;
}

/** Throws as `AuthService` does, unless one of our servers is there. The build's own always is. */
export async function checkServer({ server }: Ports, url: string): Promise<void> {
  if (!isSameServer(url, server.ownUrl)) await server.servicesAt?.(url).auth.admissionTerms();
}

/** Closes the client. The next one opens on that server. */
export function chooseServer({ ports, session }: Client, url: string): Promise<void> {
  return session.leaveServer(async () => {
    const area = await ports.storage.open(serverChoiceArea);
    await area.write([[urlKey, isSameServer(url, ports.server.ownUrl) ? null : url]]);
  });
}
