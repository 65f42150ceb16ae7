import type { Language } from '@notebook/model';
import type { Scheduler } from '../scheduler';
import type { AuthService } from './AuthService';
import type { CatalogueService } from './CatalogueService';
import type { Clock } from './Clock';
import type { EncodePicture } from './EncodePicture';
import type { GroupService } from './GroupService';
import type { Lifecycle } from './Lifecycle';
import type { Links } from './Links';
import type { PhotoService } from './PhotoService';
import type { PushService } from './Push';
import type { Reminders } from './Reminders';
import type { Secrets, Storage } from './Storage';
import type { SyncService } from './SyncService';

/** The current session token. It changes when someone signs in again after a 401. */
export type TokenSource = () => string | null;

export interface Services {
  auth: AuthService;
  catalogue: CatalogueService;
  sync(token: TokenSource): SyncService;
  photos(token: TokenSource): PhotoService;
  /** Null in the local build: group rules are written once, on the server. */
  groups(token: TokenSource): GroupService | null;
  push(token: TokenSource): PushService | null;
}

/** The server behind the services. */
export interface Server {
  /** Links for other people are built on it. Null until a build without one is given one. */
  url: string | null;
  /** The one that the app was built for, or served by. */
  ownUrl: string | null;
  /** Null where the app keeps to its own server. */
  servicesAt: ((url: string) => Services) | null;
}

/** Everything the client needs from the device, handed over in one call. */
export interface Ports {
  server: Server;
  services: Services;
  storage: Storage;
  secrets: Secrets;
  clock: Clock;
  scheduler: Scheduler;
  newId(): string;
  lifecycle: Lifecycle;
  links: Links;
  encodePicture: EncodePicture;
  /** Null where the device has no local notifications. */
  reminders: Reminders | null;
  deviceLanguage(): Language;
}
