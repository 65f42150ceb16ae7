import type { Db, Transaction } from './Tables';
import { isDeadlock } from './violations';

const attempts = 4;

/** `work` runs again if PostgreSQL ends it to break a deadlock, so it must only use `tx`. */
export async function runTransaction<T>(db: Db, work: (tx: Transaction) => Promise<T>): Promise<T> {
  for (let attempt = 1; ; attempt++) {
    const actions: (() => void)[] = [];
    const afterCommit = (action: () => void) => void actions.push(action);
    try {
      const result = await db
        .transaction()
        .execute((tx) => work(Object.assign(tx, { afterCommit })));
      for (const action of actions) action();
      return result;
    } catch (error) {
      if (!isDeadlock(error) || attempt === attempts) throw error;
    }
  }
}
