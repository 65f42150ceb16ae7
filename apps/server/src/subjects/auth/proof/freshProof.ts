import { proofLifetimeMs } from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import type { Session } from '../../../foundations/http';
import { refusal } from '../refusal';

export async function proofFreshForMs({ db, clock }: Context, session: Session): Promise<number> {
  const row = await db
    .selectFrom('sessions')
    .select('proved_at')
    .where('token_hash', '=', session.tokenHash)
    .executeTakeFirst();
  return Math.max(0, (row?.proved_at ?? 0) + proofLifetimeMs - clock.now());
}

/** A browser that was left signed in must not be enough to change the ways into the account. */
export async function requireFreshProof(context: Context, session: Session): Promise<void> {
  if ((await proofFreshForMs(context, session)) === 0) throw refusal('proof-needed');
}
