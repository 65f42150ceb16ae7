import { writePhotoLine } from '@notebook/model';
import { jpegOf } from '@notebook/model/testing';
import { naming, startTestServer } from '@notebook/server/testing';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createAttachmentTables } from '../../apps/server/src/subjects/attachments/createAttachmentTables';
import { twoDeviceStories } from '../sync/support/story';
import { hasReleasedApp, loadReleasedApp } from './support/releasedApp';

describe.skipIf(!hasReleasedApp)('the released app', () => {
  twoDeviceStories()('keeps a photo line whole through its edits and merges', async (cast) => {
    const { world, account, phone, id } = cast;
    const old = Object.assign(world.addDevice('old'), { build: await loadReleasedApp() });
    await old.launch();
    await old.sync();
    old.goOffline();
    const photo = await phone.app.photos.add(jpegOf());
    const line = writePhotoLine(photo, 'A map. Of Rome');
    phone.edit(id, (body) => body.replace('Faith', `Faith\n${line}`));
    await phone.sync();
    old.edit(id, (body) => body.replace('Faith', 'Faith alone'));
    await world.syncAll();
    old.edit(id, (body) => `${body}\nLove`);
    await world.syncAll();

    expect(phone.note(id).body).toBe(`Grace\nFaith alone\n${line}\nHope\nLove`);
    expect((await account.get('/storage')).body.photos).toBeGreaterThan(0);
  });
});

test('a server that is upgraded after its apps asks for the photos that notes already name', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const user = await server.signUp();
  await user.write('/notes/n', naming('a'));
  await user.write('/noteVersions/v', { noteId: 'n', reason: 'sitting', ...naming('a', 'b') });
  const { db } = server.context;
  for (const table of ['attachments', 'mentions', 'loose_files']) {
    await db.schema.dropTable(table).execute();
  }
  await createAttachmentTables(db);
  expect((await user.get('/storage/missing')).body.items).toEqual(['a', 'b']);
  await user.put('/attachments/a', jpegOf(4, 3, { size: 5000 }));
  expect((await user.get('/storage')).body.photos).toBe(5000);
});
