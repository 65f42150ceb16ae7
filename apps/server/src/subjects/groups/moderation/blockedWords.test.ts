import { expect, test } from 'vitest';
import { describeServer } from '../../../testing';
import { addGroup, communityOf, feedOf, share } from '../testing/people';
import { blockedWordIn } from './blockedWords';
import { releaseHeldNotes } from './heldNotes';

const settings = { BLOCKED_WORDS: 'ass, maldição,\nbuy now, (.*),' };

test.each([
  ['A passage for the class', null],
  ['Buy it now', null],
  ['BUY,\nnow!', 'buy now'],
  ['Que MALDICAO', 'maldição'],
  ['a**s**s', 'ass'],
  ['a\u200bss', 'ass'],
])('%j holds %j', (text, word) => {
  expect(blockedWordIn(settings, text)).toBe(word);
  expect(blockedWordIn({}, text)).toBeNull();
});

describeServer(
  'the word list',
  (server) => {
    test('refuses a post, a reply and a prayer request, and names the word', async () => {
      const { id, path, owner, member } = await addGroup(server());
      const { replies } = await share(owner, id);
      const refusal = { status: 422, body: { code: 'blocked-word', word: 'buy now' } };
      expect((await member.write('/notes/own', { title: 'Buy now' })).status).toBe(200);
      expect(await member.put(`${path}/notes/own`)).toMatchObject(refusal);
      expect(await member.put(`${replies}/r1`, { body: 'Buy now' })).toMatchObject(refusal);
      expect(await member.put(`${path}/prayers/p1`, { body: 'Buy now' })).toMatchObject(refusal);
    });

    test('keeps an edit, and hides the note until the word leaves it or the list', async () => {
      const { id, owner, member } = await addGroup(server());
      const note = await share(member, id);
      const path = `/notes/${note.id}`;
      const edit = async (body: string) =>
        (note.rev = (await member.write(path, { body }, note.rev)).body.rev);
      await edit('Buy now');
      expect((await member.get(path)).body.body).toBe('Buy now');
      expect(await feedOf(owner, id)).toEqual([]);
      expect((await communityOf(member)).heldNotes).toEqual([{ noteId: note.id, word: 'buy now' }]);
      await edit('Buy nowhere');
      expect(await feedOf(owner, id)).toMatchObject([{ shareId: note.shareId }]);

      await edit('Buy now');
      const { context } = server();
      await releaseHeldNotes(context);
      expect(await feedOf(owner, id)).toEqual([]);
      await releaseHeldNotes({ ...context, settings: { ...context.settings, BLOCKED_WORDS: 'x' } });
      expect(await feedOf(owner, id)).toHaveLength(1);
    });
  },
  { settings },
);
