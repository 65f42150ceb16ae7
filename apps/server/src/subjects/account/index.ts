import type { Subject } from '../../foundations/Subject';
import { accountRoutes } from './accountRoutes';

export const account: Subject = {
  name: 'account',
  order: 30,
  migrations: [],
  routes: accountRoutes,
};
