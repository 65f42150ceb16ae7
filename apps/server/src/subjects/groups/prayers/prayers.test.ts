import { expect, test } from 'vitest';
import { describeServer } from '../../../testing';
import { addGroup, refused } from '../testing/people';
import { restoreKeepingSessions } from '../testing/restoreKeepingSessions';

describeServer(
  'prayer requests',
  (server) => {
    async function request() {
      const group = await addGroup(server(), 2);
      const prayer = `${group.path}/prayers/job`;
      await group.member.put(prayer, { body: 'For the interview' });
      const seenBy = async (reader) => (await reader.get(`${group.path}/prayers`)).body.items;
      return { ...group, prayer, seenBy };
    }

    test('each step can be repeated, and counts once', async () => {
      const { owner, member, prayer, seenBy } = await request();
      for (let time = 0; time < 2; time++) {
        await member.put(prayer, { body: 'For the interview' });
        await owner.put(`${prayer}/prayed`);
        await member.put(`${prayer}/updates/one`, { body: 'It went well' });
        await member.put(`${prayer}/answered`);
      }
      expect(await seenBy(owner)).toMatchObject([
        {
          prayedCount: 1,
          prayed: true,
          updates: [{ body: 'It went well' }],
          answeredAt: expect.any(String),
        },
      ]);
    });

    test("it is in its author's export and quota, can be reported, and goes with the account", async () => {
      const { id, owner, member, prayer, seenBy } = await request();
      await member.put(`${prayer}/updates/one`, { body: 'x'.repeat(500) });
      expect((await member.get('/account/export')).body.prayers).toMatchObject([
        { groupId: id, body: 'For the interview', updates: [{}] },
      ]);
      expect((await member.get('/storage')).body.used).toBeGreaterThan(517);
      await owner.post('/reports', {
        kind: 'prayer',
        groupId: id,
        prayerId: 'job',
        reason: 'spam',
      });
      const reports = server()
        .context.db.selectFrom('reports')
        .selectAll()
        .where('group_id', '=', id);
      expect(await reports.execute()).toMatchObject([
        { reported_id: member.id, content: expect.stringContaining('interview\nxxx') },
      ]);
      expect((await member.delete('/account')).status).toBe(204);
      expect(await seenBy(owner)).toEqual([]);
    });

    test('blocks and the word list apply', async () => {
      const { path, owner, member, members, prayer, seenBy } = await request();
      for (const place of [`${path}/prayers/more`, `${prayer}/updates/one`]) {
        expect(await member.put(place, { body: 'Casino' })).toMatchObject(
          refused(422, 'blocked-word'),
        );
      }
      await member.put(`/blocks/${owner.id}`);
      expect(await owner.put(`${prayer}/prayed`)).toMatchObject(refused(403, 'closed-to-replies'));
      await members[1].put(`/blocks/${member.id}`);
      expect(await seenBy(members[1])).toEqual([]);
    });

    test('one member has thirty open, and a long-answered one is left to its author', async () => {
      const { id, path, owner, member, prayer, seenBy } = await request();
      for (let at = 1; at < 30; at++) await member.put(`${path}/prayers/${at}`, { body: 'Peace' });
      const more = () => member.put(`${path}/prayers/more`, { body: 'Peace' });
      expect(await more()).toMatchObject(refused(409, 'too-many-prayers'));
      await member.put(`${prayer}/answered`);
      expect((await more()).status).toBe(204);
      await server()
        .context.db.updateTable('prayers')
        .set({ answered_at: '2020-01-01T00:00:00.000Z' })
        .where((eb) => eb.and({ group_id: id, id: 'job' }))
        .execute();
      expect(await seenBy(owner)).toHaveLength(30);
      expect(await seenBy(member)).toHaveLength(31);
    });

    test('after a restore it waits for the group, and then for its author', async () => {
      const { path, owner, member, prayer, seenBy } = await request();
      await restoreKeepingSessions(server());
      expect(await seenBy(member)).toEqual([]);
      await owner.put(`${path}/confirmation`);
      expect(await seenBy(owner)).toEqual([]);
      expect((await owner.put(`${prayer}/prayed`)).status).toBe(404);
      expect(await seenBy(member)).toMatchObject([{ suspended: true }]);
      await member.put(`${prayer}/confirmation`);
      expect(await seenBy(owner)).toMatchObject([{ body: 'For the interview' }]);
    });
  },
  { settings: { BLOCKED_WORDS: 'casino' } },
);
