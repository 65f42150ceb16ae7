import { when } from 'mobx';
import { expect, test, vi } from 'vitest';
import { UnreachableError } from '../../ports';
import { MemorySecrets, MemoryStorage } from '../../testing';
import { exportNotebook } from './exportNotebook';
import { bodiesIn, bodiesOnServer, newDevice, other, reader, write } from './testing/newDevice';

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
