import Joi from 'joi';
import { expect, test } from 'vitest';
import { describeServer } from '../../testing';
import { secret, setScene, type Scene } from './testing/accessScene';
import { accessTable, roles } from './testing/accessTable';

const undescribed = ['/health', '/openapi.json'];

describeServer('access', (server) => {
  let reusable: Scene | undefined;
  const replySchemaOf = (method: string, url: string) =>
    server().routes.find((route) => route.method === method && route.url === `/api${url}`).schema
      .reply;

  test('the table holds every route of the server, and no other', () => {
    const routes = server().routes.map(({ method, url }) => `${method} ${url.replace('/api', '')}`);
    expect(Object.keys(accessTable).sort()).toEqual(routes.sort());
  });

  test.each(Object.entries(accessTable))('%s', async (route, trial) => {
    const [method, url] = route.split(' ') as [string, string];
    const scene = reusable ?? (await setScene(server()));
    reusable = undefined;
    const ownersData = async () => (await scene.owner.get('/changes')).body;
    const before = await ownersData();

    // The owner goes last, since what the owner may do is often the end of the thing tried.
    for (const role of roles.toReversed()) {
      if (role === 'owner') expect(await ownersData()).toEqual(before);
      const path = trial.path?.(scene) ?? url;
      const { status, body } = await scene.callers[role].request(method, path, trial.body?.(scene));
      expect({ role, status }).toEqual({ role, status: trial.statuses[roles.indexOf(role)] });
      if (status === 200 && !undescribed.includes(url) && !(body instanceof Uint8Array))
        Joi.assert(body, replySchemaOf(method, url));
      if (role === 'owner') continue;
      expect(JSON.stringify(body)).not.toContain(secret);
      expect(JSON.stringify(body)).not.toContain(scene.owner.email);
    }
    if (!trial.spoils) reusable = scene;
  });

  test('a shared note is read by its author and by members alone', async () => {
    const { callers } = await setScene(server());
    const replies = await Promise.all(roles.map((role) => callers[role].get('/notes/shared')));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 403, 403, 401]);
  });
});
