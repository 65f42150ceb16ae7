import type { Kysely, Transaction as KyselyTransaction } from 'kysely';

/** Each subject declares its own tables into this. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}

/** What a query runs on: the database, or a transaction. */
export type Db = Kysely<Tables>;

export type Transaction = KyselyTransaction<Tables> & {
  /** Runs once the transaction is on disk, and never if it is rolled back. */
  afterCommit(action: () => void): void;
};
