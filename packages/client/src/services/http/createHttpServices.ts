import type { Services } from '../../ports';
import { HttpApi, type Network } from './HttpApi';
import { httpAuthService } from './httpAuthService';
import { httpCatalogueService } from './httpCatalogueService';
import { httpGroupService } from './httpGroupService';
import { HttpPhotoService } from './HttpPhotoService';
import { httpPushService } from './httpPushService';
import { httpSyncService } from './httpSyncService';

export function createHttpServices(network: Network): Services {
  return {
    auth: httpAuthService(new HttpApi(network)),
    catalogue: httpCatalogueService(new HttpApi(network)),
    sync: (token) => httpSyncService(new HttpApi(network, token)),
    photos: (token) => new HttpPhotoService(new HttpApi(network, token)),
    push: (token) => httpPushService(new HttpApi(network, token)),
    groups: (token) => httpGroupService(new HttpApi(network, token)),
  };
}
