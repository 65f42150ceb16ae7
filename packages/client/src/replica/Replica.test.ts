import { noteSchema, timestampOf } from '@notebook/model';
import { autorun } from 'mobx';
import { beforeEach, describe, expect, test } from 'vitest';
import { Scheduler } from '../scheduler';
import { FakeClock } from '../testing/FakeClock';
import { FaultyStorage } from '../testing/FaultyStorage';
import { NewerFormatError, Replica } from './index';

let clock, storage, replica;

const blank = noteSchema.validate({ id: 'blank' }).value;
const note = (id, fields) => ({ ...blank, id, ...fields });
const stored = () => storage.disk.areas.get('user').values;

async function launch() {
  storage?.die();
  storage = new FaultyStorage(clock, storage?.disk);
  const ports = { clock, scheduler: new Scheduler(clock), newId: () => crypto.randomUUID() };
  replica = await Replica.open(await storage.open('user'), ports);
}

/** The higher its number, the newer the note. */
async function launchWith(count) {
  const dated = (_, at) => note(`n${at}`, { body: `Body ${at}`, updatedAt: timestampOf(at) });
  const notes = Array.from({ length: count }, dated);
  await clock.until(replica.saveMany('notes', notes, { keepUpdatedAt: true }));
  await replica.flush();
  await launch();
}

beforeEach(() => {
  clock = new FakeClock();
  storage = undefined;
  return launch();
});

test('what was saved and removed is so after a kill', async () => {
  replica.save('notes', note('kept', { body: 'Grace' }));
  replica.save('notes', note('removed'));
  await replica.flush();
  replica.remove('notes', 'removed');
  await replica.flush();
  await launch();

  expect(replica.loaded).toBe(true);
  expect(replica.all('notes')).toMatchObject([
    { body: 'Grace', updatedAt: timestampOf(clock.now()) },
  ]);
});

describe('with a large notebook', () => {
  test('a launch reads no more than for a small one, and has the top of the list', async () => {
    await launchWith(100);
    const readForFew = storage.valuesRead;
    await clock.until(replica.whenLoaded());
    replica.save('notes', note('pinned', { pinned: true, updatedAt: '' }), { keepUpdatedAt: true });
    await launchWith(2000);

    expect(storage.valuesRead).toBe(readForFew);
    expect(replica.loaded).toBe(false);
    for (const id of ['pinned', 'n1999', 'n1970']) expect(replica.get('notes', id)).toBeDefined();
    await clock.until(replica.whenLoaded());
    expect(replica.all('notes')).toHaveLength(2001);
  });

  test('a link to an old note need not wait for the rest', async () => {
    await launchWith(1000);
    expect(replica.get('notes', 'n500')).toBeUndefined();
    expect(await replica.fetch('notes', 'n500')).toMatchObject({ body: 'Body 500' });
    expect(replica.loaded).toBe(false);
  });

  test('a note that is not loaded yet can be neither overwritten nor removed', async () => {
    await launchWith(1000);
    replica.save('notes', note('n500', { body: 'Saved blind' }));
    replica.remove('notes', 'n501');
    replica.save('notes', note('new', { body: 'In the first moment' }));
    await replica.flush();
    await launch();
    await clock.until(replica.whenLoaded());

    expect(replica.get('notes', 'n500').body).toBe('Body 500\nSaved blind');
    expect(replica.get('notes', 'n501')).toBeDefined();
    expect(replica.get('notes', 'new').body).toBe('In the first moment');
  });

  test('loading does not bring back a note that was removed meanwhile', async () => {
    await launchWith(1000);
    storage.isFull = true;
    replica.remove('notes', 'n999');
    await clock.until(replica.whenLoaded());
    expect(replica.get('notes', 'n999')).toBeUndefined();
  });

  test('an edit writes one value and wakes no reader of another note', async () => {
    await launchWith(1000);
    await clock.until(replica.whenLoaded());
    const seen = [];
    autorun(() => seen.push(replica.get('notes', 'n1').body));
    storage.written.length = 0;
    replica.save('notes', note('n999', { body: 'Edited' }));
    await replica.flush();

    expect(storage.written.map(([key]) => key)).toEqual(['replica/records/notes/n999']);
    expect(seen).toEqual(['Body 1']);
  });
});

test('a full store is said at once, and the text is stored as soon as there is room', async () => {
  storage.isFull = true;
  replica.save('notes', note('n1', { body: 'First' }));
  await expect(replica.flush()).rejects.toThrow('full');
  replica.save('notes', note('n1', { body: 'Second' }));
  await clock.pass(10_000);
  expect(replica.storageFailure).toBeInstanceOf(Error);
  expect(replica.get('notes', 'n1').body).toBe('Second');

  storage.isFull = false;
  await clock.pass(2000);
  expect(replica.storageFailure).toBeNull();
  await launch();
  expect(replica.get('notes', 'n1').body).toBe('Second');
});

test('a damaged record is set aside with what is left of it, stops nothing, and is told of after a relaunch too', async () => {
  await launchWith(2);
  stored().set('replica/records/notes/n0', '{"local":{"body":"Half a no');
  await launch();
  await replica.flush();

  expect(replica.all('notes')).toMatchObject([{ id: 'n1' }]);
  expect(stored().get('replica/damaged/notes/n0')).toContain('Half a no');
  expect(stored().has('replica/records/notes/n0')).toBe(false);

  await launch();
  expect(replica.damage.get('notes/n0')).toMatchObject({ id: 'n0', remains: 'Half a no' });
});

test("a newer app's storage is refused and left untouched", async () => {
  await launchWith(1);
  expect(stored().get('replica/format')).toBe('2');
  stored().set('replica/format', '3');
  await expect(launch()).rejects.toBeInstanceOf(NewerFormatError);
  expect(storage.written).toEqual([]);
});

test('nothing is written after closing, so an erased area stays empty', async () => {
  await replica.close();
  stored().clear();
  replica.save('notes', note('late'));
  await clock.pass(10_000);
  expect(stored().size).toBe(0);
});
