import { createHttpServices, systemClock, type AuthService } from '@notebook/client';
import { createTestPorts } from '@notebook/client/testing';
import { proofLifetimeMs } from '@notebook/model';
import { startTestServer } from '@notebook/server/testing';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startMailbox } from '../../apps/server/src/subjects/auth/testing/startMailbox';
import { LocalAuthService } from '../../packages/client/src/services/local/LocalAuthService';

let clockOffset = 0;
const clock = { ...systemClock, now: () => Date.now() + clockOffset };

const versions = {
  async http() {
    const mailbox = await startMailbox();
    const server = await startTestServer({ settings: { SMTP_URL: mailbox.url }, clock });
    return {
      auth: createHttpServices({ serverUrl: server.url, fetch, clock: systemClock }).auth,
      tokenSentTo: async (email, purpose) => (await mailbox.take(email, purpose)).token,
      mailEnds: 'sent',
      close: () => server.close().then(mailbox.close),
    };
  },

  async local() {
    const tokens = new Map();
    const auth = new LocalAuthService({ ...createTestPorts(), clock }, (email, path) => {
      const [route, token] = path.split('#token=');
      tokens.set(email + route, token);
    });
    const tokenSentTo = (email, purpose) => tokens.get(`${email}/${purpose}`);
    return { auth, tokenSentTo, mailEnds: 'no-mail', close() {} };
  },
};

