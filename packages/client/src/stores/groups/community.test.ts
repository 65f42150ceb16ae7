import { isUnread } from '@notebook/model';
import { startTestServer, type TestServer } from '@notebook/server/testing';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { addGroup, share } from '../../../../../apps/server/src/subjects/groups/testing/people';
import { openTestWorkspace } from '../../testing';
import { NoteFinder } from '../search';
import { openMember } from './testing/openMember';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const soon = <T>(read: () => T) => expect.poll(read, { timeout: 20_000, interval: 20 });

/** A member's device, which has the one note that the group's owner has shared. */
async function memberWithNote(note: object = {}, options = {}) {
  const group = await addGroup(server);
  const shared = await share(group.owner, group.id, { title: 'No condemnation', ...note });
  const device = await openMember(group.member, options);
  await soon(() => device.community.find(group.id)?.feed.isWhole).toBe(true);
  return { ...group, shared, device, store: device.community.find(group.id)! };
}

test.each([true, false])(
  'a feed follows shares, edits and unshares (socket: %s)',
  async (sockets) => {
    const { id, path, owner, shared, device } = await memberWithNote({}, { sockets });
    await soon(() => device.sync.liveConnected).toBe(sockets);
    device.communityUpdates.watch(id);
    await share(owner, id, { title: 'Second' });
    await owner.write(`/notes/${shared.id}`, { title: 'Edited' }, shared.rev);
    await soon(() => device.titlesIn(id)).toEqual(['Second', 'Edited']);
    await owner.delete(`${path}/notes/${shared.id}`);
    await soon(() => device.titlesIn(id)).toEqual(['Second']);
    await soon(device.stored).not.toContain('Edited');
    expect(device.network.paths.filter((asked) => asked.endsWith('/feed'))).toHaveLength(1);
  },
);

test('offline after a relaunch, the last view stays, and read marks wait for the network', async () => {
  const { id, member, device } = await memberWithNote();
  const tablet = await openMember(member);
  await soon(() => tablet.community.attention).toBe(1);
  await device.close();

  const again = await openMember(member, { storage: device.storage, online: false });
  await soon(() => again.titlesIn(id)).toEqual(['No condemnation']);
  await soon(() => again.community.link.state).toBe('offline');
  await again.community.find(id)!.markRead(again.community.groupNotes);
  expect(again.community.attention).toBe(0);

  again.network.online = true;
  await again.community.refresh();
  await soon(() => tablet.community.attention).toBe(0);
});

test.each([true, false])(
  'removal erases the cached feed and replies (socket: %s)',
  async (sockets) => {
    const { id, path, owner, member, shared, device, store } = await memberWithNote(
      {},
      { sockets },
    );
    await owner.put(`${shared.replies}/r1`, { body: 'Between us' });
    await store.thread(shared.shareId).replies.refresh();
    expect(device.stored()).toContain('Between us');

    await owner.delete(`${path}/members/${member.id}`);
    if (!sockets) await store.catchUp();
    await soon(() => device.community.find(id)).toBeUndefined();
    await soon(device.stored).not.toMatch(/No condemnation|Between us|Wednesday group/);
    expect(device.community.groupNotes).toEqual([]);
  },
);

test('a feed of several pages arrives whole, and a damaged cache is fetched anew', async () => {
  const { id, owner, member } = await addGroup(server);
  for (let count = 0; count < 12; count++) await share(owner, id, { body: 'x'.repeat(99_000) });
  const device = await openMember(member);
  await soon(() => device.community.find(id)?.feed.isWhole).toBe(true);
  expect(device.titlesIn(id)).toHaveLength(12);
  await device.close();

  const { values } = device.storage.areas.get(`user-${member.id}`)!;
  values.set(
    [...values.keys()].find((key) => key.includes('/note/'))!,
    '{"tit',
  );
  const again = await openMember(member, { storage: device.storage });
  await soon(() => again.titlesIn(id)).toHaveLength(12);
});

test('after a failed write, drafts are stored again and a relaunch misses no note', async () => {
  const { id, owner, member, shared, device, store } = await memberWithNote();
  const write = vi.spyOn(device.area, 'write').mockRejectedValue(new Error('Full'));
  await share(owner, id, { title: 'Unstored' });
  await store.catchUp();
  write.mockRestore();
  await share(owner, id, { title: 'Stored' });
  await store.catchUp();
  store.thread(shared.shareId).box.write('Still kept');
  await soon(device.stored).toContain('Still kept');
  await device.close();

  const again = await openMember(member, { storage: device.storage });
  await soon(() => again.titlesIn(id)).toEqual(['Stored', 'Unstored', 'No condemnation']);
});

