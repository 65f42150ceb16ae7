import type { ExportSource, OwnReply, Page } from '@notebook/model';
import Joi from 'joi';
import { sql } from 'kysely';
import type { Db } from '../../../foundations/db';
import { pageOf, readPosition, type PageQuery } from '../../../foundations/http';
import { groupsJoinedBy } from '../feed/feedQueries';
import { listOwnPrayers } from '../prayers/prayerQueries';
import { sentReplyIn } from './storedWords';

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
      ...sentReplyIn(row),
      groupId: row.group_id,
      shareId: row.share_id,
    })),
    next,
  };
}

/** For their export. */
export function ownWords(db: Db, userId: string): Pick<ExportSource, 'replies' | 'prayers'> {
  return {
    replies: allPages((query) => listOwnReplies(db, userId, query)),
    prayers: allPages((query) => listOwnPrayers(db, userId, query)),
  };
}

/** What someone's replies and prayer requests take of their quota. */
export async function replyBytesOf(db: Db, userId: string): Promise<number> {
  const bytesIn = async (table: 'replies' | 'prayers', extra: 'question' | 'updates') => {
    const { bytes } = await db
      .selectFrom(table)
      .select(
        sql<
          number | null
        >`sum(octet_length(body) + coalesce(octet_length(${sql.ref(extra)}), 0))`.as('bytes'),
      )
      .where('group_id', 'in', groupsJoinedBy(db, userId))
      .where('author_id', '=', userId)
      .executeTakeFirstOrThrow();
    return bytes ?? 0;
  };
  return (await bytesIn('replies', 'question')) + (await bytesIn('prayers', 'updates'));
}

async function* allPages<T>(list: (query: PageQuery) => Promise<Page<T>>) {
  let after: string | undefined;
  do {
    const page = await list({ after, limit: 200 });
    yield page.items;
    after = page.next ?? undefined;
  } while (after);
}
