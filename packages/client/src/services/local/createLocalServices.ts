import { starterThemes } from '@notebook/model';
import type { Ports, Services } from '../../ports';
import type { LinkDelivery } from './LocalAccounts';
import { LocalAuthService } from './LocalAuthService';
import { LocalPhotoService } from './LocalPhotoService';
import { LocalSyncService } from './LocalSyncService';

/** For development and tests without a server. Chosen at build time, never as a fallback. */
export function createLocalServices(
  ports: Pick<Ports, 'storage' | 'clock' | 'newId'>,
  deliver?: LinkDelivery,
): Services {
  const auth = new LocalAuthService(ports, deliver);
  return {
    auth,
    catalogue: { themes: async () => starterThemes() },
    sync: (token) => new LocalSyncService(ports, () => auth.areaOf(token())),
    photos: (token) => new LocalPhotoService(() => auth.areaOf(token())),
    groups: () => null,
    push: () => null,
  };
}
