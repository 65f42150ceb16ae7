import { themeSchema, type Page, type Theme } from '@notebook/model';
import type { CatalogueService } from '../../ports';
import { ours, type HttpApi } from './HttpApi';

export class HttpCatalogueService implements CatalogueService {
  constructor(private readonly api: HttpApi) {}

  async themes(): Promise<Theme[]> {
    const themes: Theme[] = [];
    let after: string | null = null;
    do {
      const page: Page<unknown> = await this.api.request('GET', '/themes', {
        query: { after },
      });
      for (const item of ours(page, Array.isArray(page?.items)).items) {
        const { value, error } = themeSchema.validate(item);
        if (!error) themes.push(value);
      }
      after = page.next;
    } while (after);
    return themes;
  }
}
