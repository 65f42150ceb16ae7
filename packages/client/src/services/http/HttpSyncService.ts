import type { HttpApi } from './HttpApi';

export class HttpSyncService {
  constructor(readonly api: HttpApi) {}
}
