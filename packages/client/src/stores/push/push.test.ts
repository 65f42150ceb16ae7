import { startPushServices, startTestServer } from '@notebook/server/testing';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { createClient } from '../../createClient';
import { systemClock } from '../../ports';
import { createHttpServices } from '../../services/http/createHttpServices';
import { createTestPorts } from '../../testing';
import { NewsSettings, PushStore } from '.';

let server, pushServices;
beforeAll(
  async () =>
    void ([server, pushServices] = await Promise.all([startTestServer(), startPushServices()])),
);
afterAll(() => Promise.all([server.close(), pushServices.close()]));

const newCredentials = () => ({
  email: `${crypto.randomUUID()}@example.org`,
  password: 'a quiet morning walk',
});

async function openBrowser() {
  const device = { online: true, permission: 'unasked', answer: 'granted', address: null };
  const channel = {
    permission: async () => device.permission,
    requestPermission: async () => (device.permission = device.answer),
    subscribe: async () => (device.address ??= pushServices.addBrowser().json),
    unsubscribe: async () => void (device.address = null),
    timeZone: () => 'America/Sao_Paulo',
  };
  const services = createHttpServices({
    serverUrl: server.url,
    clock: systemClock,
    WebSocket,
    fetch: (url, init) => (device.online ? fetch(url, init) : Promise.reject(new TypeError())),
  });
  const ports = createTestPorts({ services });
  const client = await createClient(ports);
  const push = new PushStore(client, channel);
  onTestFinished(() => client.session.close());
  onTestFinished(push.follow());
  const credentials = newCredentials();
  await client.session.signUp(credentials);
  const { id } = client.session.user;
  const expectSaved = () =>
    expect.poll(
      () =>
        server.context.db
          .selectFrom('push_subscriptions')
          .selectAll()
          .where('user_id', '=', id)
          .execute(),
      { timeout: 10_000 },
    );
  return { device, ports, push, session: client.session, credentials, expectSaved };
}

test('a device asks and subscribes only for what is switched on, and ends with the last switch', async () => {
  const { device, push, session, expectSaved } = await openBrowser();
  await push.settle();
  expect(device).toMatchObject({ permission: 'unasked', address: null });
  await push.chooseNews(true);
  await expectSaved().toMatchObject([{ news: 1, language: 'en', time_zone: null }]);
  session.workspace.preferences.update({ locale: 'pt', alertTime: '06:30' });
  await push.chooseNews(false);
  await expectSaved().toMatchObject([{ news: 0, language: 'pt', alert_at: expect.any(Number) }]);
  session.workspace.alerts.turnOff();
  await expectSaved().toEqual([]);
  expect(device.address).toBeNull();
});

test('a refusal subscribes nothing, until it is taken back in the settings', async () => {
  const { device, ports, push, expectSaved } = await openBrowser();
  device.answer = 'denied';
  await push.chooseNews(true);
  expect([push.permission, device.address]).toEqual(['denied', null]);
  device.permission = 'granted';
  ports.emit('foreground');
  await expectSaved().toHaveLength(1);
});

test('with no signal a change says that it failed, and the subscription follows by itself', async () => {
  const { device, ports, push, expectSaved } = await openBrowser();
  const settings = new NewsSettings(push.service);
  await settings.load();
  device.online = false;
  await push.chooseNews(true);
  await settings.setFriendRequests(false);
  expect(push.standing).toBe('failed');
  expect([settings.problem, settings.values.friendRequests]).toEqual(['notSaved', true]);
  device.online = true;
  ports.emit('online');
  await expectSaved().toHaveLength(1);
});

test('signing out with no signal unsubscribes the device, and the next person starts with nothing on', async () => {
  const { device, push, session } = await openBrowser();
  await push.chooseNews(true);
  device.online = false;
  await session.signOut();
  await expect.poll(() => device.address).toBeNull();
  device.online = true;
  await session.signUp(newCredentials());
  await push.settle();
  expect([push.wantsNews, device.address]).toEqual([null, null]);
});

test('signing in again after the session ended subscribes the new one', async () => {
  const { push, session, credentials, expectSaved } = await openBrowser();
  await push.chooseNews(true);
  await server.context.db.deleteFrom('sessions').execute();
  await session.account.refresh();
  await expectSaved().toEqual([]);
  await session.signIn(credentials);
  await expectSaved().toHaveLength(1);
});
