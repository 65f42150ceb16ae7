import { allPages, themeSchema, type Page, type Theme } from '@notebook/model';
import type { CatalogueService } from '../../ports';
import { ours, type HttpApi } from './HttpApi';

export class HttpCatalogueService implements CatalogueService {
  constructor(private readonly api: HttpApi) {}

  async themes(): Promise<Theme[]> {
    const items = await allPages(async (after) => {
      const page = await this.api.request<Page<unknown>>('GET', '/themes', { query: { after } });
      return ours(page, Array.isArray(page?.items));
    });
    return items
      .map((item) => themeSchema.validate(item))
      .flatMap((theme) => (theme.error ? [] : theme.value));
  }
}
