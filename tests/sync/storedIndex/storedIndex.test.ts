import { areaNameOf } from '@notebook/client';
import { chapterReference, noteSchema } from '@notebook/model';
import { expect } from 'vitest';
import { hasReleasedApp, loadReleasedApp } from '../../released/support/releasedApp';
import { Dice } from '../fuzzer/Dice';
import { currentApp } from '../support/Device';
import { twoDeviceStories } from '../support/story';
import { answersAtLaunch, answersOf, rebuiltAnswers } from './answers';

const story = twoDeviceStories();
const seeds = Number(process.env.INDEX_SEEDS ?? 4);
const pieces = [
  ...['Oração', 'graça', 'hope', 'and', '**love**', 'God’s', 'ἀγάπη', '🙏', '40', 'guarda-chuva'],
  ...[
    'Rom 8:28',
    'v. 3',
    'Ps 22',
    'Ps 23',
    'Jo 3:16',
    'Tobit 4',
    'Gen 1:1-2:3',
    'Luke 15:11',
    '\n',
  ],
];

const valuesOf = ({ disk, app }) => disk.areas.get(areaNameOf(app.userId)).values;
const indexKeysOf = (device) => [...valuesOf(device).keys()].filter((key) => /^index/.test(key));
const textBy = (dice) => Array.from({ length: 4 }, () => dice.pick(pieces)).join(' ');

function addNotes({ app }, dice, count) {
  for (let made = 0; made < count; made++) {
    const fields = { id: app.ports.newId(), body: textBy(dice) };
    app.replica.save('notes', noteSchema.validate(fields).value);
  }
}

async function expectLaunchToBeRight(device, world) {
  const values = [...valuesOf(device)];
  const rebuilt = await rebuiltAnswers(values, world.clock.now());
  const { early, late, wasEarly } = await answersAtLaunch(values, world.clock.now());
  expect(early).toEqual(rebuilt);
  expect(late).toEqual(rebuilt);
  return wasEarly;
}

async function withIndex({ world, phone }, count = 250) {
  addNotes(phone, new Dice(1), count);
  await world.pass(10_000);
}

for (let seed = 1; seed <= seeds; seed++) {
  story(`whatever happens, it answers as a rebuilt one does: seed ${seed}`, async (cast) => {
    const { world, phone, tablet } = cast;
    const dice = new Dice(seed);
    await phone.signOut();
    if (hasReleasedApp && seed % 2 === 0) phone.build = await loadReleasedApp();
    await phone.launch();
    addNotes(phone, dice, 220);
    await world.syncAll();
    await Object.assign(phone, { build: currentApp, storageDelayMs: seed % 3 }).relaunch();
    await world.pass(5000);
    const backup = await world.server.backUp();
    // Filing keeps a note's date, so nothing but its content tells that it changed.
    const refile = ({ app }, count) => {
      const all = app.notebook.notes.map(({ id }) => id).sort();
      app.notes.fileAll(
        Array.from({ length: all.length && count }, () => dice.pick(all)),
        () =>
          dice.pick([
            { body: textBy(dice) },
            { title: dice.pick(pieces).trim() },
            { language: dice.pick(['en', 'pt', 'es']) },
            { psalmNumbering: 'greek' },
            { references: [chapterReference('ROM', 8)] },
            { dismissedReferences: ['ROM 8:28'] },
            { tagIds: [app.tags.ensure('Advent').id] },
          ]),
      );
    };
    const remove = ({ app }) => app.notes.removeAll(app.search.results.slice(3, 6));
    const changes = [
      () => refile(phone, 2),
      () => refile(phone, dice.pick([25, 150])),
      () => addNotes(phone, dice, dice.pick([1, 30])),
      () => remove(phone),
      () => (refile(tablet, dice.pick([2, 30])), remove(tablet)),
      () => phone.edit(phone.app.search.results[0], (body) => `${body} ${textBy(dice)}`),
    ];
    const upheavals = [
      () => world.restore(backup),
      () => phone.signOut().then(() => phone.launch()),
      () => phone.keepWithoutAccount().then(() => phone.joinAgain(() => world.pass(5000))),
      () =>
        phone.app.preferences.update({ language: 'pt', canonSize: 73, psalmNumbering: 'greek' }),
    ];
    let earlyLaunches = 0;
    for (let step = 1; step <= 14; step++) {
      const mishap = dice.pick(['none', 'none', 'kill', 'kill while packing', 'full']);
      if (mishap === 'kill') phone.storage.writesLeft = dice.pick([0, 1, 2, 3, 10]);
      phone.storage.isFull = mishap === 'full';
      dice.pick(changes)();
      await world.pass(1900);
      if (mishap === 'kill while packing') phone.storage.writesLeft = dice.pick([0, 1, 2]);
      await world.pass(dice.pick([0, 101, 5000]));
      earlyLaunches += Number(await expectLaunchToBeRight(phone, world));
      if (mishap !== 'none') await phone.relaunch();
      if (step % 5 !== 0) continue;
      await world.pass(1000);
      await dice.pick(upheavals)();
      await world.syncAll();
      await world.pass(15_000);
      const running = await world.clock.until(answersOf(phone.app));
      expect(running).toEqual(await rebuiltAnswers(valuesOf(phone), world.clock.now()));
    }
    expect(earlyLaunches).toBeGreaterThan(2);
  });
}

