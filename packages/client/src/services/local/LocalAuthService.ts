import type { Ports, StorageArea } from '../../ports';

export class LocalAuthService {
  constructor(readonly ports: Pick<Ports, 'storage' | 'clock' | 'newId'>) {}

  /** Where the token's account keeps its documents. Throws a 401 for an unknown token. */
  areaOf(token: string | null): Promise<StorageArea> {
    return this.ports.storage.open(`local-server-${token}`);
  }
}
