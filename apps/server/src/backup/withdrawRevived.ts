import { runTransaction, type Db } from '../db';
import { migrate } from '../db/migrate';
import { subjects } from '../subjects';

/** A backup holds sessions that have since ended and shares since withdrawn. Closes `db`. */
export async function withdrawRevived(db: Db): Promise<string> {
  try {
    await migrate(db, subjects);
    await runTransaction(db, async (tx) => {
      for (const subject of subjects) await subject.afterRestore?.(tx);
    });
  } finally {
    await db.destroy();
  }
  return 'Everyone is signed out, and no note is shared.';
}
