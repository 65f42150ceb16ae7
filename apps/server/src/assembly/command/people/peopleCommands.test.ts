import { jpegOf } from '@notebook/model/testing';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import {
  addGroup,
  addPerson,
  befriend,
  communityOf,
} from '../../../subjects/groups/testing/people';
import { feedOf, refused, share } from '../../../subjects/groups/testing/people';
import { describeServer, naming, storedIds } from '../../../testing';
import { runCommand } from '../runCommand';

describeServer(
  "the operator's commands",
  (server) => {
    async function runWith(terminal, args: string[]) {
      // Here both share one thread, so a command cannot wait for the server's lock on SQLite.
      await server().context.transaction(async () => {});
      return runCommand(args, server().environment, terminal);
    }
    const run = (...args: string[]) => runWith(undefined, args);
    const answering = (answer: string, ...args: string[]) =>
      runWith({ ask: async () => answer, showsOutput: true }, args);

    async function report(reporter, groupId: string, subject: object) {
      await reporter.post('/reports', { ...subject, groupId, reason: 'spam' });
      return (await run('reports')).match(/^[\da-f-]{36}$/gm)!.at(-1)!;
    }

    test('a report is mailed without its words, listed as plain text, and resolved', async () => {
      const { id: groupId, owner, member } = await addGroup(server());
      const bad = await share(member, groupId, { body: `Buy \x1b[2Jnow ${'x'.repeat(600)} end` });
      const id = await report(owner, groupId, { kind: 'note', shareId: bad.shareId });
      await member.write(`/notes/${bad.id}`, { body: 'Innocent' }, bad.rev);

      const listed = await run('reports');
      expect(listed).toContain(`About: Member 1 <${member.email}>`);
      expect(listed).toContain('| Buy  [2Jnow');
      expect(await run('report', id)).toMatch(/x end$/);
      expect(await run('status')).toContain('open reports: 1');
      const folder = join(server().environment.DATA_DIR, 'mail');
      const mail = () => readFileSync(join(folder, readdirSync(folder)[0]!), 'utf8');
      await expect.poll(mail).toContain('To: office@example.org\nSubject: A report awaits you');
      expect(mail()).not.toContain('Buy');

      await run('resolve', id);
      expect(await run('reports')).toBe('No report is open.');
      await expect(run('resolve', 'none')).rejects.toThrow('There is no report none');
    });

    test('a note is taken down everywhere, though shared anew, and stays down until allowed', async () => {
      const { id: groupId, path, owner, member } = await addGroup(server());
      const pair = await befriend(owner, member);
      const bad = await share(member, groupId);
      const id = await report(owner, groupId, { kind: 'note', shareId: bad.shareId });
      await member.delete(`${path}/notes/${bad.id}`);
      for (const group of [groupId, pair]) await member.put(`/groups/${group}/notes/${bad.id}`);

      await expect(run('take-down', id)).rejects.toThrow('add --yes');
      await expect(answering('', 'take-down', id)).rejects.toThrow('Nothing was changed');
      expect(await feedOf(owner, groupId)).toHaveLength(1);
      await answering('y', 'take-down', id);
      expect([await feedOf(owner, groupId), await feedOf(owner, pair)]).toEqual([[], []]);
      expect((await member.get(`/notes/${bad.id}`)).body.sharedGroupIds).toEqual([]);
      expect(await member.put(`${path}/notes/${bad.id}`)).toMatchObject(refused(403, 'taken-down'));
      expect(await run('reports')).not.toContain(id);

      await run('allow', id);
      await member.put(`${path}/notes/${bad.id}`);
      expect(await feedOf(owner, groupId)).toHaveLength(1);
    });

    test('a reply and a prayer request are taken down', async () => {
      const { id: groupId, path, owner, member } = await addGroup(server());
      const { shareId, replies } = await share(owner, groupId);
      await member.put(`${replies}/r1`, { body: 'Buy more' });
      await member.put(`${path}/prayers/p1`, { body: 'Buy again' });
      for (const [list, subject] of [
        [replies, { kind: 'reply', shareId, replyId: 'r1' }],
        [`${path}/prayers`, { kind: 'prayer', prayerId: 'p1' }],
      ]) {
        expect(JSON.stringify((await owner.get(list)).body)).toContain('Buy');
        await run('take-down', await report(owner, groupId, subject), '--yes');
        expect(JSON.stringify((await owner.get(list)).body)).not.toContain('Buy');
      }
    });

    test('a suspended account is told so, has no way in, and goes on once reinstated', async () => {
      const user = await server().signUp();
      const { email, password } = user;
      await user.write('/notes/a', { body: 'Kept' });
      await run('suspend', email.toUpperCase(), '-y');
      const suspended = refused(401, 'account-suspended');
      const token = (await run('reset-link', email)).split('#token=')[1];
      expect((await user.get('/notes/a')).status).toBe(401);
      expect(await user.get('/auth/session')).toMatchObject(suspended);
      expect(await server().post('/auth/sign-in', { email, password })).toMatchObject(suspended);
      expect(await server().post('/auth/reset-password', { token, password })).toMatchObject(
        suspended,
      );
      await run('reinstate', email);
      expect((await user.get('/notes/a')).body.body).toBe('Kept');
    });

    test('a closed account goes with its photos, and neither its address nor its code returns', async () => {
      const { id: groupId, inviteCode, owner, member } = await addGroup(server());
      await befriend(owner, member);
      await share(owner, groupId, naming('a'));
      await owner.put('/attachments/a', jpegOf(4, 3));
      expect(await storedIds(server().context.files, owner.id)).toEqual(['a']);

      await expect(run('close', owner.email)).rejects.toThrow('add --yes');
      expect(await run('close', owner.email, '--yes')).toContain('Wednesday group');
      expect(await owner.get('/auth/session')).toMatchObject(refused(401, 'account-gone'));
      expect(await storedIds(server().context.files, owner.id)).toEqual([]);
      expect(await feedOf(member, groupId)).toEqual([]);
      expect(await communityOf(member)).toMatchObject({
        friends: [],
        groups: [{ ownerId: member.id }],
      });
      await expect(server().signUp({ email: owner.email })).rejects.toThrow('account-closed');
      const disguised = await addPerson(server());
      expect(await disguised.post('/groups/join', { inviteCode })).toMatchObject(
        refused(404, 'unknown-code'),
      );
      await run('reinstate', owner.email);
      expect((await server().signUp({ email: owner.email })).id).not.toBe(owner.id);
    });

    test('an account is found by a part of its name, and its printed links work', async () => {
      const { email, id } = await server().signUp({ displayName: 'Conceição' });
      expect(await run('find', 'CONCEICAO')).toMatch(new RegExp(`${id}[^]*email not confirmed`));
      const tokenOf = async (command: string) => (await run(command, email)).split('#token=')[1];
      await server().post('/auth/verify-email', { token: await tokenOf('confirm-link') });
      expect(await run('find', email)).toContain('email confirmed');
      const password = 'another long password';
      await server().post('/auth/reset-password', { token: await tokenOf('reset-link'), password });
      expect((await server().post('/auth/sign-in', { email, password })).status).toBe(200);
    });

    test("one account's quota holds for it alone", async () => {
      const [limited, other] = [await addPerson(server()), await addPerson(server())];
      const fill = async (user, from: number) => {
        const statuses = new Set();
        for (let at = from; at < from + 12; at++) {
          statuses.add((await user.write(`/notes/n${at}`, { body: 'x'.repeat(99_000) })).status);
        }
        return statuses.has(413);
      };
      await run('quota', limited.email, '1');
      expect([await fill(limited, 0), await fill(other, 0)]).toEqual([true, false]);
      expect((await limited.get('/storage')).body.quota).toBe(1e6);
      await expect(run('quota', limited.email, '1.5')).rejects.toThrow('whole MB');
      await run('quota', limited.email, 'default');
      expect(await fill(limited, 12)).toBe(false);
    });
  },
  { settings: { OPERATOR_CONTACT: 'Write to office@example.org.' } },
);
