import { autorun, createAtom } from 'mobx';
import { expect, test } from 'vitest';
import { FakeClock } from '../testing/FakeClock';
import { Scheduler } from './Scheduler';
import { TaskCancelled } from './Task';

function setUp() {
  const clock = new FakeClock();
  const done = [];
  function* slices(name) {
    for (const number of [1, 2, 3]) {
      done.push(name + number);
      yield 'pause';
    }
  }
  return { clock, scheduler: new Scheduler(clock), done, slices };
}

test('after their first slices, urgent tasks go first and equal ones take turns', async () => {
  const { clock, scheduler, done, slices } = setUp();
  scheduler.spawn('idle', slices('index'));
  scheduler.spawn('awaited', slices('load'));
  scheduler.spawn('awaited', slices('pull'));
  scheduler.spawn('input', slices('search'));
  await clock.pass(0);
  expect(done.slice(4).join(' ')).toBe('search2 search3 load2 pull2 load3 pull3 index2 index3');
});

test('a cancelled task takes no further step, and holds up no other', async () => {
  const { clock, scheduler, done, slices } = setUp();
  const cancel = scheduler.spawn('input', slices('search'));
  scheduler.spawn('idle', slices('index'));
  cancel();
  const task = scheduler.start();
  task.cancel();
  await expect(clock.until(task.pace())).rejects.toThrow(TaskCancelled);
  await clock.pass(0);
  expect(done).toEqual(['search1', 'index1', 'index2', 'index3']);
});

test("a task that ends has its own changes drawn, and not another's", async () => {
  const { scheduler } = setUp();
  const drawn = [];
  const [notes, feed] = ['notes', 'feed'].map((name) => {
    const atom = createAtom(name);
    autorun(() => atom.reportObserved() && drawn.push(name));
    return atom;
  });
  drawn.length = 0;
  const pull = scheduler.start();
  await pull.each([notes], (atom) => scheduler.reportChanged(atom));
  await scheduler.each([feed], (atom) => scheduler.reportChanged(atom));
  expect(drawn).toEqual(['feed']);
  pull.finish();
  expect(drawn).toEqual(['feed', 'notes']);
});
