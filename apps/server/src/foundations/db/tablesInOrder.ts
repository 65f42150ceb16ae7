import { sql } from 'kysely';
import type { DatabaseKind } from './openDatabase';
import type { Db } from './Tables';

type Link = { name: string; parent: string | null };

const links = {
  sqlite: sql<Link>`
    select tables.name, keys."table" as parent
    from sqlite_schema tables left join pragma_foreign_key_list(tables.name) keys
    where tables.type = 'table' and tables.name not like 'sqlite%'`,
  postgres: sql<Link>`
    select tables.relname as name, parents.relname as parent
    from pg_class tables
    left join pg_constraint keys on keys.conrelid = tables.oid and keys.contype = 'f'
    left join pg_class parents on parents.oid = keys.confrelid
    where tables.relkind = 'r' and tables.relnamespace = current_schema()::regnamespace`,
};

/** Every table that holds data, each after those it refers to. The database itself is asked. */
export async function tablesInOrder(db: Db, kind: DatabaseKind): Promise<string[]> {
  const { rows } = await links[kind].execute(db);
  const visited = new Set<string>();
  const visit = (name: string): string[] => {
    if (visited.has(name) || name.startsWith('kysely_')) return [];
    visited.add(name);
    const parents = rows.flatMap((row) => (row.name === name && row.parent) || []);
    return [...parents.flatMap(visit), name];
  };
  return rows.flatMap(({ name }) => visit(name));
}
