import { expect, test } from 'vitest';
import { createTestPorts } from '../../testing';
import { bodiesIn, bodiesOnServer, newDevice, other, reader, write } from './testing/newDevice';

/** Two devices of an account that the server, put back to an older state, has never heard of. */
async function afterRestore() {
  const backend = createTestPorts().services;
  const devices = [newDevice(backend), newDevice(backend)];
  const [phone, tablet] = await Promise.all(devices.map((device) => device.launch()));
  await phone.signUp({ ...reader, displayName: 'Reader' });
  await write(phone, 'Synced');
  await phone.workspace.sync.syncNow();
  await tablet.signIn(reader);
  await tablet.workspace.sync.syncNow();
  devices[1].online = false;
  await write(tablet, 'Only on the tablet');
  await Promise.all([phone.close(), tablet.close()]);

  Object.assign(backend, createTestPorts().services);
  devices[1].online = true;
  const sessions = await Promise.all(devices.map((device) => device.launch()));
  await Promise.all(sessions.map(({ account }) => account.refresh()));
  return { device: devices[0], phone: sessions[0], tablet: sessions[1] };
}

test('one device makes a lost account again, and the other brings its notes along', async () => {
  const { device, phone, tablet } = await afterRestore();
  const lostId = phone.user.id;
  await expect(phone.signIn(reader)).rejects.toMatchObject({ code: 'wrong-credentials' });
  await phone.remakeAccount(reader);
  expect(phone.user.displayName).toBe('Reader');
  await phone.workspace.sync.syncNow();
  expect(await bodiesOnServer(device, reader)).toEqual(['Synced']);
  expect(device.contents()).not.toContain(lostId);

  await expect(tablet.signIn(reader)).rejects.toMatchObject({ code: 'account-remade' });
  await tablet.moveToAccount(reader);
  await tablet.workspace.sync.syncNow();
  expect(await bodiesOnServer(device, reader)).toEqual(['Only on the tablet', 'Synced']);
});

test('notes never move to an account with another address', async () => {
  const { device, phone } = await afterRestore();
  await device.backend.auth.signUp(other);
  await expect(phone.moveToAccount(other)).rejects.toMatchObject({ code: 'other-account' });
  expect(bodiesIn(phone)).toEqual(['Synced']);
  expect(await bodiesOnServer(device, other)).toEqual([]);
});

test('making the account again loses and doubles nothing, wherever a kill stops it', async () => {
  let killed = true;
  for (let writes = 1; killed; writes++) {
    const { device, phone } = await afterRestore();
    phone.storage.writesLeft = writes;
    killed = await new Promise((resolve) => {
      phone.storage.onDeath = () => resolve(true);
      void phone.remakeAccount(reader).then(() => resolve(false));
    });
    phone.storage.die();
    phone.workspace.sync.stop();

    const next = await device.launch();
    await next.moveToAccount(reader);
    await next.workspace.sync.syncNow();
    expect(await bodiesOnServer(device, reader)).toEqual(['Synced']);
  }
});
