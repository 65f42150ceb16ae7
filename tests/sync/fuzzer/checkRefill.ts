import { collectionNames, collections } from '@notebook/model';
import assert from 'node:assert/strict';
import { currentApp, type Device } from '../support/Device';
import type { World } from '../support/World';
import type { Action, User } from './Action';

const workCollections = collectionNames.filter((name) => !collections[name].history);

interface Round extends Pick<User, 'dice' | 'ledger'> {
  actions: Action[];
  trace(step: string): void;
}

/**
 * One person goes from device to device, and puts each away but the last. The server is restored,
 * and the others come back untouched. Throws unless the last device's notebook is left as it was.
 */
export async function checkRefill(world: World, { dice, ledger, actions, trace }: Round) {
  async function work(device: Device, steps: number) {
    const user: User = { device, app: device.app, dice, ledger };
    for (let step = 0; step < steps; step++) {
      const action = dice.weighted(actions);
      trace(`${device.name} ${action.name}`);
      await action.run(user);
      await world.pass(dice.pick([0, 1100])!);
    }
    user.draft?.close();
    await world.pass(6000);
  }

  for (const device of world.devices) {
    if (device.build !== currentApp) await Object.assign(device, { build: currentApp }).relaunch();
    await device.sync();
  }
  const backup = await world.server.backUp();
  const inUse = [...world.devices];
  const away: Device[] = [];
  for (const device of inUse) device.goOffline();
  while (inUse.length > 1) {
    const [device] = inUse.splice(dice.below(inUse.length), 1);
    await device.sync();
    await work(device, dice.below(8));
    await device.sync();
    device.goOffline();
    away.splice(dice.below(2), 0, device);
  }
  const [last] = inUse;
  await last.sync();
  await work(last, dice.below(8));
  await last.sync();
  if (dice.chance(0.5)) last.goOffline();
  trace('(the server is restored)');
  await world.restore(backup);
  await work(last, dice.below(8));

  const expected = notebookOn(last);
  for (const device of away) {
    trace(`${device.name} comes back`);
    if (dice.chance(0.3)) {
      await device.keepWithoutAccount();
      await device.joinAgain(() => dice.chance(0.5) && device.sync());
    }
    device.goOnline();
    await world.pass(dice.pick([0, 5000])!);
  }
  await world.syncAll();
  for (const device of world.devices) {
    assert.deepEqual(notebookOn(device), expected, `Undone by a refill: on ${device.name}`);
  }
}

/** Without what is nobody's edit. */
function notebookOn({ app }: Device) {
  const entries = workCollections.flatMap((collection) =>
    app.replica.all(collection).map((doc) => {
      const unsaid = { ...collections[collection].serverFields, updatedAt: '' };
      return [`${collection}/${doc.id}`, { ...doc, ...unsaid }];
    }),
  );
  return Object.fromEntries(entries);
}
