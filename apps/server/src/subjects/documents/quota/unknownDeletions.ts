import { unknownDeletion, type Refusal } from '@notebook/model';
import { sql } from 'kysely';
import { prepared, type Db, type Place, type Transaction } from '../../../foundations/db';

/**
 * After a restore, devices delete documents that the server has lost, and each marker keeps another
 * device from bringing one back. Markers count for no quota, so these have a limit of their own.
 */
export const mostUnknownDeletions = 10_000;

export const unknownDeletionRefusal: Refusal = {
  status: 404,
  code: unknownDeletion,
  message: `There is no such document, and ${mostUnknownDeletions} such deletions are recorded`,
};

const countOne = prepared((db, ownerId: Place<string>) =>
  db
    .updateTable('change_counters')
    .set({ unknown_deletions: sql`unknown_deletions + 1` })
    .where('owner_id', '=', ownerId)
    .where('unknown_deletions', '<', mostUnknownDeletions)
    .returning('owner_id'),
);

/** False once the account has reached the limit. */
export async function countUnknownDeletion(tx: Transaction, ownerId: string): Promise<boolean> {
  return (await countOne(tx, ownerId)).length > 0;
}

export async function addUnknownDeletions({ schema }: Db): Promise<void> {
  await schema
    .alterTable('change_counters')
    .addColumn('unknown_deletions', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
}
