import { startTestServer } from '@notebook/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { Circle } from './Circle';

test('edits to a shared note reach only those who have its group open', async () => {
  const server = await startTestServer();
  const circle = await Circle.gather(server);
  onTestFinished(() => (circle.end(), server.close()));
  const { clock, groupId } = circle;
  const [leader, , member, other] = circle.devices;
  for (const device of circle.devices) await device.launch();
  const shownOn = (device) => circle.groupOn(device).feed.notes.map(({ body }) => body);
  const write = (body) => (leader.edit(id, () => body), clock.pass(1000));
  await clock.pass(1000);
  const id = leader.app.notes.create({ body: 'Grace' });
  leader.app.sharing.set(id, groupId, true);
  member.app.communityUpdates.watch(groupId);
  other.app.communityUpdates.watch();
  await clock.pass(2000);
  other.link.received.length = 0;

  await write('Grace and peace');
  expect(shownOn(member)).toEqual(['Grace and peace']);
  expect(other.link.received).toEqual([]);
  expect(leader.link.received.join()).not.toContain('and peace');

  other.app.communityUpdates.watch(groupId);
  member.emit('background');
  await clock.pass(1000);
  expect(shownOn(other)).toEqual(['Grace and peace']);
  await write('Mercy');
  expect([shownOn(member), shownOn(other)]).toEqual([['Grace and peace'], ['Mercy']]);

  leader.app.notes.remove(id);
  await clock.pass(10_000);
  expect(shownOn(member)).toEqual([]);
});
