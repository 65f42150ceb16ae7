import Sqlite from 'better-sqlite3';
import type { CompiledQuery, QueryResult } from 'kysely';

const statementsKept = 600;
const longestKept = 2500;

/** One connection to the file, which remembers its prepared statements. */
export class SqliteFile {
  readonly connection: Sqlite.Database;
  private readonly statements = new Map<string, Sqlite.Statement>();

  constructor(path: string) {
    this.connection = new Sqlite(path);
    // A typical note fills over half of a 4 KB page, which wastes the rest.
    this.connection.pragma('page_size = 8192');
    // So that the file can shrink. It can be chosen only while the file is empty.
    if (this.connection.pragma('page_count', { simple: true }) === 0) {
      this.connection.pragma('auto_vacuum = INCREMENTAL');
    }
    this.connection.pragma('journal_mode = WAL');
    // With less, WAL mode acknowledges writes that a power cut would lose.
    this.connection.pragma('synchronous = FULL');
    this.connection.pragma('foreign_keys = ON');
    // Deleted text is overwritten, not left in the file's free pages.
    this.connection.pragma('secure_delete = ON');
    // Savepoints would otherwise keep their undo log in a temporary file.
    this.connection.pragma('temp_store = MEMORY');
    this.connection.pragma('cache_size = -8000');
    // A page that is written again and again is copied out of the journal once per checkpoint.
    this.connection.pragma('wal_autocheckpoint = 4000');
  }

  prepare(sql: string): Sqlite.Statement {
    const kept = this.statements.get(sql);
    if (kept) return kept;
    const statement = this.connection.prepare(sql);
    if (this.statements.size === statementsKept) this.statements.clear();
    if (sql.length <= longestKept) this.statements.set(sql, statement);
    return statement;
  }

  run(sql: string): void {
    this.prepare(sql).run();
  }

  query<Row>({ sql, parameters }: CompiledQuery): QueryResult<Row> {
    const statement = this.prepare(sql);
    if (statement.reader) return { rows: statement.all(parameters) as Row[] };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }
}
