import { createTestPorts, openTestWorkspace } from '@notebook/client/testing';
import { noteReferences } from '@notebook/model';
import { hasPostgres, TestCaller } from '@notebook/server/testing';
import { describe, expect, onTestFinished, test } from 'vitest';
import { fileOf } from '../../packages/formats/src/testing/files';
import { expected, frozenFile, openFrozenDevice, startFrozenServer } from './support/frozen';

const { documents } = expected.device;
const sortedBy = (field, docs) => [...docs].sort((a, b) => a[field].localeCompare(b[field]));
const titled = (notes, title) => notes.find((note) => note.title === title);

function expectDocuments({ replica }, wanted) {
  for (const [collection, docs] of Object.entries(wanted)) {
    expect(sortedBy('id', replica.all(collection)), collection).toMatchObject(sortedBy('id', docs));
  }
}

describe("the release's database", () => {
  async function expectSameAnswers({ url }) {
    for (const { who, path, body } of expected.answers) {
      const answer = await new TestCaller(url, expected.tokens[who]).get(path);
      expect(answer, `${who} ${path}`).toMatchObject({ status: 200, body });
    }
    const credentials = { email: 'member@example.org', password: expected.password };
    expect((await new TestCaller(url).post('/auth/sign-in', credentials)).status).toBe(200);
  }

  test('gives the answers that it gave', async () => expectSameAnswers(await startFrozenServer()));

  test.skipIf(!hasPostgres)('gives them after the move to PostgreSQL too', async () =>
    expectSameAnswers(await startFrozenServer('move-to-postgres')),
  );

  test('can be restored as a backup', async () => {
    const server = await startFrozenServer('restore');
    const credentials = { email: 'leader@example.org', password: expected.password };
    const { token } = (await server.post('/auth/sign-in', credentials)).body;
    const { items } = (await new TestCaller(server.url, token).get('/notes')).body;
    const before = expected.answers.find(({ path }) => path === '/notes').body.items;
    expect(items).toMatchObject(before.map(({ sharedGroupIds: _, ...note }) => note));
  });
});

describe("the release's device storage", () => {
  test('opens whole without a network', async () => {
    const { app, session, device } = await openFrozenDevice((await startFrozenServer()).url);

    expect(session.user.email).toBe('leader@example.org');
    expect(device.get('readingTextSize')).toBe(22);
    expectDocuments(app, documents);
    expect(app.trash.notes.map(({ title }) => title).sort()).toEqual(expected.device.trash);
    expect(app.sync.unsentCount).toBeGreaterThanOrEqual(expected.device.unsentCount);
    expect(app.replica.damage.entries()).toEqual([]);
    await expect.poll(() => session.join.work).toMatchObject({ notes: 1 });
    const group = () => app.community.find(expected.groupId);
    await expect.poll(() => group()?.feed.notes).toHaveLength(3);
    await expect
      .poll(() => group().thread(expected.draftShareId).box.text)
      .toBe('A reply not yet sent');
  });

  test('sends all its unsent work, once', async () => {
    const server = await startFrozenServer();
    const { app, link } = await openFrozenDevice(server.url);
    link.isUp = true;
    await app.sync.syncNow();

    expect(app.sync.unsentCount).toBe(0);
    const leader = new TestCaller(server.url, expected.tokens.leader);
    const onServer = async (path) => (await leader.get(path)).body.items;
    const changedOnTheWay = {
      'Edited on both sides': { body: 'Grace\nFaith\nHope\nLove', updatedAt: expect.any(String) },
      'To share': { sharedGroupIds: [expected.groupId] },
      'To unshare': { sharedGroupIds: [] },
    };
    for (const [collection, docs] of Object.entries<any[]>(documents)) {
      const wanted = docs.map((doc) => ({ ...doc, ...changedOnTheWay[doc.title] }));
      const found = await onServer(`/${collection}`);
      expect(sortedBy('id', found), collection).toMatchObject(sortedBy('id', wanted));
    }
    const { id } = titled(documents.notes, 'Edited offline');
    expect(await onServer(`/notes/${id}/versions`)).toMatchObject([{ body: 'The first line' }]);
  });
});

describe("the release's exports", () => {
  async function imported(name) {
    const app = await openTestWorkspace(createTestPorts());
    onTestFinished(app.close);
    await app.importer.choose([fileOf(name, frozenFile(name))]);
    await app.importer.confirm();
    return app;
  }

  test('the JSON file brings back every document', async () => {
    const { notes, tags, preferences, ...others } = documents;
    const app = await imported('export.json');
    expectDocuments(app, {
      ...others,
      notes: notes.map(({ tagIds: _, ...note }) => ({ ...note, sharedGroupIds: [] })),
      preferences: preferences.map(({ updatedAt: _, ...values }) => values),
    });
    const tagNames = tags.filter(({ mergedInto }) => !mergedInto).map(({ name }) => name);
    expect(app.tags.all.map(({ name }) => name).sort()).toEqual(tagNames.sort());
    const { tagIds } = titled(app.replica.all('notes'), 'No condemnation');
    expect(app.tags.resolveAll(tagIds)).toMatchObject([{ name: 'Graça' }]);
  });

  test('the Markdown zip brings back every note', async () => {
    const app = await imported('export.zip');
    const notes = app.replica.all('notes');
    const kept = (note) => {
      const { title, body, language, studyDate, pinned } = note;
      return { title, body, language, studyDate, pinned, references: noteReferences(note) };
    };
    expect(sortedBy('title', notes).map(kept)).toEqual(
      sortedBy('title', documents.notes).map(kept),
    );
    const { tagIds, speakerIds } = titled(notes, 'No condemnation');
    expect(app.tags.resolveAll(tagIds)).toMatchObject([{ name: 'Graça' }]);
    expect(app.speakers.resolveAll(speakerIds)).toMatchObject([{ name: 'Guest preacher' }]);
  });
});
