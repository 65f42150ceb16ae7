import { dayInMs } from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import type { Transaction } from '../../../foundations/db';
import { inTurn, perTurn } from '../inTurn';
import type { ListenerRow } from '../NotificationTables';
import { enqueue } from '../sending/outbox';
import { liveSubscriptions } from '../subscriptions';
import { newsMessage } from './newsMessage';
import { newsFor, peopleConcerned } from './newsQueries';

/** Time for a write to commit, for a slip to be taken back, and for whoever is looking to read it. */
const settleMs = 30_000;
const shortestQuietMs = 15 * 60_000;
const longestQuietMs = 120 * 60_000;

/** Marks those who may have something to hear of, since any instance last looked. */
export function noticeNews(context: Context): Promise<void> {
  return inTurn(context, async (tx, noticedUntil) => {
    const now = context.clock.now();
    const since = Math.max(noticedUntil, now - dayInMs);
    const until = now - settleMs;
    // A mark in the future is from a clock that has since been put right.
    if (until <= since && since <= now) return;
    await tx
      .updateTable('listeners')
      .set({ untold_since: since })
      .where('user_id', 'in', peopleConcerned(tx, { since, until }))
      .where('untold_since', 'is', null)
      .execute();
    await tx.updateTable('push_state').set({ noticed_until: until }).execute();
  });
}

/** Words one message for each of some people whose pause is over. Resolves to whether more may wait. */
export function gatherNews(context: Context): Promise<boolean> {
  return inTurn(context, async (tx, until) => {
    const now = context.clock.now();
    const waiting = await tx
      .selectFrom('listeners')
      .selectAll()
      .where('untold_since', '>=', 0)
      .where('quiet_until', '<=', now)
      .limit(perTurn)
      .execute();
    for (const listener of waiting) await tell(tx, listener, until, now);
    return waiting.length === perTurn;
  });
}

async function tell(tx: Transaction, listener: ListenerRow, until: number, now: number) {
  const { user_id, untold_since } = listener;
  const devices = await liveSubscriptions(tx, now)
    .where('push_subscriptions.user_id', '=', user_id)
    .where('news', '=', 1)
    .execute();
  const news =
    devices.length > 0 ? await newsFor(tx, user_id, { since: untold_since!, until }) : [];
  await tx
    .updateTable('listeners')
    .set({ untold_since: null, ...(news.length > 0 && pauseAfter(listener, now)) })
    .where('user_id', '=', user_id)
    .execute();
  if (news.length === 0) return;
  for (const { session_hash, language } of devices) {
    await enqueue(tx, session_hash, newsMessage(news, language), now);
  }
}

/** The pause doubles for as long as news keeps coming. */
function pauseAfter({ quiet_until, quiet_ms: last }: ListenerRow, now: number) {
  const isStillBusy = now < quiet_until + 2 * shortestQuietMs;
  const quiet_ms = isStillBusy ? Math.min(2 * last, longestQuietMs) : shortestQuietMs;
  return { quiet_ms, quiet_until: now + quiet_ms };
}
