import { startIssuer } from '../../../apps/server/src/subjects/auth/testing/startIssuer';
import { startMailbox } from '../../../apps/server/src/subjects/auth/testing/startMailbox';
import { test } from './test';

/** The server has a mail server and an identity provider beside it. */
export const testWithOutside = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern.
  async outside({}, use) {
    const refusals: number[] = [];
    const [issuer, mailbox] = await Promise.all([startIssuer(), startMailbox(refusals)]);
    await use({ issuer, mailbox, refusals });
    await Promise.all([issuer.close(), mailbox.close()]);
  },
  serverSettings: ({ outside: { issuer, mailbox } }, use) =>
    use({ ...issuer.settings, SMTP_URL: mailbox.url, OPERATOR_CONTACT: 'office@example.org' }),
});
