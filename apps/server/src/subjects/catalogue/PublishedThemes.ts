import type { Theme } from '@notebook/model';
import type { Context } from '../../foundations/Context';
import type { ThemeRow } from './CatalogueTables';
import { checkTheme } from './checkTheme';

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
    const checked = checkTheme(row);
    if ('theme' in checked) return checked.theme;
    this.context.log.warn({ themeId: row.id, ...checked }, 'Skipped a malformed theme');
    return null;
  }
}
