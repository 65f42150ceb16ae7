import { when } from 'mobx';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createClient } from '../../createClient';
import { systemClock, UnreachableError } from '../../ports';
import { createTestPorts, MemorySecrets, MemoryStorage } from '../../testing';
import { FaultyStorage } from '../../testing/FaultyStorage';
import { exportNotebook } from './exportNotebook';

const reader = { email: 'reader@example.org', password: 'long enough' };
const other = { email: 'other@example.org', password: 'long enough' };

/** A device whose storage outlives its app. `backend` stands for the server. */
function newDevice(backend = createTestPorts().services) {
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

async function write({ workspace }, body) {
  workspace.notes.create({ body });
  await workspace.replica.flush();
}

const bodiesIn = ({ workspace }) =>
  workspace.replica
    .all('notes')
    .map(({ body }) => body)
    .sort();

async function bodiesOnServer({ backend }, credentials) {
  const session = await newDevice(backend).launch();
  await session.signIn(credentials);
  await session.workspace.sync.syncNow();
  return bodiesIn(session);
}

/** Signed in, with one note that was never sent. */
async function withUnsentWork() {
  const device = newDevice();
  const session = await device.launch();
  await session.signUp(reader);
  device.online = false;
  await write(session, 'Never sent');
  const elsewhere = device.backend.auth.account((await device.backend.auth.signIn(reader)).token);
  return { device, session, elsewhere };
}

test('the app opens signed in without waiting for the network, and keeps the token apart', async () => {
  const { device, session } = await withUnsentWork();
  await session.close();
  const next = await device.launch('hangs');
  expect(next.user.email).toBe(reader.email);
  expect(bodiesIn(next)).toEqual(['Never sent']);
  const token = next.workspace.token();
  expect([...device.secrets.values.values()]).toEqual([token]);
  device.secrets = new MemorySecrets();
  expect(device.contents()).not.toContain(token);
});

test('a token that outlived an uninstall signs nobody in', async () => {
  const { device } = await withUnsentWork();
  device.disk = new MemoryStorage();
  expect((await device.launch()).workspace).toBeNull();
  expect(device.secrets.values.size).toBe(0);
});

test('a lost token leaves the notes open, and asks for sign-in', async () => {
  const { device, session } = await withUnsentWork();
  await session.close();
  Object.assign(device, { secrets: new MemorySecrets(), online: true });
  const next = await device.launch();
  await when(() => next.account.standing === 'expired');
  expect(bodiesIn(next)).toEqual(['Never sent']);
});

test('an ended session resumes for the same user only', async () => {
  const { device, session, elsewhere } = await withUnsentWork();
  const { workspace } = session;
  await elsewhere.signOutOthers();
  device.online = true;
  await workspace.sync.syncNow();
  await when(() => session.account.standing === 'expired');
  await write(session, 'Written meanwhile');

  await expect(session.signUp(other)).rejects.toMatchObject({ code: 'other-account' });
  await session.signIn(reader);
  await when(() => workspace.sync.unsentCount === 0);
  expect(session.workspace).toBe(workspace);
  expect(await bodiesOnServer(device, reader)).toEqual(['Never sent', 'Written meanwhile']);
  expect(await bodiesOnServer(device, other)).toEqual([]);
});

test("signing out leaves nothing, and the old workspace never sees the next account's token", async () => {
  const { device, session } = await withUnsentWork();
  const { workspace, user } = session;
  await session.signOut();
  expect(device.contents()).not.toMatch(new RegExp(`${user.id}|reader|Never sent|token`));

  device.online = true;
  await session.signUp(other);
  await session.workspace.sync.syncNow();
  expect(workspace.token()).toBeNull();
  expect(await bodiesOnServer(device, other)).toEqual([]);
});

test('signing out ends the session on the server', async () => {
  const { device, session } = await withUnsentWork();
  const account = device.backend.auth.account(session.workspace.token());
  device.online = true;
  await session.signOut();
  await vi.waitFor(() => expect(account.currentUser()).rejects.toMatchObject({ status: 401 }));
});

test('a full device can sign out', async () => {
  const { device, session } = await withUnsentWork();
  session.storage.isFull = true;
  await session.signOut();
  expect(device.contents()).not.toMatch(/reader|Never sent/);
});

test('a sign-out that a kill cuts short is finished at the next launch', async () => {
  const { device, session } = await withUnsentWork();
  const area = await device.disk.open(`user-${session.user.id}`);
  await new Promise((killed) => {
    vi.spyOn(area, 'erase').mockImplementationOnce(() => new Promise(killed));
    void session.signOut();
  });
  expect(device.contents()).toContain('Never sent');
  expect((await device.launch()).workspace).toBeNull();
  expect(device.contents()).not.toMatch(/reader|Never sent|token/);
});

test('a sign-out that fails to erase is finished before anyone else comes in', async () => {
  const { device, session } = await withUnsentWork();
  const area = await device.disk.open(`user-${session.user.id}`);
  vi.spyOn(area, 'erase').mockRejectedValueOnce(new Error('The store failed'));
  await expect(session.signOut()).rejects.toThrow('The store failed');
  expect(session.workspace).toBeNull();
  device.online = true;
  await session.signUp(other);
  expect(device.contents()).not.toMatch(/reader|Never sent/);
});

test('deleting wipes the device only once the server has done it, also if its reply was lost', async () => {
  const { device, session, elsewhere } = await withUnsentWork();
  await expect(session.deleteAccount()).rejects.toThrow(UnreachableError);
  expect(bodiesIn(session)).toEqual(['Never sent']);
  await elsewhere.delete();
  device.online = true;
  await session.deleteAccount();
  expect(device.contents()).not.toMatch(/reader|Never sent/);
});

test('the notes of an account that is gone can be exported, or kept without an account', async () => {
  const { device, session, elsewhere } = await withUnsentWork();
  await elsewhere.delete();
  device.online = true;
  await session.workspace.sync.syncNow();
  await when(() => session.account.standing === 'gone');
  const { parts } = await exportNotebook(session.workspace, session.user);
  expect(JSON.parse(parts.join('')).notes).toMatchObject([{ body: 'Never sent' }]);

  await session.keepWithoutAccount();
  await session.close();
  const next = await device.launch();
  expect([next.user, bodiesIn(next)]).toEqual([null, ['Never sent']]);
  expect(device.contents()).not.toContain('reader');
});

test('signing up waits until work that the device could not store is stored', async () => {
  const session = await newDevice().launch();
  await session.startWithoutAccount();
  session.storage.isFull = true;
  session.workspace.notes.create({ body: 'Only in memory' });
  await expect(session.signUp(reader)).rejects.toMatchObject({ code: 'unstored-work' });
  expect(bodiesIn(session)).toEqual(['Only in memory']);

  session.storage.isFull = false;
  await session.signUp(reader);
  await session.join.accept();
  expect(bodiesIn(session)).toEqual(['Only in memory']);
});

async function withJoinOffer() {
  const device = newDevice();
  const session = await device.launch();
  await session.signUp(reader);
  await write(session, 'In the account');
  await session.workspace.sync.syncNow();
  await session.signOut();
  await session.startWithoutAccount();
  await write(session, 'From the pew');
  await session.signIn(reader);
  await when(() => session.join.work !== null);
  await session.workspace.sync.syncNow();
  return { device, session };
}

test('declined work stays apart, is not asked about again, and returns on sign-out', async () => {
  const { device, session } = await withJoinOffer();
  expect(session.join.work).toEqual({ notes: 1, lists: 0, plans: 0 });
  await session.join.decline();
  await session.close();
  const next = await device.launch();
  await when(() => next.join.work !== null);
  expect(next.join.declined).toBe(true);
  expect(await bodiesOnServer(device, reader)).toEqual(['In the account']);
  await next.signOut();
  await next.startWithoutAccount();
  expect(bodiesIn(next)).toEqual(['From the pew']);
});

test('joining loses and doubles nothing, wherever a kill stops it', async () => {
  let killed = true;
  for (let writes = 1; killed; writes++) {
    const { device, session } = await withJoinOffer();
    session.storage.writesLeft = writes;
    killed = await new Promise((resolve) => {
      session.storage.onDeath = () => resolve(true);
      void session.join.accept().then(() => resolve(false));
    });
    session.storage.die();
    session.workspace.sync.stop();

    const next = await device.launch();
    await next.join.look();
    await next.workspace.sync.syncNow();
    expect(await bodiesOnServer(device, reader)).toEqual(['From the pew', 'In the account']);
    expect(next.join.work).toBeNull();
  }
});
