import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../../foundations/Context';
import type { Transaction } from '../../../foundations/db';
import { inTurn, perTurn } from '../inTurn';
import type { OutboxRow } from '../NotificationTables';
import { liveSubscriptions, removeSubscription } from '../subscriptions';
import type { Courier, Message } from './Courier';

const mostAttempts = 5;
const retryStepMs = 120_000;

type Couriers = Record<'browser' | 'phone', Courier>;

export async function enqueue(
  tx: Transaction,
  sessionHash: string,
  message: Message,
  now: number,
): Promise<void> {
  const fields = { ...message, id: randomUUID(), attempts: 0, due_at: now };
  await tx
    .insertInto('push_outbox')
    .values({ ...fields, session_hash: sessionHash })
    .onConflict((conflict) => conflict.columns(['session_hash', 'topic']).doUpdateSet(fields))
    .execute();
}

/**
 * Sends some of what is due, and resolves to whether more may wait. Taking a message puts it off
 * until its next attempt, so no other instance sends it, and a crash loses nothing.
 */
export async function sendDue(context: Context, couriers: Couriers): Promise<boolean> {
  const taken = await inTurn(context, (tx) => {
    const now = context.clock.now();
    const due = tx
      .selectFrom('push_outbox')
      .select('id')
      .where('due_at', '<=', now)
      .orderBy('due_at')
      .limit(perTurn);
    return tx
      .updateTable('push_outbox')
      .set({
        attempts: sql`attempts + 1`,
        due_at: sql`cast(${now} as bigint) + (attempts + 1) * ${retryStepMs}`,
      })
      .where('id', 'in', due)
      .returningAll()
      .execute();
  });
  await Promise.all(taken.map((row) => deliver(context, couriers, row)));
  return taken.length >= perTurn;
}

async function deliver({ db, clock }: Context, couriers: Couriers, row: OutboxRow) {
  const { id, session_hash, attempts, due_at, ...message } = row;
  const to = await liveSubscriptions(db, clock.now())
    .where('session_hash', '=', session_hash)
    .executeTakeFirst();
  const outcome = to && (await couriers[to.keys ? 'browser' : 'phone'].send(to, message));
  if (outcome === 'busy' && attempts < mostAttempts) return;
  if (outcome === 'gone') await removeSubscription(db, { address: to!.address });
  await db.deleteFrom('push_outbox').where('id', '=', id).execute();
}
