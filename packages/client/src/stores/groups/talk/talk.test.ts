import { startTestServer, type TestServer } from '@notebook/server/testing';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import {
  addGroup,
  feedOf,
  share,
} from '../../../../../../apps/server/src/subjects/groups/testing/people';
import { exportNotebook } from '../../account';
import { openMember } from '../testing/openMember';
import { Study } from './Study';

let server: TestServer;
beforeAll(
  async () => void (server = await startTestServer({ settings: { BLOCKED_WORDS: 'casino' } })),
);
afterAll(() => server.close());

const soon = (read) => expect.poll(read, { timeout: 10_000 });
const post = { title: 'James 1:2-8', asksQuestions: true };

async function attend(group, note, options?) {
  const device = await openMember(group.member, options);
  await soon(() => device.community.find(group.id)?.feed.isWhole).toBe(true);
  const store = device.community.find(group.id);
  const thread = store.thread(note.shareId);
  device.onClose(thread.replies.watch());
  const study = new Study(thread, device);
  const write = (at, text) => study.boxOf(study.topics[at]).write(text);
  const answer = (at, text) => (write(at, text), study.boxOf(study.topics[at]).send());
  const sent = () => soon(() => store.queue.waiting).toEqual([]);
  return { device, store, thread, study, write, answer, sent };
}

async function week() {
  const group = await addGroup(server);
  const body = '1. What trial are you facing?\n2. What does v. 5 promise?\n3. Who can help?';
  const note = await share(group.owner, group.id, { ...post, body });
  const onServer = async () => (await group.owner.get(note.replies)).body.items;
  return { ...group, group, note, onServer, ...(await attend(group, note)) };
}

function say(box, text) {
  box.write(text);
  return box.send();
}

test('what is written with no signal shows at once, outlives a relaunch, and arrives once', async () => {
  const { group, note, path, owner, device, store, thread, study, answer, onServer } = await week();
  device.network.losesAnswers = true;
  await answer(0, 'Waitng');
  await soon(onServer).toHaveLength(1);
  device.network.online = false;
  await say(thread.editBox(study.topics[0].own[0]), 'Waiting');
  await say(thread.box, 'Never mind');
  await thread.remove(thread.shown[1].id);
  await say(store.prayers.box, 'For rain');
  await say(store.prayers.updateBox(store.prayers.open[0].id), 'Clouds');
  await store.prayers.mark(store.prayers.open[0].id, 'prayed', true);
  expect(thread.shown).toMatchObject([{ body: 'Waiting', isWaiting: true }]);
  expect(await device.community.unsentReplies()).toHaveLength(3);
  await device.close();

  const again = await attend(group, note, { storage: device.storage });
  await again.sent();
  expect(await onServer()).toMatchObject([{ body: 'Waiting' }]);
  const prayer = { body: 'For rain', updates: [{ body: 'Clouds' }] };
  expect((await owner.get(`${path}/prayers`)).body.items).toMatchObject([
    { ...prayer, prayedCount: 1 },
  ]);
  expect(again.thread.note.answeredBy).toBe(1);
  const exported = JSON.parse((await exportNotebook(again.device, null)).parts.join(''));
  expect(exported).toMatchObject({ prayers: [prayer], replies: [{ body: 'Waiting' }], notes: [] });
});

test('eleven members answer and pray with no signal, and all come to see the same counts', async () => {
  const group = await addGroup(server, 11);
  const note = await share(group.owner, group.id, { ...post, body: '1. Why wait?\n2. Who helps?' });
  await group.owner.put(`${group.path}/prayers/job`, { body: 'For the interview' });
  const phones = await Promise.all(
    group.members.map((member) => attend({ ...group, member }, note)),
  );
  for (const [at, { device, store, study, write, answer }] of phones.entries()) {
    await soon(() => store.prayers.open).toHaveLength(1);
    device.network.online = false;
    write(0, 'Between me and God');
    await study.keepPrivate(study.topics[0]);
    if (at < 7) await answer(1, `Neighbour ${at}`);
    if (at < 9) await store.prayers.mark('job', 'prayed', true);
  }
  for (const { device } of phones) device.network.online = true;
  for (const { store, thread } of phones) {
    await soon(() => [
      thread.note.answeredBy,
      thread.shown.length,
      store.prayers.open[0].prayedCount,
    ]).toEqual([7, 7, 9]);
  }
});

test("the latest study's answers reach a device that has not opened it", async () => {
  const { id, owner, note, answer } = await week();
  const { community } = await openMember(owner);
  await answer(0, 'Waiting');
  await soon(() => community.find(id)?.thread(note.shareId).shown).toMatchObject([
    { body: 'Waiting' },
  ]);
});

test('sent, private and half-written answers follow their questions through an edit', async () => {
  const { owner, note, study, write, answer } = await week();
  await answer(0, 'Waiting');
  write(1, 'Wisdom');
  await study.keepPrivate(study.topics[1]);
  write(2, 'My sis');
  const body = '1. Who can help?\n2. Where is joy?\n3. What trial are you facing now?';
  await owner.write(`/notes/${note.id}`, { ...post, body }, note.rev);
  const wordsOf = (topic) => [...topic.own, ...topic.kept][0]?.body ?? study.boxOf(topic).text;
  await soon(() => study.topics.map(wordsOf)).toEqual(['My sis', '', 'Waiting', 'Wisdom']);
  expect(study.topics[3]).toMatchObject({
    start: undefined,
    asked: { text: 'What does v. 5 promise?' },
  });
});

