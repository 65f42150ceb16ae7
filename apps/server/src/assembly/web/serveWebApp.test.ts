import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';

const folder = mkdtempSync(join(tmpdir(), 'notebook-web-'));
const script = `/_expo/static/js/web/entry-${'0a'.repeat(16)}.js`;
const fingerprint = Array(32).fill('AB').join(':');
const page = '<title>page</title>';
let plain, configured;

beforeAll(async () => {
  const files = {
    'secret.txt': 'secret',
    'web/index.html': page,
    'web/index.html.gz': gzipSync(page),
    'web/sw.js': 'worker',
    [`web${script}`]: 'script',
    [`web${script}.br`]: brotliCompressSync('script'),
  };
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), content);
  }
  const WEB_DIR = join(folder, 'web');
  plain = await startTestServer({ settings: { WEB_DIR } });
  configured = await startTestServer({
    settings: {
      WEB_DIR,
      PUBLIC_URL: 'https://notes.example.org',
      CORS_ORIGINS: 'http://localhost:8081',
      IOS_APP_ID: 'ABCDE12345.org.example.notebook',
      ANDROID_PACKAGE: 'org.example.notebook',
      ANDROID_CERT_SHA256: fingerprint,
    },
  });
});

afterAll(async () => {
  await Promise.all([plain.close(), configured.close()]);
  rmSync(folder, { recursive: true });
});

test.each(['/', '/notes', '/notes/a.b/history', '/groups?from=a.b', '/notes/a%20b'])(
  'the deep link %s gets the page, which is never cached',
  async (path) => {
    const response = await fetch(plain.url + path);
    expect([response.status, await response.text()]).toEqual([200, page]);
    expect(response.headers.get('cache-control')).toBe('no-cache');
    expect(response.headers.get('content-type')).toContain('text/html');
    expect(response.headers.get('content-security-policy')).toContain("script-src 'self';");
  },
);

test.each([
  ['/join/ABCD2345?from=a.b', 'pt-BR,en;q=0.8', 'Você recebeu um convite para um grupo de estudo'],
  ['/groups/ABCD2345/notes/b', 'de', 'A post in your study group'],
])('%s has generic tags for a link preview', async (url, language, title) => {
  const { body, headers } = await configured.app.inject({
    url,
    headers: { 'accept-language': language },
  });
  expect(body).toContain(`<meta property="og:title" content="${title}" />`);
  expect(body).toContain(`content="https://notes.example.org/icon-512.png" />${page}`);
  expect(body).not.toContain('ABCD2345');
  expect(headers['cache-control']).toBe('no-cache');
  expect(headers['content-security-policy']).toContain("script-src 'self';");
});

test('a hashed script is cached for good and sent compressed, and the worker is not cached', async () => {
  const { headers } = await plain.app.inject({
    url: script,
    headers: { 'accept-encoding': 'gzip, br' },
  });
  expect(headers).toMatchObject({
    'content-encoding': 'br',
    'content-type': expect.stringContaining('javascript'),
    'cache-control': expect.stringContaining('immutable'),
    vary: expect.stringMatching(/accept-encoding/i),
  });
  expect((await plain.app.inject(script)).body).toBe('script');
  expect((await plain.app.inject('/sw.js')).headers['cache-control']).toBe('no-cache');
});

test.each([
  '/_expo/static/js/web/old.js',
  '/favicon.ico',
  '/api/nothing',
  '/.well-known/assetlinks.json',
  '/.well-known/apple-app-site-association',
  '/..%2Fsecret.txt',
  '/a%00.js',
  `/${'a'.repeat(400)}.js`,
])('%s is refused, not answered with the page', async (path) => {
  const response = await fetch(plain.url + path);
  expect(String(response.status)).toMatch(/^4/);
  expect(await response.json()).toHaveProperty('code');
});

test('nothing asks for HTTPS unless the public address has it', async () => {
  const { headers } = await plain.app.inject('/');
  expect(headers['content-security-policy']).not.toMatch(/upgrade|https?:/);
  expect(headers).not.toHaveProperty('strict-transport-security');
  expect((await configured.app.inject('/')).headers).toHaveProperty('strict-transport-security');
});

test('a frame may open a Bible app', async () => {
  const { headers } = await plain.app.inject('/');
  expect(headers['content-security-policy']).toMatch(/frame-src [^;]*olivetree:/);
});

test('only a listed origin may call the API from a browser', async () => {
  const allowed = async (server, origin: string) => {
    const headers = { origin, 'access-control-request-method': 'PUT' };
    const reply = await server.app.inject({ method: 'OPTIONS', url: '/api/notes/a', headers });
    return reply.statusCode === 204 && reply.headers['access-control-allow-origin'] === origin;
  };
  expect(await allowed(configured, 'http://localhost:8081')).toBe(true);
  expect(await allowed(configured, 'http://localhost:9999')).toBe(false);
  expect(await allowed(plain, 'http://localhost:8081')).toBe(false);
});

test('the phone apps are named for links once their ids are set', async () => {
  const read = async (name: string) => (await configured.app.inject(`/.well-known/${name}`)).json();
  expect((await read('apple-app-site-association')).applinks.details[0]).toEqual({
    appIDs: ['ABCDE12345.org.example.notebook'],
    components: ['/join/*', '/groups/*', '/reset-password*', '/verify-email*'].map((path) => ({
      '/': path,
    })),
  });
  expect((await read('assetlinks.json'))[0].target).toMatchObject({
    package_name: 'org.example.notebook',
    sha256_cert_fingerprints: [fingerprint],
  });
});
