import { writePhotoLine } from '@notebook/model';
import { jpegOf } from '@notebook/model/testing';
import { startIssuer, startTestServer } from '@notebook/server/testing';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createClient } from '../createClient';
import { systemClock } from '../ports';
import { createHttpServices } from '../services/http/createHttpServices';
import { bodiesIn, write } from '../stores/account/testing/newDevice';
import { PushStore } from '../stores/push';
import { createTestPorts, MemorySecrets, MemoryStorage } from '../testing';
import { onChosenServer } from './onChosenServer';
import { checkServer, chooseServer } from './serverChoice';

let issuer, own, other;
beforeAll(async () => {
  issuer = await startIssuer();
  const start = () => startTestServer({ settings: issuer.settings });
  [own, other] = await Promise.all([start(), start()]);
});
afterAll(() => Promise.all([own, other, issuer].map((server) => server.close())));

const slide = jpegOf(2048, 1536, { size: 5000 });

const newCredentials = () => ({
  email: `${crypto.randomUUID()}@example.org`,
  password: 'a quiet morning walk',
});

function newPhone() {
  const phone = {
    storage: new MemoryStorage(),
    secrets: new MemorySecrets(),
    /** The tokens that each server was sent. */
    sent: { [own.url]: new Set(), [other.url]: new Set() },
    fetch,

    async launch() {
      const { storage, secrets } = phone;
      const server = { url: own.url, ownUrl: own.url, servicesAt: null };
      const ports = createTestPorts({ storage, secrets, server, services: servicesAt(own.url) });
      const client = await createClient(await onChosenServer(ports, servicesAt));
      onTestFinished(() => client.session.close());
      return client;
    },

    async move(client, { url }) {
      await checkServer(client.ports, url);
      await chooseServer(client, url);
      return phone.launch();
    },
  };
  const servicesAt = (serverUrl) =>
    createHttpServices({
      serverUrl,
      clock: systemClock,
      WebSocket,
      fetch(url, init) {
        if (init.headers.authorization) phone.sent[serverUrl].add(init.headers.authorization);
        return phone.fetch(url, init);
      },
    });
  return phone;
}

test('one email on two servers is two notebooks, and each server is sent only its own tokens', async () => {
  const [phone, credentials] = [newPhone(), newCredentials()];
  let client = await phone.launch();
  await client.session.signUp(credentials);
  await write(client.session, 'At home');
  await client.session.workspace.sync.syncNow();
  await expect(chooseServer(client, other.url)).rejects.toMatchObject({ code: 'other-account' });
  await client.session.signOut();

  client = await phone.move(client, other);
  await client.session.signUp(credentials);
  await write(client.session, 'Away');
  await client.session.close();
  client = await phone.launch();
  await client.session.workspace.sync.syncNow();
  expect([client.ports.server.url, bodiesIn(client.session)]).toEqual([other.url, ['Away']]);
  await client.session.signOut();

  for (const [server, body] of [
    [own, 'At home'],
    [other, 'Away'],
  ]) {
    client = await phone.move(client, server);
    await client.session.signIn(credentials);
    await client.session.workspace.sync.syncNow();
    expect(bodiesIn(client.session)).toEqual([body]);
    await client.session.signOut();
  }
  const [toOwn, toOther] = Object.values(phone.sent);
  expect([toOwn.size, toOther.size, new Set([...toOwn, ...toOther]).size]).toEqual([2, 2, 4]);
  expect(phone.secrets.values.size).toBe(0);
});

test("an account with the same id on another server finds none of the first one's notes, photos or token", async () => {
  const phone = newPhone();
  const home = (await phone.launch()).session;
  await home.signUp(newCredentials());
  const photo = await home.workspace.photos.add(slide);
  await write(home, writePhotoLine(photo));
  await home.close();
  // The app offers no change while signed in, but the separation does not rest on that.
  const choice = await phone.storage.open('server');
  await choice.write([['url', other.url]]);

  const { ports, session } = await phone.launch();
  expect([session.user, await ports.secrets.read('session-token')]).toEqual([null, null]);
  const area = await ports.storage.open(`user-${home.user.id}`);
  expect([await area.scan(''), await area.files.read(photo.id)]).toEqual([[], undefined]);
  await area.erase();
  await ports.storage.open('user-/../no-account');
  expect([...phone.storage.areas.keys()].join('')).toMatch(/^[\w-]+$/);

  await choice.write([['url', null]]);
  const back = (await phone.launch()).session;
  await back.workspace.replica.whenLoaded();
  await back.account.refresh();
  expect([back.account.standing, bodiesIn(back)]).toEqual(['valid', [writePhotoLine(photo)]]);
  expect(await back.workspace.area.files.read(photo.id)).toEqual(slide);
  expect(phone.sent[other.url].size).toBe(0);
});

