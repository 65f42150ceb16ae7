import { proofLifetimeMs } from '@notebook/model';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { describeAccounts } from '../testing/describeAccounts';

describeAccounts('a session that was left signed in', (world) => {
  const google = (claims?) => world.issuer.googleProof(claims);
  const leave = () => void (world.clockOffset += proofLifetimeMs + 1000);
  const codeOf = async (reply) => (await reply).body.code;

  async function withGoogleOnly() {
    const claims = {
      sub: randomUUID(),
      email: `${randomUUID()}@example.org`,
      email_verified: true,
    };
    const reply = await world.server.post('/auth/provider-sign-in', await google(claims));
    return Object.assign(world.callerOf(reply), { claims, email: claims.email });
  }

  test('cannot link, unlink or delete until the password is given', async () => {
    const user = await world.server.signUp();
    await user.post('/account/methods', await world.appleProof());
    leave();
    expect((await user.get('/account/proof')).body).toEqual({ freshForMs: 0 });
    expect(await codeOf(user.post('/account/proof', { currentPassword: 'a guess' }))).toBe(
      'wrong-password',
    );
    expect(await codeOf(user.post('/account/proof', {}))).toBe('invalid-request');
    expect(await codeOf(user.post('/account/methods', await google()))).toBe('proof-needed');
    expect(await codeOf(user.delete('/account/methods/apple'))).toBe('proof-needed');
    expect(await codeOf(user.delete('/account'))).toBe('proof-needed');

    await user.post('/account/proof', { currentPassword: user.password });
    await user.post('/account/methods', await google());
    await world.mailbox.take(user.email, 'can now be opened with Google');
    await user.delete('/account/methods/apple');
    await world.mailbox.take(user.email, 'can no longer be opened with Apple');
    expect((await user.delete('/account')).status).toBe(204);
    await world.mailbox.take(user.email, 'were removed from the server');
  });

  test('cannot add a password or change the email until a linked provider vouches', async () => {
    const user = await withGoogleOnly();
    const [email, password] = [`new-${user.email}`, 'long enough'];
    await user.post('/account/methods', await world.appleProof());
    leave();
    const anyPassword = { currentPassword: 'anything' };
    expect(await codeOf(user.post('/account/proof', anyPassword))).toBe('proof-needed');
    expect(await codeOf(user.delete('/account/methods/apple', anyPassword))).toBe('proof-needed');
    expect(await codeOf(user.put('/account/password', { password }))).toBe('proof-needed');
    expect(await codeOf(user.put('/account/email', { email }))).toBe('proof-needed');

    await user.post('/account/proof', await google(user.claims));
    await user.put('/account/password', { password });
    await world.mailbox.take(user.email, 'can now be opened with a password');
    await user.put('/account/password', { password: 'a new one', currentPassword: password });
    await world.mailbox.take(user.email, 'has a new password');
    await user.put('/account/email', { email, currentPassword: 'a new one' });
    await world.mailbox.take(user.email, 'another email address');
  });

  test("is not helped by someone else's identity, or by a proof in another session", async () => {
    const [user, other] = [await withGoogleOnly(), await withGoogleOnly()];
    leave();
    for (const claims of [{}, other.claims]) {
      expect(await codeOf(user.post('/account/proof', await google(claims)))).toBe(
        'identity-unknown',
      );
    }
    await world.server.post('/auth/provider-sign-in', await google(user.claims));
    expect(await codeOf(user.delete('/account'))).toBe('proof-needed');
  });

  test('does not stay fresh by being used', async () => {
    const user = await world.server.signUp();
    world.clockOffset = 2 * 86_400_000;
    await user.get('/changes');
    expect(await codeOf(user.delete('/account'))).toBe('proof-needed');
  });
});
