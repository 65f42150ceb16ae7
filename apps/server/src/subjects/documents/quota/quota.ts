import { quotaExceeded, type Refusal, type StorageUse } from '@notebook/model';
import type { Db } from '../../../foundations/db';
import type { Settings } from '../../../foundations/settings';

export type Quota = Pick<StorageUse, 'quota' | 'photoQuota'>;

export const quotaRefusal: Refusal = {
  status: 413,
  code: quotaExceeded,
  message: 'The account is full; delete something first',
};

export function quotaOf({ ACCOUNT_QUOTA_MB }: Settings, ownMb: number | null): Quota {
  const megabytes = ownMb ?? ACCOUNT_QUOTA_MB;
  return { quota: megabytes * 1_000_000, photoQuota: megabytes * 900_000 };
}

export async function readQuota(settings: Settings, db: Db, ownerId: string): Promise<Quota> {
  const counter = await db
    .selectFrom('change_counters')
    .select('quota_mb')
    .where('owner_id', '=', ownerId)
    .executeTakeFirst();
  return quotaOf(settings, counter?.quota_mb ?? null);
}

export async function documentBytesOf(db: Db, ownerId: string): Promise<number> {
  const { bytes } = await db
    .selectFrom('documents')
    .select(db.fn.sum<number | null>('size').as('bytes'))
    .where('owner_id', '=', ownerId)
    .executeTakeFirstOrThrow();
  return bytes ?? 0;
}
