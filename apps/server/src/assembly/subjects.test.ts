import { expect, test } from 'vitest';
import { subjects } from './subjects';
import { describeServer } from '../testing';
import { migrate } from '../foundations/db/migrate';
import { tablesInOrder } from '../foundations/db/tablesInOrder';

const createTable = (name: string) => (db) =>
  db.schema.createTable(name).addColumn('id', 'text').execute();

describeServer('migrations', (server) => {
  const tables = () => tablesInOrder(server().context.db, server().context.databaseKind);
  const migrateWith = (...migrations) =>
    migrate(server().context.db, [...subjects, { name: 'early', order: 11, migrations }]);

  test('leave nothing behind when one fails', async () => {
    await expect(migrateWith(createTable('half'), createTable('users'))).rejects.toThrow();
    expect(await tables()).not.toContain('half');
  });

  test("run a subject's new one after later subjects' have run, and refuse an older version", async () => {
    await migrateWith(createTable('added'));
    expect(await tables()).toContain('added');
    await expect(migrateWith()).rejects.toThrow('A newer version has used this database');
  });
});
