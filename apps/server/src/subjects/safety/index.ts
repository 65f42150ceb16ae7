import { timestampOf } from '@notebook/model';
import type { Subject } from '../../foundations/Subject';
import { releaseHeldNotes } from '../groups/moderation/heldNotes';
import { createTakedownsTable } from '../groups/moderation/takedowns';
import { addBlockRecovery } from './addBlockRecovery';
import { addReportedNotes } from './addReportedNotes';
import { createSafetyTables } from './createSafetyTables';
import { safetyRoutes } from './safetyRoutes';

export const safety: Subject = {
  name: 'safety',
  order: 80,
  migrations: [createSafetyTables, addBlockRecovery, createTakedownsTable, addReportedNotes],
  sweep: releaseHeldNotes,
  routes: safetyRoutes,
  async afterRestore(tx) {
    await tx
      .insertInto('restores')
      .values({ restored_at: timestampOf(Date.now()) })
      .execute();
  },
};
