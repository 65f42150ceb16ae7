import type { SharingHooks } from '../documents';
import type { Subject } from '../../foundations/Subject';
import { createGroupTables } from './createGroupTables';
import { readAsMember } from './feed/feedQueries';
import { feedRoutes } from './feed/feedRoutes';
import { addPsalmNumbering } from './replies/addPsalmNumbering';
import { followWrites } from './shares/followWrites';
import { groupRoutes } from './groupRoutes';
import { addRosterVersion } from './members/addRosterVersion';
import { memberRoutes } from './members/memberRoutes';
import { blockedPostsRoute } from './moderation/blockedPostsRoute';
import { planRoutes } from './plans/planRoutes';
import { pinRoutes } from './feed/pinRoutes';
import { addPrayers } from './prayers/addPrayers';
import { prayerRoutes } from './prayers/prayerRoutes';
import { addAnswers } from './replies/addAnswers';
import { replyRoutes } from './replies/replyRoutes';
import { groupIdsOf } from './shares/shareQueries';
import { addSuspensions } from './suspension/addSuspensions';
import { eraseExpiredShares } from './suspension/erasing';
import { suspendGroups } from './suspension/suspendGroups';
import { suspensionRoutes } from './suspension/suspensionRoutes';

export { sharesVisibleTo } from './feed/feedQueries';
export * from './replies/ownReplies';
export { eraseKeptShares } from './suspension/erasing';

export const groups: Subject = {
  name: 'groups',
  order: 60,
  migrations: [
    createGroupTables,
    addSuspensions,
    addRosterVersion,
    addPsalmNumbering,
    addAnswers,
    addPrayers,
  ],
  routes(api, context) {
    for (const mount of [
      groupRoutes,
      memberRoutes,
      feedRoutes,
      pinRoutes,
      blockedPostsRoute,
      replyRoutes,
      prayerRoutes,
      planRoutes,
      suspensionRoutes,
    ]) {
      mount(api, context);
    }
  },
  afterRestore: suspendGroups,
  sweep: eraseExpiredShares,
};

export const sharingHooks: SharingHooks = {
  groupIdsOf,
  documentsWritten: followWrites,
  readAsMember: ({ db }, readerId, noteId) => readAsMember(db, readerId, noteId),
};
