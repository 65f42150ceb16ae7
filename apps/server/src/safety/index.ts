import type { Subject } from '../Subject';
import { createSafetyTables } from './createSafetyTables';
import { safetyRoutes } from './safetyRoutes';

export const safety: Subject = {
  name: 'safety',
  order: 80,
  migrations: [createSafetyTables],
  routes: safetyRoutes,
};
