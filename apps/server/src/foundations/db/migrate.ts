import { Migrator, sql } from 'kysely';
import { OperatorError } from '../OperatorError';
import type { Db } from './Tables';

export type Migration = (db: Db) => Promise<void>;

export interface TableOwner {
  name: string;
  /** Two digits. Its tables may refer to those of a lower order. */
  order: number;
  /** Numbered by position: once released, only append. */
  migrations: Migration[];
}

/** Runs in one transaction under a lock, so any number of instances can start at once. */
export async function migrate(db: Db, subjects: TableOwner[]): Promise<void> {
  const migrations = Object.fromEntries(
    subjects.flatMap(({ name, order, migrations }) =>
      migrations.map((up, index) => [
        `${order}-${name}-${String(index + 1).padStart(3, '0')}`,
        { up },
      ]),
    ),
  );
  // A command such as `status` must also open a database that is busy, full or read-only.
  if (await hasRunExactly(db, Object.keys(migrations))) return;
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
    // Each subject numbers its own, so a new one may sort before one that has already run.
    allowUnorderedMigrations: true,
  });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  if (String(error).includes('corrupted migrations')) {
    throw new OperatorError(
      'A newer version has used this database. Upgrade, or restore a backup.',
    );
  }
  throw error;
}

async function hasRunExactly(db: Db, names: string[]): Promise<boolean> {
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`
    .execute(db)
    .catch(() => ({ rows: [] }));
  return rows.length === names.length && rows.every(({ name }) => names.includes(name));
}
