import Joi from 'joi';
import { expect, test } from 'vitest';
import { describeServer, opFor, pullAll, push } from '../../../testing';
import { pushResponse } from '../routes/responseSchemas';

describeServer('a batch', (server) => {
  test('applies a resent op once, and answers with the document as it now stands', async () => {
    const user = await server().signUp();
    const op = opFor('notes/a', { title: 'First' });
    const [first, twin] = await push(user, op, op);
    expect(twin).toMatchObject({ applied: true, rev: first.rev });
    const [later] = await push(user, opFor('notes/a', { title: 'Later' }, first.rev));
    expect(await push(user, op)).toMatchObject([
      { applied: true, rev: later.rev, doc: { title: 'Later' } },
    ]);
  });

  test('never calls a document applied because its opId was used for another', async () => {
    const user = await server().signUp();
    const op = opFor('notes/a', {});
    await push(user, op);
    expect(await push(user, { ...op, docId: 'b' })).toMatchObject([
      { applied: false, rev: null, refusal: { code: 'op-reused' } },
    ]);
  });

  test('refuses one op and applies the others', async () => {
    const user = await server().signUp();
    const jude2 = { references: [{ bookCode: 'JUD', chapter: 2 }] };
    const ops = [opFor('notes/a', {}), opFor('notes/b', jude2), opFor('notes/c', {})];
    const { body } = await user.post('/changes', { head: null, ops });
    Joi.assert(body, pushResponse);
    expect(body.results.map(({ refusal }) => refusal?.status)).toEqual([undefined, 422, undefined]);
    expect((await pullAll(user)).changes.map(({ docId }) => docId)).toEqual(['a', 'c']);
  });

  test('ignores fields of an op that it does not know', async () => {
    const op = { ...opFor('notes/a', {}), attempts: 3, refusal: { status: 500 } };
    expect(await push(await server().signUp(), op)).toMatchObject([{ applied: true }]);
  });

  test('lets exactly one of several writers from the same revision win', async () => {
    const user = await server().signUp();
    const writes = Array.from({ length: 8 }, (_, at) => user.write('/notes/a', { title: `${at}` }));
    const results = (await Promise.all(writes)).map(({ body }) => body);
    expect(results.filter(({ applied }) => applied)).toHaveLength(1);
    expect(new Set(results.map(({ rev }) => rev)).size).toBe(1);
  });

  test('refuses a second tag with the same name, and names the first', async () => {
    const user = await server().signUp();
    const [, sameBatch] = await push(
      user,
      opFor('tags/first', { name: 'Oração' }),
      opFor('tags/second', { name: 'ORAÇÃO' }),
    );
    const taken = { code: 'name-taken', existingId: 'first' };
    expect(sameBatch.refusal).toMatchObject({ status: 409, ...taken });
    const decomposed = { name: ' oração '.normalize('NFD') };
    expect(await user.write('/tags/third', decomposed)).toMatchObject({ status: 409, body: taken });
    expect((await user.write('/speakers/third', decomposed)).body.applied).toBe(true);
    const pointer = { ...decomposed, mergedInto: 'first' };
    expect((await user.write('/tags/third', pointer)).body.applied).toBe(true);
  });

  test.each([{ name: 'Faith' }, { name: 'Hope', mergedInto: 'other' }, null])(
    'frees a name once its holder becomes %j',
    async (payload) => {
      const user = await server().signUp();
      const [{ rev }] = await push(user, opFor('tags/a', { name: 'Hope' }));
      const results = await push(
        user,
        opFor('tags/a', payload, rev),
        opFor('tags/b', { name: 'hope' }),
      );
      expect(results).toMatchObject([{ applied: true }, { applied: true }]);
    },
  );
});

describeServer("a note's history", (server) => {
  const version = (noteId: string, at: number) =>
    opFor(`noteVersions/${noteId}${at}`, { noteId, body: `${at}`, reason: 'sitting' });
  const bodies = async (user, noteId: string) =>
    (await user.get(`/notes/${noteId}/versions`)).body.items.map(({ body }) => Number(body));

  test('keeps the newest 50, for its owner only and out of the feed', async () => {
    const user = await server().signUp();
    await push(user, opFor('notes/a', {}), opFor('notes/b', {}), version('b', 0));
    await push(user, ...Array.from({ length: 55 }, (_, at) => version('a', at)));
    const kept = await bodies(user, 'a');
    expect([kept.length, Math.min(...kept)]).toEqual([50, 5]);
    expect(await bodies(user, 'b')).toEqual([0]);
    expect(await bodies(await server().signUp(), 'a')).toEqual([]);
    expect((await pullAll(user)).changes).toMatchObject([{ docId: 'a' }, { docId: 'b' }]);
  });

  test('goes with the note, and a late version does not bring it back', async () => {
    const user = await server().signUp();
    const [{ rev }] = await push(user, opFor('notes/a', {}), version('a', 1));
    await push(user, opFor('notes/a', null, rev));
    expect(await bodies(user, 'a')).toEqual([]);
    expect(await push(user, version('a', 2))).toMatchObject([{ applied: true }]);
    expect(await bodies(user, 'a')).toEqual([]);
  });

  test('lets a version be deleted by its id alone', async () => {
    const user = await server().signUp();
    await push(user, opFor('notes/a', {}), version('a', 1), version('a', 2));
    await push(user, opFor('noteVersions/a1', null));
    expect(await bodies(user, 'a')).toEqual([2]);
  });
});
