import { runTransaction } from '../../foundations/db';
import type { FileStore } from '../../foundations/files';
import { withMigrated, type DatabasePlace } from '../openMigrated';
import { subjects } from '../subjects';

/** A backup holds sessions that have since ended, and members and shares since removed. */
export async function withdrawRevived(place: DatabasePlace, files: FileStore): Promise<string> {
  await withMigrated(place, (db) =>
    runTransaction(db, async (tx) => {
      for (const subject of subjects) await subject.afterRestore?.(tx, files);
    }),
  );
  return 'Everyone is signed out, and groups and shares wait to be confirmed.';
}
