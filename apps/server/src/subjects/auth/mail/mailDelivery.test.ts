import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../../testing';
import { startMailbox } from '../testing/startMailbox';

const contact = 'office@example.org';
const nobody = 'nobody@example.org';

async function start(hasMail = true) {
  const refusals: number[] = [];
  const mailbox = await startMailbox(refusals);
  const settings = { OPERATOR_CONTACT: contact, ...(hasMail && { SMTP_URL: mailbox.url }) };
  const server = await startTestServer({ settings });
  onTestFinished(() => server.close().then(mailbox.close));

  async function askForReset(email: string) {
    const receipt = randomUUID();
    const request = { email, receipt, locale: 'pt' };
    expect((await server.post('/auth/request-password-reset', request)).status).toBe(204);
    return () => server.get(`/auth/reset-mails/${receipt}`);
  }
  return { server, mailbox, refusals, askForReset };
}

const becomes = (read, state) =>
  vi.waitFor(async () => expect((await read()).body).toEqual({ state, contact }), 10_000);

test('a user learns whether the confirmation was refused, put off or sent', async () => {
  const { server, refusals } = await start();
  refusals.push(550, 451);
  const user = await server.signUp();
  const read = () => user.get('/account/email/delivery');
  await becomes(read, 'failed');
  await user.post('/account/email/resend');
  await becomes(read, 'delayed');
  await becomes(read, 'sent');
});

test("a reset mail's fate is told alike with and without an account", async () => {
  const { server, mailbox, refusals, askForReset } = await start();
  const user = await server.signUp();
  await mailbox.take(user.email);
  for (const email of [user.email, nobody]) {
    refusals.push(550);
    await becomes(await askForReset(email), 'failed');
    await becomes(await askForReset(email), 'sent');
  }
  expect(await mailbox.take(nobody)).toMatchObject({
    subject: 'Nenhuma conta usa este e-mail',
    link: undefined,
  });
  await becomes(() => server.get(`/auth/reset-mails/${randomUUID()}`), 'unknown');
});

test('a server without mail says so to everyone', async () => {
  const { server, askForReset } = await start(false);
  const user = await server.signUp();
  await becomes(() => user.get('/account/email/delivery'), 'no-mail');
  for (const email of [user.email, nobody]) await becomes(await askForReset(email), 'no-mail');
});
