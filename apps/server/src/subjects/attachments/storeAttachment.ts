import { timestampOf, type StorageUse } from '@notebook/model';
import type { Context } from '../../foundations/Context';
import type { Db, Transaction } from '../../foundations/db';
import { ApiError } from '../../foundations/http';
import { documentBytesOf, lockDocuments, quotaRefusal, readQuota } from '../documents';
import { replyBytesOf } from '../groups';
import { chargedSize, newFileKey, readFileKey } from './files/fileKeys';
import { dayMs, dropAttachments, loosen } from './files/looseFiles';
import type { Upload } from './files/receiveJpeg';
import { attachmentsOf, isMentionedIn, photoBytesOf } from './mentions/mentionQueries';

export async function usageOf({ settings }: Context, db: Db, ownerId: string): Promise<StorageUse> {
  const photos = await photoBytesOf(db, ownerId);
  const words = (await documentBytesOf(db, ownerId)) + (await replyBytesOf(db, ownerId));
  return { used: photos + words, photos, ...(await readQuota(settings, db, ownerId)) };
}

/** Sending a file again changes nothing, also in a full account. */
export async function storeAttachment(
  context: Context,
  ownerId: string,
  id: string,
  { content, digest }: Upload,
): Promise<void> {
  const { db, files, clock } = context;
  const { size } = content;

  /** Null if the file is there already. Otherwise the lost row that it replaces, if there is one. */
  async function admit(db: Db) {
    const rows = await attachmentsOf(db, ownerId).selectAll().where('id', '=', id).execute();
    if (rows[0] && readFileKey(rows[0].file_key)?.digest !== digest) {
      throw new ApiError(409, 'id-taken', 'Another file has this id, and files never change');
    }
    if (rows[0]) return rows[0].is_lost ? rows : null;
    const { used, photoQuota } = await usageOf(context, db, ownerId);
    const { status, code, message } = quotaRefusal;
    if (used + chargedSize(size) > photoQuota) throw new ApiError(status, code, message);
    return rows;
  }

  if (!(await admit(db))) return;
  const key = newFileKey(ownerId, id, digest);
  // Whatever fails from here on, the file is removed unless its row gets written.
  await loosen(db, [key], clock.now() + dayMs);
  await files.put(key, content);
  await context.transaction(async (tx) => {
    await lockDocuments(tx, ownerId);
    const replaced = await admit(tx);
    if (!replaced) return;
    await dropAttachments(tx, ownerId, replaced);
    await tx.deleteFrom('loose_files').where('file_key', '=', key).execute();
    const stored_at = timestampOf(clock.now());
    await tx
      .insertInto('attachments')
      .values({ owner_id: ownerId, id, file_key: key, size, stored_at, is_lost: 0 })
      .execute();
    const { quota } = await readQuota(context.settings, tx, ownerId);
    await boundSpareFiles(tx, ownerId, quota);
  });
}

/** Files that no note names use no quota, so they have a bound of their own. */
async function boundSpareFiles(tx: Transaction, ownerId: string, room: number) {
  const spare = await attachmentsOf(tx, ownerId)
    .select(['id', 'file_key', 'size'])
    .where(({ not }) => not(isMentionedIn('note')))
    .orderBy(isMentionedIn('history'), 'desc')
    .orderBy('stored_at', 'desc')
    .execute();
  await dropAttachments(
    tx,
    ownerId,
    spare.filter(({ size }) => (room -= chargedSize(size)) < 0),
  );
}
