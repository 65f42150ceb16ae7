import { themeSchema, type Page, type Theme } from '@notebook/model';
import { UnreachableError, type CatalogueService } from '../../ports';
import type { HttpApi } from './HttpApi';

export class HttpCatalogueService implements CatalogueService {
  constructor(private readonly api: HttpApi) {}

  async themes(): Promise<Theme[]> {
    const themes: Theme[] = [];
    let after: string | null = null;
    do {
      const page: Page<unknown> | null = await this.api.request('GET', '/themes', {
        query: { after },
      });
      // A captive portal's JSON must not pass for an empty catalogue.
      if (!Array.isArray(page?.items)) throw new UnreachableError('foreign-reply');
      for (const item of page.items) {
        const { value, error } = themeSchema.validate(item);
        if (!error) themes.push(value);
      }
      after = page.next;
    } while (after);
    return themes;
  }
}
