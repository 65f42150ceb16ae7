import { afterAll, beforeAll, beforeEach } from 'vitest';
import { describeServer, TestCaller, type TestServer } from '../../../testing';
import { startIssuer } from './startIssuer';
import { startMailbox } from './startMailbox';

export const hour = 3_600_000;

export interface AccountsWorld {
  server: TestServer;
  issuer: Awaited<ReturnType<typeof startIssuer>>;
  mailbox: Awaited<ReturnType<typeof startMailbox>>;
  /** How far the server's clock runs ahead. Each test starts at zero. */
  clockOffset: number;
  /** A caller with the session of a sign-in reply. */
  callerOf(reply: { body: { token: string } }): TestCaller;
  appleProof(claims?: Record<string, unknown>): Promise<Record<string, string>>;
}

/** A server with a mail server and an identity provider beside it, on each database. */
export function describeAccounts(name: string, suite: (world: AccountsWorld) => void, more = {}) {
  const settings = { ...more };
  const world = {
    callerOf: ({ body }) => new TestCaller(world.server.url, body.token),
    async appleProof(claims) {
      const request = { provider: 'apple', returnTo: 'app' };
      const { secret, nonce } = (await world.server.post('/auth/attempts', request)).body;
      return { provider: 'apple', secret, ...(await world.issuer.appleAnswer(nonce, claims)) };
    },
  } as AccountsWorld;

  beforeAll(async () => {
    [world.issuer, world.mailbox] = await Promise.all([startIssuer(), startMailbox()]);
    Object.assign(settings, world.issuer.settings, { SMTP_URL: world.mailbox.url }, more);
  });
  afterAll(() => Promise.all([world.issuer.close(), world.mailbox.close()]));

  const clock = { now: () => Date.now() + (world.clockOffset ?? 0) };
  describeServer(
    name,
    (server) => {
      beforeEach(() => void Object.assign(world, { server: server(), clockOffset: 0 }));
      suite(world);
    },
    { settings, clock },
  );
}
