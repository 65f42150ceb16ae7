import { starterThemes, type Theme } from '@notebook/model';
import type { CatalogueService } from '../../ports';

export class LocalCatalogueService implements CatalogueService {
  async themes(): Promise<Theme[]> {
    return starterThemes();
  }
}
