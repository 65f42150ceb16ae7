import { starterThemeSources } from '@notebook/model';
import { sql } from 'kysely';
import type { Db } from '../../foundations/db';

/** The starter themes go in with the table and never again, so a curator's changes last. */
export async function createThemesTable(db: Db): Promise<void> {
  await db.schema
    .createTable('themes')
    .addColumn('id', 'text', (column) => column.primaryKey().notNull())
    .addColumn('title_en', 'text', (column) => column.notNull())
    .addColumn('title_pt', 'text')
    .addColumn('title_es', 'text')
    .addColumn('description_en', 'text')
    .addColumn('description_pt', 'text')
    .addColumn('description_es', 'text')
    .addColumn('passages', 'text', (column) => column.notNull())
    .addColumn('published', 'integer', (column) =>
      column
        .notNull()
        .defaultTo(1)
        .check(sql`published in (0, 1)`),
    )
    .execute();

  const rows = starterThemeSources.map(({ id, title, description, passages }) => ({
    id,
    title_en: title.en,
    title_pt: title.pt,
    title_es: title.es,
    description_en: description.en,
    description_pt: description.pt,
    description_es: description.es,
    passages,
    published: 1,
  }));
  await db.insertInto('themes').values(rows).execute();
}
