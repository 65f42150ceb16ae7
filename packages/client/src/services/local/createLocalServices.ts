import type { Ports, Services } from '../../ports';
import { LocalAuthService } from './LocalAuthService';
import { LocalCatalogueService } from './LocalCatalogueService';
import { LocalSyncService } from './LocalSyncService';

/** For development and tests without a server. Chosen at build time, never as a fallback. */
export function createLocalServices(ports: Pick<Ports, 'storage' | 'clock' | 'newId'>): Services {
  const auth = new LocalAuthService(ports);
  return {
    auth,
    catalogue: new LocalCatalogueService(),
    sync: (token) => new LocalSyncService(ports, () => auth.areaOf(token())),
    groups: () => null,
  };
}
