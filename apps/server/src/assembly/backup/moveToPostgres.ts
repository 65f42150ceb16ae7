import type { Db } from '../../foundations/db';
import { tablesInOrder } from '../../foundations/db/tablesInOrder';
import { withMigrated } from '../openMigrated';
import { OperatorError } from '../../foundations/OperatorError';
import type { Settings } from '../../foundations/settings';
import { movePhotosToS3 } from './movePhotosToS3';
import { replaceTables, type Row } from './replaceTables';
import { existingSqliteFile, openAlone } from './sqliteFiles';

/** All or nothing. Sessions, revisions and cursors come along, so devices notice nothing. */
export async function moveToPostgres(settings: Settings): Promise<string> {
  const { DATABASE_URL, DATA_DIR } = settings;
  if (!DATABASE_URL) throw new OperatorError('Set DATABASE_URL to an empty PostgreSQL database.');
  const file = existingSqliteFile(DATA_DIR);
  // Before migrating, which must not happen under a running server.
  openAlone(file).close();
  const tables = await withMigrated({ DATA_DIR }, (db) => tablesInOrder(db, 'sqlite'));

  const source = openAlone(file);
  let photos = 'Photos stay in DATA_DIR.';
  const copyInto = async (tx: Db) => {
    if (await tx.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
      throw new OperatorError('That PostgreSQL database already has accounts. Nothing was moved.');
    }
    if (settings.S3_BUCKET_URL) photos = await movePhotosToS3(settings);
    return replaceTables(tx, tables, (table) =>
      source.prepare<[], Row>(`select * from "${table}"`).iterate(),
    );
  };
  try {
    const count = await withMigrated(settings, (db) => db.transaction().execute(copyInto));
    return `Copied ${count} rows of ${tables.length} tables. ${photos} Start the server with the same DATABASE_URL.`;
  } finally {
    source.close();
  }
}
