import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../../testing';
import { describeAccounts, hour } from '../testing/describeAccounts';
import { startMailbox } from '../testing/startMailbox';

const PUBLIC_URL = 'https://notes.example.org';

describeAccounts(
  'links in mail',
  (world) => {
    const askForReset = (email) => world.server.post('/auth/request-password-reset', { email });
    const reset = (token, keep?) =>
      world.server.post('/auth/reset-password', { token, password: 'a new one', keep });
    const verify = (token) => world.server.post('/auth/verify-email', { token });

    async function resetTokenFor({ email }) {
      await askForReset(email);
      return (await world.mailbox.take(email, '/reset-password')).token;
    }

    test('a link is built from the public address, whatever the request says', async () => {
      const { email } = await world.server.signUp();
      await world.server.app.inject({
        method: 'POST',
        url: '/api/auth/request-password-reset',
        headers: { host: 'elsewhere.example', 'x-forwarded-host': 'elsewhere.example' },
        payload: { email },
      });
      const mail = await world.mailbox.take(email, '/reset-password');
      expect(mail.link).toBe(`${PUBLIC_URL}/reset-password#token=${mail.token}`);
      expect(mail.from).toContain('no-reply@notes.example.org');
    });

    test("mail is in the language of sign-up, then in that of the user's preferences", async () => {
      const user = await world.server.signUp({ locale: 'pt', displayName: 'Visit spam.example' });
      const welcome = await world.mailbox.take(user.email);
      expect(welcome.subject).toBe('Confirme seu e-mail');
      expect(welcome.text).not.toContain('spam');
      await user.write('/preferences/me', { locale: 'es' });
      await askForReset(user.email);
      expect((await world.mailbox.take(user.email)).subject).toBe('Elige una contraseña nueva');
    });

    test('a reset link lasts an hour', async () => {
      const token = await resetTokenFor(await world.server.signUp());
      world.clockOffset = hour + 1000;
      expect((await reset(token)).body.code).toBe('link-expired');
    });

    test('a link works once, also for two requests at once, and voids the others', async () => {
      const user = await world.server.signUp();
      const [first, second] = [await resetTokenFor(user), await resetTokenFor(user)];
      const replies = await Promise.all([reset(first), reset(first)]);
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
      expect((await reset(second)).body.code).toBe('link-expired');
    });

    test('a link that confirms an address cannot reset a password', async () => {
      const { token } = await world.mailbox.take((await world.server.signUp()).email);
      expect((await reset(token)).body.code).toBe('link-expired');
      expect((await verify(token)).status).toBe(204);
    });

    test('mending a mistyped address voids the links that went to it', async () => {
      const user = await world.server.signUp();
      const verification = await world.mailbox.take(user.email);
      const resetToken = await resetTokenFor(user);
      const email = `mended-${user.email}`;
      await user.put('/account/email', { email, currentPassword: user.password });
      expect((await verify(verification.token)).body.code).toBe('link-expired');
      expect((await reset(resetToken)).body.code).toBe('link-expired');
      await world.mailbox.take(email);
      expect(world.mailbox.unread.filter(({ to }) => to.includes(user.email))).toEqual([]);
    });

    test('a confirmed address is told when it is replaced', async () => {
      const user = await world.server.signUp();
      await verify((await world.mailbox.take(user.email)).token);
      const change = { email: `new-${user.email}`, currentPassword: user.password };
      expect((await user.put('/account/email', change)).body.emailVerified).toBe(false);
      expect((await world.mailbox.take(user.email)).subject).toBe('Your email was changed');
    });

    test('a reset adds no password to an account that has none', async () => {
      const email = `${crypto.randomUUID()}@example.org`;
      const proof = await world.issuer.googleProof({ email, email_verified: true });
      await world.server.post('/auth/provider-sign-in', proof);
      await askForReset(email);
      expect(await world.mailbox.take(email)).toMatchObject({
        subject: 'How you sign in',
        link: undefined,
      });
    });

    test('a confirmation link can be opened again, until the address changes', async () => {
      const user = await world.server.signUp();
      const { token } = await world.mailbox.take(user.email);
      expect([(await verify(token)).status, (await verify(token)).status]).toEqual([204, 204]);
      const change = { email: `new-${user.email}`, currentPassword: user.password };
      await user.put('/account/email', change);
      expect((await verify(token)).body.code).toBe('link-expired');
    });

    test('a reset shows the linked providers, and removes those that are not kept', async () => {
      const user = await world.server.signUp();
      await verify((await world.mailbox.take(user.email)).token);
      const stranger = { email: 'stranger@example.org', email_verified: true };
      await user.post('/account/methods', await world.issuer.googleProof(stranger));
      await user.post('/account/methods', await world.appleProof());
      const token = await resetTokenFor(user);
      expect((await world.server.post('/auth/reset-link', { token })).body).toEqual({
        email: user.email,
        emailVerified: true,
        identities: [
          { provider: 'apple', email: null },
          { provider: 'google', email: stranger.email },
        ],
      });
      expect((await reset(token, ['apple'])).body.user.providers).toEqual(['password', 'apple']);
      await world.mailbox.take(user.email, 'no longer be opened with Google');
    });

    test('a reset unlinks even kept providers where the address was never confirmed', async () => {
      const providersAfterReset = async (confirmed) => {
        const user = await world.server.signUp();
        if (confirmed) await verify((await world.mailbox.take(user.email)).token);
        await user.post('/account/methods', await world.issuer.googleProof());
        return (await reset(await resetTokenFor(user), ['google'])).body.user.providers;
      };
      expect(await providersAfterReset(true)).toEqual(['password', 'google']);
      expect(await providersAfterReset(false)).toEqual(['password']);
    });
  },
  { PUBLIC_URL },
);

test('without SMTP, mail goes to a folder that the log names, until the account goes', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const folder = join(server.context.settings.DATA_DIR, 'mail');
  const user = await server.signUp();
  await vi.waitFor(() => expect(server.logs.join()).toContain(folder), 10_000);
  const [name] = await readdir(folder);
  const [, token] = /#token=(\S+)/.exec(await readFile(join(folder, name), 'utf8'));
  expect((await server.post('/auth/verify-email', { token })).status).toBe(204);
  for (const secret of [user.email, token]) expect(server.logs.join()).not.toContain(secret);

  await user.delete('/account');
  await vi.waitFor(async () => expect(await readdir(folder)).toEqual([]), 10_000);
});

test('a mail server that is down blocks neither sign-up nor writing', async () => {
  const mailbox = await startMailbox();
  await mailbox.close();
  const server = await startTestServer({ settings: { SMTP_URL: mailbox.url } });
  onTestFinished(server.close);
  const user = await server.signUp();
  expect((await user.write('/notes/n1', { title: 'Sermon notes' })).body.applied).toBe(true);
  await vi.waitFor(() => expect(server.logs.join()).toContain('Sending a mail failed'), 10_000);
  expect(server.logs.join()).not.toContain(user.email);
});

test('a mail that is put off is sent again, and one that is refused is not', async () => {
  const mailbox = await startMailbox([550, 451]);
  const server = await startTestServer({ settings: { SMTP_URL: mailbox.url } });
  onTestFinished(() => server.close().then(mailbox.close));
  await server.signUp();
  await vi.waitFor(() => expect(server.logs.join()).toContain('Sending a mail failed'), 10_000);
  expect(server.logs.join()).not.toContain('tried again');

  const { token } = await mailbox.take((await server.signUp()).email);
  expect((await server.post('/auth/verify-email', { token })).status).toBe(204);
});
