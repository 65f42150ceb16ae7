import { chapterReference, listSchema, orderedItems } from '@notebook/model';
import { expect, it } from 'vitest';
import { openTestWorkspace } from '../../testing';

const psalms = (...chapters: number[]) => chapters.map((n) => chapterReference('PSA', n));
const verses = (count: number) =>
  Array.from({ length: count }, (_, n) => ({ ...chapterReference('GEN', 1), verseStart: n + 1 }));

async function listOf(references = psalms(1, 2, 3)) {
  const { lists } = await openTestWorkspace();
  const { id } = lists.create('Evening', references);
  const items = () => orderedItems(lists.find(id)!);
  return { lists, id, items, chapters: () => items().map((item) => item.reference.chapter) };
}

it('moves an item together with its note', async () => {
  const { lists, id, items, chapters } = await listOf();
  lists.setNote(id, items()[0]!.id, 'Two ways');
  lists.move(id, items()[0]!.id, 2);
  expect(chapters()).toEqual([2, 3, 1]);
  expect(items()[2]).toMatchObject({ note: 'Two ways', position: 2 });
  expect(listSchema.validate(lists.find(id)).error).toBeUndefined();
});

it('puts a deleted item back in its place, keeping what changed meanwhile', async () => {
  const { lists, id, items, chapters } = await listOf();
  const undo = lists.removeItem(id, items()[1]!.id);
  lists.add(id, psalms(4));
  undo();
  undo();
  expect(chapters()).toEqual([1, 2, 3, 4]);
});

it('brings a deleted list back whole', async () => {
  const { lists, id, chapters } = await listOf();
  const undo = lists.remove(id);
  expect(lists.all).toEqual([]);
  undo();
  expect(chapters()).toEqual([1, 2, 3]);
});

it('adds a passage once, and says how many it already had', async () => {
  const { lists, id, chapters } = await listOf();
  expect(lists.add(id, psalms(3, 4, 4))).toMatchObject({ present: 1, overflow: 0 });
  expect(chapters()).toEqual([1, 2, 3, 4]);
});

it('holds 500 items, and says how many did not fit', async () => {
  const { lists, id, items } = await listOf(verses(498));
  expect(lists.add(id, psalms(1, 2, 3, 4, 5)).overflow).toBe(3);
  const undo = lists.removeItem(id, items()[0]!.id);
  lists.add(id, psalms(6));
  expect(undo()).toBe(false);
  expect(items()).toHaveLength(500);
});

it('refuses an overlong note instead of cutting it', async () => {
  const { lists, id, items } = await listOf();
  expect(lists.setNote(id, items()[0]!.id, 'a'.repeat(500))).toBe(true);
  expect(lists.setNote(id, items()[0]!.id, 'b'.repeat(501))).toBe(false);
  expect(items()[0]!.note).toBe('a'.repeat(500));
});

it('undoes an addition, but keeps an item that was given a note since', async () => {
  const { lists } = await openTestWorkspace();
  const { id } = lists.create('Evening', psalms(1));
  const { undo } = lists.add(id, psalms(1, 2, 3));
  lists.setNote(id, lists.find(id)!.items[2]!.id, 'Slowly');
  undo();
  expect(lists.find(id)!.items.map((item) => item.reference)).toEqual(psalms(1, 3));
});
