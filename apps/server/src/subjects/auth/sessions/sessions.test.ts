import { expect, test } from 'vitest';
import { describeAccounts, hour } from '../testing/describeAccounts';

describeAccounts('sessions', (world) => {
  const signIn = ({ email, password }) => world.server.post('/auth/sign-in', { email, password });

  test('the database holds an argon2id hash, and no password or token', async () => {
    const user = await world.server.signUp();
    const { token } = await world.mailbox.take(user.email);
    const stored = JSON.stringify([...(await world.server.backUp())]);
    expect(stored).toContain('$argon2id$v=19$m=19456,t=2');
    for (const secret of [user.password, user.token, token]) expect(stored).not.toContain(secret);
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const user = await world.server.signUp();
    const wrong = await signIn({ ...user, password: 'not the password' });
    const unknown = await signIn({ ...user, email: 'nobody@example.org' });
    expect([wrong.status, wrong.body.code]).toEqual([401, 'wrong-credentials']);
    expect([unknown.status, unknown.body]).toEqual([wrong.status, wrong.body]);
  });

  test('of several sign-ups at once with one address, one succeeds', async () => {
    const form = { email: 'twice@example.org', password: 'long enough' };
    const replies = await Promise.all(
      [1, 2, 3].map(() => world.server.post('/auth/sign-up', form)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  test('a session renews with use, and ends after 90 days without', async () => {
    const user = await world.server.signUp();
    for (const day of [80, 160, 240]) {
      world.clockOffset = day * 24 * hour;
      expect((await user.get('/notes')).status).toBe(200);
    }
    world.clockOffset += 91 * 24 * hour;
    expect((await user.get('/auth/session')).body.code).toBe('unauthorized');
  });

  test("signing out other devices closes their sockets, and leaves this one's open", async () => {
    const user = await world.server.signUp();
    const [own, other] = [await user.listen(), await world.callerOf(await signIn(user)).listen()];
    await user.post('/auth/sign-out-others');
    expect(await other.closed).toBe(4401);
    expect(own.socket.readyState).toBe(own.socket.OPEN);
    own.socket.close();
  });

  test('the user shows the preferences document', async () => {
    const user = await world.server.signUp();
    expect(user.user).toMatchObject({ locale: 'en', bibleAppId: 'auto', alertTime: null });
    const preferences = { locale: 'pt', bibleAppId: 'youversion', alertTime: '06:30' };
    await user.write('/preferences/me', preferences);
    expect((await user.get('/auth/session')).body).toMatchObject(preferences);
  });

  test('bad input to any account route gets a 4xx with a code', async () => {
    const user = await world.server.signUp();
    const odd = {
      email: ['a'],
      password: 7,
      token: {},
      provider: 'google',
      idToken: '\0',
      state: 1,
    };
    const routes = world.server.routes.filter(
      ({ url, schema }) => /^\/api\/(auth|account)/.test(url) && schema?.body,
    );
    expect(routes.length).toBeGreaterThan(10);
    for (const { method, url } of routes) {
      for (const body of [undefined, null, [], 'text', {}, odd]) {
        const path = url.slice('/api'.length).replace(':provider', 'apple');
        const reply = await user.request(method, path, body);
        expect([url, body, reply.status, reply.body.code]).toEqual([
          url,
          body,
          400,
          'invalid-request',
        ]);
      }
    }
  });
});
