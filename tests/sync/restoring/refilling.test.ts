import { expect } from 'vitest';
import { sermon, twoDeviceStories } from '../support/story';

const story = twoDeviceStories();
const corrected = `${sermon}\nWe receive love`;

/** After a backup, both devices get a new line and a new note. The tablet is then put away. */
async function writeAfterBackup({ world, phone, tablet, id }) {
  const backup = await world.server.backUp();
  phone.edit(id, (body) => `${body}\nWe recieve love`);
  const doomed = phone.app.notes.create({ body: 'A private prayer' });
  await world.syncAll();
  tablet.goOffline();
  async function correctAndDelete(device = phone) {
    device.edit(id, () => corrected);
    device.app.notes.remove(doomed);
    await world.pass(6000);
  }
  return { backup, correctAndDelete };
}

async function expectEverywhere(world, bodies) {
  await world.syncAll();
  const bodiesIn = (notes) => notes.map(({ body }) => body).sort();
  expect(bodiesIn(await world.onServer('notes'))).toEqual(bodies);
  for (const { app } of world.devices) {
    expect(bodiesIn(app.replica.all('notes'))).toEqual(bodies);
    expect(app.sync.unsentCount).toBe(0);
  }
}

story('an untouched device undoes nothing that was done since the restore', async (cast) => {
  const { backup, correctAndDelete } = await writeAfterBackup(cast);
  await cast.world.restore(backup);
  await cast.phone.sync();
  await correctAndDelete();
  await cast.tablet.sync();

  await expectEverywhere(cast.world, [corrected]);
});

for (const first of ['phone', 'tablet', 'both']) {
  story(`a device that was behind undoes nothing (back first: ${first})`, async (cast) => {
    const { world, phone, tablet, id } = cast;
    const { backup, correctAndDelete } = await writeAfterBackup(cast);
    const draft = phone.app.notes.open(id);
    for (let pause = 0; pause < 60; pause++) {
      draft.setBody(`${draft.body}!`);
      await world.pass(1500);
    }
    draft.close();
    await correctAndDelete();
    phone.goOffline();
    await world.restore(backup);
    for (const device of first === 'both' ? [phone, tablet] : [cast[first]]) device.goOnline();
    await world.pass(5000);

    await expectEverywhere(world, [corrected]);
  });
}

story('nor does it when the other device never saw its revision', async (cast) => {
  const { world, phone } = cast;
  const laptop = await world.addDevice('laptop').launch();
  await laptop.sync();
  laptop.goOffline();
  const { backup, correctAndDelete } = await writeAfterBackup(cast);
  await correctAndDelete();
  phone.goOffline();
  await laptop.sync();
  await world.restore(backup);
  await cast.tablet.sync();
  await laptop.sync();

  expect(laptop.app.replica.all('notes')).toMatchObject([{ body: corrected }]);
  await expectEverywhere(world, [corrected]);
});

story('nor when the later edit went back to what the backup says', async (cast) => {
  const { world, phone, id } = cast;
  const { backup, correctAndDelete } = await writeAfterBackup(cast);
  await correctAndDelete();
  phone.edit(id, () => sermon);
  await phone.sync();
  await world.restore(backup);

  await expectEverywhere(world, [sermon]);
});

story('a device that was behind adds its own edit and no more, also after a kill', async (cast) => {
  const { world, phone, tablet, id } = cast;
  const { backup, correctAndDelete } = await writeAfterBackup(cast);
  await correctAndDelete();
  await world.restore(backup);
  await phone.sync();
  tablet.link.once('request-lost', ({ body }) => body?.ops?.some(({ refill }) => refill));
  tablet.goOnline();
  await world.pass(1000);
  tablet.edit(id, (body) => `First\n${body}`);
  await world.pass(1000);
  await tablet.relaunch();

  await expectEverywhere(world, [`First\n${corrected}`]);
});

