import { dayInMs } from '@notebook/model';
import type { IdentityProvider } from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import type { Transaction } from '../../../foundations/db';
import type { BackgroundTasks } from '../../../foundations/http/BackgroundTasks';
import { Providers } from './Providers';

const retriedForMs = 30 * dayInMs;

/** Apple's token is queued in the same transaction, so that an outage at Apple only delays it. */
export async function removeIdentities(
  context: Context & { background: BackgroundTasks },
  tx: Transaction,
  userId: string,
  providers: readonly IdentityProvider[],
): Promise<void> {
  const removed = await tx
    .deleteFrom('identities')
    .where('user_id', '=', userId)
    .where('provider', 'in', providers)
    .returning(['client_id', 'refresh_token'])
    .execute();
  for (const { client_id, refresh_token } of removed) {
    if (!client_id || !refresh_token) continue;
    await tx
      .insertInto('revocations')
      .values({ client_id, refresh_token, expires_at: context.clock.now() + retriedForMs })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    tx.afterCommit(() => context.background.run('Revoking', () => revokeWaiting(context)));
  }
}

export async function revokeWaiting(context: Context): Promise<void> {
  const { db, log } = context;
  const providers = new Providers(context);
  const waiting = await db
    .selectFrom('revocations')
    .selectAll()
    .orderBy('expires_at', 'desc')
    .execute();
  try {
    for (const { client_id, refresh_token } of waiting) {
      await providers.client('apple').revoke(client_id, refresh_token);
      await db.deleteFrom('revocations').where('refresh_token', '=', refresh_token).execute();
    }
  } catch {
    log.warn('Apple did not revoke a token; it is tried again every hour');
  }
}
