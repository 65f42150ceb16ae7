import { noteSchema, parseReferenceKey } from '@notebook/model';
import fc from 'fast-check';
import { autorun, observable, runInAction, when } from 'mobx';
import { afterEach, expect, test } from 'vitest';
import { systemClock } from '../../ports';
import { Scheduler } from '../../scheduler';
import { createSearchStores } from './createSearchStores';
import { SortedIds } from './indexes/SortedIds';
import { openWithNotes } from './testing/openWithNotes';

let workspace;
afterEach(() => workspace?.close());

const passage = (key) => parseReferenceKey(key)!;

const openWith = async (notes) => (workspace = await openWithNotes(notes));

const edit = (id, fields) =>
  workspace.replica.save('notes', { ...workspace.replica.get('notes', id), ...fields });

async function found(text = workspace.search.text) {
  workspace.search.setText(text);
  return (await workspace.search.allFound()).map((note) => note.id).join(' ');
}

test('words are found in the title, body, tags and speaker, whatever their case and accents', async () => {
  const { tags, speakers } = await openWith({
    title: { title: 'ORAÇÃO' },
    body: { body: 'Sobre a oração de Ana' },
    tag: {},
    speaker: {},
    other: {},
  });
  edit('tag', { tagIds: [tags.ensure('Oração').id] });
  edit('speaker', { speakerIds: [speakers.ensure('Líder de oração').id] });
  expect((await found('oracao')).split(' ').sort()).toEqual(['body', 'speaker', 'tag', 'title']);
  expect(await found('ana, Oração')).toBe('body');
});

test('quotes ask for a phrase, and either apostrophe finds the other', async () => {
  await openWith({
    a: { body: 'God’s grace alone' },
    b: { body: "alone with God's grace. Mark 2 pages" },
  });
  expect(await found("god's alone")).toBe('b a');
  expect(await found('“grace alone”')).toBe('a');
  expect(await found('"mark 2"')).toBe('b');
});

test('a passage finds every note that overlaps it, picked or typed, the closest first', async () => {
  await openWith({
    exact: { body: 'Rm 8.28', language: 'pt' },
    near: { references: [passage('ROM 8:26-30')] },
    chapter: { title: 'Romans 8' },
    across: { body: 'Rom 7:14–8:4 on grace', pinned: true },
    dismissed: { body: 'Romans 8:28', dismissedReferences: ['ROM 8:28'] },
    elsewhere: { body: 'Romans 9 and room 8' },
  });
  expect(await found('rom 8:28')).toBe('exact near chapter');
  for (const text of ['Rm 8', 'Romanos 8'])
    expect(await found(text)).toBe('chapter near exact across');
  expect(await found('grace Romans 8')).toBe('across');
});

test("a book's name finds the notes on that book as well as the word", async () => {
  await openWith({
    typed: { body: 'Jb 19:25' },
    word: { body: 'A new job' },
    other: { body: 'John 1' },
  });
  expect(await found('job')).toBe('word typed');
});

test('words combine with tags, speaker and dates', async () => {
  const { tags, speakers, search } = await openWith({});
  const [sermon, advent, guest] = [
    tags.ensure('Sermon').id,
    tags.ensure('Advent').id,
    speakers.ensure('Guest preacher').id,
  ];
  const all = {
    body: 'hope',
    tagIds: [sermon, advent],
    speakerIds: [guest],
    studyDate: '2026-12-06',
  };
  const variants = {
    all: {},
    word: { body: 'joy' },
    tag: { tagIds: [sermon] },
    speaker: { speakerIds: [] },
    early: { studyDate: '2026-12-05' },
    late: { studyDate: '2026-12-07' },
  };
  for (const [id, fields] of Object.entries(variants))
    workspace.replica.save('notes', noteSchema.validate({ id, ...all, ...fields }).value);
  search.setFilters({
    tagIds: [sermon, advent],
    speakerId: guest,
    from: '2026-12-06',
    to: '2026-12-06',
  });
  expect(await found('hope')).toBe('all');
});

