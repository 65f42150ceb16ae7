import { addDays, calendarDateOf, referenceKey } from '@notebook/model';
import { autorun } from 'mobx';
import { expect } from 'vitest';
import { twoDeviceStories } from './support/story';

const story = twoDeviceStories();
const dayOf = (app, days) => addDays(calendarDateOf(app.ports.clock.now()), days);
const titlesIn = (app, name) =>
  app.seriesParts.overviewOf(app.series.named(name).id).parts.map(({ title }) => title);

function addPart(app, name, title, days, fields = {}) {
  const seriesIds = [app.series.ensure(name).id];
  return app.notes.create({
    title,
    body: 'Text',
    studyDate: dayOf(app, days),
    seriesIds,
    ...fields,
  });
}

story('two devices that start one series offline end with one, oldest first', async (cast) => {
  const { world, phone, tablet } = cast;
  for (const device of [phone, tablet]) device.goOffline();
  const second = addPart(phone.app, 'Romans', 'Romans 2', -7);
  addPart(tablet.app, 'romans', 'Romans 1', -14);
  await world.syncAll();

  for (const { app } of [phone, tablet]) {
    expect(app.series.all).toHaveLength(1);
    expect(titlesIn(app, 'Romans')).toEqual(['Romans 1', 'Romans 2']);
    expect(app.seriesParts.placeOf(app.notebook.note(second)).number).toBe(2);
  }
});

story(
  'a note that two devices file apart is in one series',
  async ({ world, phone, tablet, id }) => {
    for (const { app, name } of [phone, tablet])
      app.seriesParts.file([id], app.series.ensure(name).id);
    await world.syncAll();
    expect(phone.note(id).seriesIds).toHaveLength(1);
    expect(tablet.note(id).seriesIds).toEqual(phone.note(id).seriesIds);
  },
);

story('merging, deleting and restoring a series keep its parts', async ({ phone: { app } }) => {
  addPart(app, 'Advent', 'Hope', -14);
  const id = addPart(app, 'Christmas', 'Joy', -7);
  const [advent, christmas] = app.series.all;
  const unmerge = app.series.merge(christmas.id, advent.id);
  expect(titlesIn(app, 'Advent')).toEqual(['Hope', 'Joy']);
  unmerge();
  const restore = app.series.remove(christmas.id);
  expect(app.seriesParts.placeOf(app.notebook.note(id))).toBeUndefined();
  restore();
  expect(titlesIn(app, 'Christmas')).toEqual(['Joy']);
});

story('the next part carries over, and is kept only once written in', async ({ phone }) => {
  const { app } = phone;
  const speakerIds = [app.speakers.ensure('Guest').id];
  const tagIds = [app.tags.ensure('Sunday').id];
  addPart(app, 'Romans', 'Rom 8:18-30', -7, { speakerIds, tagIds, templateId: 'sermon' });
  const series = app.series.named('Romans');
  const abandoned = app.notes.open(app.seriesParts.startNext(series));
  expect(abandoned.note).toMatchObject({ speakerIds, tagIds, studyDate: dayOf(app, 0) });
  expect(abandoned.note.references.map(referenceKey)).toEqual(['ROM 8:31-39']);
  expect(abandoned.body).toContain('## Main idea');
  abandoned.close();
  expect(titlesIn(app, 'Romans')).toHaveLength(1);

  const draft = app.notes.open(app.seriesParts.startNext(series));
  draft.update({ title: 'More than conquerors' });
  expect(titlesIn(app, 'Romans')).toEqual(['Rom 8:18-30', 'More than conquerors']);
  expect(referenceKey(app.seriesParts.nextPartOf(series).passage)).toBe('ROM 9');
});

story('a part planned ahead is followed a week later', async ({ phone: { app } }) => {
  addPart(app, 'Lent', 'Ashes', 20);
  const draft = app.notes.open(app.seriesParts.startNext(app.series.named('Lent')));
  expect(draft.note.studyDate).toBe(dayOf(app, 27));
});

story('a new note a week after a part can become the next', async ({ phone: { app } }) => {
  addPart(app, 'Topics', 'John 3', -14);
  addPart(app, 'Topics', 'Psalm 23', -7, { templateId: 'soap' });
  addPart(app, 'Finished', 'Jonah 4', -14);
  const due = app.seriesParts.dueOn(dayOf(app, 0));
  expect(due).toMatchObject([{ series: { name: 'Topics' }, number: 3, passage: null }]);

  const draft = app.notes.open(app.notes.create());
  app.seriesParts.continueIn(draft, due[0]);
  expect(draft.isNew).toBe(true);
  draft.setBody(`${draft.body}Amen`);
  draft.close();
  expect(app.notebook.note(draft.id).body).toMatch(/^## Scripture[^]*Amen$/);
  expect(app.seriesParts.dueOn(dayOf(app, 0))).toEqual([]);
});

story('a tag becomes a series of its notes that are in none', async ({ phone: { app } }) => {
  const tag = app.tags.ensure('Psalms');
  for (const title of ['Part 10', 'Part 2'])
    app.notes.create({ title, body: '.', tagIds: [tag.id] });
  addPart(app, 'Advent', 'Taken', 0, { tagIds: [tag.id] });
  const { undo } = await app.seriesParts.makeFromTag(tag);
  expect(titlesIn(app, 'Psalms')).toEqual(['Part 2', 'Part 10']);
  undo();
  expect(app.series.all).toMatchObject([{ name: 'Advent' }]);
});

story('writing in a part does not reorder or redraw its series', async ({ phone }) => {
  const id = addPart(phone.app, 'Romans', 'One', 0);
  const seriesId = phone.app.series.named('Romans').id;
  let draws = 0;
  const stop = autorun(() => (phone.app.seriesParts.idsIn(seriesId), draws++));
  phone.edit(id, (body) => `${body} more`);
  stop();
  expect(draws).toBe(1);
});

story(
  'a saved template and the default reach the other device',
  async ({ world, phone, tablet }) => {
    const body = '## Thanks\n\n![](photos/p1.jpg#4x3)\n## Asks\n';
    phone.app.templates.save('Journal', { body, language: 'en' });
    phone.app.templates.setDefault(phone.app.templates.named('journal').id);
    await world.syncAll();

    const draft = tablet.app.notes.open(tablet.app.notes.create());
    expect(draft.body).toBe('## Thanks\n\n## Asks\n');
    tablet.app.templates.apply(draft, tablet.app.templates.find('soap', 'pt'));
    expect(draft.body).toMatch(/^## Escritura/);
    draft.close();
    await world.syncAll();
    expect(phone.app.notebook.notes).toHaveLength(1);

    phone.app.templates.remove(phone.app.templates.defaultId);
    await world.syncAll();
    expect(tablet.app.notes.open(tablet.app.notes.create()).body).toBe('');
  },
);

story('a template never replaces writing, and a replaced one comes back', async ({ phone, id }) => {
  const { notes, templates } = phone.app;
  const draft = notes.open(id);
  templates.apply(draft, templates.find('sermon', 'en'));
  expect(draft.body).toMatch(/^Grace\nFaith\nHope\n## Main idea/);

  templates.save('Mine', { body: 'First', language: 'en' });
  const undo = templates.save('mine', { body: 'Second', language: 'en' });
  expect(templates.saved).toMatchObject([{ body: 'Second' }]);
  undo();
  expect(templates.saved).toMatchObject([{ name: 'Mine', body: 'First' }]);
});
