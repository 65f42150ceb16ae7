import { timestampOf } from '@notebook/model';
import type { Transaction } from '../../../foundations/db';
import type { FileStore } from '../../../foundations/files';
import { readFileKey } from './fileKeys';
import { graceMs, loosen } from './looseFiles';

/**
 * After a restore the table says what the store really holds. Photos newer than the backup are
 * taken in, since devices will refill the notes that name them, and absent ones are asked for.
 */
export async function matchStore(tx: Transaction, files: FileStore): Promise<void> {
  const now = Date.now();
  const users = new Set((await tx.selectFrom('users').select('id').execute()).map(({ id }) => id));
  const keysIn = async (table: 'attachments' | 'loose_files') =>
    new Set((await tx.selectFrom(table).select('file_key').execute()).map((row) => row.file_key));
  const [absent, loose] = [await keysIn('attachments'), await keysIn('loose_files')];
  const unknown = [];
  for await (const { key, size } of files.list()) {
    const named = readFileKey(key);
    if (named && !absent.delete(key) && !loose.has(key)) unknown.push({ ...named, key, size });
  }
  await tx.updateTable('attachments').set({ is_lost: 0 }).where('is_lost', '=', 1).execute();
  for (const key of absent) {
    const { ownerId, id } = readFileKey(key)!;
    const row = tx.updateTable('attachments').where('owner_id', '=', ownerId).where('id', '=', id);
    await row.set({ is_lost: 1 }).execute();
  }
  for (const { ownerId, id, key, size } of unknown) {
    const row = { owner_id: ownerId, id, file_key: key, size, is_lost: 0 };
    const adoption = tx
      .insertInto('attachments')
      .values({ ...row, stored_at: timestampOf(now) })
      .onConflict((conflict) =>
        conflict.columns(['owner_id', 'id']).doUpdateSet(row).where('attachments.is_lost', '=', 1),
      );
    const isAdopted =
      users.has(ownerId) && (await adoption.executeTakeFirst()).numInsertedOrUpdatedRows;
    // Not at once: the operator may go back to the database that the restore set aside.
    if (!isAdopted) await loosen(tx, [key], now + graceMs);
  }
}
