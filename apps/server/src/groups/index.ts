import type { NoteSharing } from '../documents';
import type { Subject } from '../Subject';
import { clearShares } from './clearShares';
import { createGroupTables } from './createGroupTables';
import { readAsMember } from './feedQueries';
import { feedRoutes } from './feedRoutes';
import { followWrites } from './followWrites';
import { groupRoutes } from './groupRoutes';
import { memberRoutes } from './memberRoutes';
import { planRoutes } from './planRoutes';
import { replyRoutes } from './replyRoutes';
import { groupIdsOf } from './shareQueries';

export * from './accountChanges';

export const groups: Subject = {
  name: 'groups',
  order: 60,
  migrations: [createGroupTables],
  routes(api, context) {
    for (const mount of [groupRoutes, memberRoutes, feedRoutes, replyRoutes, planRoutes]) {
      mount(api, context);
    }
  },
  afterRestore: clearShares,
};

export const noteSharing: NoteSharing = {
  groupIdsOf,
  documentsWritten: followWrites,
  readAsMember: ({ db }, readerId, noteId) => readAsMember(db, readerId, noteId),
};
