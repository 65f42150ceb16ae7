import type { Subject } from '../Subject';
import { authRoutes } from './authRoutes';
import { createAuthTables } from './createAuthTables';

export { authenticate, type Session } from './sessions';

export const auth: Subject = {
  name: 'auth',
  order: 20,
  migrations: [createAuthTables],
  routes: authRoutes,
  async afterRestore(tx) {
    await tx.deleteFrom('sessions').execute();
  },
};
