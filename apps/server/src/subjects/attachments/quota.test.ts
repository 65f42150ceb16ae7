import { jpegOf } from '@notebook/model/testing';
import { expect, test } from 'vitest';
import { describeServer, naming, storedIds } from '../../testing';
import { addGroup, addPerson, refused, share } from '../groups/testing/people';

const photo = jpegOf(4, 3, { size: 290_000 });
const page = { body: 'x'.repeat(90_000) };
const full = refused(413, 'quota-exceeded');

describeServer(
  'a quota of 1 MB',
  (server) => {
    const usage = async (user) => (await user.get('/storage')).body;

    test('refuses photos well before words, and taking one out makes room', async () => {
      const user = await addPerson(server());
      const { rev } = (await user.write('/notes/n', naming('a', 'b', 'c', 'd'))).body;
      const puts = await Promise.all(
        [...'abcd'].map((id) => user.put(`/attachments/${id}`, photo)),
      );
      expect(puts.map(({ status }) => status).sort()).toEqual([200, 200, 200, 413]);
      const left = 'abcd'[puts.findIndex(({ status }) => status === 413)];
      const [taken, ...others] = [...'abcd'].filter((id) => id !== left);
      expect(await user.put(`/attachments/${left}`, photo)).toMatchObject(full);
      expect((await user.put(`/attachments/${taken}`, photo)).status).toBe(200);
      expect(await usage(user)).toMatchObject({ photos: 870_000, quota: 1_000_000 });

      expect((await user.write('/notes/words', page)).body.applied).toBe(true);
      expect(await user.write('/notes/more', page)).toMatchObject(full);

      await user.write('/noteVersions/v', { noteId: 'n', reason: 'sitting', ...naming(taken) });
      await user.write('/notes/n', naming(...others), rev);
      expect((await usage(user)).photos).toBe(580_000);
      expect((await user.write('/notes/more', page)).body.applied).toBe(true);
    });

    test('bounds words too, and lets a full account shorten and delete', async () => {
      const user = await addPerson(server());
      const revs = [];
      for (let at = 0; at < 11; at++) revs.push((await user.write(`/notes/${at}`, page)).body.rev);
      expect(await user.write('/notes/last', page)).toMatchObject(full);
      expect((await usage(user)).used).toBeLessThanOrEqual(1_000_000);

      const shorter = { body: page.body.slice(1) };
      expect((await user.write('/notes/0', shorter, revs[0])).body.applied).toBe(true);
      expect((await user.write('/notes/1', null, revs[1])).body.applied).toBe(true);
      expect((await user.write('/notes/last', page)).body.applied).toBe(true);
    });

    test('counts replies, and takes none from a full account', async () => {
      const { id, owner, member } = await addGroup(server());
      const { replies } = await share(owner, id);
      await member.put(`${replies}/first`, { body: 'Amém' });
      expect((await usage(member)).used).toBe(5);
      for (let at = 0; at < 11; at++) await member.write(`/notes/${at}`, page);
      const left = 1_000_000 - (await usage(member)).used;
      await member.write('/notes/last', { body: 'x'.repeat(left - 500) });
      expect(await member.put(`${replies}/second`, { body: 'x'.repeat(500) })).toMatchObject(full);
    });

    test('does not count history that has been pruned', async () => {
      const user = await addPerson(server());
      for (let at = 0; at < 14; at++) {
        const { rev } = (await user.write(`/notes/${at}`, {})).body;
        const version = { noteId: `${at}`, reason: 'sitting', ...page };
        expect((await user.write(`/noteVersions/${at}`, version)).status).toBe(200);
        await user.write(`/notes/${at}`, null, rev);
      }
      expect((await usage(user)).used).toBe(0);
    });

    test('leaves out files that no note names, and bounds them apart', async () => {
      const user = await addPerson(server());
      await user.write('/notes/n', {});
      await user.write('/noteVersions/v', { noteId: 'n', reason: 'sitting', ...naming('a') });
      for (const id of 'abcde')
        expect((await user.put(`/attachments/${id}`, photo)).status).toBe(200);
      expect((await usage(user)).photos).toBe(0);
      await expect.poll(() => storedIds(server().context.files, user.id)).toEqual(['a', 'd', 'e']);
    });
  },
  { settings: { ACCOUNT_QUOTA_MB: '1' } },
);
