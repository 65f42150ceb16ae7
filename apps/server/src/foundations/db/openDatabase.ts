import { CompiledQuery, Kysely, PostgresDialect, type DatabaseConnection } from 'kysely';
import { appendFileSync, existsSync, mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import pg from 'pg';
import { sqliteDialect } from './sqlite/sqliteDialect';
import type { Db } from './Tables';

export type DatabaseKind = 'sqlite' | 'postgres';

export function sqliteFileIn(dataDir: string): string {
  return join(dataDir, 'notebook.sqlite');
}

export function openSqlite(file: string): Db {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  // SQLite would make it readable by every user of the machine.
  if (!existsSync(file)) appendFileSync(file, '', { mode: 0o600 });
  return new Kysely({ dialect: sqliteDialect(file) });
}

export function openPostgres(connectionString: string): Db {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 8000 });
  // The pool replaces a lost connection, and a query that was using it fails by itself.
  // Unheard, either event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely({ dialect: new PostgresDialect({ pool, onCreateConnection: favourIndexes }) });
}

// The default suits spinning disks. With it, and until a table that has grown is analysed again,
// PostgreSQL reads and sorts a group's whole feed for each page of it.
async function favourIndexes(connection: DatabaseConnection): Promise<void> {
  await connection.executeQuery(CompiledQuery.raw('set random_page_cost = 1.1'));
}
