import type { Services } from '../../ports';
import { HttpApi, type Network } from './HttpApi';
import { HttpAuthService } from './HttpAuthService';
import { HttpCatalogueService } from './HttpCatalogueService';
import { HttpGroupService } from './HttpGroupService';
import { HttpPhotoService } from './HttpPhotoService';
import { HttpSyncService } from './HttpSyncService';

export function createHttpServices(network: Network): Services {
  return {
    auth: new HttpAuthService(new HttpApi(network)),
    catalogue: new HttpCatalogueService(new HttpApi(network)),
    sync: (token) => new HttpSyncService(new HttpApi(network, token)),
    photos: (token) => new HttpPhotoService(new HttpApi(network, token)),
    groups: (token) => new HttpGroupService(new HttpApi(network, token)),
  };
}
