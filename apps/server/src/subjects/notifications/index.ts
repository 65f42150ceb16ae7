import type { Subject } from '../../foundations/Subject';
import { createNotificationTables } from './createNotificationTables';
import { notificationRoutes } from './notificationRoutes';

export { followAlertTime } from './alerts/alertTimes';
export { keepNotifying } from './notify';

export const notifications: Subject = {
  name: 'notifications',
  order: 90,
  migrations: [createNotificationTables],
  routes: notificationRoutes,
};
