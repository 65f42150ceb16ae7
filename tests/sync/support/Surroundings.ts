import type { FakeClock } from '@notebook/client/testing';
import type { TestServer } from '@notebook/server/testing';

/** What a device and its link know of the world that they are in. */
export interface Surroundings {
  readonly server: TestServer;
  readonly clock: FakeClock;
  readonly userId: string;
  readonly token: string;
  readonly restores: number;
}
