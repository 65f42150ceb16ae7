import { sql } from 'kysely';
import type { DatabaseKind } from './openDatabase';
import type { Db } from './Tables';

/** `address` lists the columns that single out a row. */
type Child = { table: string; column: string; address: string };

const childrenOf = {
  sqlite: (parent: string) => sql<Child>`
    select tables.name as "table", keys."from" as "column", coalesce(
      (select group_concat(name) from pragma_table_info(tables.name) where pk > 0), 'rowid'
    ) as address
    from sqlite_schema tables join pragma_foreign_key_list(tables.name) keys
    where tables.type = 'table' and keys."table" = ${parent} and keys.on_delete = 'CASCADE'`,
  postgres: (parent: string) => sql<Child>`
    select relname as "table", attname as "column", 'ctid' as address
    from pg_constraint
    join pg_class on pg_class.oid = conrelid
    join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = ${parent}::regclass and confdeltype = 'c'`,
};

/** For each table whose rows go with one row of `parent`, a way to delete some and count them. */
export async function deleteSomeOf(
  db: Db,
  kind: DatabaseKind,
  parent: string,
  id: string,
): Promise<{ table: string; deleteSome(db: Db, most: number): Promise<number> }[]> {
  const { rows } = await childrenOf[kind](parent).execute(db);
  return rows.map(({ table, column, address }) => ({
    table,
    async deleteSome(db, most) {
      const [from, key] = [sql.table(table), sql.join(address.split(',').map(sql.ref))];
      const { numAffectedRows } = await sql`delete from ${from} where (${key}) in (
        select ${key} from ${from} where ${sql.ref(column)} = ${id} limit ${most}
      )`.execute(db);
      return Number(numAffectedRows);
    },
  }));
}
