import { readReferenceList, themeSchema, type Theme } from '@notebook/model';
import type { Context } from '../../foundations/Context';
import type { ThemeRow } from './CatalogueTables';

/** Reads the table on every call, so a curator's change shows at once on every instance. */
export class PublishedThemes {
  /** By the row's content: each version of a row is checked, and complained of, only once. */
  private checked = new Map<string, Theme | null>();

  constructor(private readonly context: Pick<Context, 'db' | 'log'>) {}

  async all(): Promise<Theme[]> {
    const { db } = this.context;
    const rows = await db.selectFrom('themes').selectAll().where('published', '=', 1).execute();
    const earlier = this.checked;
    this.checked = new Map(
      rows.map((row) => {
        const content = JSON.stringify(row);
        const known = earlier.get(content);
        return [content, known === undefined ? this.check(row) : known];
      }),
    );
    return [...this.checked.values()].filter((theme) => theme !== null);
  }

  private check(row: ThemeRow): Theme | null {
    // SQLite lets a text column hold a blob.
    const { references, unread } = readReferenceList(String(row.passages), 'en');
    const { value, error } = themeSchema.validate({
      id: row.id,
      title: { en: row.title_en, pt: row.title_pt, es: row.title_es },
      description: { en: row.description_en, pt: row.description_pt, es: row.description_es },
      references,
    });
    const problem = unread.length > 0 ? `not a passage: ${unread.join('; ')}` : error?.message;
    if (problem === undefined) return value;
    this.context.log.warn({ themeId: row.id, problem }, 'Skipped a malformed theme');
    return null;
  }
}
