import { photoLimits } from '@notebook/model';
import { jpegOf } from '@notebook/model/testing';
import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { attachments } from '.';
import { describeServer, naming, storedIds } from '../../testing';
import { addGroup, addPerson, refused, share } from '../groups/testing/people';
import { dayMs } from './files/looseFiles';

const slide = jpegOf(4, 3, { size: 5000 });
const other = jpegOf(4, 3, { size: 5000, fill: 2 });
const clock = { ahead: 0, now: () => Date.now() + clock.ahead };

describeServer(
  'photos',
  (server) => {
    const stored = (user) => storedIds(server().context.files, user.id);
    const missing = async (user) => (await user.get('/storage/missing')).body.items;
    async function sweepAfter(days: number) {
      clock.ahead += days * dayMs;
      await attachments.sweep(server().context);
    }

    test('a file comes back as it was sent, inert, and never changes', async () => {
      const user = await addPerson(server());
      const puts = await Promise.all([1, 2, 3].map(() => user.put('/attachments/a', slide)));
      for (const put of puts) expect(put.body).toEqual({ id: 'a', size: 5000 });
      expect(await user.put('/attachments/a', other)).toMatchObject(refused(409, 'id-taken'));

      const { body, headers } = await user.get('/attachments/a');
      expect(body).toEqual(slide);
      expect(Object.fromEntries(headers)).toMatchObject({
        'content-length': expect.stringMatching(/^[1-9]/),
        'x-content-type-options': 'nosniff',
        'content-security-policy': "default-src 'none'; sandbox",
        'content-disposition': expect.stringMatching(/^attachment/),
      });
      await sweepAfter(2);
      expect(await stored(user)).toEqual(['a']);
    });

    test('only a JPEG of up to 10 MB is taken, and a refusal leaves nothing', async () => {
      const user = await addPerson(server());
      const send = (type: string, body) =>
        fetch(`${server().url}/api/attachments/a`, {
          method: 'PUT',
          headers: { authorization: `Bearer ${user.token}`, 'content-type': type },
          body,
          duplex: 'half',
        });
      const page = new TextEncoder().encode('<svg onload="alert(1)"/>');
      const huge = jpegOf(4, 3, { size: photoLimits.bytes + 1 });
      expect((await send('image/svg+xml', slide)).status).toBe(415);
      expect((await send('image/jpeg', page)).status).toBe(415);
      expect((await send('image/jpeg', '')).status).toBe(415);
      expect((await send('image/jpeg', huge)).status).toBe(413);
      expect((await send('image/jpeg', new Blob([huge]).stream())).status).toBe(413);
      expect((await user.put('/attachments/..%2Fa', slide)).status).toBe(400);
      expect(await stored(user)).toEqual([]);

      const largest = jpegOf(4, 3, { size: photoLimits.bytes });
      expect((await send('image/jpeg', new Blob([largest]).stream())).status).toBe(200);
      expect(Buffer.compare((await user.get('/attachments/a')).body, largest)).toBe(0);
    });

    test('an upload that is cut off stores nothing, and is no fault of the server', async () => {
      const user = await addPerson(server());
      const headers = { authorization: `Bearer ${user.token}`, 'content-type': 'image/jpeg' };
      const upload = request(`${server().url}/api/attachments/a`, { method: 'PUT', headers });
      upload.write(slide);
      await user.get('/storage');
      await user.get('/storage');
      await once(upload.destroy(), 'error');
      expect((await user.get('/attachments/a')).status).toBe(404);
      expect((await user.put('/attachments/a', other)).status).toBe(200);
      expect(server().logs.join()).not.toContain('A request failed');
    });

    test('a member has a photo only while a shared note holds it', async () => {
      const { id, path, owner, member } = await addGroup(server());
      await Promise.all(['a', 'b'].map((name) => owner.put(`/attachments/${name}`, slide)));
      await owner.write('/notes/private', naming('b'));
      const { rev } = await share(owner, id, naming('a'), 'n');
      const statuses = (name: string) =>
        Promise.all(
          ['', `?groupId=${id}&noteId=n`].map(
            async (query) => (await member.get(`/attachments/${name}${query}`)).status,
          ),
        );
      expect(await statuses('a')).toEqual([200, 200]);
      expect(await statuses('b')).toEqual([404, 404]);

      await owner.write('/noteVersions/v', { noteId: 'n', reason: 'sitting', ...naming('a') });
      await owner.write('/notes/n', naming('b'), rev);
      expect(await statuses('a')).toEqual([404, 404]);
      expect(await statuses('b')).toEqual([200, 200]);
      await owner.delete(`${path}/notes/n`);
      expect(await statuses('b')).toEqual([404, 404]);
    });

    test("naming someone else's id grants nothing, and replaces nothing", async () => {
      const { id, owner, member } = await addGroup(server());
      await owner.put('/attachments/a', slide);
      await owner.write('/notes/private', naming('a'));
      await share(member, id, naming('a'), 'theirs');
      const shared = `/attachments/a?groupId=${id}&noteId=theirs`;
      expect((await member.get('/attachments/a')).status).toBe(404);
      expect((await member.get(shared)).status).toBe(404);

      await member.put('/attachments/a', other);
      expect((await owner.get('/attachments/a')).body).toEqual(slide);
      expect((await owner.get(shared)).body).toEqual(other);
    });

    test('the server says what notes and their history name and it lacks', async () => {
      const user = await addPerson(server());
      await user.write('/notes/n', naming('a', 'b'));
      await user.write('/noteVersions/v', { noteId: 'n', reason: 'sitting', ...naming('c') });
      await user.put('/attachments/a', slide);
      const { next } = (await user.get('/storage/missing?limit=1')).body;
      expect((await user.get(`/storage/missing?after=${next}`)).body.items).toEqual(['c']);

      const { files } = server().context;
      for await (const { key } of files.list()) if (key.includes(user.id)) await files.remove(key);
      expect((await user.get('/attachments/a')).status).toBe(404);
      expect(await missing(user)).toEqual(['a', 'b', 'c']);
      await user.put('/attachments/a', slide);
      expect((await user.get('/attachments/a')).body).toEqual(slide);
    });

    test('Erase removes at once what only that deleted note named', async () => {
      const user = await addPerson(server());
      for (const id of ['a', 'b', 'c', 'd']) await user.put(`/attachments/${id}`, slide);
      await user.write('/notes/alive', naming('b'));
      const first = (await user.write('/notes/n', naming('a', 'b', 'c', 'd'))).body.rev;
      await user.write('/notes/n', null, (await user.write('/notes/n', {}, first)).body.rev);
      await user.write('/notes/m', null, (await user.write('/notes/m', naming('c'))).body.rev);
      await user.post('/shares/erase', { noteIds: ['n', 'alive'] });
      await expect.poll(() => stored(user)).toEqual(['b', 'c']);
    });

    test('deleting an account removes its files', async () => {
      const user = await server().signUp();
      await user.put('/attachments/a', slide);
      expect((await user.delete('/account')).status).toBe(204);
      await expect.poll(() => stored(user)).toEqual([]);
    });

    test('a file goes 180 days after its last mention, and History is one', async () => {
      const user = await addPerson(server());
      for (const id of ['kept', 'old', 'out', 'stray']) await user.put(`/attachments/${id}`, slide);
      await user.write('/notes/n', naming('kept'));
      await user.write('/noteVersions/v', { noteId: 'n', reason: 'sitting', ...naming('old') });
      const { rev } = (await user.write('/notes/m', naming('out'))).body;
      await sweepAfter(20);
      await user.write('/notes/m', null, rev);
      await sweepAfter(159);
      expect(await stored(user)).toEqual(['kept', 'old', 'out', 'stray']);
      await sweepAfter(20);
      expect(await stored(user)).toEqual(['kept', 'old', 'out']);
      await sweepAfter(2);
      expect(await stored(user)).toEqual(['kept', 'old']);
    });
  },
  { clock },
);
