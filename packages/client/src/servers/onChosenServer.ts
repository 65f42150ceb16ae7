import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Ports, Services } from '../ports';
import { areaNameOf } from '../workspace';
import { chosenServerIn, serverChoiceArea } from './serverChoice';

/** These belong to no account, and follow the device from server to server. */
const deviceAreas = [serverChoiceArea, 'device', 'crashes', areaNameOf(null)];

/**
 * Turns the ports of the build's own server into those of the one chosen. The own server keeps the
 * plain names in storage and the keychain, and so all that was stored before there was a choice.
 */
export async function onChosenServer(
  ports: Ports,
  servicesAt: (url: string) => Services,
): Promise<Ports> {
  const { storage, secrets } = ports;
  const server = { ...ports.server, servicesAt };
  const url = await chosenServerIn(storage);
  if (url === null) return { ...ports, server };

  // The name is hashed too: it becomes a folder's, and holds a user id that the server made up.
  const apart = (name: string) => `server-${bytesToHex(sha256(utf8ToBytes(`${url} ${name}`)))}`;
  return {
    ...ports,
    server: { ...server, url },
    services: servicesAt(url),
    storage: { open: (name) => storage.open(deviceAreas.includes(name) ? name : apart(name)) },
    secrets: {
      read: (key) => secrets.read(apart(key)),
      write: (key, value) => secrets.write(apart(key), value),
    },
  };
}
