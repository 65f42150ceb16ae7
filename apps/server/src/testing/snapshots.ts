import { sql } from 'kysely';
import { replaceTables, type Row } from '../assembly/backup/replaceTables';
import type { Context } from '../foundations/Context';
import { tablesInOrder } from '../foundations/db/tablesInOrder';

/** The rows of every table, parents first. */
export type Snapshot = Map<string, Row[]>;

export function takeSnapshot({ transaction, databaseKind }: Context): Promise<Snapshot> {
  return transaction(async (tx) => {
    const snapshot: Snapshot = new Map();
    for (const table of await tablesInOrder(tx, databaseKind)) {
      snapshot.set(table, (await sql<Row>`select * from ${sql.table(table)}`.execute(tx)).rows);
    }
    return snapshot;
  });
}

/** Turns the database back under a running server. Unlike the command, it keeps sessions. */
export async function restoreSnapshot({ transaction }: Context, snapshot: Snapshot) {
  await transaction((tx) =>
    replaceTables(tx, [...snapshot.keys()], (table) => snapshot.get(table)!),
  );
}
