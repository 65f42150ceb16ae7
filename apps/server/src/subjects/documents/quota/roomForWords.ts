import type { CheckedOp } from '@notebook/model';
import type { Transaction } from '../../../foundations/db';
import type { DocumentHooks } from '../DocumentHooks';
import type { WriteLog } from '../writing/WriteLog';
import { documentBytesOf, type Quota } from './quota';

/**
 * How far the account's documents may grow. Photos never take the last tenth of the quota, so
 * until words fill that, the answer needs no query.
 */
export async function roomForWords(
  tx: Transaction,
  log: WriteLog,
  ops: CheckedOp[],
  { quota, photoQuota }: Quota,
  hooks: DocumentHooks,
): Promise<number> {
  const atMost = ops.reduce((sum, { content }) => sum + (content?.size ?? 0), log.bytes);
  if (atMost <= quota - photoQuota) return Infinity;
  const forWords = quota - Math.min(await hooks.photoBytesOf(tx, log.ownerId), photoQuota);
  if (atMost <= forWords) return Infinity;
  log.bytes = await documentBytesOf(tx, log.ownerId);
  return Math.max(0, forWords - log.bytes);
}
