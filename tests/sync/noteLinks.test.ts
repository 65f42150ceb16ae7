import { NoteChoices } from '@notebook/client';
import { linkedNoteIds, plainText } from '@notebook/model';
import { expect } from 'vitest';
import { twoDeviceStories } from './support/story';

const story = twoDeviceStories();
const linkTo = (id, words = 'Part one. The law') => `[${words}](notes/${id}.md)`;
const sourcesOf = ({ app }, id) => app.backlinks.to(id).map(({ title }) => title);

story(
  'a link made offline outlasts a new title, and is listed until its note goes',
  async (cast) => {
    const { world, phone, tablet, id } = cast;
    phone.goOffline();
    const source = phone.app.notes.create({ title: 'Part two', body: `Reread ${linkTo(id)}` });
    expect(sourcesOf(phone, id)).toEqual(['Part two']);
    tablet.app.replica.save('notes', { ...tablet.note(id), title: 'Renamed' });
    await world.syncAll();
    await tablet.relaunch();
    await tablet.app.replica.whenLoaded();
    expect(sourcesOf(tablet, id)).toEqual(['Part two']);

    phone.app.notes.remove(source);
    await world.pass(60_000);
    await world.syncAll();
    expect([sourcesOf(phone, id), sourcesOf(tablet, id)]).toEqual([[], []]);
  },
);

story('two devices that write in and around a link leave every link whole', async (cast) => {
  const { world, phone, tablet, id } = cast;
  const edits = [
    (body) => body.replace('Reread', 'Study'),
    (body) => body.replace('one.', 'one, again.'),
    (body) => body.replace('The law', 'The new law'),
    (body) => body.replace('notes/a.md', 'notes/b.md'),
    (body) => body.replace(linkTo('a'), 'nothing'),
    (body) => body.replace('today', `today and ${linkTo('c', 'Grace')}`),
  ];
  for (const [at, first] of edits.entries()) {
    for (const second of edits.slice(at + 1)) {
      phone.edit(id, () => `Reread ${linkTo('a')} today. Then pray.`);
      await world.syncAll();
      phone.goOffline();
      tablet.goOffline();
      phone.edit(id, first);
      tablet.edit(id, second);
      await world.syncAll();
      expect(phone.note(id).body).toBe(tablet.note(id).body);
      expect(plainText(phone.note(id).body)).not.toMatch(/[[\]]|notes\//);
    }
  }
});

story('a group is given the words of a link, and not where it leads', async (cast) => {
  const { world, phone, id } = cast;
  const group = await world.request('POST', '/groups', { name: 'Tuesday' });
  const source = phone.app.notes.create({ body: `Reread ${linkTo(id, 'this')}.` });
  phone.app.sync.shares.set(source, group.id, true);
  await world.syncAll();

  const feed = await world.request('GET', `/groups/${group.id}/feed`);
  expect(feed.items).toMatchObject([{ body: 'Reread this.' }]);
  expect(JSON.stringify(feed)).not.toContain(id);
  expect(linkedNoteIds(phone.note(source).body)).toEqual([id]);
});

story('a note is offered for its title before its text, and never for an id', async (cast) => {
  const { world, phone, id } = cast;
  const { notes } = phone.app;
  notes.create({ title: 'Oração', body: 'Ask' });
  await world.pass(1000);
  notes.create({ title: 'Later', body: `Sobre a oração, ${linkTo('zebra')}` });
  const choices = new NoteChoices(phone.app, id);
  const stop = choices.start();
  for (const [sought, titles] of [
    ['oracao', ['Oração', 'Later']],
    ['zebra', []],
  ]) {
    choices.setText(sought);
    await world.pass(100);
    expect(choices.best(5).map(({ title }) => title)).toEqual(titles);
  }
  stop();
});
