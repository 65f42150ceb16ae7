import type { FeedChanges, FeedPage } from '@notebook/model';
import Joi from 'joi';
import type { Db } from '../db';
import { countFitting } from '../documents/countFitting';
import { pageOf, readPosition, type PageQuery } from '../http';
import type { Seat } from './access';
import { readCursor, writeCursor, type FeedCursor } from './feedCursor';
import { groupNotesIn, sharesFor } from './feedQueries';
import { presentGroup } from './groupQueries';
import { readMarksSince } from './readMarks';

const changesPerPage = 200;

// `seat` was read before the shares, so a cursor made from it never skips a change.

export async function readFeed(db: Db, seat: Seat, { after, limit }: PageQuery): Promise<FeedPage> {
  const [before] = after ? readPosition<[number]>(after, Joi.number().integer()) : [seat.seq + 1];
  const rows = await sharesFor(db, seat.user_id)
    .select(['shares.id', 'shared_seq', 'size'])
    .where('group_id', '=', seat.id)
    .where('hidden', '=', 0)
    .where('shared_seq', '<', before)
    .orderBy('shared_seq', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, next } = pageOf(rows, countFitting(rows, limit), (row) => [row.shared_seq]);
  const shareIds = items.map((row) => row.id);
  return { items: await groupNotesIn(db, seat.user_id, shareIds), next, cursor: writeCursor(seat) };
}

export async function readFeedChanges(db: Db, seat: Seat, after: string): Promise<FeedChanges> {
  const group = await presentGroup(db, seat);
  const nothing = { items: [], removedShareIds: [], reads: [], more: false };
  const from = readCursor(seat, after);
  if (!from || after === group.cursor) {
    return { ...nothing, group, reset: !from, cursor: group.cursor };
  }
  const changed = await changedShares(db, seat, from);
  const page = changed.slice(0, countFitting(changed, changesPerPage));
  const stop = page.length < changed.length ? page.at(-1) : undefined;
  const idsOf = (hidden: number) => page.filter((row) => row.hidden === hidden).map(({ id }) => id);
  const removals = await db
    .selectFrom('share_removals')
    .select('share_id')
    .where('group_id', '=', seat.id)
    .where('seq', '>', from.seq)
    .where('seq', '<=', (stop ?? seat).seq)
    .execute();
  return {
    group,
    reset: false,
    items: await groupNotesIn(db, seat.user_id, idsOf(0)),
    removedShareIds: [...idsOf(1), ...removals.map((row) => row.share_id)],
    reads: from.readsSeq < seat.reads_seq ? await readMarksSince(db, seat, from.readsSeq) : [],
    cursor: writeCursor(seat, stop),
    more: stop !== undefined,
  };
}

function changedShares(db: Db, seat: Seat, { seq, shareId }: FeedCursor) {
  return sharesFor(db, seat.user_id)
    .select(['shares.id', 'shares.seq', 'hidden', 'size'])
    .where('group_id', '=', seat.id)
    .where((eb) =>
      shareId === undefined
        ? eb('shares.seq', '>', seq)
        : eb(eb.refTuple('shares.seq', 'shares.id'), '>', eb.tuple(seq, shareId)),
    )
    .where('shares.seq', '<=', seat.seq)
    .orderBy('shares.seq')
    .orderBy('shares.id')
    .limit(changesPerPage + 1)
    .execute();
}