test('a tag filter follows a merge, and lapses when the tag is deleted', async () => {
  const { tags, search, noteIndex } = await openWith({ a: {}, b: {}, none: {} });
  const [sermon, homily] = [tags.ensure('Sermon').id, tags.ensure('Homily').id];
  edit('a', { tagIds: [sermon, homily] });
  edit('b', { tagIds: [sermon] });
  search.toggleTag(homily);
  expect(await found()).toBe('a');
  tags.merge(homily, sermon);
  expect(search.results).toHaveLength(2);
  expect([...noteIndex.countsByLabel('tags')]).toEqual([[sermon, 2]]);
  tags.remove(sermon);
  expect(search.results).toHaveLength(3);
});

test('notes sort by update, study date or Bible order, pinned ones first', async () => {
  const { search } = await openWith({
    pinned: { pinned: true, studyDate: '2001-01-01' },
    genesis: { body: 'Gen 1:1', studyDate: '2024-01-01' },
    john: { body: 'John 1:1, like Gen 1:1', studyDate: '2026-01-01' },
    plain: { studyDate: '2025-01-01' },
  });
  expect(await found()).toBe('pinned plain john genesis');
  search.setSort('studyDate');
  expect(await found()).toBe('pinned john plain genesis');
  search.setSort('bible');
  expect(await found()).toBe('pinned genesis john plain');
  expect([
    search.neighbourOf('john', 1),
    search.neighbourOf('pinned', -1),
    search.neighbourOf(undefined, 1),
  ]).toEqual(['plain', undefined, 'pinned']);
});

test('results and counts follow edits and deletions', async () => {
  const { notes, noteIndex } = await openWith({ a: { body: 'Romans 8' }, b: {} });
  expect(await found('rm 8')).toBe('a');
  edit('b', { body: 'Romans 8-9' });
  notes.remove('a');
  expect(await found()).toBe('b');
  expect([7, 8, 9].map((chapter) => noteIndex.countOnChapter('ROM', chapter))).toEqual([0, 1, 1]);
});

test('writing in the top note disturbs neither the list nor the passages', async () => {
  const { search, passages } = await openWith({ a: {}, b: { body: 'Romans 8' } });
  let runs = 0;
  const stop = autorun(() => [search.results, passages.on(passage('ROM 8')), runs++]);
  edit('b', { body: 'Romans 8 and more' });
  stop();
  expect(runs).toBe(1);
});

test('a passage gathers notes, list items and group notes, and loses a note that is unshared', async () => {
  await openWith({ own: { body: 'Rom 7:14-8:4' } });
  const items = ['ROM 8:28', 'ROM 9'].map((key, position) => ({
    id: `i${position}`,
    reference: passage(key),
    note: '',
    position,
  }));
  workspace.replica.save('lists', { id: 'list', name: 'Comfort', sourceThemeId: null, items });
  const shared = { shareId: 's', title: '', body: 'Rm 8.18', language: 'pt', references: [] };
  const community = observable({ groupNotes: [shared] });
  const { passages, noteIndex } = createSearchStores({ ...workspace, community });
  await when(() => noteIndex.isComplete);

  const { noteIds, listItems, groupNotes } = passages.on(passage('ROM 8'));
  expect([
    noteIds,
    listItems.map(({ item }) => item.id),
    groupNotes.map(({ note }) => note.shareId),
  ]).toEqual([['own'], ['i0'], ['s']]);
  expect(passages.byChapter('ROM').slice(6, 9)).toEqual([
    { notes: 1, listItems: 0 },
    { notes: 2, listItems: 1 },
    { notes: 0, listItems: 1 },
  ]);
  runInAction(() => (community.groupNotes = []));
  expect(passages.inBook('ROM')).toEqual({ notes: 1, listItems: 2 });
});

test('sorted ids stay sorted through any changes, read at any time', () => {
  const change = fc.tuple(fc.nat(12), fc.option(fc.nat(9)), fc.boolean());
  const property = fc.property(fc.array(change, { maxLength: 60, size: 'max' }), (changes) => {
    const [sorted, keys] = [new SortedIds(new Scheduler(systemClock)), new Map()];
    for (const [id, rank, isRead] of changes) {
      keys.set(`${id}`, rank === null ? null : `${rank} ${id}`);
      sorted.set(`${id}`, keys.get(`${id}`));
      if (!isRead) continue;
      expect(sorted.ids.map((each) => keys.get(each))).toEqual(
        [...keys.values()].filter(Boolean).sort().reverse(),
      );
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
