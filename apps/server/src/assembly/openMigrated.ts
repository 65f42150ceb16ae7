import { openPostgres, openSqlite, sqliteFileIn, type Db } from '../foundations/db';
import { migrate } from '../foundations/db/migrate';
import { OperatorError } from '../foundations/OperatorError';
import type { Settings } from '../foundations/settings';
import { subjects } from './subjects';

export type DatabasePlace = Pick<Settings, 'DATA_DIR' | 'DATABASE_URL'>;

export async function openMigrated({ DATABASE_URL, DATA_DIR }: DatabasePlace): Promise<Db> {
  let db: Db | undefined;
  try {
    db = DATABASE_URL ? openPostgres(DATABASE_URL) : openSqlite(sqliteFileIn(DATA_DIR));
    await migrate(db, subjects);
    return db;
  } catch (cause) {
    await db?.destroy();
    // The URL itself holds a password.
    const place = DATABASE_URL ? 'at DATABASE_URL' : `in DATA_DIR (${DATA_DIR})`;
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot use the database ${place}: ${message || code}`, { cause });
  }
}

export async function withMigrated<T>(
  place: DatabasePlace,
  work: (db: Db) => Promise<T>,
): Promise<T> {
  const db = await openMigrated(place);
  return work(db).finally(() => db.destroy());
}
