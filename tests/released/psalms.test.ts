import { noteReferences, referenceKey } from '@notebook/model';
import { describe, expect } from 'vitest';
import { twoDeviceStories } from '../sync/support/story';
import { hasReleasedApp, loadReleasedApp } from './support/releasedApp';

const keysOf = (note) => noteReferences(note).map(referenceKey);

describe.skipIf(!hasReleasedApp)('the released app', () => {
  const story = twoDeviceStories();

  story(
    "keeps a note's psalm numbering, and its own notes stay Hebrew",
    async ({ world, phone }) => {
      const old = await Object.assign(world.addDevice('old'), {
        build: await loadReleasedApp(),
      }).launch();
      phone.app.preferences.update({ psalmNumbering: 'greek' });
      const id = phone.app.notes.create({ body: 'Psalm 95' });
      await world.syncAll();
      old.edit(id, (body) => `${body}\nPsalm 22`);
      old.app.preferences.update({ canonSize: 73 });
      const oldId = old.app.notes.create({ body: 'Psalm 95' });
      await world.syncAll();

      expect(keysOf(phone.note(id))).toEqual(['PSA 96', 'PSA 23']);
      expect(keysOf(phone.note(oldId))).toEqual(['PSA 95']);
      expect(phone.app.preferences.values).toMatchObject({
        psalmNumbering: 'greek',
        canonSize: 73,
      });
    },
  );
});
