import { startTestServer, type TestServer, type TestUser } from '@notebook/server/testing';
import { afterAll, beforeAll, test } from 'vitest';
import type { Device } from './Device';
import { World } from './World';

interface Cast {
  world: World;
  account: TestUser;
  phone: Device;
  tablet: Device;
  /** A note that both devices have, which says `sermon`. */
  id: string;
}

export const sermon = 'Grace\nFaith\nHope';

/** Starts a server for the file. Each story then gets an account of its own, on two devices. */
export function twoDeviceStories() {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.close());

  return (name: string, tell: (cast: Cast) => Promise<void>) =>
    test(name, async () => {
      const account = await server.signUp();
      const world = new World(server, account);
      const phone = await world.addDevice('phone').launch();
      const tablet = await world.addDevice('tablet').launch();
      const id = phone.app.notes.create({ title: 'Sermon', body: sermon });
      await world.syncAll();
      await world.pass(1000);
      await tell({ world, account, phone, tablet, id }).finally(() => world.end());
    });
}
