import type { Db } from '../../../foundations/db';

export async function addRosterVersion({ schema }: Db): Promise<void> {
  await schema
    .alterTable('groups')
    .addColumn('roster_seq', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
}
