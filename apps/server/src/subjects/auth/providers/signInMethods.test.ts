import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { describeAccounts } from '../testing/describeAccounts';
import { clientIds } from '../testing/startIssuer';
import { revokeWaiting } from './revocations';

describeAccounts('sign-in methods', (world) => {
  const signIn = (proof) => world.server.post('/auth/provider-sign-in', proof);
  const google = (claims) => world.issuer.googleProof(claims);
  const locationOf = async (url, init) =>
    (await fetch(url, { redirect: 'manual', ...init })).headers.get('location');
  const begin = async (provider, returnTo) =>
    (await world.server.post('/auth/attempts', { provider, returnTo })).body;

  test('an identity with the address of an account is told so, and opens nothing until linked', async () => {
    const user = await world.server.signUp();
    const claims = { sub: randomUUID(), email: user.email, email_verified: true };
    expect((await signIn(await google(claims))).body.code).toBe('account-exists');
    expect((await user.get('/auth/session')).body.providers).toEqual(['password']);
    await user.post('/account/methods', await google(claims));
    expect((await signIn(await google(claims))).body.user.id).toBe(user.id);
  });

  test('an address that the provider has not verified learns nothing of an account', async () => {
    const { email } = await world.server.signUp();
    const { body } = await signIn(await google({ email, email_verified: false }));
    expect(body.user).toMatchObject({ email: null, providers: ['google'] });
  });

  test("claiming someone's address without a password does not keep them from an account", async () => {
    const email = `${randomUUID()}@example.org`;
    await world.callerOf(await signIn(await google())).put('/account/email', { email });
    const { body } = await signIn(await google({ email, email_verified: true }));
    expect(body.user).toMatchObject({ email: null, providers: ['google'] });
  });

  test('the same subject at two providers is two identities', async () => {
    const sub = randomUUID();
    const [one, two] = [
      await signIn(await google({ sub })),
      await signIn(await world.appleProof({ sub })),
    ];
    expect(one.body.user.id).not.toBe(two.body.user.id);
  });

  test('two first sign-ins at once make one account', async () => {
    for (const email of [undefined, `${randomUUID()}@example.org`]) {
      const claims = { sub: randomUUID(), email, email_verified: true };
      const replies = await Promise.all([await google(claims), await google(claims)].map(signIn));
      expect(replies[0].body.user.id).toBe(replies[1].body.user.id);
    }
  });

  test('a linked identity signs in to the account, until it is unlinked', async () => {
    const [user, sub] = [await world.server.signUp(), randomUUID()];
    const linked = await user.post('/account/methods', await google({ sub }));
    expect(linked.body.providers).toEqual(['password', 'google']);
    expect((await signIn(await google({ sub }))).body.user.id).toBe(user.id);
    await user.delete('/account/methods/google');
    const again = await signIn({ ...(await google({ sub })), existingOnly: true });
    expect(again.body.code).toBe('identity-unknown');
  });

  test("linking needs a session, a free identity and the provider's place free", async () => {
    const [one, two, sub] = [
      await world.server.signUp(),
      await world.server.signUp(),
      randomUUID(),
    ];
    const link = async (caller, claims) =>
      (await caller.post('/account/methods', await google(claims))).body.code;
    expect(await link(one, { sub })).toBeUndefined();
    expect(await link(world.server)).toBe('unauthorized');
    expect(await link(two, { sub })).toBe('identity-in-use');
    expect(await link(one)).toBe('already-linked');
  });

  test('unlinking every method at once leaves one', async () => {
    for (let round = 0; round < 10; round++) {
      const user = await world.server.signUp();
      await user.post('/account/methods', await google());
      await user.post('/account/methods', await world.appleProof());
      // Checking the password takes a while, so only without it do two requests truly collide.
      const confirmation = { currentPassword: user.password };
      if (round % 2) await user.delete('/account/methods/password', confirmation);
      const { providers } = (await user.get('/auth/session')).body;
      const replies = await Promise.all(
        providers.map((method) => user.delete(`/account/methods/${method}`, confirmation)),
      );
      expect(replies.flatMap(({ body }) => body.code ?? [])).toEqual(['last-method']);
      expect((await user.get('/auth/session')).body.providers).toHaveLength(1);
    }
  });

  test('unlinking the password needs that password', async () => {
    const user = await world.server.signUp();
    await user.post('/account/methods', await google());
    const unlink = async (body) => (await user.delete('/account/methods/password', body)).body;
    expect((await unlink(undefined)).code).toBe('wrong-password');
    expect((await unlink({ currentPassword: user.password })).providers).toEqual(['google']);
  });

  test('an account without an address adds one, and then a password', async () => {
    const user = world.callerOf(await signIn(await world.appleProof()));
    const [email, password] = [`${randomUUID()}@example.org`, 'long enough'];
    expect((await user.put('/account/password', { password })).body.code).toBe('email-needed');
    await user.put('/account/email', { email });
    await user.put('/account/password', { password });
    const { body } = await world.server.post('/auth/sign-in', { email, password });
    expect(body.user.providers).toEqual(['password', 'apple']);
  });

  test("a web flow's code signs in only the device that began it", async () => {
    const visit = async ({ url }) => new URL(await locationOf(await locationOf(url)));
    const [own, other] = [await begin('google', 'web'), await begin('google', 'web')];
    const back = await visit(own);
    expect(back.origin + back.pathname).toBe(`${world.server.url}/signing-in`);
    const proof = { provider: 'google', code: back.searchParams.get('code') };
    expect((await signIn(proof)).status).toBe(403);
    expect((await signIn({ ...proof, secret: other.secret })).status).toBe(403);

    const code = (await visit(own)).searchParams.get('code');
    expect((await signIn({ ...proof, code, secret: own.secret })).status).toBe(200);
    expect(world.issuer.exchanges.at(-1)).toMatchObject({
      client_secret: 'google-secret',
      redirect_uri: `${world.server.url}/api/auth/callback/google`,
    });
  });

  test("Apple's form post returns to the installed app, with the name kept out of the link", async () => {
    world.issuer.visitor = { sub: randomUUID() };
    const { url, secret } = await begin('apple', 'app');
    expect(url).toContain('scope=name%20email&response_mode=form_post');
    const { origin, pathname, searchParams: body } = new URL(await locationOf(url));
    body.set('user', JSON.stringify({ name: { firstName: 'Guest', lastName: 'preacher' } }));
    const back = await locationOf(origin + pathname, { method: 'POST', body });
    expect(back).toMatch(
      /^biblestudynotebook:\/\/signing-in\?nonce=[\w-]+&code=[\w-]+&via=[\w%.]+$/,
    );
    const reply = await signIn({ provider: 'apple', secret, code: body.get('code') });
    expect(reply.body.user.displayName).toBe('Guest preacher');
  });

  test("deleting an account revokes Apple's token, later if Apple is down", async () => {
    const { issuer, server } = world;
    const wasRevoked = async ({ refresh_token }) =>
      (await Promise.all(issuer.revoked)).some(
        ({ token, client_id }) => token === refresh_token && client_id === clientIds.appleApp,
      );
    const deleteAppleAccount = async () => {
      const user = world.callerOf(await signIn(await world.appleProof()));
      expect((await user.delete('/account')).status).toBe(204);
      return issuer.exchanges.at(-1);
    };

    const first = await deleteAppleAccount();
    await vi.waitUntil(() => wasRevoked(first), 10_000);

    issuer.revocationStatus = 503;
    const second = await deleteAppleAccount();
    await vi.waitUntil(() => server.logs.join().includes('Apple did not revoke'), 10_000);
    expect(await wasRevoked(second)).toBe(false);
    issuer.revocationStatus = 200;
    await revokeWaiting(server.context);
    expect(await wasRevoked(second)).toBe(true);
    expect((await server.backUp()).get('revocations')).toEqual([]);
  });
});
