import type { Db } from '../../../foundations/db';

export async function addOwnQuota(db: Db): Promise<void> {
  await db.schema.alterTable('change_counters').addColumn('quota_mb', 'integer').execute();
}
