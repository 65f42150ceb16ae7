import { TestCaller } from '@notebook/server/testing';
import { expect, test } from 'vitest';
import { expected, startFrozenServer } from './support/frozen';

test("the release's backup shows no group until it is confirmed, and then has its replies", async () => {
  const server = await startFrozenServer('restore');
  const credentials = { email: 'leader@example.org', password: expected.password };
  const leader = new TestCaller(
    server.url,
    (await server.post('/auth/sign-in', credentials)).body.token,
  );
  const path = `/groups/${expected.groupId}`;
  const before = expected.answers.find((answer) => answer.path === '/community').body;
  const { groups, friendCode, suspendedShares } = (await leader.get('/community')).body;
  expect(groups).toMatchObject([{ awaits: 'you' }, { awaits: 'you' }]);
  expect(groups[0].inviteCode).not.toBe(before.groups[0].inviteCode);
  expect(friendCode).not.toBe(before.friendCode);

  const { noteId } = suspendedShares.find(({ replyCount }) => replyCount === 2);
  await leader.put(`${path}/notes/${noteId}`);
  expect((await leader.get(`${path}/feed`)).body.items).toEqual([]);
  await leader.put(`${path}/confirmation`);
  expect((await leader.get(`${path}/feed`)).body.items).toMatchObject([
    { title: 'No condemnation', replyCount: 2 },
  ]);
});
