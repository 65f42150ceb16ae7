import { expect, test } from 'vitest';
import { describeServer, opFor, push } from '../../testing';

const nested = (depth: number) => `${'['.repeat(depth)}${']'.repeat(depth)}`;
const put = (payload: string) => `{"opId":"o","payload":${payload}}`;
const position = (json: string) => Buffer.from(json).toString('base64url');
const batch = (change: object) => JSON.stringify({ ops: [{ ...opFor('notes/a', {}), ...change }] });

const badRequests: [what: string, status: number, request: string, body?: string, type?: string][] =
  [
    ['an unknown address', 404, 'GET /nothing'],
    ['a write to a collection that is not personal', 404, 'PUT /users/a', put('{}')],
    ['NUL in an id', 400, 'GET /notes/a%00'],
    ['half a character in an id', 400, 'GET /notes/%ED%A0%80'],
    ['a long id', 400, `GET /notes/${'a'.repeat(500)}`],
    ['an endless id', 404, `GET /notes/${'a'.repeat(5000)}`],
    ['an endless address', 431, `GET /notes?after=${'a'.repeat(20_000)}`],
    ['NUL in a query', 400, 'GET /notes?ownerId=%00'],
    ['a repeated parameter', 400, 'GET /notes?limit=1&limit=2'],
    ['an unknown order', 400, 'GET /notes?sort=body'],
    ['a page position that is none', 400, 'GET /notes?after=nonsense'],
    ['NUL in a page position', 400, `GET /notes?after=${position('["\\u0000","a"]')}`],
    ['a page position of the wrong shape', 400, `GET /notes?after=${position('[{},1]')}`],
    ['a cursor that is none', 400, 'GET /changes?after=abc'],
    ['a negative cursor', 400, 'GET /changes?after=-1'],
    ['a huge cursor', 400, 'GET /changes?after=1e30'],
    ['an empty page', 400, 'GET /changes?limit=0'],
    ['NUL in a head', 400, 'GET /changes?head=%00'],
    ['a huge head', 409, `GET /changes?head=${'9'.repeat(40)}-a`],
    ['no body', 400, 'PUT /notes/a'],
    ['an empty body', 400, 'PUT /notes/a', ''],
    ['broken JSON', 400, 'PUT /notes/a', '{"opId":'],
    ['a body that is no object', 400, 'PUT /notes/a', '"text"'],
    ['another content type', 415, 'PUT /notes/a', put('{}'), 'text/plain'],
    ['no payload', 422, 'PUT /notes/a', '{"opId":"o"}'],
    ['a payload that is a list', 422, 'PUT /notes/a', put('[]')],
    ['a title that is a number', 422, 'PUT /notes/a', put('{"title":1}')],
    ['a title that is too long', 422, 'PUT /notes/a', put(`{"title":"${'a'.repeat(201)}"}`)],
    ['a day that does not exist', 422, 'PUT /notes/a', put('{"studyDate":"2024-02-30"}')],
    ['__proto__', 400, 'PUT /notes/a', put('{"x":{"__proto__":{"title":1}}}')],
    ['__proto__ spelled in escapes', 400, 'PUT /notes/a', put('{"\\u005f_proto__":{}}')],
    ['NUL in an unknown field', 422, 'PUT /notes/a', put('{"x":["\\u0000"]}')],
    ['half an emoji as a key', 422, 'PUT /notes/a', put('{"\\ud83d":1}')],
    ['deep nesting', 422, 'PUT /notes/a', put(`{"x":${nested(17)}}`)],
    ['endless nesting', 413, 'PUT /notes/a', put(`{"x":${nested(500_000)}}`)],
    ['endless nesting elsewhere', 413, 'POST /changes/known', `{"revs":${nested(500_000)}}`],
    ['an endless list', 413, 'PUT /notes/a', put(`{"tagIds":[${'"a",'.repeat(50_000)}"a"]}`)],
    ['a huge unknown field', 413, 'PUT /notes/a', put(`{"x":"${'a'.repeat(2_000_000)}"}`)],
    ['a huge body', 413, 'POST /changes', ' '.repeat(8_000_001)],
    ['an empty batch', 400, 'POST /changes', '{"ops":[]}'],
    [
      'a long batch',
      413,
      'POST /changes',
      JSON.stringify({ ops: Array(501).fill(opFor('notes/a', {})) }),
    ],
    ['an unknown collection', 400, 'POST /changes', batch({ collection: 'constructor' })],
    ['NUL in an opId', 400, 'POST /changes', batch({ opId: '\0' })],
    ['half an emoji in a revision', 400, 'POST /changes', batch({ baseRev: '\ud83d' })],
    ['plain HTTP to the socket', 426, 'GET /live'],
  ];

describeServer('bad input', (server) => {
  let token: string | undefined;

  test.each(badRequests)('%s gets a %i with a code', async (_, status, request, body, type) => {
    token ??= (await server().signUp()).token;
    const [method, path] = request.split(' ');
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': type ?? 'application/json',
    };
    const response = await fetch(`${server().url}/api${path}`, { method, body, headers });
    expect([response.status, await response.json()]).toEqual([
      status,
      { code: expect.stringMatching(/^[a-z-]+$/), message: expect.any(String) },
    ]);
  });

  test('an empty body of any type is no body, and the refusal names the fields', async () => {
    const headers = { authorization: `Bearer ${(await server().signUp()).token}` };
    const response = await fetch(`${server().url}/api/notes/a`, {
      method: 'DELETE',
      body: '',
      headers,
    });
    expect([response.status, (await response.json()).message]).toEqual([
      400,
      expect.stringContaining('{ opId, baseRev'),
    ]);
  });

  test('pasted NUL and half an emoji are replaced, and the rest of the text is kept', async () => {
    const user = await server().signUp();
    const [result] = await push(user, opFor('notes/a', { body: 'a\0b\ud83d c😀' }));
    expect(result.doc.body).toBe('a\ufffdb\ufffd c😀');
    expect((await user.get('/notes/a')).body.body).toBe(result.doc.body);
  });

  test('no route answers odd bodies and addresses with a 500', async () => {
    const user = await server().signUp();
    const routes = server().routes.filter(({ url }) => !/sign-out|\/account$/.test(url));
    for (const { method, url } of routes) {
      for (const [id, body] of [
        ['a', undefined],
        ['a', {}],
        ['%00', null],
        ['%27%22', [[]]],
      ]) {
        const path = url.slice('/api'.length).replace(/:\w+/g, id as string);
        const { status } = await user.request(method, path, method === 'GET' ? undefined : body);
        expect(status, `${method} ${path}`).toBeLessThan(500);
      }
    }
  });
});
