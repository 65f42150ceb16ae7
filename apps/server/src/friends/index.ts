import type { Subject } from '../Subject';
import { createFriendTables } from './createFriendTables';
import { friendRoutes } from './friendRoutes';
import { dropOldRequests } from './requestQueries';

export const friends: Subject = {
  name: 'friends',
  order: 70,
  migrations: [createFriendTables],
  routes: friendRoutes,
  sweep: dropOldRequests,
};
