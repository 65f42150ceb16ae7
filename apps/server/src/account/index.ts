import type { Subject } from '../Subject';
import { accountRoutes } from './accountRoutes';

export const account: Subject = {
  name: 'account',
  order: 30,
  migrations: [],
  routes: accountRoutes,
};
