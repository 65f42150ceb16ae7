import { preferencesId } from '@notebook/model';
import type { Db, Transaction } from '../../../foundations/db';
import { readDocuments, type SharingHooks } from '../../documents';
import type { SubscriptionRow } from '../NotificationTables';
import { nextTimeIn } from './zonedTime';

/** The time is a preference, which any device may change while this browser is closed. */
export const followAlertTime: SharingHooks['documentsWritten'] = async (
  { clock },
  tx,
  ownerId,
  written,
) => {
  if (written.some(({ collection }) => collection === 'preferences')) {
    await scheduleAlerts(tx, ownerId, clock.now());
  }
};

/** An alert that is already due is left to be sent, which also sets the next. */
export async function scheduleAlerts(tx: Transaction, userId: string, now: number): Promise<void> {
  const devices = await tx
    .selectFrom('push_subscriptions')
    .selectAll()
    .where('user_id', '=', userId)
    .where('time_zone', 'is not', null)
    .where((eb) => eb('alert_at', 'is', null).or('alert_at', '>', now))
    .execute();
  for (const device of devices) await setNextAlert(tx, device, await alertTimeOf(tx, userId), now);
}

export async function alertTimeOf(db: Db, userId: string): Promise<string | null> {
  const [preferences] = await readDocuments(db, userId, 'preferences', [preferencesId]);
  return preferences?.alertTime ?? null;
}

export async function setNextAlert(
  tx: Transaction,
  { session_hash, time_zone }: SubscriptionRow,
  time: string | null,
  now: number,
): Promise<void> {
  await tx
    .updateTable('push_subscriptions')
    .set({ alert_at: time && time_zone ? nextTimeIn(time_zone, time, now) : null })
    .where('session_hash', '=', session_hash)
    .execute();
}
