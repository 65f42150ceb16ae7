import { expect, test } from 'vitest';
import { addGroup, addPerson, share } from '../groups/testing/people';
import { isPushService } from './sending/isPushService';
import { describeNotifications } from './testing/describeNotifications';

test.each([
  ['https://fcm.googleapis.com/fcm/send/a:b', true],
  ['https://updates.push.services.mozilla.com/wpush/v2/a', true],
  ['https://web.push.apple.com/a', true],
  ['https://wns2-bl2p.notify.windows.com/w/?token=a%2b', true],
  ['http://fcm.googleapis.com/a', false],
  ['https://fcm.googleapis.com:8443/a', false],
  ['https://user@fcm.googleapis.com/a', false],
  ['https://fcm.googleapis.com@example.org/a', false],
  ['https://fcm.googleapis.com.example.org/a', false],
  ['https://notpush.apple.com/a', false],
  ['https://example.org/web.push.apple.com/', false],
  ['fcm.googleapis.com', false],
])('whether %s is a push service: %s', (endpoint, expected) => {
  expect(isPushService(endpoint)).toBe(expected);
});

describeNotifications('subscriptions', ({ server, services, pass, browserOf }) => {
  const subscriptionsOf = ({ id }) =>
    server()
      .context.db.selectFrom('push_subscriptions')
      .selectAll()
      .where('user_id', '=', id)
      .execute();

  test("only a browser's own JSON for a known push service is saved", async () => {
    const person = await addPerson(server());
    const { json } = services().addBrowser();
    for (const wrong of [
      { endpoint: 'https://push.example.org/a' },
      { endpoint: server().url },
      { keys: undefined },
      { keys: { ...json.keys, auth: 'c2hvcnQ' } },
      { keys: { ...json.keys, p256dh: Buffer.alloc(65, 4).toString('base64url') } },
      { timeZone: 'Nowhere/Else' },
    ]) {
      const { status } = await person.put('/push-subscriptions', { ...json, ...wrong });
      expect({ wrong, status }).toEqual({ wrong, status: 400 });
    }
    expect((await person.put('/push-subscriptions/expo', { token: json.endpoint })).status).toBe(
      400,
    );
    expect(await subscriptionsOf(person)).toEqual([]);
    expect((await person.put('/push-subscriptions', json)).status).toBe(204);
  });

  test("a browser that someone else signs in to hears no more of the first person's groups", async () => {
    const { id, owner, member } = await addGroup(server());
    const browser = await browserOf(member);
    await (await addPerson(server())).put('/push-subscriptions', browser.json);
    await share(owner, id);
    await pass(1);
    expect(browser.requests).toBe(0);
  });

  test('a busy push service is tried again for a while, and a subscription that it has ended is dropped', async () => {
    const { id, owner, members } = await addGroup(server(), 3);
    const [busy, down, ended] = await Promise.all(members.map((each) => browserOf(each)));
    [busy.status, down.status, ended.status] = [429, 503, 410];
    await share(owner, id);
    await pass(1);
    busy.status = 201;
    for (let round = 0; round < 8; round++) await pass(10);
    expect([busy.requests, down.requests, ended.requests]).toEqual([2, 5, 1]);
    expect(busy.inbox).toHaveLength(1);
    expect(await subscriptionsOf(members[2])).toEqual([]);
    expect(server().logs.join()).not.toContain(down.json.endpoint);
  });

  test("a phone is dropped when Expo's receipt says that the app is gone", async () => {
    const { id, owner, members } = await addGroup(server(), 2);
    for (const [at, member] of members.entries()) {
      const { token } = Object.assign(services().addPhone(), { uninstalled: at === 0 });
      await member.put('/push-subscriptions/expo', { token });
    }
    await share(owner, id);
    await pass(1);
    await pass(15);
    expect(await Promise.all(members.map(subscriptionsOf))).toMatchObject([
      [],
      [{ ticket_id: null }],
    ]);
  });

  test('a session that has expired is told nothing', async () => {
    const { id, owner, member } = await addGroup(server());
    const browser = await browserOf(member);
    await pass(60 * 24 * 60);
    await owner.get('/groups');
    await pass(60 * 24 * 31);
    await share(owner, id);
    await pass(1);
    expect(browser.requests).toBe(0);
  });
});
