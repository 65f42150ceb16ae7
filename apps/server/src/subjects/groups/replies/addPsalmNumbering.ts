import type { Db } from '../../../foundations/db';

export async function addPsalmNumbering({ schema }: Db): Promise<void> {
  await schema.alterTable('replies').addColumn('psalm_numbering', 'text').execute();
}
