import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../testing';

test('a reply is compressed for a caller on the same machine, which may be a proxy', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const user = await server.signUp();
  const body = 'Grace and peace. '.repeat(100);
  await user.write('/notes/a', { body });
  const reply = await user.get('/notes/a');
  expect([reply.headers.get('content-encoding'), reply.body.body]).toEqual(['gzip', body]);
});
