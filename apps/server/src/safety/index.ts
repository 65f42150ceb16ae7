import type { Subject } from '../Subject';

export const safety: Subject = { name: 'safety', order: 80, migrations: [] };
