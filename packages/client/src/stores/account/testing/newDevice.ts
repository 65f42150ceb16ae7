import { onTestFinished } from 'vitest';
import { createClient } from '../../../createClient';
import { systemClock, UnreachableError } from '../../../ports';
import { createTestPorts, MemorySecrets, MemoryStorage } from '../../../testing';
import { FaultyStorage } from '../../../testing/FaultyStorage';

export const reader = { email: 'reader@example.org', password: 'long enough' };
export const other = { email: 'other@example.org', password: 'long enough' };

/** A device whose storage outlives its app. `backend` stands for the server. */
export function newDevice(backend = createTestPorts().services) {
  const device = {
    backend,
    disk: new MemoryStorage(),
    secrets: new MemorySecrets(),
    online: true,
    contents: () =>
      JSON.stringify(
        [device.secrets, ...device.disk.areas.values()].map(({ values }) => [...values]),
      ),

    async launch(network: 'answers' | 'hangs' = 'answers') {
      const storage = new FaultyStorage(systemClock, device.disk);
      const overLink = (service) =>
        new Proxy(service, {
          get(target, name) {
            if (name === 'account') return (token) => overLink(target.account(token));
            if (name === 'listen') return () => () => {};
            return async (...given) => {
              if (network === 'hangs') await new Promise(() => {});
              if (!device.online) throw new UnreachableError('network');
              return target[name](...given);
            };
          },
        });
      const services = {
        ...backend,
        auth: overLink(backend.auth),
        sync: (token) => overLink(backend.sync(token)),
      };
      const { session } = await createClient(
        createTestPorts({ storage, services, secrets: device.secrets }),
      );
      onTestFinished(() => session.workspace?.sync.stop());
      return Object.assign(session, { storage });
    },
  };
  return device;
}

export async function write({ workspace }, body) {
  workspace.notes.create({ body });
  await workspace.replica.flush();
}

export const bodiesIn = ({ workspace }) =>
  workspace.replica
    .all('notes')
    .map(({ body }) => body)
    .sort();

export async function bodiesOnServer({ backend }, credentials) {
  const session = await newDevice(backend).launch();
  await session.signIn(credentials);
  await session.workspace.sync.syncNow();
  return bodiesIn(session);
}
