import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import type { Dialect, Driver, SelectModifierNode } from 'kysely';
import { SharedCommit } from './SharedCommit';
import { SqliteFile } from './SqliteFile';
import { SqliteSession } from './SqliteSession';

/** Kysely's own SQLite driver syncs once per transaction and makes reads wait for writes. */
export function sqliteDialect(path: string): Dialect {
  return {
    createDriver: () => createDriver(path),
    createAdapter: () => new AtomicMigrationsAdapter(),
    createQueryCompiler: () => new SingleWriterCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}

function createDriver(path: string): Driver {
  const writer = new SqliteFile(path);
  const reader = new SqliteFile(path);
  const commits = new SharedCommit(writer);
  return {
    init: async () => {},
    acquireConnection: async () => new SqliteSession(reader, writer, commits),
    beginTransaction: (session: SqliteSession) => session.begin(),
    commitTransaction: (session: SqliteSession) => session.commit(),
    rollbackTransaction: async (session: SqliteSession) => session.rollBack(),
    releaseConnection: async () => {},
    async destroy() {
      await commits.drain();
      reader.connection.close();
      writer.connection.close();
    },
  };
}

class AtomicMigrationsAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** A transaction holds the whole file, so `for update` has nothing to lock. */
class SingleWriterCompiler extends SqliteQueryCompiler {
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (node.modifier !== 'ForUpdate') super.visitSelectModifier(node);
  }
}
