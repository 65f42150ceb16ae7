import { sql } from 'kysely';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { addGroup, addPerson, befriend, communityOf } from '../groups/testing/people';
import { feedOf, refused, share } from '../groups/testing/people';
import { describeServer } from '../../testing';

const manual = readFileSync(new URL('../../../../../docs/moderation.md', import.meta.url), 'utf8');

describeServer(
  'safety',
  (server) => {
    /** Runs the SQL under one of the manual's headings. Returns the rows of its last statement. */
    async function followManual(heading: string, reportId = '') {
      const script = /```sql\n([^`]+)```/.exec(manual.split(`## ${heading}\n`)[1]!)![1]!;
      const statements = script.replaceAll('REPORT_ID', reportId).split(';').slice(0, -1);
      return server().context.transaction(async (tx) => {
        let rows: any[] = [];
        for (const statement of statements.filter((text) => !/^\s*(BEGIN|COMMIT)/.test(text))) {
          rows = (await sql.raw(statement).execute(tx)).rows;
        }
        return rows;
      });
    }

    async function reportsOf(groupName: string) {
      return (await followManual('Read the reports')).filter((row) => row.group_name === groupName);
    }

    test("blocking hides a person's notes and replies from the blocker alone, until undone", async () => {
      const { id, path, owner, members } = await addGroup(server(), 2);
      const [rude, hurt] = members as [any, any];
      const kind = await share(owner, id);
      const unkind = await share(rude, id);
      await rude.put(`${kind.replies}/r1`, { body: 'Unkind' });
      const { cursor } = (await hurt.get(path)).body;

      await hurt.put(`/blocks/${rude.id}`);
      expect(await feedOf(hurt, id)).toMatchObject([
        { id: kind.id, replyCount: 0, activity: kind.activity },
      ]);
      expect((await hurt.get(kind.replies)).body.items).toEqual([]);
      expect((await hurt.get(`/notes/${unkind.id}`)).status).toBe(404);
      expect((await hurt.get(`${path}/changes?after=${cursor}`)).body.reset).toBe(true);
      expect(await feedOf(owner, id)).toHaveLength(2);

      await hurt.delete(`/blocks/${rude.id}`);
      expect(await feedOf(hurt, id)).toHaveLength(2);
    });

    test('blocking ends a friendship and stops requests, without the sender noticing', async () => {
      const { path, owner: rude } = await addGroup(server(), 0);
      const hurt = await addPerson(server());
      await befriend(rude, hurt);
      await rude.put(`${path}/invitations/${hurt.id}`);
      await hurt.put(`/blocks/${rude.id}`);
      for (const address of [
        { code: (await communityOf(hurt)).friendCode },
        { email: hurt.email },
      ]) {
        expect((await rude.post('/friends/requests', address)).body).toEqual({ status: 'pending' });
      }
      const quiet = { friends: [], incoming: [], invitations: [] };
      expect(await communityOf(hurt)).toMatchObject({ ...quiet, blocked: [{ id: rude.id }] });
      const code = (await communityOf(rude)).friendCode;
      expect(await hurt.post('/friends/requests', { code })).toMatchObject(
        refused(409, 'blocked-by-you'),
      );
      await hurt.delete(`/blocks/${rude.id}`);
      expect(await communityOf(hurt)).toMatchObject({ ...quiet, blocked: [] });
    });

    test('the operator reads reports with what was reported, and takes it down', async () => {
      const { id: groupId, path, owner, member } = await addGroup(server());
      await owner.patch(path, { name: 'Reported' });
      const good = await share(owner, groupId);
      const bad = await share(member, groupId, { body: 'Buy now' });
      await member.put(`${good.replies}/r1`, { body: 'Buy more' });
      for (const subject of [
        { kind: 'note', shareId: bad.shareId },
        { kind: 'reply', shareId: good.shareId, replyId: 'r1' },
      ]) {
        await owner.post('/reports', { ...subject, groupId, reason: 'spam' });
      }
      await member.write(`/notes/${bad.id}`, { body: 'Innocent' }, bad.rev);
      const { cursor } = (await owner.get(path)).body;

      const reports = await reportsOf('Reported');
      expect(reports.map(({ content }) => content).sort()).toEqual(['Buy more', 'Shared\nBuy now']);
      for (const { id } of reports) {
        await followManual('Take down a note or reply', id);
        await followManual('Close a report', id);
      }
      expect(await reportsOf('Reported')).toEqual([]);
      expect(await feedOf(owner, groupId)).toMatchObject([{ id: good.id, replyCount: 0 }]);
      expect((await owner.get(`${path}/changes?after=${cursor}`)).body.reset).toBe(true);
    });

    test("the operator closes a reported owner's account, and the group lives on", async () => {
      const { id: groupId, path, owner, member } = await addGroup(server());
      await owner.patch(path, { name: 'Badly led' });
      await owner.post('/groups', { name: 'Alone' });
      await befriend(owner, member);
      await share(owner, groupId);
      await member.post('/reports', { kind: 'member', groupId, userId: owner.id, reason: 'abuse' });

      await followManual('Close an account', (await reportsOf('Badly led'))[0].id);
      expect((await owner.get('/community')).status).toBe(401);
      expect(await feedOf(member, groupId)).toEqual([]);
      expect(await communityOf(member)).toMatchObject({
        friends: [],
        groups: [{ id: groupId, ownerId: member.id }],
      });
    });

    test('a note in another group cannot be copied into a report', async () => {
      const [ours, theirs] = [await addGroup(server(), 0), await addGroup(server(), 0)];
      const { shareId } = await share(theirs.owner, theirs.id);
      const report = { kind: 'note', groupId: ours.id, shareId, reason: 'other' };
      expect((await ours.owner.post('/reports', report)).status).toBe(404);
    });

    test("anyone can read the operator's contact", async () => {
      expect((await server().get('/contact')).body).toEqual({ contact: 'office@example.org' });
    });
  },
  { settings: { OPERATOR_CONTACT: 'office@example.org' } },
);