for (const isRestored of [true, false]) {
  for (const hasPulled of [true, false]) {
    const when = `restored: ${isRestored}, pulled before joining: ${hasPulled}`;
    story(`notes kept without an account undo nothing when they join (${when})`, async (cast) => {
      const { world, phone, tablet } = cast;
      const { backup, correctAndDelete } = await writeAfterBackup(cast);
      if (isRestored) await world.restore(backup);
      await tablet.keepWithoutAccount();
      tablet.app.notes.create({ body: 'Without an account' });
      await phone.sync();
      await correctAndDelete();
      await tablet.joinAgain(() => hasPulled && tablet.sync());

      await expectEverywhere(world, [corrected, 'Without an account']);
    });
  }
}

story(
  'notes kept without an account refill the server, with their later deletions',
  async (cast) => {
    const { world, tablet } = cast;
    const { backup, correctAndDelete } = await writeAfterBackup(cast);
    await world.restore(backup);
    await tablet.keepWithoutAccount();
    await correctAndDelete(tablet);
    await tablet.joinAgain();

    await expectEverywhere(world, [corrected]);
  },
);

story('a kept copy undoes nothing in an account that synced before it joined', async (cast) => {
  const { world, tablet } = cast;
  const { correctAndDelete } = await writeAfterBackup(cast);
  await tablet.keepWithoutAccount();
  await tablet.joinAgain(async () => {
    await tablet.sync();
    await correctAndDelete();
    await tablet.sync();
  });

  await expectEverywhere(world, [corrected]);
});

story('a restore just as a kept copy joins loses nothing written in the account', async (cast) => {
  const { world, phone, tablet, id } = cast;
  const backup = await world.server.backUp();
  phone.goOffline();
  await tablet.keepWithoutAccount();
  await tablet.joinAgain(async () => {
    await tablet.sync();
    tablet.edit(id, () => corrected);
    await tablet.sync();
    tablet.goOffline();
    await world.restore(backup);
  });

  await expectEverywhere(world, [corrected]);
});

story('a restore just as an edited copy joins doubles nothing', async (cast) => {
  const { world, phone, tablet } = cast;
  const { backup, correctAndDelete } = await writeAfterBackup(cast);
  phone.goOffline();
  await tablet.keepWithoutAccount();
  await correctAndDelete(tablet);
  await tablet.joinAgain(async () => {
    await tablet.sync();
    tablet.goOffline();
    await world.restore(backup);
  });

  await expectEverywhere(world, [corrected]);
});

story('a note kept without an account leaves no words behind when erased', async (cast) => {
  const { world, tablet, id } = cast;
  await tablet.keepWithoutAccount();
  tablet.app.notes.remove(id);
  tablet.app.trash.erase(id);
  await world.pass(1000);
  expect(tablet.storedUnder()).not.toContain('Faith');

  await tablet.joinAgain();
  await expectEverywhere(world, []);
});

story('two devices that join a new account undo nothing either', async (cast) => {
  const { world, phone, tablet } = cast;
  const { correctAndDelete } = await writeAfterBackup(cast);
  await phone.keepWithoutAccount();
  await tablet.keepWithoutAccount();
  const { id: userId, token } = await world.server.signUp();
  Object.assign(world, { userId, token });
  await phone.joinAgain();
  await correctAndDelete();
  await tablet.joinAgain();

  await expectEverywhere(world, [corrected]);
});

story('a second restore of one backup is not taken for the past of the first', async (cast) => {
  const { world, phone, tablet, id } = cast;
  const backup = await world.server.backUp();
  tablet.goOffline();
  phone.edit(id, (body) => `${body}\nLove`);
  await phone.sync();
  phone.goOffline();
  await world.restore(backup);
  for (const line of ['Joy', 'Peace', 'Patience']) {
    tablet.edit(id, (body) => `${line}\n${body}`);
    await tablet.sync();
  }
  await world.restore(backup);
  await tablet.sync();

  await expectEverywhere(world, [`Patience\nPeace\nJoy\n${sermon}\nLove`]);
});
