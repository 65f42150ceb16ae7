import { noteLimits } from '@notebook/model';
import { expect, test } from 'vitest';
import { startTestServer } from '../../testing';

test('the OpenAPI document describes every route, with the limits of its schemas', async () => {
  const server = await startTestServer();
  const { body } = await server.get('/openapi.json');
  await server.close();

  for (const { method, url, public: isPublic } of server.routes) {
    const operation = body.paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    expect(operation.summary, `the summary of ${method} ${url}`).toBeTruthy();
    expect(operation.security).toEqual(isPublic ? [] : undefined);
  }
  const { parameters, requestBody } = body.paths['/api/notes/{id}'].put;
  const note = requestBody.content['application/json'].schema.properties.payload.properties;
  expect(parameters).toMatchObject([{ name: 'id', in: 'path' }]);
  expect(note.title.maxLength).toBe(noteLimits.title);
  expect(note.createdAt).not.toHaveProperty('default');
});