test('what was written without an account comes along, and joins an account there', async () => {
  const [phone, credentials] = [newPhone(), newCredentials()];
  const first = await phone.launch();
  await first.session.startWithoutAccount();
  const photo = await first.session.workspace.photos.add(slide);
  first.session.workspace.notes.create({ body: writePhotoLine(photo) });

  const { session } = await phone.move(first, other);
  await session.signUp(credentials);
  await session.join.accept();
  await session.workspace.sync.syncNow();

  const tablet = newPhone();
  const second = (await tablet.move(await tablet.launch(), other)).session;
  await second.signIn(credentials);
  await expect.poll(() => bodiesIn(second)).toEqual([writePhotoLine(photo)]);
  await expect.poll(() => second.workspace.photos.read(photo.id)).toEqual(slide);
});

test('a full device stays where it is, with its unstored writing', async () => {
  const phone = newPhone();
  const client = await phone.launch();
  await client.session.startWithoutAccount();
  const full = vi
    .spyOn(client.session.workspace.area, 'write')
    .mockRejectedValue(new Error('Full'));
  client.session.workspace.notes.create({ body: 'Unstored' });
  await expect(chooseServer(client, other.url)).rejects.toMatchObject({ code: 'unstored-work' });
  expect([client.session.hasLeftServer, bodiesIn(client.session)]).toEqual([false, ['Unstored']]);
  full.mockRestore();
  await client.session.close();
  expect((await phone.launch()).ports.server.url).toBe(own.url);
});

test('a sign-in that is answered after the change leaves nothing on the device', async () => {
  const phone = newPhone();
  const client = await phone.launch();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  phone.fetch = (url, init) => held.then(() => fetch(url, init));
  const signingUp = client.session.signUp(newCredentials());
  await chooseServer(client, other.url);
  release();
  await signingUp;
  expect([client.session.workspace, phone.secrets.values.size]).toEqual([null, 0]);
});

test('notifications end with the first server, and the next gets no address until they are asked for', async () => {
  const phone = newPhone();
  const channel = {
    permission: async () => 'granted',
    requestPermission: async () => 'granted',
    subscribe: async () => ({ token: 'ExponentPushToken[phone]' }),
    unsubscribe: async () => {},
  };
  const subscribed = () =>
    Promise.all(
      [own, other].map(
        async ({ context }) =>
          (await context.db.selectFrom('push_subscriptions').selectAll().execute()).length,
      ),
    );
  async function signUp(client) {
    await client.session.signUp(newCredentials());
    const push = new PushStore(client, channel);
    await push.settle();
    return push;
  }

  const first = await phone.launch();
  const atOwn = await signUp(first);
  await atOwn.chooseNews(true).then(() => atOwn.settle());
  expect(await subscribed()).toEqual([1, 0]);
  await first.session.signOut();
  await atOwn.settle();
  const atOther = await signUp(await phone.move(first, other));
  await expect.poll(subscribed).toEqual([0, 0]);
  await atOther.chooseNews(true).then(() => atOther.settle());
  expect(await subscribed()).toEqual([0, 1]);
});

async function signInByWebFlow({ providers }) {
  const follow = async (url) => (await fetch(url, { redirect: 'manual' })).headers.get('location');
  const page = await providers.beginWeb({ provider: 'google', intent: 'signIn', returnTo: 'app' });
  const { nonce, code, via } = Object.fromEntries(
    new URL(await follow(await follow(page))).searchParams,
  );
  expect(code).toBeTruthy();
  await (await providers.takeWeb(nonce, via))?.finish(code);
}

test("another server signs in by its own web flow, and never by the phone's sheet", async () => {
  const phone = newPhone();
  const { session } = await phone.move(await phone.launch(), other);
  const sheet = vi.fn(() => issuer.googleProof());
  await expect(session.providers.runNative('google', 'signIn', sheet)).rejects.toMatchObject({
    code: 'provider-not-offered',
  });
  expect(sheet).not.toHaveBeenCalled();
  await signInByWebFlow(session);
  expect(session.user.providers).toEqual(['google']);
});

test('a code that came back through one server is not given to the other', async () => {
  const phone = newPhone();
  const { session } = await phone.move(await phone.launch(), other);
  phone.fetch = vi.fn((url, init) => fetch(url.replace(other.url, own.url), init));
  await signInByWebFlow(session);
  expect(phone.fetch.mock.calls.map(([url]) => url)).toEqual([`${other.url}/api/auth/attempts`]);
  expect(session.user).toBeNull();
});
