import type { NoteSharing } from '../documents';
import type { Subject } from '../Subject';
import { createGroupTables } from './createGroupTables';
import { readAsMember } from './feedQueries';
import { feedRoutes } from './feedRoutes';
import { followWrites } from './followWrites';
import { groupRoutes } from './groupRoutes';
import { memberRoutes } from './memberRoutes';
import { planRoutes } from './planRoutes';
import { replyRoutes } from './replyRoutes';
import { groupIdsOf } from './shareQueries';
import { addSuspensions } from './suspension/addSuspensions';
import { eraseExpiredShares } from './suspension/erasing';
import { suspendGroups } from './suspension/suspendGroups';
import { suspensionRoutes } from './suspension/suspensionRoutes';

export * from './accountChanges';
export * from './ownReplies';

export const groups: Subject = {
  name: 'groups',
  order: 60,
  migrations: [createGroupTables, addSuspensions],
  routes(api, context) {
    for (const mount of [
      groupRoutes,
      memberRoutes,
      feedRoutes,
      replyRoutes,
      planRoutes,
      suspensionRoutes,
    ]) {
      mount(api, context);
    }
  },
  afterRestore: suspendGroups,
  sweep: eraseExpiredShares,
};

export const noteSharing: NoteSharing = {
  groupIdsOf,
  documentsWritten: followWrites,
  readAsMember: ({ db }, readerId, noteId) => readAsMember(db, readerId, noteId),
};
