import { sql } from 'kysely';
import { buffer } from 'node:stream/consumers';
import { replaceTables, type Row } from '../assembly/backup/replaceTables';
import type { Context } from '../foundations/Context';
import { tablesInOrder } from '../foundations/db/tablesInOrder';
import { removeLooseFiles } from '../subjects/attachments';

/** The rows of every table, parents first. */
export type Snapshot = Map<string, Row[]>;

const filesOf = new WeakMap<Snapshot, Map<string, Blob>>();

export function takeSnapshot({ transaction, databaseKind, files }: Context): Promise<Snapshot> {
  return transaction(async (tx) => {
    const snapshot: Snapshot = new Map();
    for (const table of await tablesInOrder(tx, databaseKind)) {
      snapshot.set(table, (await sql<Row>`select * from ${sql.table(table)}`.execute(tx)).rows);
    }
    filesOf.set(snapshot, new Map());
    for (const { file_key } of snapshot.get('attachments') as { file_key: string }[]) {
      const file = await files.get(file_key);
      if (file) filesOf.get(snapshot)!.set(file_key, new Blob([await buffer(file)]));
    }
    return snapshot;
  });
}

/** Turns a running server back. Unlike the command, it keeps sessions, and no newer photo. */
export async function restoreSnapshot(context: Context, snapshot: Snapshot) {
  const { db, files, transaction } = context;
  await removeLooseFiles(context);
  const lacking = new Map(filesOf.get(snapshot));
  for (const { file_key } of await db.selectFrom('attachments').select('file_key').execute()) {
    if (!lacking.delete(file_key)) await files.remove(file_key);
  }
  for (const [key, content] of lacking) await files.put(key, content);
  await transaction((tx) =>
    replaceTables(tx, [...snapshot.keys()], (table) => snapshot.get(table)!),
  );
}
