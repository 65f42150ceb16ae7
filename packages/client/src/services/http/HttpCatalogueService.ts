import type { HttpApi } from './HttpApi';

export class HttpCatalogueService {
  constructor(readonly api: HttpApi) {}
}
