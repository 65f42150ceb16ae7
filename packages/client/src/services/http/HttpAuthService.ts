import type { HttpApi } from './HttpApi';

export class HttpAuthService {
  constructor(readonly api: HttpApi) {}
}
