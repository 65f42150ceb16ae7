import { noteLimits } from '@notebook/model';
import { autorun } from 'mobx';
import { expect } from 'vitest';
import { sermon, twoDeviceStories } from './support/story';

const story = twoDeviceStories();
const john = (verse) => ({ bookCode: 'JHN', chapter: 3, verseStart: verse, verseEnd: null });

for (const first of ['phone', 'tablet']) {
  story(`both edit offline, and the ${first} syncs first`, async (cast) => {
    const { world, phone, tablet, id } = cast;
    phone.goOffline();
    tablet.goOffline();
    phone.edit(id, (body) => `From the phone\n${body}`);
    tablet.edit(id, (body) => body.replace('Faith\n', '') + '\nFrom the tablet');
    await cast[first].sync();
    await world.syncAll();

    for (const device of [phone, tablet]) {
      expect(device.note(id).body).toBe('From the phone\nGrace\nHope\nFrom the tablet');
    }
    const second = first === 'phone' ? tablet : phone;
    expect(second.app.notes.noticeOf(id)).toBeUndefined();
    const { versions } = await cast[first].historyOf(id);
    const originals = versions.filter(({ reason }) => reason === 'merge').map(({ body }) => body);
    expect(originals.sort()).toEqual([`From the phone\n${sermon}`, 'Grace\nHope\nFrom the tablet']);
  });
}

story('a tag added later does not erase a page written offline', async (cast) => {
  const { world, phone, tablet, id } = cast;
  phone.goOffline();
  phone.edit(id, (body) => `${body}\nA whole page`);
  await world.pass(60_000);
  const tagIds = [tablet.app.tags.ensure('grace').id];
  tablet.app.notes.open(id).update({ tagIds, references: [john(16)] });
  await tablet.sync();
  await world.syncAll();

  expect(tablet.note(id)).toMatchObject({ body: `${sermon}\nA whole page`, tagIds });
  expect(phone.note(id)).toEqual(tablet.note(id));
  expect(phone.app.notes.noticeOf(id)).toBeUndefined();
});

story('a clock a year ahead wins a title, and no more than that', async (cast) => {
  const { world, phone, tablet, id } = cast;
  tablet.clockSkewMs = 365 * 86_400_000;
  phone.goOffline();
  tablet.app.notes.open(id).update({ title: 'From the future', body: `${sermon}\nTablet` });
  await world.pass(60_000);
  phone.app.notes.open(id).update({ title: 'From today', body: `Phone\n${sermon}` });
  await world.syncAll();

  expect(phone.note(id)).toMatchObject({ title: 'From the future' });
  expect(phone.note(id).body).toBe(`Phone\n${sermon}\nTablet`);
  expect((await tablet.historyOf(id)).versions.map(({ title }) => title)).toContain('From today');

  phone.app.notes.open(id).update({ title: 'Renamed afterwards' });
  await world.syncAll();
  expect(tablet.note(id).title).toBe('Renamed afterwards');
});

story('typing during an upload loses nothing and doubles nothing', async (cast) => {
  const { world, phone, tablet, id } = cast;
  phone.link.latencyMs = 2000;
  const draft = phone.app.notes.open(id);
  for (const word of [' does', ' not', ' disappoint']) {
    draft.setBody(draft.body + word);
    await world.pass(1500);
  }
  await world.pass(20_000);

  expect(draft.body).toBe(`${sermon} does not disappoint`);
  expect(tablet.note(id).body).toBe(draft.body);
  expect(phone.app.notes.noticeOf(id)).toBeUndefined();
});

story('an edit reaches an open note in two seconds, around what is being typed', async (cast) => {
  const { world, phone, tablet, id } = cast;
  const draft = tablet.app.notes.open(id);
  phone.app.notes.open(id).setBody(`Love\n${sermon}`);
  for (const letter of ' abides') {
    draft.setBody(draft.body + letter);
    await world.pass(200);
  }
  expect(draft.body).toBe(`Love\n${sermon} abides`);
});

story('a run of live merges keeps one pair of originals', async ({ world, phone, tablet, id }) => {
  const [top, bottom] = [phone.app.notes.open(id), tablet.app.notes.open(id)];
  for (let turn = 0; turn < 8; turn++) {
    top.setBody(`a${top.body}`);
    await world.pass(900);
    bottom.setBody(`${bottom.body}z`);
    await world.pass(1100);
  }
  await world.syncAll();

  expect(top.body).toBe(`aaaaaaaa${sermon}zzzzzzzz`);
  const { versions } = await phone.historyOf(id);
  expect(versions.filter(({ reason }) => reason === 'merge').length).toBeLessThanOrEqual(4);
  expect(versions.some(({ reason }) => reason === 'merge')).toBe(true);
});

story('a pasted NUL and half an emoji sync, and double no line', async (cast) => {
  const { world, phone, tablet, id } = cast;
  const draft = phone.app.notes.open(id);
  draft.setBody(`${sermon} a\0b \ud83d`);
  await world.pass(1010);
  draft.setBody(`${draft.body} 🙏`);
  await world.pass(3000);

  expect(tablet.note(id).body).toBe(`${sermon} a\ufffdb \ufffd 🙏`);
  expect(phone.app.notes.statusOf(id)).toEqual({ kind: 'saved' });
});

story('a merge too long for one note makes a second', async ({ world, phone, tablet, id }) => {
  const page = (letter) => `\n${letter.repeat(noteLimits.body * 0.6)}`;
  phone.goOffline();
  phone.edit(id, (body) => body + page('p'));
  tablet.edit(id, (body) => body + page('t'));
  await tablet.sync();
  await world.syncAll();

  const { kind, otherId } = phone.app.notes.noticeOf(id);
  expect(kind).toBe('split');
  expect(tablet.note(id).body).toBe(sermon + page('t'));
  expect(tablet.note(otherId).body).toBe(sermon + page('p'));
});

story('the app is killed in the middle of typing', async ({ world, phone, tablet, id }) => {
  const draft = phone.app.notes.open(id);
  for (const letter of ' that never pauses') {
    draft.setBody(draft.body + letter);
    await world.pass(100);
  }
  await phone.relaunch();
  await world.pass(2000);

  expect(tablet.note(id).body).toContain('Hope that never pau');
  expect(tablet.note(id)).toEqual(phone.note(id));
});

story('a full device says so, and the text still reaches the server', async (cast) => {
  const { world, phone, tablet, id } = cast;
  phone.storage.isFull = true;
  phone.edit(id, (body) => `${body}\nLove`);
  await world.pass(1000);

  expect(phone.app.sync.status).toBe('storage-failure');
  expect(tablet.note(id).body).toBe(`${sermon}\nLove`);
  phone.storage.isFull = false;
  await world.pass(2000);
  expect(phone.app.sync.status).toBe('idle');
  expect(phone.storedUnder()).toContain('Love');
});

story('whoever shows a note hears of an edit once, and nothing of its upload', async (cast) => {
  const { world, phone, id } = cast;
  const seen = [];
  const stop = autorun(() => seen.push(phone.app.replica.get('notes', id).body));
  phone.edit(id, (body) => `${body}\nLove`);
  await world.syncAll();
  stop();
  expect(phone.app.sync.unsentCount).toBe(0);
  expect(seen).toEqual([sermon, `${sermon}\nLove`]);
});
