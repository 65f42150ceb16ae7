import { expect, test } from 'vitest';
import { createTestPorts } from '../../testing';
import { HttpApi } from './HttpApi';

function answering(body, headers) {
  const fetch = async () => new Response(body, { headers });
  return new HttpApi({ serverUrl: '', fetch, clock: createTestPorts().clock });
}

test('a body that was cut off is a lost connection, and only a page is a portal', async () => {
  const json = answering('{"items":[{"id"', { 'content-type': 'application/json' });
  await expect(json.request('GET', '/notes')).rejects.toMatchObject({ reason: 'network' });

  const photo = answering(new Uint8Array(100), { 'content-length': '250000' });
  await expect(photo.download('/photos/a', {})).rejects.toMatchObject({ reason: 'network' });

  const portal = answering('<h1>Sign in</h1>', { 'content-type': 'text/html' });
  await expect(portal.request('GET', '/notes')).rejects.toMatchObject({ reason: 'foreign-reply' });
});
