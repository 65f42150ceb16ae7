import Joi from 'joi';
import { expect, test } from 'vitest';
import { describeServer, opFor, pullAll, push } from '../../../testing';
import { changesResponse, knownResponse } from '../routes/responseSchemas';
import { touchNotes } from '../writing/touchNotes';

const notes = (count: number, payload = {}) =>
  Array.from({ length: count }, (_, at) => opFor(`notes/n${at}`, payload));

describeServer('the change feed', (server) => {
  test('is empty for a new account, and after its last cursor', async () => {
    const user = await server().signUp();
    const empty = { changes: [], more: false };
    expect((await user.get('/changes')).body).toMatchObject({ ...empty, head: null });
    await push(user, ...notes(2));
    const { cursor, head } = await pullAll(user);
    expect((await user.get(`/changes?after=${cursor}&head=${head}`)).body).toEqual({
      ...empty,
      cursor,
      head,
    });
  });

  test('gives each document once, as it last was, in pages of the size asked for', async () => {
    const user = await server().signUp();
    const [first, second] = await push(user, ...notes(5));
    await push(
      user,
      opFor('notes/n0', { title: '"Quoted"\n' }, first.rev),
      opFor('notes/n1', null, second.rev),
    );
    const { pages, changes } = await pullAll(user, { limit: 2 });
    for (const page of pages) Joi.assert(page, changesResponse);
    expect(pages.map((page) => page.changes.length)).toEqual([2, 2, 1]);
    expect(changes.slice(3)).toMatchObject([
      { docId: 'n0', doc: { title: '"Quoted"\n', sharedGroupIds: [] } },
      { docId: 'n1', doc: null },
    ]);
  });

  test('lets a device that is up to date skip its own writes, and no other device', async () => {
    const user = await server().signUp();
    const cursorAfter = async (after: string | null, path: string) =>
      (await user.post('/changes', { after, ops: [opFor(path, {})] })).body.cursor;
    const cursor = await cursorAfter(null, 'notes/own');
    await user.write('/notes/foreign', {});
    expect(await cursorAfter(cursor, 'notes/late')).toBeUndefined();
    const { changes } = await pullAll(user, { after: cursor });
    expect(changes.map(({ docId }) => docId)).toEqual(['foreign', 'late']);
  });

  test('ends a page near one megabyte', async () => {
    const user = await server().signUp();
    await push(user, ...notes(12, { body: 'x'.repeat(100_000) }));
    expect((await pullAll(user)).pages.map((page) => page.changes.length)).toEqual([10, 2]);
    expect((await user.get('/notes')).body.items).toHaveLength(10);
    await push(user, ...notes(24, { body: 'x'.repeat(100_000) }).slice(12));
    expect((await user.get('/changes?recent=50')).body.changes).toHaveLength(20);
  });

  test('starts a page with the last updated notes, which come again in their turn', async () => {
    const user = await server().signUp();
    const days = [9, 1, 2, 7, 8, 3, 6];
    const results = await push(
      user,
      ...days.map((day) => opFor(`notes/d${day}`, { updatedAt: `2024-05-0${day}T12:00:00.000Z` })),
      opFor('tags/newer', { name: 'Newer' }),
    );
    await push(user, opFor('notes/d6', null, results[6].rev));
    const pull = async (query: string) => (await user.get(`/changes?${query}`)).body;
    const idsIn = async (query: string) => (await pull(query)).changes.map(({ docId }) => docId);

    const [plain, page] = [await pull('limit=3'), await pull('limit=3&recent=100')];
    Joi.assert(page, changesResponse);
    const next = await pull(`limit=2&after=${page.cursor}`);
    expect(page).toEqual({ ...plain, changes: [...next.changes.toReversed(), ...plain.changes] });
    expect(await idsIn('limit=3&recent=2')).toEqual(['d8', 'd9', 'd1', 'd2']);
    expect(await idsIn('limit=6&recent=9')).toEqual(await idsIn('limit=6'));
    expect(await idsIn('recent=9')).toEqual(await idsIn(''));
    expect((await user.get('/changes?recent=101')).status).toBe(400);
  });

  test('gives a touched note again, with the same revision', async () => {
    const { context } = server();
    const user = await server().signUp();
    const [{ rev }] = await push(user, ...notes(2));
    const { cursor } = await pullAll(user);
    await context.transaction((tx) => touchNotes(context, tx, user.id, ['n0']));
    expect((await pullAll(user, { after: cursor })).changes).toMatchObject([{ docId: 'n0', rev }]);
  });

  test('notices a restore, even once the account has been written past the old head', async () => {
    const user = await server().signUp();
    const [keptOp, lostOp] = [opFor('notes/kept', {}), opFor('notes/lost', {})];
    const [kept] = await push(user, keptOp);
    const backup = await server().backUp();
    const [lost] = await push(user, lostOp);
    const { cursor, head } = await pullAll(user);
    await server().restore(backup);

    const refused = { status: 409, body: { code: 'unknown-head' } };
    expect(await user.get(`/changes?after=${cursor}`)).toMatchObject(refused);
    const newHead = (await push(user, ...notes(3))).at(-1).rev;
    expect(await user.get(`/changes?after=${cursor}&head=${head}`)).toMatchObject(refused);
    expect(await user.post('/changes', { head, ops: [opFor('notes/late', {})] })).toMatchObject(
      refused,
    );
    expect((await user.get('/notes/late')).status).toBe(404);
    expect((await user.get(`/changes?head=${kept.rev}`)).status).toBe(200);

    const filler = Array.from({ length: 2500 }, (_, at) => `${at}-unknown`);
    const { body } = await user.post('/changes/known', {
      revs: [lost.rev, 'nonsense', ...filler, kept.rev],
      opIds: [keptOp.opId, lostOp.opId],
    });
    Joi.assert(body, knownResponse);
    expect(body).toEqual({ revs: [kept.rev], opIds: [keptOp.opId], head: newHead });
  });
});
