import type { Subject } from '../../foundations/Subject';
import { catalogueRoutes } from './catalogueRoutes';
import { createThemesTable } from './createThemesTable';

export const catalogue: Subject = {
  name: 'catalogue',
  order: 50,
  migrations: [createThemesTable],
  routes: catalogueRoutes,
};
