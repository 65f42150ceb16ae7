import { deepStrictEqual, equal, ok } from 'node:assert/strict';
import { currentApp } from '../support/Device';
import type { Circle } from './Circle';
import { confirmMembers } from './groupActions';
import type { GroupLedger } from './GroupLedger';

/** With every link mended. That nobody reads what they should not is checked all along. */
export async function checkGroupPromises(circle: Circle, ledger: GroupLedger) {
  await settle(circle);
  for (const [pair, { isBlocked }] of ledger.blocks) {
    const [userId, otherId] = pair.split(' ');
    const person = circle.people.find((one) => one.userId === userId)!;
    const { blocked } = await person.request('GET', '/community');
    equal(
      blocked.some(({ id }: any) => id === otherId),
      isBlocked,
      'Lost a block, or its lifting',
    );
  }
  await checkFeeds(circle);

  for (const person of circle.people) {
    const { replies } = await person.request('GET', '/account/export');
    for (const [id, { authorId }] of ledger.replies) {
      const isKept = authorId !== person.userId || replies.some((reply: any) => reply.id === id);
      ok(isKept, `Lost reply ${id}`);
    }
  }
  await bringEverythingBack(circle, ledger);
  await checkFeeds(circle);
  await checkRepliesShown(circle, ledger);
}

async function settle(circle: Circle) {
  for (const device of circle.devices) {
    if (!device.isRunning) await device.launch();
    device.goOnline();
  }
  // Longer than a late request takes.
  await circle.clock.pass(40_000);
}

async function checkFeeds(circle: Circle) {
  const summary = (notes: any[]) =>
    notes.map(({ id, body, replyCount }) => `${id} ${body} ${replyCount}`).sort();
  // Edits reach only those who have the group open.
  const closings = circle.devices.map(({ app }) => app.communityUpdates.watch(circle.groupId));
  await circle.clock.pass(10_000);
  for (const close of closings) close();
  for (const device of circle.devices) {
    const { items = [] } = await circle
      .personAt(device)
      .request('GET', `/groups/${circle.groupId}/feed`);
    const shown = circle.groupOn(device)?.feed.notes ?? [];
    deepStrictEqual(summary(shown), summary(items), `${device.name} shows a stale feed`);
  }
}

/** Everyone upgrades, and takes each offer that their app makes. */
async function bringEverythingBack(circle: Circle, ledger: GroupLedger) {
  for (const device of circle.devices) {
    if (device.build === currentApp) continue;
    device.build = currentApp;
    await device.relaunch();
  }
  await circle.clock.until(confirmMembers({ circle, ledger }));
  for (const { app } of circle.devices) {
    for (const { id } of app.trash.notes) app.trash.restore(id);
    for (const { id } of app.community.overview!.blocked) {
      await circle.clock.until(app.communityCommands.setBlocked(id, false));
    }
  }
  await settle(circle);
  for (const { app } of circle.devices) {
    for (const { id } of app.replica.all('notes'))
      app.sharing.answer(app.sharing.suspendedOf(id), true);
  }
  await settle(circle);
}

async function checkRepliesShown(circle: Circle, ledger: GroupLedger) {
  const group = circle.groupOn(circle.devices[0])!;
  for (const [id, { noteId, authorId }] of ledger.replies) {
    // An erasure that a restore undid leaves replies whose note nobody has.
    if (!circle.devices.some((device) => device.note(noteId))) continue;
    const note = group.feed.notes.find((one) => one.id === noteId);
    ok(note, `Lost ${noteId} from the group, with the reply of ${authorId}`);
    const { replies } = group.thread(note.shareId);
    await circle.clock.until(replies.refresh());
    ok(
      replies.value!.some((reply) => reply.id === id),
      `Lost reply ${id} from its thread`,
    );
  }
}
