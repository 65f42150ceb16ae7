import { setImmediate as nextTurnOfLoop } from 'node:timers/promises';
import type { SqliteFile } from './SqliteFile';

/**
 * Lets transactions that arrive together share one sync to disk. They take turns, a savepoint
 * each, and none is reported as committed before the transaction that holds them all is.
 */
export class SharedCommit {
  private lastTurn = Promise.resolve();
  private endTurn = () => {};
  private batch: Promise<void> | null = null;
  private batchFailure: unknown = null;

  constructor(private readonly file: SqliteFile) {}

  async begin(): Promise<void> {
    await this.takeTurn();
    try {
      if (this.batchFailure) throw this.batchFailure;
      this.batch ??= this.openBatch();
      this.file.run('savepoint turn');
    } catch (error) {
      this.endTurn();
      throw error;
    }
  }

  commit(): Promise<void> {
    const batch = this.batch!;
    this.finishTurn('release turn');
    return batch;
  }

  rollBack(): void {
    this.finishTurn('rollback to turn', 'release turn');
  }

  async drain(): Promise<void> {
    await this.lastTurn;
    await this.batch?.catch(() => {});
  }

  private async takeTurn(): Promise<void> {
    const previous = this.lastTurn;
    let endTurn!: () => void;
    this.lastTurn = new Promise((resolve) => (endTurn = resolve));
    await previous;
    this.endTurn = endTurn;
  }

  private finishTurn(...statements: string[]): void {
    try {
      for (const statement of statements) this.file.run(statement);
    } catch (error) {
      // On a full disk SQLite rolls back everything, the earlier turns included.
      this.batchFailure = error;
    }
    this.endTurn();
  }

  private openBatch(): Promise<void> {
    this.file.run('begin immediate');
    const batch = nextTurnOfLoop().then(() => this.closeBatch());
    // Nobody awaits a batch whose every turn rolled back.
    batch.catch(() => {});
    return batch;
  }

  private async closeBatch(): Promise<void> {
    await this.takeTurn();
    try {
      if (this.batchFailure) throw this.batchFailure;
      this.file.run('commit');
    } finally {
      this.batch = this.batchFailure = null;
      this.endTurn();
      if (this.file.connection.inTransaction) this.file.run('rollback');
    }
  }
}
