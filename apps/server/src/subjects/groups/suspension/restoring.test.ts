import { expect, test } from 'vitest';
import { runCommand } from '../../../assembly/command/runCommand';
import { describeServer } from '../../../testing';
import {
  addGroup,
  addPerson,
  befriend,
  communityOf,
  feedOf,
  refused,
  share,
} from '../testing/people';
import { restoreKeepingSessions } from '../testing/restoreKeepingSessions';

describeServer('groups after a restore', (server) => {
  const restore = (backup?) => restoreKeepingSessions(server(), backup);
  // The command shares the server's thread here, so it could not wait for SQLite's lock.
  const run = (...args) =>
    server()
      .context.transaction(async () => {})
      .then(() => runCommand(args, server().environment));
  const awaits = async (person, id) => (await person.get(`/groups/${id}`)).body.awaits;

  test('a share is hidden until its author confirms it, and then returns with its replies', async () => {
    const { id, path, owner, member } = await addGroup(server());
    const [note, withdrawn] = [await share(member, id), await share(member, id)];
    for (const n of [1, 2, 3, 4, 5]) await owner.put(`${note.replies}/r${n}`, { body: 'Amen' });
    const { cursor } = (await owner.get(path)).body;
    await restore();
    await owner.put(`${path}/confirmation`);
    await member.write(`/notes/${note.id}`, { title: 'Edited' }, note.rev);
    await member.put(`/notes/${note.id}/withdrawal`);
    await member.delete(`/notes/${note.id}/withdrawal`);
    expect(await feedOf(owner, id)).toEqual([]);
    expect((await owner.get(`${path}/changes?after=${cursor}`)).body.reset).toBe(true);
    expect((await communityOf(member)).suspendedShares).toContainEqual({
      noteId: note.id,
      groupId: id,
      cause: 'restore',
      replyCount: 5,
    });

    await member.put(`${path}/notes/${note.id}`);
    await member.delete(`${path}/notes/${withdrawn.id}`);
    expect(await feedOf(owner, id)).toMatchObject([{ title: 'Edited', replyCount: 5 }]);
    expect((await communityOf(member)).suspendedShares).toEqual([]);
  });

  test('a member removed since the backup reads nothing, and old codes and invitations are void', async () => {
    const { id, path, owner, members, inviteCode } = await addGroup(server(), 2);
    const [member, removed] = members;
    const friend = await addPerson(server());
    await befriend(owner, friend);
    await owner.put(`${path}/invitations/${friend.id}`);
    const { friendCode } = await communityOf(owner);
    const backup = await server().backUp();
    await owner.delete(`${path}/members/${removed.id}`);
    await restore(backup);

    await owner.write('/notes/new', { title: 'Since the restore' });
    await owner.put(`${path}/notes/new`);
    await owner.put(`${path}/plan`, { planId: 'gospels', startDate: '2027-01-04' });
    const { cursor, plan } = (await removed.get(path)).body;
    expect([plan, await feedOf(removed, id)]).toEqual([null, []]);
    expect((await removed.get('/notes/new')).status).toBe(404);
    expect((await removed.get(`${path}/members`)).body.members).toMatchObject([
      { id: owner.id },
      { id: removed.id },
    ]);
    expect(await removed.put(`${path}/confirmation`)).toMatchObject(refused(403, 'owner-only'));
    expect((await friend.post('/groups/join', { inviteCode })).status).toBe(404);
    expect((await friend.post(`${path}/accept`)).status).toBe(403);
    expect((await member.post('/friends/requests', { code: friendCode })).status).toBe(404);
    expect([await awaits(owner, id), await awaits(member, id)]).toEqual(['you', 'owner']);

    await owner.delete(`${path}/members/${removed.id}`);
    await owner.put(`${path}/confirmation`);
    expect(await feedOf(member, id)).toMatchObject([{ title: 'Since the restore' }]);
    expect((await removed.get(`${path}/changes?after=${cursor}`)).status).toBe(403);
  });

  test('two friends must both confirm', async () => {
    const [one, other] = [await addPerson(server()), await addPerson(server())];
    const id = await befriend(one, other);
    const note = await share(one, id);
    await restore();
    await one.put(`/groups/${id}/notes/${note.id}`);
    await one.put(`/groups/${id}/confirmation`);
    await one.put(`/groups/${id}/confirmation`);
    expect([await awaits(one, id), await awaits(other, id)]).toEqual(['friend', 'you']);
    expect(await feedOf(other, id)).toEqual([]);
    await other.put(`/groups/${id}/confirmation`);
    expect(await feedOf(other, id)).toHaveLength(1);
  });

  test('whoever inherits a waiting group cannot confirm it, but the operator can, or hands it over', async () => {
    const { id, path, owner, members } = await addGroup(server(), 2);
    const [heir, trusted] = members;
    const other = await addGroup(server());
    await other.owner.patch(other.path, { name: 'Youth\u001b[2J' });
    await restore();
    await owner.delete(`${path}/members/${owner.id}`);
    expect((await heir.put(`${path}/confirmation`)).status).toBe(403);
    expect(await run('waiting-groups')).toContain(
      `${id}  Wednesday group\n  ${heir.email} (owner)\n  ${trusted.email}`,
    );
    expect(await run('waiting-groups')).toContain('Youth [2J');

    await expect(run('hand-over', id, owner.email)).rejects.toThrow('No member');
    await run('hand-over', id, trusted.email);
    expect(await awaits(trusted, id)).toBe('you');
    await run('confirm-group', other.id);
    expect(await awaits(other.member, other.id)).toBe(null);
    await expect(run('confirm-group', other.id)).rejects.toThrow('No such group is waiting');
  });

  test('a lost block is put back, a lifted one is not, and no stranger is named', async () => {
    const { owner, members } = await addGroup(server(), 2);
    const [blocked, forgiven] = members;
    const stranger = await addPerson(server(), 'Not to be learned');
    const putBack = ({ id }, seenAt) =>
      owner.post(`/blocks/${id}/restore`, { displayName: 'As known', seenAt });
    await owner.put(`/blocks/${forgiven.id}`);
    const { asOf } = await communityOf(owner);
    await putBack(blocked, asOf);
    await owner.delete(`/blocks/${forgiven.id}`);
    expect((await communityOf(owner)).blocked).toEqual([]);

    await restore();
    for (const person of [blocked, forgiven, stranger]) await putBack(person, asOf);
    expect((await communityOf(owner)).blocked).toEqual([
      { id: stranger.id, displayName: 'As known' },
      { id: blocked.id, displayName: 'Member 1' },
    ]);
  });
});
