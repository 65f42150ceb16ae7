import { photoIdsIn, readPhotoLine, writePhotoLine } from '@notebook/model';
import { jpegOf } from '@notebook/model/testing';
import assert from 'node:assert/strict';
import type { World } from '../support/World';
import { action } from './Action';
import type { Ledger } from './Ledger';
import { changeLines } from './noteActions';

/** Each photo's bytes are its own, so that one cannot pass for another. */
const taken = new WeakMap<Ledger, Map<string, Uint8Array>>();

export function photoActions(world: World) {
  return [
    action('takes a photo', 12, async (user) => {
      const { app, device, dice, ledger } = user;
      const bytes = jpegOf(4, 3, { size: 100 + dice.below(5000) });
      let photo;
      // The released app has no photos, and a full or dying device adds none.
      app.photos?.add(bytes).then(
        (added) => (photo = added),
        () => {},
      );
      await world.pass(200);
      if (!photo || !device.isRunning) return;
      taken.set(ledger, (taken.get(ledger) ?? new Map()).set(ledger.owe(device, photo.id), bytes));
      changeLines(user, (lines, at) => lines.splice(at + dice.below(2), 0, writePhotoLine(photo)));
    }),
    action('adds to a caption', 8, (user) =>
      changeLines(user, (lines) => {
        const at = user.dice.pick([...lines.keys()].filter((line) => readPhotoLine(lines[line])));
        if (at === undefined) return;
        const photo = readPhotoLine(lines[at])!;
        lines[at] = writePhotoLine(photo, `${photo.caption} ${user.ledger.word(user.device)}`);
      }),
    ),
    action('looks at the photos', 4, ({ app, draft }) => {
      for (const id of photoIdsIn(draft?.body ?? '')) app.photos?.read(id).catch(() => {});
    }),
  ];
}

/** For a notebook that has settled. */
export async function checkPhotos({ server, token }: World, ledger: Ledger) {
  for (const [id, bytes] of taken.get(ledger) ?? []) {
    if (!ledger.owed.has(id)) continue;
    const headers = { authorization: `Bearer ${token}` };
    const { rawPayload } = await server.app.inject({ url: `/api/attachments/${id}`, headers });
    assert.ok(rawPayload.equals(bytes), `Lost photo: ${id}`);
  }
}
