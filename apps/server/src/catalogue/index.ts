import type { Subject } from '../Subject';

export const catalogue: Subject = { name: 'catalogue', order: 50, migrations: [] };
