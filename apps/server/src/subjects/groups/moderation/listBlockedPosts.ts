import type { BlockedPost, Note, Page } from '@notebook/model';
import Joi from 'joi';
import type { Db } from '../../../foundations/db';
import { pageOf, readPosition, type PageQuery } from '../../../foundations/http';
import { blockedBy, blockedPeople } from '../../relations/blockQueries';
import type { Seat } from '../access';
import { sharesWithNotes } from '../feed/feedQueries';
import { prayerText, replyText } from './wholeText';

/** The newest first, and nothing that the other members cannot read. */
export async function listBlockedPosts(
  db: Db,
  seat: Seat,
  { after, limit }: PageQuery,
): Promise<Page<BlockedPost>> {
  if (seat.awaits) return { items: [], next: null };
  const [before] = after ? readPosition<[number]>(after, Joi.number().integer()) : [seat.seq + 1];
  const blocked = blockedBy(db, seat.user_id);
  const shown = sharesWithNotes(db).where('shares.group_id', '=', seat.id).where('hidden', '=', 0);

  const notes = await shown
    .select([
      'shares.id',
      'shares.owner_id',
      'note_id',
      'shared_seq',
      'shared_at',
      'documents.body',
    ])
    .where('shares.owner_id', 'in', blocked)
    .where('shared_seq', '<', before)
    .orderBy('shared_seq', 'desc')
    .limit(limit + 1)
    .execute();
  const replies = await db
    .selectFrom('replies')
    .selectAll()
    .where('group_id', '=', seat.id)
    .where('author_id', 'in', blocked)
    .where((eb) =>
      eb.exists(shown.select('shares.id').where('shares.id', '=', eb.ref('replies.share_id'))),
    )
    .where('seq', '<', before)
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  const prayers = await db
    .selectFrom('prayers')
    .selectAll()
    .where((eb) => eb.and({ group_id: seat.id, suspended: 0 }))
    .where('author_id', 'in', blocked)
    .where('seq', '<', before)
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();

  const names = new Map(
    (await blockedPeople(db, seat.user_id)).map(({ id, displayName }) => [id, displayName]),
  );
  const by = (id: string, seq: number, createdAt: string) => ({
    author: { id, displayName: names.get(id) ?? '' },
    seq,
    createdAt,
  });
  const posts = [
    ...notes.map((row) => {
      const { title, body }: Note = JSON.parse(row.body!);
      return {
        kind: 'note' as const,
        id: row.note_id,
        shareId: row.id,
        text: `${title}\n${body}`.trim(),
        ...by(row.owner_id, row.shared_seq, row.shared_at),
      };
    }),
    ...replies.map((row) => ({
      kind: 'reply' as const,
      id: row.id,
      shareId: row.share_id,
      text: replyText(row),
      ...by(row.author_id, row.seq, row.created_at),
    })),
    ...prayers.map((row) => ({
      kind: 'prayer' as const,
      id: row.id,
      shareId: null,
      text: prayerText(row),
      ...by(row.author_id, row.seq, row.created_at),
    })),
  ].sort((a, b) => b.seq - a.seq);
  const { items, next } = pageOf(posts, limit, ({ seq }) => [seq]);
  return { items: items.map(({ seq: _, ...post }) => post), next };
}
