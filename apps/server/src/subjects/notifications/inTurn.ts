import type { Context } from '../../foundations/Context';
import type { Transaction } from '../../foundations/db';

/** So many people are dealt with in one turn, and requests are answered between turns. */
export const perTurn = 20;

/** No other instance decides anything meanwhile, so nothing is decided twice. */
export function inTurn<T>(
  context: Context,
  decide: (tx: Transaction, noticedUntil: number) => Promise<T>,
): Promise<T> {
  return context.transaction(async (tx) => {
    const state = await tx
      .updateTable('push_state')
      .set({ id: 1 })
      .returning('noticed_until')
      .executeTakeFirstOrThrow();
    return decide(tx, state.noticed_until);
  });
}