test('a private answer is a note: never sent or counted, and it outlives the post', async () => {
  const { id, path, owner, member, device, study, write, answer, sent, onServer } = await week();
  await answer(0, 'Debt');
  await sent();
  await study.makePrivate(study.topics[0].own[0]);
  write(1, 'Wisdom');
  await study.keepPrivate(study.topics[1]);
  expect(await onServer()).toEqual([]);
  expect(await feedOf(owner, id)).toMatchObject([{ answeredBy: 0 }]);
  study.saveAsNote('Mine');
  await owner.delete(path);
  await soon(() => device.community.find(id)).toBeUndefined();
  await soon(async () =>
    (await member.get('/notes')).body.items.map(({ body }) => body).sort(),
  ).toEqual([
    '### What trial are you facing?\nDebt\n\n### What does v. 5 promise?\nWisdom',
    'Debt',
    'Wisdom',
  ]);
});

test('refused words wait for their writer, and hold up nothing', async () => {
  const { owner, path, note, device, store, study, answer, sent, onServer } = await week();
  await answer(0, 'The casino');
  await answer(1, 'Wisdom');
  await sent();
  expect(study.topics[0].refused).toMatchObject([{ refusal: { word: 'casino' } }]);
  store.queue.reword(store.queue.refused[0], 'Gambling');
  store.queue.sendAgain(store.queue.refused[0]);
  await sent();
  expect(await onServer()).toMatchObject([{ body: 'Wisdom' }, { body: 'Gambling' }]);

  device.network.online = false;
  await answer(2, 'My sister');
  await owner.delete(`${path}/notes/${note.id}`);
  device.network.online = true;
  await sent();
  const noteId = device.community.keepAsNote(store, store.queue.refused[0]);
  expect(device.replica.get('notes', noteId)).toMatchObject({
    title: 'Who can help?',
    body: 'My sister',
  });
  expect(store.queue.all).toEqual([]);
});

test('an answer that arrived just before the signal went is not sent again', async () => {
  const { owner, note, device, store, thread, answer, sent, onServer } = await week();
  vi.spyOn(store, 'showResults').mockImplementationOnce(() => {
    device.network.online = false;
    return store.catchUp();
  });
  await answer(0, 'Unkind');
  await store.queue.flush();
  await owner.delete(`${note.replies}/${thread.shown[0].id}`);
  device.network.online = true;
  await sent();
  expect(await onServer()).toEqual([]);
});

test('an edit from a device that is behind replaces a newer one only when asked to', async () => {
  const { member, note, device, store, thread, answer, sent, onServer } = await week();
  await answer(0, 'One');
  await sent();
  device.network.online = false;
  await say(thread.editBox(thread.shown[0]), 'From the phone');
  await member.patch(`${note.replies}/${thread.shown[0].id}`, {
    body: 'From the tablet',
    revision: 1,
  });
  device.network.online = true;
  await sent();
  expect(await onServer()).toMatchObject([{ body: 'From the tablet' }]);
  store.queue.sendAgain(store.queue.refused[0]);
  await soon(onServer).toMatchObject([{ body: 'From the phone' }]);
});

test('an open thread fetches only the reply that is new, and notices one that is gone', async () => {
  const { id, owner, note, group } = await week();
  const row = {
    share_id: note.shareId,
    group_id: id,
    author_id: owner.id,
    body: 'Earlier',
    language: 'en',
    seq: 1,
    changed_seq: 1,
    created_at: note.sharedAt,
  };
  await server.context.db
    .insertInto('replies')
    .values(Array.from({ length: 450 }, (_, at) => ({ ...row, id: `r${at}` })))
    .execute();
  const { thread } = await attend(group, note);
  await soon(() => thread.shown).toHaveLength(450);

  const fetched: string[] = [];
  const real = fetch;
  const spy = vi.spyOn(globalThis, 'fetch').mockImplementation(async (...request) => {
    const response = await real(...request);
    fetched.push(await response.clone().text());
    return response;
  });
  await owner.put(`${note.replies}/new`, { body: 'Latest' });
  await owner.delete(`${note.replies}/r7`);
  await soon(() => [thread.shown.length, thread.shown.at(-1).body]).toEqual([450, 'Latest']);
  spy.mockRestore();
  expect(fetched.join()).toContain('Latest');
  expect(fetched.join()).not.toContain('Earlier');
});

test("another's prayer request arrives by itself, asks for attention, and goes with a block", async () => {
  const { path, owner, device, store } = await week();
  await store.markRead(store.feed.notes);
  await owner.put(`${path}/prayers/job`, { body: 'For the interview' });
  await soon(() => device.community.attention).toBe(1);
  expect(store.posts).toMatchObject([{ body: 'For the interview' }, post]);
  store.prayers.markRead();
  expect(device.community.attention).toBe(0);
  await device.communityCommands.setBlocked(owner.id, true);
  await soon(() => store.posts).toEqual([]);
  await soon(device.stored).not.toContain('interview');
});

test('a note begun in a group is private until it is posted, also after a relaunch', async () => {
  const { id, owner, group, note, device } = await week();
  const begun = device.notes.open(device.posting.begin(id));
  begun.update({ title: 'Week 4' });
  begun.close();
  await device.close();
  const { posting, notes } = (await attend(group, note, { storage: device.storage })).device;
  await soon(() => posting.unsentIn(id)).toMatchObject([{ state: 'draft' }]);
  expect(await feedOf(owner, id)).toHaveLength(1);
  posting.post(notes.open(begun.id));
  expect(posting.unsentIn(id)).toMatchObject([{ state: 'waiting' }]);
  await soon(() => feedOf(owner, id)).toMatchObject([{ title: 'Week 4' }, post]);
  await soon(() => posting.unsentIn(id)).toEqual([]);
});
