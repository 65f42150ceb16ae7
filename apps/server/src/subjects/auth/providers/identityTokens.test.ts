import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readSettings } from '../../../foundations/settings';
import { startTestServer } from '../../../testing';
import { describeAccounts, hour } from '../testing/describeAccounts';
import { clientIds, startIssuer } from '../testing/startIssuer';

describeAccounts('identity tokens', (world) => {
  const signIn = (proof) => world.server.post('/auth/provider-sign-in', proof);
  const refusalOf = async (proof) => (await signIn(proof)).body.code;

  test("Google's token may name any of our clients, and either spelling of its issuer", async () => {
    const sub = crypto.randomUUID();
    const first = await signIn(await world.issuer.googleProof({ sub, name: 'Guest preacher' }));
    const iss = new URL(world.issuer.url).host;
    const again = await signIn(
      await world.issuer.googleProof({ sub, iss, aud: clientIds.googleIos }),
    );
    expect(first.body.user).toMatchObject({ displayName: 'Guest preacher', providers: ['google'] });
    expect(again.body.user.id).toBe(first.body.user.id);
  });

  test.each([
    ['another audience', { aud: 'another-app' }],
    ["Apple's audience", { aud: clientIds.appleApp }],
    ['another issuer', { iss: 'https://issuer.example' }],
    ['a past expiry', { exp: Math.floor(Date.now() / 1000) - 120 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('a token with %s is refused', async (_fault, claims) => {
    expect(await refusalOf(await world.issuer.googleProof(claims))).toBe('identity-refused');
  });

  test('a token that the issuer did not sign is refused', async () => {
    const { idToken } = await world.issuer.googleProof();
    const { privateKey } = await generateKeyPair('RS256');
    const signed = new SignJWT(decodeJwt(idToken)).setProtectedHeader(
      decodeProtectedHeader(idToken),
    );
    const unsigned = new UnsecuredJWT(decodeJwt(idToken)).encode();
    for (const forged of [await signed.sign(privateKey), unsigned, 'no token']) {
      expect(await refusalOf({ provider: 'google', idToken: forged })).toBe('identity-refused');
    }
  });

  test('a token works once, however its signature is spelled', async () => {
    const proof = await world.issuer.googleProof();
    const replies = await Promise.all([signIn(proof), signIn(proof)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 403]);
    expect(await refusalOf({ ...proof, idToken: `${proof.idToken}==` })).toBe('identity-refused');
  });

  test("Apple's token needs the secret of a fresh attempt of its own", async () => {
    const [proof, other, late] = [
      await world.appleProof(),
      await world.appleProof(),
      await world.appleProof(),
    ];
    expect(await refusalOf({ ...proof, secret: undefined })).toBe('identity-refused');
    expect(await refusalOf({ ...proof, secret: other.secret })).toBe('identity-refused');
    expect((await signIn(proof)).status).toBe(200);
    const sameNonce = await world.issuer.appleAnswer(decodeJwt(proof.idToken).nonce);
    expect(await refusalOf({ ...proof, ...sameNonce })).toBe('identity-refused');
    world.clockOffset = hour / 2;
    expect(await refusalOf(late)).toBe('identity-refused');
  });

  test('Apple may leave out the email, send its flag as text, and tell the name only once', async () => {
    const sub = crypto.randomUUID();
    await signIn({ ...(await world.appleProof({ sub })), displayName: 'Guest preacher' });
    const { user } = (await signIn(await world.appleProof({ sub }))).body;
    expect(user).toMatchObject({ displayName: 'Guest preacher', email: null });

    const email = `${sub}@example.org`;
    const userWith = async (email_verified) =>
      (await signIn(await world.appleProof({ email, email_verified }))).body.user;
    expect(await userWith('false')).toMatchObject({ email: null });
    expect(await userWith('true')).toMatchObject({ email, emailVerified: true });
  });

  test("Apple's code is exchanged with a secret signed by our key", async () => {
    await signIn(await world.appleProof());
    const secret = await world.issuer.readClientSecret(world.issuer.exchanges.at(-1).client_secret);
    expect(secret.protectedHeader).toEqual({ alg: 'ES256', kid: 'KEY' });
    expect(secret.payload).toMatchObject({ iss: 'TEAM', sub: clientIds.appleApp });
  });
});

test('keys are cached, fetched again when they rotate, and an outage is no refusal', async () => {
  const issuer = await startIssuer();
  const server = await startTestServer({ settings: issuer.settings });
  onTestFinished(server.close);
  vi.useFakeTimers({ toFake: ['Date'], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
  const statusWith = async (kid) => {
    const idToken = await issuer.idToken({ sub: 'one', aud: clientIds.googleWeb }, kid);
    return (await server.post('/auth/provider-sign-in', { provider: 'google', idToken })).status;
  };
  const rotate = async () => {
    vi.setSystemTime(Date.now() + 60_000);
    return (await issuer.server.issuer.keys.generate('RS256')).kid;
  };

  expect(await statusWith(undefined)).toBe(200);
  const second = await rotate();
  expect(await statusWith(second)).toBe(200);
  await issuer.close();
  issuer.server.issuer.url = issuer.url;
  expect(await statusWith(second)).toBe(200);
  vi.spyOn(console, 'error').mockImplementationOnce(() => {});
  expect(await statusWith(await rotate())).toBe(503);
});

test("Apple's settings are checked at the start, without printing the key", () => {
  const apple = { APPLE_BUNDLE_ID: 'org.example', APPLE_TEAM_ID: 'TEAM', APPLE_KEY_ID: 'KEY' };
  expect(() => readSettings(apple)).toThrow('APPLE_PRIVATE_KEY is needed with APPLE_BUNDLE_ID');
  expect(() => readSettings({ ...apple, APPLE_PRIVATE_KEY: 'secret' })).toThrow(
    /^Bad setting: APPLE_PRIVATE_KEY is not the text of a .p8 file$/,
  );
});
