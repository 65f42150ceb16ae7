import { startTestServer } from '@notebook/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { openMember } from '../stores/groups/testing/openMember';

const soon = (read) => expect.poll(read, { timeout: 20_000, interval: 20 });

async function start() {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  return { server, user: await server.signUp() };
}

test('a note written while the disk is full goes up by itself once there is room', async () => {
  const { server, user } = await start();
  const { notes, sync } = await openMember(user);
  await soon(() => sync.liveConnected).toBe(true);
  server.context.settings.DISK_RESERVE_MB = 1e12;
  const id = notes.create({ body: 'Waits' });
  await soon(() => sync.outbox.refused[0]?.refusal?.code).toBe('server-full');
  server.context.settings.DISK_RESERVE_MB = 0;
  await soon(async () => (await user.get(`/notes/${id}`)).body.body).toBe('Waits');
});

test('a device that is refused a socket syncs by polling', async () => {
  const { user } = await start();
  await Promise.all(Array.from({ length: 32 }, () => user.listen()));
  const { notes, notebook, sync } = await openMember(user);
  const id = notes.create({ body: 'From here' });
  await soon(async () => (await user.get(`/notes/${id}`)).body.body).toBe('From here');
  await user.write('/notes/other', { body: 'From there' });
  await soon(() => notebook.notes.length).toBe(2);
  expect(sync.liveConnected).toBe(false);
});
