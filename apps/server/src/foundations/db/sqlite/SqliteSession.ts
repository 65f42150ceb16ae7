import type { CompiledQuery, DatabaseConnection, QueryResult } from 'kysely';
import type { SharedCommit } from './SharedCommit';
import type { SqliteFile } from './SqliteFile';

/** Outside a transaction it reads through a second connection, which sees only what is on disk. */
export class SqliteSession implements DatabaseConnection {
  private inTransaction = false;

  constructor(
    private readonly reader: SqliteFile,
    private readonly writer: SqliteFile,
    private readonly commits: SharedCommit,
  ) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    if (this.inTransaction) return this.writer.query(query);
    if (this.reader.prepare(query.sql).readonly) return this.reader.query(query);
    await this.begin();
    try {
      const result = this.writer.query<Row>(query);
      await this.commit();
      return result;
    } finally {
      this.rollBack();
    }
  }

  streamQuery(): never {
    throw new Error('Queries are paged, not streamed');
  }

  async begin(): Promise<void> {
    await this.commits.begin();
    this.inTransaction = true;
  }

  commit(): Promise<void> {
    this.inTransaction = false;
    return this.commits.commit();
  }

  rollBack(): void {
    if (this.inTransaction) this.commits.rollBack();
    this.inTransaction = false;
  }
}
