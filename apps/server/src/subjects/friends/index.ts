import type { Subject } from '../../foundations/Subject';
import { addReachedPerson } from './addReachedPerson';
import { createFriendTables } from './createFriendTables';
import { friendRoutes } from './friendRoutes';
import { dropOldRequests } from './requestQueries';

export const friends: Subject = {
  name: 'friends',
  order: 70,
  migrations: [createFriendTables, addReachedPerson],
  routes: friendRoutes,
  // Each is made anew when it is next asked for.
  afterRestore: async (tx) => void (await tx.deleteFrom('friend_codes').execute()),
  sweep: dropOldRequests,
};
