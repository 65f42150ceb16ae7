import type { Subject } from '../Subject';

export const limits: Subject = {
  name: 'limits',
  order: 10,
  migrations: [
    (db) =>
      db.schema
        .createTable('rate_limits')
        .addColumn('key_hash', 'text', (column) => column.primaryKey())
        .addColumn('used', 'integer', (column) => column.notNull())
        .addColumn('resets_at', 'bigint', (column) => column.notNull())
        .execute(),
  ],
  async sweep({ db, clock }) {
    await db.deleteFrom('rate_limits').where('resets_at', '<=', clock.now()).execute();
  },
};
