import type { Language, OwnReply, Page } from '@notebook/model';
import Joi from 'joi';
import { sql } from 'kysely';
import type { Db } from '../../../foundations/db';
import { pageOf, readPosition, type PageQuery } from '../../../foundations/http';
import { groupsJoinedBy } from '../feed/feedQueries';

/** All that someone has replied, by group. Hidden replies are theirs too. */
export async function listOwnReplies(
  db: Db,
  userId: string,
  { after, limit }: PageQuery,
): Promise<Page<OwnReply>> {
  const [groupId, seq] = after
    ? readPosition<[string, number]>(after, Joi.string(), Joi.number().integer())
    : ['', 0];
  const rows = await db
    .selectFrom('replies')
    .selectAll()
    .where('group_id', 'in', groupsJoinedBy(db, userId))
    .where('author_id', '=', userId)
    .where((eb) => eb(eb.refTuple('group_id', 'seq'), '>', eb.tuple(groupId, seq)))
    .orderBy('group_id')
    .orderBy('seq')
    .limit(limit + 1)
    .execute();
  const { items, next } = pageOf(rows, limit, (row) => [row.group_id, row.seq]);
  return {
    items: items.map((row) => ({
      id: row.id,
      groupId: row.group_id,
      shareId: row.share_id,
      body: row.body,
      language: row.language as Language,
      psalmNumbering: row.psalm_numbering ?? undefined,
      createdAt: row.created_at,
    })),
    next,
  };
}

export async function* ownReplies(db: Db, userId: string): AsyncGenerator<OwnReply[]> {
  let after: string | undefined;
  do {
    const page = await listOwnReplies(db, userId, { after, limit: 200 });
    yield page.items;
    after = page.next ?? undefined;
  } while (after);
}

export async function replyBytesOf(db: Db, userId: string): Promise<number> {
  const { bytes } = await db
    .selectFrom('replies')
    .select(sql<number | null>`sum(octet_length(body))`.as('bytes'))
    .where('group_id', 'in', groupsJoinedBy(db, userId))
    .where('author_id', '=', userId)
    .executeTakeFirstOrThrow();
  return bytes ?? 0;
}
