import { exportNotebook } from '@notebook/client';
import { startTestServer } from '@notebook/server/testing';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { hasReleasedApp, loadReleasedApp } from '../../released/support/releasedApp';
import { Circle } from './Circle';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** The leader has shared "Sermon", and the member has replied to it. */
function story(name, tell, { hasOldApps = false } = {}) {
  test.skipIf(hasOldApps && !hasReleasedApp)(name, async () => {
    const circle = await Circle.gather(server);
    const [leader, tablet, member, other] = circle.devices;
    if (hasOldApps) tablet.build = other.build = await loadReleasedApp();
    for (const device of circle.devices) await device.launch();
    const pass = (ms = 3000) => circle.clock.pass(ms);
    const id = leader.app.notes.create({ title: 'Sermon', body: 'Grace' });
    leader.app.sharing.set(id, circle.groupId, true);
    await pass();
    const feedOf = (device) => circle.groupOn(device).feed.notes;
    const thread = circle.groupOn(member).thread(feedOf(member)[0].shareId);
    thread.box.write('Amen');
    await circle.clock.until(thread.box.send().then(circle.groupOn(member).queue.flush));
    await pass();
    const kept = async () => (await circle.people[1].request('GET', '/account/export')).replies;
    const cast = { circle, leader, tablet, member, other, id, pass, feedOf, kept };
    await tell(cast).finally(() => circle.end());
  });
}

story('a deleted note leaves the group though the app is closed at once', async (cast) => {
  const { leader, member, id, pass, feedOf } = cast;
  leader.app.notes.remove(id);
  await pass(100);
  leader.kill();
  await pass(1000);
  expect(feedOf(member)).toEqual([]);

  await leader.launch();
  leader.app.trash.restore(id);
  await pass();
  expect(feedOf(member)).toMatchObject([{ title: 'Sermon', replyCount: 1 }]);
  expect([...leader.app.sharing.audienceOf(id).values()]).toEqual(['shared']);
});

story('an undo on a device that is behind does not share the note again', async (cast) => {
  const { circle, leader, tablet, member, id, pass, feedOf } = cast;
  tablet.goOffline();
  leader.app.sharing.set(id, circle.groupId, false);
  await pass();
  tablet.app.notes.remove(id);
  tablet.app.trash.restore(id);
  tablet.goOnline();
  await pass();
  expect(feedOf(member)).toEqual([]);
});

story('a note restored later is private, and offers its replies back', async (cast) => {
  const { leader, member, id, pass, feedOf } = cast;
  const { notes, trash, sharing } = leader.app;
  notes.remove(id);
  await pass(8000);
  trash.restore(id);
  await pass();
  expect([feedOf(member), sharing.audienceOf(id).size]).toEqual([[], 0]);
  expect(sharing.suspendedOf(id)).toMatchObject([{ cause: 'deletion', replyCount: 1 }]);

  sharing.answer(sharing.suspendedOf(id), true);
  await pass();
  expect(feedOf(member)).toMatchObject([{ replyCount: 1 }]);
  expect(sharing.suspendedOf(id)).toEqual([]);
});

story('erasing offline removes the replies once the device is back', async (cast) => {
  const { leader, id, pass, kept } = cast;
  leader.goOffline();
  leader.app.notes.remove(id);
  leader.app.trash.erase(id);
  await pass();
  await leader.relaunch();
  expect(await kept()).toHaveLength(1);
  leader.goOnline();
  await pass();
  expect(await kept()).toEqual([]);
  expect(leader.storedUnder(/^replica\/shares/)).toBe('');
});

story("a hidden reply is in its author's export, which also works offline", async (cast) => {
  const { circle, leader, member, id, pass } = cast;
  const exported = async () =>
    JSON.parse((await circle.clock.until(exportNotebook(member.app, null))).parts.join(''));
  leader.app.notes.remove(id);
  await pass(8000);
  expect((await exported()).replies).toMatchObject([{ body: 'Amen' }]);
  member.link.isUp = false;
  expect(await exported()).not.toHaveProperty('replies');
});

story('a device puts back the block that a restore lost', async (cast) => {
  const { circle, leader, member, pass } = cast;
  const backup = await server.backUp();
  await circle.clock.until(member.app.communityCommands.setBlocked(leader.app.userId, true));
  await pass();
  member.kill();
  await circle.restore(backup);
  await member.launch();
  await pass();
  expect((await circle.people[1].request('GET', '/community')).blocked).toHaveLength(1);
});

story(
  'the released app shows nothing after a restore, and shares again with the replies',
  async (cast) => {
    const { circle, leader, tablet, member, other, id, pass, feedOf } = cast;
    const { groupId, clock } = circle;
    const remove = () =>
      clock.until(tablet.app.communityCommands.removeMember(groupId, other.app.userId));
    const backup = await server.backUp();
    await remove();
    await circle.restore(backup);
    await pass(10_000);
    expect(leader.app.sharing.unconfirmed).toMatchObject([{ noteId: id, replyCount: 1 }]);
    expect(tablet.app.sharing.audienceOf(id).size).toBe(0);

    tablet.app.sharing.set(id, groupId, true);
    await pass();
    expect([feedOf(other), feedOf(member)]).toEqual([[], []]);
    await remove();
    await clock.until(leader.app.communityCommands.confirmMembers(groupId));
    await pass();
    expect(feedOf(tablet)).toMatchObject([{ title: 'Sermon', replyCount: 1 }]);
    expect(circle.groupOn(other)).toBeUndefined();
  },
  { hasOldApps: true },
);
