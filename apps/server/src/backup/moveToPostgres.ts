import { openPostgres, openSqlite } from '../db';
import { migrate } from '../db/migrate';
import { tablesInOrder } from '../db/tablesInOrder';
import { OperatorError } from '../OperatorError';
import type { Settings } from '../settings';
import { subjects } from '../subjects';
import { replaceTables, type Row } from './replaceTables';
import { existingSqliteFile, openAlone } from './sqliteFiles';

/** All or nothing. Sessions, revisions and cursors come along, so devices notice nothing. */
export async function moveToPostgres({ DATABASE_URL, DATA_DIR }: Settings): Promise<string> {
  if (!DATABASE_URL) throw new OperatorError('Set DATABASE_URL to an empty PostgreSQL database.');
  const file = existingSqliteFile(DATA_DIR);
  openAlone(file).close();
  const tables = await migratedTablesOf(file);

  const source = openAlone(file);
  const target = openPostgres(DATABASE_URL);
  try {
    await migrate(target, subjects);
    const count = await target.transaction().execute(async (tx) => {
      if (await tx.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
        throw new OperatorError(
          'That PostgreSQL database already has accounts. Nothing was moved.',
        );
      }
      return replaceTables(tx, tables, (table) =>
        source.prepare<[], Row>(`select * from "${table}"`).iterate(),
      );
    });
    return `Copied ${count} rows of ${tables.length} tables. Start the server with the same DATABASE_URL.`;
  } finally {
    source.close();
    await target.destroy();
  }
}

async function migratedTablesOf(file: string): Promise<string[]> {
  const db = openSqlite(file);
  try {
    await migrate(db, subjects);
    return await tablesInOrder(db, 'sqlite');
  } finally {
    await db.destroy();
  }
}
