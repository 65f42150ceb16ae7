import { noteSchema } from '@notebook/model';
import { autorun, observable, runInAction, when } from 'mobx';
import { afterEach, expect, test } from 'vitest';
import { systemClock } from '../../ports';
import { createTestPorts, openTestWorkspace } from '../../testing';
import { FakeClock } from '../../testing/FakeClock';
import { NoteFinder } from './NoteFinder';
import { openWithNotes } from './testing/openWithNotes';

let workspace;
afterEach(() => workspace?.close());

test('a search begun at launch gives results at once and ends with all of them', async () => {
  let now = Date.now();
  // Each look at this clock takes a millisecond, so every job is cut into many slices.
  const ports = createTestPorts({ clock: { ...systemClock, now: () => now++ } });
  const many = Array.from({ length: 600 }, (_, at) => [
    `n${at}`,
    { body: at % 2 ? 'Hope, Rom 5:5' : 'Love' },
  ]);
  await (await openWithNotes(Object.fromEntries(many), ports)).close();
  workspace = await openTestWorkspace(ports);
  workspace.search.setText('Romans 5');
  expect([workspace.replica.loaded, workspace.search.results[0]]).toEqual([false, 'n599']);
  expect(await workspace.search.allFound()).toHaveLength(300);

  workspace.search.setText('lov');
  workspace.search.setText('hope');
  expect([workspace.search.isRunning, workspace.search.results[0]]).toEqual([true, 'n599']);
  expect(await workspace.search.allFound()).toHaveLength(300);
  await when(() => workspace.noteIndex.isComplete);
  expect(workspace.noteIndex.countOnChapter('ROM', 5)).toBe(300);
});

test("the list is redrawn seldom while notes arrive in bulk, and at once for the user's own change", async () => {
  const clock = new FakeClock();
  workspace = await openWithNotes({}, createTestPorts({ clock }));
  const { search, replica, notes } = workspace;
  const drawn: number[] = [];
  const stop = autorun(() => drawn.push(search.results.length));
  const task = workspace.ports.scheduler.start();
  const arrive = (batch) =>
    task.each(
      Array.from({ length: 50 }, (_, at) => noteSchema.validate({ id: `${batch}${at}` }).value),
      (note) => replica.save('notes', note),
    );
  for (const batch of 'abc') await arrive(batch);
  expect(drawn).toEqual([0, 50]);
  await clock.pass(1000);
  await arrive('d');
  notes.remove('a0');
  await arrive('e');
  task.finish();
  stop();
  expect(drawn).toEqual([0, 50, 150, 199, 249]);
});

test('a long list shows its first results early, and stays whole when only its notes change', async () => {
  workspace = await openTestWorkspace();
  const noteOf = (id) => noteSchema.validate({ id: `n${id}`, body: id % 2 ? 'Hope' : '' }).value;
  const list = observable.box(
    Array.from({ length: 600 }, (_, at) => noteOf(at)),
    { deep: false },
  );
  const finder = new NoteFinder(workspace, () => list.get());
  const stop = finder.start();
  finder.setText('hope');
  expect(finder.isRunning).toBe(true);
  await when(() => finder.found.query !== null);
  expect(finder.found.notes[0].id).toBe('n1');
  await when(() => !finder.isRunning);

  const drawn: number[] = [];
  const stopDrawing = autorun(() => drawn.push(finder.found.notes.length));
  runInAction(() => list.set([noteOf(601), ...list.get()]));
  await when(() => !finder.isRunning);
  stopDrawing();
  stop();
  expect(drawn).toEqual([300, 301]);
});
