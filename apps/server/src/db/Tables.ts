import type { DatabaseConnection, Kysely, Transaction as KyselyTransaction } from 'kysely';
import type { AuthTables } from '../auth/AuthTables';
import type { CatalogueTables } from '../catalogue/CatalogueTables';
import type { DocumentTables } from '../documents/DocumentTables';
import type { FriendTables } from '../friends/FriendTables';
import type { GroupTables } from '../groups/GroupTables';
import type { LimitTables } from '../limits/LimitTables';
import type { SafetyTables } from '../safety/SafetyTables';

export type Tables = AuthTables &
  LimitTables &
  DocumentTables &
  CatalogueTables &
  GroupTables &
  FriendTables &
  SafetyTables;

/** What a query runs on: the database, or a transaction. */
export type Db = Kysely<Tables>;

export type Transaction = KyselyTransaction<Tables> & {
  /** Runs once the transaction is on disk, and never if it is rolled back. */
  afterCommit(action: () => void): void;
  /** For `prepared`: the way through Kysely costs as much as a short query. */
  directConnection: DatabaseConnection;
};
