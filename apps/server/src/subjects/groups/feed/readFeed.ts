import type { FeedChanges, FeedPage } from '@notebook/model';
import Joi from 'joi';
import { prepared, type Db, type Place, type Places } from '../../../foundations/db';
import { countFitting } from '../../documents/reading/countFitting';
import { pageOf, readPosition, type PageQuery } from '../../../foundations/http';
import type { Seat } from '../access';
import { readCursor, writeCursor } from './feedCursor';
import { groupNotesIn, sharesFor } from './feedQueries';
import { presentGroup } from '../groupQueries';
import { readMarksSince } from './readMarks';

const changesPerPage = 200;

// `seat` was read before the shares, so a cursor made from it never skips a change.

export async function readFeed(
  db: Db,
  seat: Seat,
  { after, limit, shareId }: PageQuery & { shareId?: string },
): Promise<FeedPage> {
  const [before] = after ? readPosition<[number]>(after, Joi.number().integer()) : [seat.seq + 1];
  const rows = await sharesFor(db, seat.user_id)
    .select(['shares.id', 'shared_seq', 'size'])
    .where('group_id', '=', seat.id)
    .where('hidden', '=', 0)
    .where('shared_seq', '<', before)
    .$if(shareId !== undefined, (query) => query.where('shares.id', '=', shareId!))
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
  const { seq, shareId } = from;
  const start = shareId === undefined ? { seq: seq + 1, shareId: '' } : { seq, shareId };
  const changed = await changedShares(db, seat, start);
  const page = changed.slice(0, countFitting(changed, changesPerPage));
  const stop = page.length < changed.length ? page.at(-1) : undefined;
  const idsOf = (hidden: number) => page.filter((row) => row.hidden === hidden).map(({ id }) => id);
  const removals = await removedShares(db, seat.id, from.seq, (stop ?? seat).seq);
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

// Prepared, since every connected member asks at once after each change.
const changedShares = prepared(
  (
    db,
    seat: Places<Pick<Seat, 'id' | 'user_id' | 'seq'>>,
    after: Places<{ seq: number; shareId: string }>,
  ) =>
    sharesFor(db, seat.user_id)
      .select(['shares.id', 'shares.seq', 'hidden', 'size'])
      .where('group_id', '=', seat.id)
      .where((eb) =>
        eb(eb.refTuple('shares.seq', 'shares.id'), '>', eb.tuple(after.seq, after.shareId)),
      )
      .where('shares.seq', '<=', seat.seq)
      .orderBy('shares.seq')
      .orderBy('shares.id')
      .limit(changesPerPage + 1),
);

const removedShares = prepared(
  (db, groupId: Place<string>, after: Place<number>, upTo: Place<number>) =>
    db
      .selectFrom('share_removals')
      .select('share_id')
      .where('group_id', '=', groupId)
      .where('seq', '>', after)
      .where('seq', '<=', upTo),
);
