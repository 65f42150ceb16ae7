import { timestampOf } from '@notebook/model';
import type { Subject } from '../../foundations/Subject';
import { addBlockRecovery } from './addBlockRecovery';
import { createSafetyTables } from './createSafetyTables';
import { safetyRoutes } from './safetyRoutes';

export const safety: Subject = {
  name: 'safety',
  order: 80,
  migrations: [createSafetyTables, addBlockRecovery],
  routes: safetyRoutes,
  async afterRestore(tx) {
    await tx
      .insertInto('restores')
      .values({ restored_at: timestampOf(Date.now()) })
      .execute();
  },
};
