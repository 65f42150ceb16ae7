import type { PushAddress, PushWishes } from '@notebook/model';
import type { Context } from '../../foundations/Context';
import type { Db, Transaction } from '../../foundations/db';
import type { Session } from '../../foundations/http';
import { lockSignedInUser } from '../auth';
import { scheduleAlerts } from './alerts/alertTimes';
import { addListener } from './news/newsSettings';

const devicesPerPerson = 20;

export function saveSubscription(
  context: Context,
  session: Session,
  wanted: PushAddress & PushWishes,
): Promise<void> {
  const { userId, tokenHash } = session;
  const now = context.clock.now();
  const fields = {
    ...('token' in wanted
      ? { address: wanted.token, keys: null }
      : { address: wanted.endpoint, keys: JSON.stringify(wanted.keys) }),
    news: Number(wanted.news),
    language: wanted.language,
    time_zone: wanted.timeZone ?? null,
    ...(!wanted.timeZone && { alert_at: null }),
    saved_at: now,
  };
  return context.transaction(async (tx) => {
    await lockSignedInUser(tx, session);
    // Whoever signed out of this device with no signal left a session behind.
    await tx
      .deleteFrom('push_subscriptions')
      .where('address', '=', fields.address)
      .where('session_hash', '!=', tokenHash)
      .execute();
    await tx
      .insertInto('push_subscriptions')
      .values({ ...fields, session_hash: tokenHash, user_id: userId })
      .onConflict((conflict) => conflict.column('session_hash').doUpdateSet(fields))
      .execute();
    await dropLongestUnused(tx, session);
    await addListener(tx, userId);
    await scheduleAlerts(tx, userId, now);
  });
}

async function dropLongestUnused(tx: Transaction, { userId, tokenHash }: Session) {
  const others = await tx
    .selectFrom('push_subscriptions')
    .select('session_hash')
    .where('user_id', '=', userId)
    .where('session_hash', '!=', tokenHash)
    .orderBy('saved_at', 'desc')
    .execute();
  for (const unused of others.slice(devicesPerPerson - 1)) await removeSubscription(tx, unused);
}

export async function removeSubscription(
  db: Db,
  which: { session_hash: string } | { address: string },
): Promise<void> {
  await db
    .deleteFrom('push_subscriptions')
    .where((eb) => eb.and(which))
    .execute();
}

/** An expired session's row waits for the hourly sweep. */
export function liveSubscriptions(db: Db, now: number) {
  return db
    .selectFrom('push_subscriptions')
    .innerJoin('sessions', 'sessions.token_hash', 'push_subscriptions.session_hash')
    .where('sessions.expires_at', '>', now)
    .selectAll('push_subscriptions');
}