story('typing stores nothing derived, and lists the note once', async (cast) => {
  const { world, phone, id } = cast;
  await withIndex(cast);
  phone.storage.written.length = 0;
  const draft = phone.app.notes.open(id);
  for (let pause = 0; pause < 30; pause++) {
    draft.setBody(`${draft.body} Rom 8:${pause + 1}`);
    await world.pass(5000);
  }
  const keys = phone.storage.written.map(([key]) => key);
  expect(keys.filter((key) => /^index|checkpoint/.test(key))).toEqual(['replica/checkpoint']);
  expect(await expectLaunchToBeRight(phone, world)).toBe(true);
});

story('a launch with nothing new stores nothing derived', async (cast) => {
  await withIndex(cast);
  await cast.phone.relaunch();
  await cast.world.pass(10_000);
  expect(cast.phone.storage.written.filter(([key]) => /^index|checkpoint/.test(key))).toEqual([]);
});

story("a deleted note's words leave it, and all of it goes on signing out", async (cast) => {
  const { world, phone, id } = cast;
  phone.edit(id, () => 'confidential');
  await withIndex(cast);
  expect(phone.storedUnder(/^index/)).toContain('confidential');
  phone.edit(id, () => 'Nothing');
  phone.app.notes.remove(id);
  await world.pass(3000);
  expect(phone.storedUnder(/^index/)).not.toContain('confidential');

  addNotes(phone, new Dice(2), 450);
  const { app } = phone;
  const packing = app.noteIndex.packer.pack();
  await world.clock.until(new Promise((resolve) => world.clock.after(0, resolve)));
  await world.clock.until(app.close().then(() => app.area.erase()));
  await world.clock.until(packing);
  expect([...valuesOf(phone).keys()]).toEqual([]);
});

for (const [what, spoil] of Object.entries({
  'from another scanner': (value) =>
    JSON.stringify({ ...JSON.parse(value), version: 'other', books: {}, words: '' }),
  'cut short': (value) => value.slice(0, -9),
  lost: () => null,
})) {
  story(`a part that is ${what} is derived again`, async (cast) => {
    const { world, phone } = cast;
    await withIndex(cast);
    const [key] = indexKeysOf(phone);
    await phone.app.area.write([[key, spoil(valuesOf(phone).get(key))]]);
    expect(await expectLaunchToBeRight(phone, world)).toBe(false);
    await phone.relaunch();
    await world.pass(3000);
    expect(indexKeysOf(phone)).not.toContain(key);
    expect(await expectLaunchToBeRight(phone, world)).toBe(true);
  });
}

story('a note whose record is damaged stops being counted', async (cast) => {
  const { world, phone, id } = cast;
  phone.edit(id, () => 'Romans 8');
  await world.pass(1000);
  await withIndex(cast);
  const values = new Map<string, string>(valuesOf(phone)).set(`replica/records/notes/${id}`, '{');
  const { late } = await answersAtLaunch(values, world.clock.now());
  expect(late).toEqual(await rebuiltAnswers(values, world.clock.now()));
});
