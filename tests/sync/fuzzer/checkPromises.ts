import { collectionNames, collections } from '@notebook/model';
import assert from 'node:assert/strict';
import type { World } from '../support/World';
import { tickName } from './collectionActions';
import { wordsIn, type Ledger } from './Ledger';

const byId = (a: { id: string }, b: { id: string }) => a.id.localeCompare(b.id);

/** Throws unless the devices agree, nothing owed is gone, and one device alone doubled nothing. */
export async function checkPromises(world: World, ledger: Ledger) {
  const onServer: Record<string, any[]> = {};
  for (const collection of collectionNames.filter((name) => !collections[name].history)) {
    onServer[collection] = (await world.onServer(collection)).sort(byId);
    for (const { name, app } of world.devices) {
      // The released app lacks the later collections.
      if (!(collection in app.replica.records.tables)) continue;
      const onDevice = [...app.replica.all(collection)].sort(byId);
      assert.equal(app.sync.unsentCount, 0, `Not converged: ${name} has unsent work`);
      assert.deepEqual(onDevice, onServer[collection], `Not converged: ${name}'s ${collection}`);
    }
  }

  // History and a conflict's mark do not count: a word must be where the user would look for it.
  const notes = onServer.notes.map(({ conflicts: _, ...note }) => note);
  const words = wordsIn({ ...onServer, notes });
  const ticks = onServer.planProgress.flatMap(({ planId, readKeys }) =>
    readKeys.map((key: string) => tickName(planId, key)),
  );
  const present = new Set([...words, ...ticks]);
  const lost = [...ledger.owed.keys()].filter((name) => !present.has(name));
  assert.ok(lost.length === 0, `Lost: ${lost.join(', ')}`);

  if (world.devices.length > 1) return;
  const doubled = words.filter((word, index) => words.indexOf(word) !== index);
  assert.ok(doubled.length === 0, `Doubled on one device: ${doubled.join(', ')}`);
}
