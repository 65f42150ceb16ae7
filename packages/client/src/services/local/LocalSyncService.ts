import type { Ports, StorageArea } from '../../ports';

export class LocalSyncService {
  constructor(
    readonly ports: Pick<Ports, 'clock' | 'newId'>,
    readonly openArea: () => Promise<StorageArea>,
  ) {}
}