test('a reply makes a read note unread, and blocking its writer hides both', async () => {
  const { id, owner, shared, device, store } = await memberWithNote();
  await store.markRead(store.feed.notes);
  await owner.put(`${shared.replies}/r1`, { body: 'One more thing' });
  await soon(() => store.feed.notes.map(isUnread)).toEqual([true]);
  await device.communityCommands.setBlocked(owner.id, true);
  await soon(() => device.titlesIn(id)).toEqual([]);
  await soon(device.stored).not.toContain('No condemnation');
});

test('an unshare made offline shows as pending until the server has it', async () => {
  const { id, device } = await memberWithNote();
  const noteId = device.notes.create({ title: 'Mine', body: 'Grace' });
  const state = () => device.sharing.audienceOf(noteId).get(id);
  device.sharing.set(noteId, id, true);
  expect(state()).toBe('sharing');
  await soon(state).toBe('shared');

  device.network.online = false;
  device.sharing.set(noteId, id, false);
  await device.sync.syncNow();
  expect(state()).toBe('unsharing');
  device.network.online = true;
  await device.sync.syncNow();
  await soon(state).toBeUndefined();
  await soon(() => device.titlesIn(id)).toEqual(['No condemnation']);
});

test('a copy keeps the language and speakers, is private, and outlives the share', async () => {
  const { path, owner, shared, device, store } = await memberWithNote({ language: 'pt' });
  const copyId = device.sharing.copyToNotebook({
    ...store.feed.notes[0]!,
    speakers: ['Visitante'],
  });
  await owner.delete(`${path}/notes/${shared.id}`);
  await soon(() => store.feed.notes).toEqual([]);
  expect(device.replica.get('notes', copyId)).toMatchObject({
    title: 'No condemnation',
    language: 'pt',
    sharedGroupIds: [],
    speakerIds: [device.speakers.named('Visitante')!.id],
  });
});

test("joining the owner's own plan copies it, and the group sees each chapter read", async () => {
  const { id, path, owner, device, store } = await memberWithNote();
  const custom = { id: 'romans', title: 'Romans', bookCodes: ['ROM'], dayCount: 8 };
  await owner.put(`${path}/plan`, { planId: 'romans', startDate: '2027-01-04', custom });
  await owner.put(`${path}/plan/following`, { planId: 'romans' });
  await soon(() => store.plan?.days.length).toBe(8);

  await device.communityCommands.joinPlan(id, store.details.plan!, device.reading);
  device.reading.mark('romans', ['ROM.1'], true);
  expect(device.reading.find('romans')?.progress.startedAt).toBe('2027-01-04');
  expect(device.community.groupReading('romans')?.name).toBe('Wednesday group');
  await soon(async () => (await owner.get(`${path}/members`)).body.members[1].chaptersRead).toBe(1);

  await owner.put(`${path}/plan`, { ...store.details.plan, startDate: '2027-01-01' });
  await soon(() => device.reading.find('romans')?.startedAt).toBe('2027-01-01');
  expect(device.reading.find('romans')?.wasMoved).toBe(true);
});

test('a feed is searched by word, author and passage', async () => {
  const { id, owner, device, store } = await memberWithNote({ body: 'Read Rom 7:14-8:4' });
  await share(owner, id, { title: 'Oração' });
  const finder = new NoteFinder(
    device,
    () => store.feed.notes,
    (note) => [note.author.displayName],
  );
  const stop = finder.start();
  for (const [text, titles] of [
    ['oracao', ['Oração']],
    ['Romans 8', ['No condemnation']],
    ['leader', ['Oração', 'No condemnation']],
    ['Romans 9', []],
  ] as const) {
    finder.setText(text);
    await soon(() => finder.found.notes.map(({ title }) => title)).toEqual(titles);
  }
  stop();
});

test('the local build says that groups need a server', async () => {
  const workspace = await openTestWorkspace();
  expect(workspace.community.availability).toBe('needs-server');
  await workspace.close();
});
