import type { Kysely } from 'kysely';
import type { Db } from '../../foundations/db';

export type Row = Record<string, unknown>;

const rowsPerInsert = 200;

/** Empties `tables`, given parents first, and fills them again. Resolves to the number of rows. */
export async function replaceTables(
  tx: Db,
  tables: string[],
  rowsOf: (table: string) => Iterable<Row>,
): Promise<number> {
  const untyped = tx as unknown as Kysely<Record<string, Row>>;
  // A migration may have put rows there, such as the starter themes.
  for (const table of tables.toReversed()) await untyped.deleteFrom(table).execute();
  let count = 0;
  for (const table of tables) {
    const rows: Row[] = [];
    const insert = () => untyped.insertInto(table).values(rows.splice(0)).execute();
    for (const row of rowsOf(table)) {
      count += 1;
      if (rows.push(row) === rowsPerInsert) await insert();
    }
    if (rows.length > 0) await insert();
  }
  return count;
}
