import { when } from 'mobx';
import { expect, test } from 'vitest';
import { bodiesIn, bodiesOnServer, newDevice, reader, write } from './testing/newDevice';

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