describe.each(Object.entries(versions))('the %s AuthService', (_name, open) => {
  let auth: AuthService;
  let tokenSentTo, mailEnds, close;
  beforeAll(async () => void ({ auth, tokenSentTo, mailEnds, close } = await open()));
  afterAll(() => close());

  const password = 'long enough';
  const newEmail = () => `${randomUUID()}@example.org`;
  const refused = (call, status, code) => expect(call).rejects.toMatchObject({ status, code });

  async function signUp() {
    const email = newEmail();
    const { token, user } = await auth.signUp({ email, password });
    const signIn = async () => auth.account((await auth.signIn({ email, password })).token);
    return { email, user, account: auth.account(token), signIn };
  }

  test('signs up, and signs in to the same user whatever the case of the address', async () => {
    const email = newEmail();
    const { user } = await auth.signUp({ email, password, displayName: ' Reader ', locale: 'pt' });
    expect(user).toEqual({
      id: expect.any(String),
      createdAt: expect.any(String),
      displayName: 'Reader',
      email,
      emailVerified: false,
      providers: ['password'],
      locale: 'pt',
      bibleAppId: 'auto',
      customUrlTemplate: null,
      noteThemeDefault: 'auto',
      alertTime: null,
    });
    const session = await auth.signIn({ email: ` ${email.toUpperCase()}`, password });
    expect(await auth.account(session.token).currentUser()).toEqual(user);
  });

  test('refuses with a code', async () => {
    const { email } = await signUp();
    await refused(auth.signUp({ email: email.toUpperCase(), password }), 409, 'email-in-use');
    await refused(auth.signUp({ email: newEmail(), password: 'short' }), 400, 'invalid-request');
    await refused(auth.signIn({ email, password: 'wrong' }), 401, 'wrong-credentials');
    await refused(auth.signIn({ email: newEmail(), password }), 401, 'wrong-credentials');
    await refused(auth.account('unknown').currentUser(), 401, 'unauthorized');
    await refused(auth.account(null).rename({ displayName: 'Reader' }), 401, 'unauthorized');
  });

  test('offers no provider that it is not set up for, and keeps the last method', async () => {
    const { account } = await signUp();
    const proof = { provider: 'google', idToken: 'token' } as const;
    expect(await auth.offeredProviders()).toEqual([]);
    await refused(auth.signInWithProvider(proof), 404, 'provider-not-offered');
    await refused(account.link(proof), 404, 'provider-not-offered');
    await refused(account.unlink('password'), 409, 'last-method');
  });

  test('signs out this session, or all the others', async () => {
    const { account, signIn } = await signUp();
    const [second, third] = [await signIn(), await signIn()];
    await second.signOut();
    await refused(second.currentUser(), 401, 'unauthorized');
    await third.signOutOthers();
    await refused(account.currentUser(), 401, 'unauthorized');
    expect((await third.rename({ displayName: 'Reader' })).displayName).toBe('Reader');
  });

  test('changes the password for someone who knows it, and ends other sessions', async () => {
    const { email, account, signIn } = await signUp();
    const other = await signIn();
    await refused(account.setPassword({ password: 'a new one' }), 403, 'wrong-password');
    await account.setPassword({ password: 'a new one', currentPassword: password });
    await refused(other.currentUser(), 401, 'unauthorized');
    await refused(signIn(), 401, 'wrong-credentials');
    const { user } = await auth.signIn({ email, password: 'a new one' });
    expect(await account.currentUser()).toEqual(user);
  });

  test('changes the address, and confirms the new one by its link', async () => {
    const [{ account }, taken, email] = [await signUp(), await signUp(), newEmail()];
    const change = (email, currentPassword) => account.changeEmail({ email, currentPassword });
    await refused(change(email, 'wrong'), 403, 'wrong-password');
    await refused(change(taken.email, password), 409, 'email-in-use');
    expect(await change(email, password)).toMatchObject({ email, emailVerified: false });
    const link = { token: await tokenSentTo(email, 'verify-email') };
    await auth.verifyEmail(link);
    await auth.verifyEmail(link);
    expect((await auth.signIn({ email, password })).user.emailVerified).toBe(true);
  });

  test('resets a password once by its link, and ends every earlier session', async () => {
    const { email, account, user } = await signUp();
    expect(await auth.requestPasswordReset({ email: newEmail() })).toBeUndefined();
    expect(await auth.requestPasswordReset({ email })).toBeUndefined();
    const reset = { token: await tokenSentTo(email, 'reset-password'), password: 'a new one' };
    const link = { token: reset.token };
    expect(await auth.readResetLink(link)).toEqual({ email, emailVerified: false, identities: [] });
    expect((await auth.resetPassword(reset)).user.id).toBe(user.id);
    await refused(auth.readResetLink(link), 400, 'link-expired');
    await refused(auth.resetPassword(reset), 400, 'link-expired');
    await refused(account.currentUser(), 401, 'unauthorized');
    expect((await auth.signIn({ email, password: 'a new one' })).user.id).toBe(user.id);
  });

  test('says what became of a mail, and the same for an address without an account', async () => {
    const { email, account } = await signUp();
    const ends = (read) =>
      expect.poll(read, { timeout: 10_000 }).toEqual({ state: mailEnds, contact: null });
    await ends(() => account.verificationDelivery());
    for (const address of [email, newEmail()]) {
      const receipt = randomUUID();
      await auth.requestPasswordReset({ email: address, receipt });
      await ends(() => auth.resetDelivery(receipt));
    }
  });

  test('asks an older session for the password before it deletes the account', async () => {
    const { account } = await signUp();
    expect((await account.proofStanding()).freshForMs).toBeGreaterThan(0);
    clockOffset += proofLifetimeMs;
    await refused(account.prove({ currentPassword: 'wrong' }), 403, 'wrong-password');
    expect(await account.proofStanding()).toEqual({ freshForMs: 0 });
    await refused(account.delete(), 403, 'proof-needed');
    await account.prove({ currentPassword: password });
    await account.delete();
  });

  test('deletes the account, tells its other devices, and frees the address', async () => {
    const { email, user, account, signIn } = await signUp();
    const other = await signIn();
    await account.delete();
    await refused(other.currentUser(), 401, 'account-gone');
    await refused(signIn(), 401, 'wrong-credentials');
    expect((await auth.signUp({ email, password })).user.id).not.toBe(user.id);
  });
});
