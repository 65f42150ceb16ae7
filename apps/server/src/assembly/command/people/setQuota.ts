import { OperatorError } from '../../../foundations/OperatorError';
import { usageOf } from '../../../subjects/attachments/storeAttachment';
import { lockDocuments } from '../../../subjects/documents';
import { megabytes } from '../printable';
import type { CommandContext } from '../withContext';
import { nameOf, requireAccount } from './findAccounts';

export async function setQuota(
  context: CommandContext,
  account: string,
  size: string,
): Promise<string> {
  if (!/^([1-9]\d{0,6}|default)$/.test(size)) {
    throw new OperatorError(`Give the quota in whole MB, as in 5000, or the word default.`);
  }
  const user = await requireAccount(context.db, account);
  await context.transaction(async (tx) => {
    await lockDocuments(tx, user.id);
    await tx
      .updateTable('change_counters')
      .set({ quota_mb: size === 'default' ? null : Number(size) })
      .where('owner_id', '=', user.id)
      .execute();
    context.live.publish(tx, [user.id], { type: 'account' });
  });
  const { used, quota } = await usageOf(context, context.db, user.id);
  return `${nameOf(user)} may store ${megabytes(quota)}, and uses ${megabytes(used)}.`;
}
