import { themeSchema } from '@notebook/model';
import type { CatalogueService } from '../../ports';
import type { HttpApi } from './HttpApi';

export function httpCatalogueService(api: HttpApi): CatalogueService {
  return {
    async themes() {
      const checked = (await api.list('/themes')).map((item) => themeSchema.validate(item));
      return checked.flatMap((theme) => (theme.error ? [] : theme.value));
    },
  };
}
