import type { Subject } from '../Subject';

export const friends: Subject = { name: 'friends', order: 70, migrations: [] };
