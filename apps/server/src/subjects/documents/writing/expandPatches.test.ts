import { patchBetween } from '@notebook/model';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { describeServer, opFor, push } from '../../../testing';

describeServer('a patch', (server) => {
  async function noteWithEdit() {
    const user = await server().signUp();
    const [{ rev: baseRev, doc }] = await push(user, opFor('notes/a', { body: 'Grace' }));
    const patch = patchBetween(doc, { ...doc, body: 'Grace and peace' });
    const op = {
      opId: randomUUID(),
      collection: 'notes',
      docId: 'a',
      op: 'upsert',
      baseRev,
      patch,
    };
    return { user, doc, op, stored: async () => (await user.get('/notes/a')).body.body };
  }

  test('is applied once, and its document is not sent back', async () => {
    const { user, op, stored } = await noteWithEdit();
    expect(await push(user, op)).toEqual([
      { opId: op.opId, applied: true, rev: expect.any(String) },
    ]);
    expect(await push(user, op)).toMatchObject([{ applied: true }]);
    const [stale] = await push(user, { ...op, opId: 'another' });
    expect([stale.applied, stale.refusal, stale.doc.body]).toEqual([
      false,
      undefined,
      'Grace and peace',
    ]);
    expect(await stored()).toBe('Grace and peace');
  });

  test('changes nothing unless it makes the very document that it says, and a valid one', async () => {
    const { user, doc, op, stored } = await noteWithEdit();
    const codeFor = async (caller, patch, baseRev = op.baseRev) =>
      (await push(caller, { ...op, baseRev, patch }))[0].refusal.code;
    expect(await codeFor(user, { ...op.patch, text: { body: [[99, 0, '!']] } })).toBe(
      'patch-mismatch',
    );
    expect(await codeFor(await server().signUp(), op.patch, null)).toBe('patch-mismatch');
    expect(await codeFor(user, patchBetween(doc, { ...doc, tagIds: 7 }))).toBe('invalid-document');
    const malformed = { ...op, patch: { text: { body: [[-1, 0]] }, check: 'x' } };
    expect((await user.post('/changes', { head: null, ops: [malformed] })).status).toBe(400);
    expect(await stored()).toBe('Grace');
  });

  test('goes up the socket too, where the next need not name its document', async () => {
    const { user, doc, op, stored } = await noteWithEdit();
    const { socket, messages } = await user.listen();
    const answers = () => messages.map(({ type }) => type).filter((type) => type !== 'account');
    socket.send(JSON.stringify(op));
    await expect.poll(answers).toEqual(['saved']);
    const patch = patchBetween({ ...doc, body: 'Grace and peace' }, { ...doc, body: 'Peace' });
    socket.send(JSON.stringify({ opId: 'second', patch }));
    await expect.poll(answers).toEqual(['saved', 'saved']);
    for (const nonsense of ['null', '7', '{', '{"watching":1}', '{"patch":1}'])
      socket.send(nonsense);
    await expect.poll(answers).toEqual(['saved', 'saved', 'unsaved']);
    expect(await stored()).toBe('Peace');
  });
});
