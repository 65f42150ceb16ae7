import { prayerLimits, timestampOf } from '@notebook/model';
import type {
  ListChanges,
  ListQuery,
  OwnPrayer,
  Page,
  Prayer,
  PrayerUpdate,
} from '@notebook/model';
import Joi from 'joi';
import { sql } from 'kysely';
import type { Context } from '../../../foundations/Context';
import type { Db } from '../../../foundations/db';
import { pageOf, readPosition, type PageQuery } from '../../../foundations/http';
import { blockedBy } from '../../relations/blockQueries';
import type { Seat } from '../access';
import { groupsJoinedBy } from '../feed/feedQueries';
import { readListChanges } from '../feed/readListChanges';
import { refusal } from '../refusal';
import { wordsIn } from '../replies/storedWords';
import type { PrayerRow } from './PrayerTables';

/** Every device holds this list whole, so a long-answered request is left to its author. */
export function readPrayers(
  { db, clock }: Context,
  seat: Seat,
  query: ListQuery,
): Promise<ListChanges<Prayer>> {
  const since = timestampOf(clock.now() - prayerLimits.daysAfterAnswer * 86_400_000);
  const all = prayersFor(db, seat).where((eb) =>
    eb('answered_at', 'is', null).or('answered_at', '>', since).or('author_id', '=', seat.user_id),
  );
  const marks = db
    .selectFrom('prayer_marks')
    .select(db.fn.countAll<number>().as('count'))
    .where('prayer_marks.group_id', '=', seat.id)
    .whereRef('prayer_id', '=', sql.ref('prayers.id'));
  return readListChanges(seat, query, {
    changed: (seq, id, limit) =>
      all
        .innerJoin('users', 'users.id', 'prayers.author_id')
        .selectAll('prayers')
        .select('display_name')
        .select(marks.where('user_id', 'not in', blockedBy(db, seat.user_id)).as('prayed_count'))
        .select(marks.where('user_id', '=', seat.user_id).as('own_marks'))
        .where((eb) => eb(eb.refTuple('changed_seq', 'prayers.id'), '>', eb.tuple(seq, id)))
        .where('changed_seq', '<=', seat.seq)
        .orderBy('changed_seq')
        .orderBy('prayers.id')
        .limit(limit)
        .execute(),
    count: () => all.select(db.fn.countAll<number>().as('count')).executeTakeFirstOrThrow(),
    ids: () => all.select('id').execute(),
    present: (row) => ({
      ...textIn(row),
      author: { id: row.author_id, displayName: row.display_name },
      activity: row.seq,
      prayedCount: row.prayed_count ?? 0,
      prayed: Boolean(row.own_marks),
      suspended: row.suspended === 1,
    }),
  });
}

/** One that the member can see. */
export async function requirePrayer(db: Db, seat: Seat, id: string): Promise<PrayerRow> {
  const row = await prayersFor(db, seat).selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw refusal('not-found');
  return row;
}

/** All of someone's requests, by group. Hidden ones are theirs too. */
export async function listOwnPrayers(
  db: Db,
  userId: string,
  { after, limit }: PageQuery,
): Promise<Page<OwnPrayer>> {
  const [groupId, id] = after
    ? readPosition<[string, string]>(after, Joi.string(), Joi.string())
    : ['', ''];
  const rows = await db
    .selectFrom('prayers')
    .selectAll()
    .where('group_id', 'in', groupsJoinedBy(db, userId))
    .where('author_id', '=', userId)
    .where((eb) => eb(eb.refTuple('group_id', 'id'), '>', eb.tuple(groupId, id)))
    .orderBy('group_id')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const { items, next } = pageOf(rows, limit, (row) => [row.group_id, row.id]);
  return { items: items.map((row) => ({ ...textIn(row), groupId: row.group_id })), next };
}

export function updatesIn(row: PrayerRow): PrayerUpdate[] {
  return JSON.parse(row.updates);
}

function prayersFor(db: Db, seat: Seat) {
  return db
    .selectFrom('prayers')
    .where('prayers.group_id', '=', seat.id)
    .where(sql.lit(seat.awaits === null))
    .where((eb) => eb.or({ 'prayers.suspended': 0, author_id: seat.user_id }))
    .where('author_id', 'not in', blockedBy(db, seat.user_id));
}

function textIn(row: PrayerRow) {
  return {
    id: row.id,
    ...wordsIn(row),
    createdAt: row.created_at,
    updates: updatesIn(row),
    answeredAt: row.answered_at,
  };
}
