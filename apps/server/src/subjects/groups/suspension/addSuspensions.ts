import type { Db } from '../../../foundations/db';

export async function addSuspensions({ schema }: Db): Promise<void> {
  for (const [table, column] of [
    ['groups', 'awaits'],
    ['groups', 'confirmed_by'],
    ['shares', 'suspension'],
    ['shares', 'expires_at'],
  ] as const) {
    await schema.alterTable(table).addColumn(column, 'text').execute();
  }
  await schema
    .createIndex('shares_suspended')
    .on('shares')
    .columns(['owner_id', 'suspension'])
    .execute();
  await schema.createIndex('shares_by_expiry').on('shares').column('expires_at').execute();
}
