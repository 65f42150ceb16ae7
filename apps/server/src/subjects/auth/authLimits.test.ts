import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { describeServer, startTestServer } from '../../testing';
import { authLimits } from './authLimits';
import { networkOf } from '../../foundations/limits/networkOf';

const settings = { RATE_LIMIT: 'on' };
let clockOffset = 0;
const clock = { now: () => Date.now() + clockOffset };

async function post({ app }, path, payload, remoteAddress, headers = {}) {
  const request = { method: 'POST', url: `/api/auth/${path}`, payload, remoteAddress, headers };
  return (await app.inject(request)).statusCode;
}

const guess = (server, email, ...from) =>
  post(server, 'sign-in', { email, password: 'a guess' }, ...from);
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, at) => act(at)));
const countOf = (status, statuses) => statuses.filter((other) => other === status).length;

describeServer(
  'limits on signing in',
  (server) => {
    test('ten guesses are all that two instances allow, until the window has passed', async () => {
      const instances = [server(), await server().startInstance()];
      const { email, password } = await server().signUp();
      const statuses = [];
      for (let at = 0; at < 14; at++)
        statuses.push(await guess(instances[at % 2], email, '192.0.2.1'));
      expect([countOf(401, statuses), countOf(429, statuses)]).toEqual([10, 4]);

      const signInFrom = (address) => post(server(), 'sign-in', { email, password }, address);
      expect(await signInFrom('192.0.2.1')).toBe(429);
      expect(await signInFrom('192.0.2.2')).toBe(200);
      clockOffset += authLimits.guessesByEmailAndNetwork.windowMs;
      expect(await signInFrom('192.0.2.1')).toBe(200);
    });

    test('an address without an account meets the same limit, whatever it says it forwards', async () => {
      const statuses = await times(12, (at) =>
        guess(server(), 'nobody@example.org', '192.0.2.3', {
          'x-forwarded-for': `198.51.100.${at}`,
        }),
      );
      expect(countOf(401, statuses)).toBe(10);
    });

    test('right passwords never count, however many arrive at once', async () => {
      const { email, password } = await server().signUp();
      const statuses = await times(14, () => post(server(), 'sign-in', { email, password }));
      expect(countOf(200, statuses)).toBe(14);
    });

    test('reset mails are limited alike for known and unknown addresses', async () => {
      for (const email of [(await server().signUp()).email, 'nobody@example.org']) {
        const statuses = await times(7, () => post(server(), 'request-password-reset', { email }));
        expect([countOf(204, statuses), countOf(429, statuses)]).toEqual([5, 2]);
      }
    });
  },
  { settings, clock },
);

test('200 people on one network can sign up', async () => {
  const server = await startTestServer({ settings });
  onTestFinished(server.close);
  const statuses = await times(200, () =>
    post(server, 'sign-up', { email: `${randomUUID()}@example.org`, password: 'long enough' }),
  );
  expect(countOf(200, statuses)).toBe(200);
});

test('behind a trusted proxy each forwarded network counts alone, up to a limit for the account', async () => {
  const server = await startTestServer({ settings: { ...settings, TRUST_PROXY: '192.0.2.9' } });
  onTestFinished(server.close);
  const statuses = await times(62, (at) =>
    guess(server, 'reader@example.org', '192.0.2.9', { 'x-forwarded-for': `198.51.100.${at}` }),
  );
  expect([countOf(401, statuses), countOf(429, statuses)]).toEqual([60, 2]);
});

test('the addresses of one IPv6 network count as one', () => {
  expect(networkOf({ ip: '2001:db8:0:1::1' })).toBe(networkOf({ ip: '2001:db8:0:1:ffff::2' }));
  expect(networkOf({ ip: '2001:db8:0:1::1' })).not.toBe(networkOf({ ip: '2001:db8:0:2::1' }));
  expect(networkOf({ ip: '::ffff:192.0.2.1' })).not.toBe(networkOf({ ip: '::ffff:192.0.2.2' }));
});
