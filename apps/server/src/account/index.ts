import type { Subject } from '../Subject';

export const account: Subject = { name: 'account', order: 30, migrations: [] };
