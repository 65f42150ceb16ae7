import { createHttpServices, systemClock } from '@notebook/client';
import { createTestPorts } from '@notebook/client/testing';
import { startTestServer } from '@notebook/server/testing';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';

const versions = {
  async http() {
    const { url: serverUrl, close } = await startTestServer();
    return {
      services: createHttpServices({ serverUrl, fetch, WebSocket, clock: systemClock }),
      close,
    };
  },
  async local() {
    // The local build writes its mail to the console.
    const mail = vi.spyOn(console, 'info').mockImplementation(() => {});
    return { services: createTestPorts().services, close: () => mail.mockRestore() };
  },
};

describe.each(Object.entries(versions))('the %s SyncService', (_name, open) => {
  let services, close, sync;
  beforeAll(async () => void ({ services, close } = await open()));
  afterAll(() => close());
  beforeEach(async () => void (sync = await signUp()));

  async function signUp() {
    const form = { email: `${randomUUID()}@example.org`, password: 'long enough' };
    const { token } = await services.auth.signUp(form);
    return services.sync(() => token);
  }

  function op(path, fields, baseRev = null) {
    const [collection, docId] = path.split('/');
    const payload = fields && { id: docId, ...fields };
    const kind = payload ? 'upsert' : 'delete';
    return { opId: randomUUID(), collection, docId, op: kind, baseRev, payload };
  }

  const push = async (...ops) => (await sync.push({ head: null, ops })).results;
  const pull = (after = null, limit = 100) => sync.pull({ after, head: null, limit });

  test('stores a note with its defaults, and feeds it to the next pull', async () => {
    const [result] = await push(op('notes/n1', { title: 'Sermon', sharedGroupIds: ['g1'] }));
    expect(result).toMatchObject({ applied: true, doc: { body: '', sharedGroupIds: [] } });

    const page = await pull();
    expect(page).toMatchObject({ more: false, head: result.rev });
    expect(page.changes).toEqual([
      { collection: 'notes', docId: 'n1', rev: result.rev, doc: result.doc },
    ]);
    expect((await pull(page.cursor)).changes).toEqual([]);
  });

  test('answers a stale write with the document as it stands', async () => {
    const [first] = await push(op('notes/n1', { body: 'First' }));
    const [stale] = await push(op('notes/n1', { body: 'Stale' }));
    expect(stale).toMatchObject({ applied: false, rev: first.rev, doc: { body: 'First' } });
  });

  test('applies an op once, however often it is sent', async () => {
    const resent = op('notes/n1', { body: 'First' });
    const [first] = await push(resent);
    const [second] = await push(op('notes/n1', { body: 'Second' }, first.rev));
    expect(await push(resent)).toMatchObject([
      { applied: true, rev: second.rev, doc: { body: 'Second' } },
    ]);
  });

  test('keeps a marker for a deleted document', async () => {
    const [written] = await push(op('notes/n1', {}));
    const [deleted] = await push(op('notes/n1', null, written.rev));
    expect((await pull()).changes).toMatchObject([{ docId: 'n1', rev: deleted.rev, doc: null }]);
  });

  test('refuses one bad op and applies the others', async () => {
    const results = await push(op('notes/bad', { title: 'x'.repeat(201) }), op('notes/good', {}));
    expect(results).toMatchObject([
      { applied: false, refusal: { status: 422, code: 'invalid-document' } },
      { applied: true },
    ]);
  });

  test('refuses an op id used for another document, a mismatched id, and what is past a limit', async () => {
    const first = op('notes/n1', {});
    await push(first);
    const results = await push(
      { ...op('notes/n2', {}), opId: first.opId },
      op('notes/n3', { id: 'n1' }),
      op('notes/n4', { unknown: 'x'.repeat(2_000_000) }),
    );
    expect(results.map(({ refusal }) => refusal.code)).toEqual([
      'op-reused',
      'invalid-document',
      'too-large',
    ]);
    expect((await pull()).changes).toHaveLength(1);
  });

  test('names the tag that has a name already, and takes the second once it is merged', async () => {
    const [, second] = await push(op('tags/t1', { name: 'Fé' }), op('tags/t2', { name: ' FÉ' }));
    expect(second.refusal).toMatchObject({ status: 409, code: 'name-taken', existingId: 't1' });
    const [merged] = await push(op('tags/t2', { name: 'FÉ', mergedInto: 't1' }));
    expect(merged.applied).toBe(true);
  });

  test('pages through the changes in order', async () => {
    await push(...['a', 'b', 'c'].map((id) => op(`notes/${id}`, {})));
    const first = await pull(null, 2);
    const second = await pull(first.cursor, 2);
    expect([first.more, second.more]).toEqual([true, false]);
    expect([...first.changes, ...second.changes].map(({ docId }) => docId)).toEqual([
      'a',
      'b',
      'c',
    ]);
  });

  test('keeps the newest 50 versions out of the feed, until the note is deleted', async () => {
    const [note] = await push(op('notes/n1', {}));
    const version = (minute) => {
      const updatedAt = new Date(Date.UTC(2027, 0, 1, 0, minute)).toISOString();
      return op(`noteVersions/v${minute}`, { noteId: 'n1', reason: 'sitting', updatedAt });
    };
    await push(...Array.from({ length: 52 }, (_, minute) => version(minute)));
    const kept = await sync.versions('n1');
    expect([kept.length, kept[0].id, kept[49].id]).toEqual([50, 'v51', 'v2']);
    expect((await pull()).changes).toHaveLength(1);

    await push(op('notes/n1', null, note.rev));
    expect(await sync.versions('n1')).toEqual([]);
  });

  test('refuses a head that it never had, and says what it does know', async () => {
    const sent = op('notes/n1', {});
    const [{ rev }] = await push(sent);
    const unknownHead = { status: 409, code: 'unknown-head' };
    const head = '9-elsewhere';
    await expect(sync.pull({ after: null, head, limit: 1 })).rejects.toMatchObject(unknownHead);
    await expect(sync.push({ head, ops: [op('notes/n2', {})] })).rejects.toMatchObject(unknownHead);
    expect(await sync.known({ revs: [rev, head], opIds: [sent.opId, 'other'] })).toEqual({
      revs: [rev],
      opIds: [sent.opId],
      head: rev,
    });
  });

  test("shows one account nothing of another's, and a stranger nothing at all", async () => {
    await push(op('notes/n1', { body: 'Private' }));
    sync = await signUp();
    expect((await pull()).changes).toEqual([]);
    sync = services.sync(() => 'no-such-token');
    await expect(pull()).rejects.toMatchObject({ status: 401 });
  });

  test('refuses to share with a group that the user is not in', async () => {
    await push(op('notes/n1', {}));
    await expect(sync.share('n1', 'g1', null)).rejects.toMatchObject({ status: 403 });
  });

  test('says ready on its live connection', async () => {
    let hangUp;
    const message = await new Promise((onMessage, onClose) => {
      hangUp = sync.listen({ onMessage, onClose });
    });
    hangUp();
    expect(message).toEqual({ type: 'ready' });
  });
});
