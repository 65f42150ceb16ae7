import { jwtVerify } from 'jose';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { OAuth2Server } from 'oauth2-mock-server';

export const clientIds = {
  googleWeb: 'google-web',
  googleIos: 'google-ios',
  appleApp: 'org.example.notebook',
  appleWeb: 'org.example.notebook.web',
};

type Claims = Record<string, unknown>;

/** A real OpenID issuer on loopback, which stands for both Apple and Google. */
export async function startIssuer() {
  const server = new OAuth2Server();
  const { issuer, service } = server;
  await issuer.keys.generate('RS256');
  await server.start(0, '127.0.0.1');
  const url = (issuer.url = `http://127.0.0.1:${server.address().port}`);
  const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const claimsByCode = new Map<string, Claims>();

  const stand = {
    url,
    server,
    /** Who the provider's page signs in. */
    visitor: { sub: 'visitor' } as Claims,
    exchanges: [] as Record<string, string>[],
    revoked: [] as Promise<Record<string, string>>[],
    revocationStatus: 200,
    settings: {
      GOOGLE_ISSUER: url,
      GOOGLE_CLIENT_IDS: `${clientIds.googleWeb}, ${clientIds.googleIos}`,
      GOOGLE_CLIENT_SECRET: 'google-secret',
      APPLE_ISSUER: url,
      APPLE_BUNDLE_ID: clientIds.appleApp,
      APPLE_SERVICES_ID: clientIds.appleWeb,
      APPLE_TEAM_ID: 'TEAM',
      APPLE_KEY_ID: 'KEY',
      APPLE_PRIVATE_KEY: String(appleKey.privateKey.export({ type: 'pkcs8', format: 'pem' })),
    },

    idToken: (claims: Claims, kid?: string) =>
      issuer.buildToken({
        kid,
        scopesOrTransform: (_header, payload) =>
          Object.assign(payload, { jti: randomUUID() }, claims),
      }),

    /** What Google's library gives on a phone. */
    async googleProof(claims: Claims = {}) {
      const defaults = { sub: randomUUID(), aud: clientIds.googleWeb };
      return { provider: 'google', idToken: await stand.idToken({ ...defaults, ...claims }) };
    },

    /** What Apple's library gives on an iPhone. */
    async appleAnswer(nonce: string, claims: Claims = {}) {
      const all = { sub: randomUUID(), aud: clientIds.appleApp, nonce, ...claims };
      const code = randomUUID();
      claimsByCode.set(code, all);
      return { idToken: await stand.idToken(all), code };
    },

    readClientSecret: (secret: string) => jwtVerify(secret, appleKey.publicKey, { audience: url }),
    close: () => server.stop(),
  };

  service.on('beforeAuthorizeRedirect', ({ url }) => {
    claimsByCode.set(url.searchParams.get('code'), stand.visitor);
  });
  service.on('beforeTokenSigning', ({ payload }, { body }) => {
    Object.assign(payload, { jti: randomUUID() }, claimsByCode.get(body.code));
  });
  service.on('beforeResponse', (response, { body }) => {
    if (claimsByCode.delete(body.code)) stand.exchanges.push({ ...body, ...response.body });
    else Object.assign(response, { statusCode: 400, body: { error: 'invalid_grant' } });
  });
  service.on('beforeRevoke', (response, request) => {
    response.statusCode = stand.revocationStatus;
    if (response.statusCode !== 200) return;
    stand.revoked.push(text(request).then((form) => Object.fromEntries(new URLSearchParams(form))));
  });
  return stand;
}
