import { createClient, createHttpServices, systemClock } from '@notebook/client';
import { onChosenServer } from '@notebook/client/servers';
import { createTestPorts, MemorySecrets, MemoryStorage } from '@notebook/client/testing';
import { createTestDatabase, startTestServer } from '@notebook/server/testing';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { runCommand } from '../../../apps/server/src/assembly/command/runCommand';

export const frozenFile = (name: string) =>
  readFileSync(new URL(`../fixtures/${name}`, import.meta.url));

/** What the release itself showed and answered, when its files were frozen. */
export const expected = JSON.parse(String(frozenFile('expected.json')));

// An hour after the freeze, in whatever year the tests run, so that nothing has expired.
const offsetMs = Date.parse(expected.madeAt) + 3_600_000 - Date.now();
const clock = { ...systemClock, now: () => Date.now() + offsetMs };

/** Today's server on the release's database. `command` is run on it first. */
export async function startFrozenServer(command?: 'move-to-postgres' | 'restore') {
  const { settings, remove } = await createTestDatabase(
    command === 'move-to-postgres' ? 'postgres' : 'sqlite',
  );
  const file = join(settings.DATA_DIR, command === 'restore' ? 'backup' : 'notebook.sqlite');
  writeFileSync(file, gunzipSync(frozenFile('notebook.sqlite.gz')));
  if (command) await runCommand(command === 'restore' ? [command, file] : [command], settings);
  const server = await startTestServer({ settings, clock });
  onTestFinished(() => server.close().then(remove));
  return server;
}

/** Today's app on the release's device storage. It is offline until `link.isUp` is set. */
export async function openFrozenDevice(serverUrl: string) {
  const stored = JSON.parse(String(frozenFile('device.json')));
  const [storage, secrets] = [new MemoryStorage(), new MemorySecrets()];
  for (const [name, values] of Object.entries<Record<string, string>>(stored.areas)) {
    await (await storage.open(name)).write(Object.entries(values));
  }
  for (const [key, value] of Object.entries<string>(stored.secrets)) secrets.values.set(key, value);
  const link = { isUp: false };
  const services = createHttpServices({
    serverUrl,
    clock,
    WebSocket: WebSocket as any,
    fetch: (url, init) => (link.isUp ? fetch(url, init) : Promise.reject(new TypeError('Offline'))),
  });
  const ports = createTestPorts({ services, storage, secrets, clock });
  const client = await createClient(
    await onChosenServer(ports, () => expect.unreachable("The release's data is its own server's")),
  );
  onTestFinished(() => client.session.close());
  const app = client.session.workspace!;
  await app.replica.whenLoaded();
  return { ...client, app, link };
}
