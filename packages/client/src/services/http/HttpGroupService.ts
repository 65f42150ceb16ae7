import type { HttpApi } from './HttpApi';

export class HttpGroupService {
  constructor(readonly api: HttpApi) {}
}
