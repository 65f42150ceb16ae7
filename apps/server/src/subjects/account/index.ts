import type { Subject } from '../../foundations/Subject';
import { accountRoutes } from './accountRoutes';
import { finishErasing } from './deleteAccount';

export { deleteAccount, finishErasing } from './deleteAccount';

export const account: Subject = {
  name: 'account',
  order: 30,
  migrations: [],
  routes: accountRoutes,
  sweep: finishErasing,
};
