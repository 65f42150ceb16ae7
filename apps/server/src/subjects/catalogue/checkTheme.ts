import { readReferenceList, themeSchema, type Theme } from '@notebook/model';
import type { ThemeRow } from './CatalogueTables';

export function checkTheme(row: ThemeRow): { theme: Theme } | { problem: string } {
  // SQLite lets a text column hold a blob.
  const { references, unread } = readReferenceList(String(row.passages), 'en');
  const { value, error } = themeSchema.validate({
    id: row.id,
    title: { en: row.title_en, pt: row.title_pt, es: row.title_es },
    description: { en: row.description_en, pt: row.description_pt, es: row.description_es },
    references,
  });
  const problem = unread.length > 0 ? `not a passage: ${unread.join('; ')}` : error?.message;
  return problem === undefined ? { theme: value } : { problem };
}
