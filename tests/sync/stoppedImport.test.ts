import { when } from 'mobx';
import { expect } from 'vitest';
import { enex, enexNote } from '../../packages/formats/src/testing/enex';
import { fileOf } from '../../packages/formats/src/testing/files';
import { twoDeviceStories } from './support/story';

const story = twoDeviceStories();
const rest = '<created>20150301T120000Z</created><tag>Old</tag>';
const notes = Array.from({ length: 250 }, (_, n) => enexNote(`N${n}`, 'x', rest));
const file = fileOf('many.enex', enex(notes));

story('an import cut short says so, goes on, and is undone whole', async ({ world, phone }) => {
  const until = (work) => world.clock.until(work);
  async function reopen() {
    await phone.relaunch();
    await until(Promise.all([phone.app.importer.enter(), phone.app.replica.whenLoaded()]));
    return phone.app.importer;
  }
  phone.goOffline();
  const first = phone.app.importer;
  await until(first.choose([file]));
  when(
    () => first.step === 'saving' && first.percent > 0,
    () => phone.kill(),
  );
  void first.confirm();
  await until(when(() => first.percent > 0));

  const second = await reopen();
  const arrived = phone.app.replica.all('notes').length - 1;
  expect(arrived).toBeGreaterThan(0);
  expect(second.stopped).toEqual({ arrived, total: 250 });

  await until(second.choose([file]));
  expect(second.plan.notes).toHaveLength(250 - arrived);
  await until(second.confirm());

  const third = await reopen();
  expect([third.stopped, third.receipt.added.notes.length]).toEqual([null, 250]);
  await until(third.undo());
  expect(third.outcome).toMatchObject({ removed: 250, spared: 0 });
  expect([phone.app.replica.all('notes').length, phone.app.tags.all]).toEqual([1, []]);
});
