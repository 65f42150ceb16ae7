import type { Context } from '../../foundations/Context';
import type { Db, Transaction } from '../../foundations/db';
import { deleteSomeOf } from '../../foundations/db/deleteSomeOf';
import type { BackgroundTasks } from '../../foundations/http';
import { sliceLimits } from '../../foundations/limits';
import { dropAllAttachments, removeLooseFiles } from '../attachments';
import { lockUser, removeUser } from '../auth';
import { lockDocuments } from '../documents';
import { countFitting } from '../documents/reading/countFitting';
import { removeFromCommunity } from './communityChanges';

/** More than a person has of anything that others can see, such as friendships. */
const rowsAtOnce = 1000;

/**
 * Ends the account in one transaction, which `lock` may refuse. What a large one stored is erased
 * afterwards in slices, by `background` or else by the next sweep.
 */
export async function deleteAccount(
  context: Context & { background: BackgroundTasks },
  userId: string,
  lock: (tx: Transaction) => Promise<unknown> = (tx) => lockUser(tx, userId),
): Promise<void> {
  await context.transaction(async (tx) => {
    await lock(tx);
    await withdraw(context, tx, userId);
    await removeUser(context, tx, userId);
    let hasMore = await deleteSomeDocuments(tx, userId);
    for (const { deleteSome } of await otherTablesOf(context, tx, userId)) {
      if ((await deleteSome(tx, rowsAtOnce)) === rowsAtOnce) hasMore = true;
    }
    if (!hasMore) await tx.deleteFrom('users').where('id', '=', userId).execute();
  });
  context.eraseDeleted();
  context.background.run('Removing photos', () => removeLooseFiles(context));
  context.background.run('Erasing an account', () => finishErasing(context));
}

/** Erases what ended accounts still hold, and frees the room of all that has been deleted. */
export async function finishErasing(context: Context): Promise<void> {
  const ended = context.db.selectFrom('users').select('id').whereRef('email', '=', 'id');
  for (const { id } of await ended.execute()) await eraseRest(context, id);
  await context.shrinkDatabase();
}

async function eraseRest(context: Context, userId: string) {
  const { db, closing } = context;
  const steps = [
    () => deleteSomeDocuments(db, userId),
    ...(await otherTablesOf(context, db, userId)).map(
      (table) => async () => (await table.deleteSome(db, sliceLimits.rows)) > 0,
    ),
  ];
  for (const step of steps) {
    while (await context.writeSlice(userId, step)) if (closing.signal.aborted) return;
  }
  await context.transaction(async (tx) => {
    if (!(await lockUser(tx, userId))) return;
    // A request that was under way when the account ended may have added something.
    await withdraw(context, tx, userId);
    await tx.deleteFrom('users').where('id', '=', userId).execute();
  });
}

async function withdraw(context: Context, tx: Transaction, userId: string) {
  await lockDocuments(tx, userId);
  await removeFromCommunity(tx, context, userId);
  await dropAllAttachments(tx, userId);
}

async function otherTablesOf({ databaseKind }: Context, db: Db, userId: string) {
  const tables = await deleteSomeOf(db, databaseKind, 'users', userId);
  return tables.filter(({ table }) => table !== 'documents');
}

/** By their size, since each is overwritten on disk. Says whether any are left. */
async function deleteSomeDocuments(db: Db, ownerId: string): Promise<boolean> {
  const rows = await db
    .selectFrom('documents')
    .select(['seq', 'size'])
    .where('owner_id', '=', ownerId)
    .orderBy('seq')
    .limit(sliceLimits.rows + 1)
    .execute();
  const count = countFitting(rows, sliceLimits.rows, sliceLimits.bytes);
  if (count === 0) return false;
  await db
    .deleteFrom('documents')
    .where('owner_id', '=', ownerId)
    .where('seq', '<=', rows[count - 1]!.seq)
    .execute();
  return count < rows.length;
}
