import type { TestServer } from '@notebook/server/testing';
import { FakeClock } from '../../../packages/client/src/testing/FakeClock';
import { Device } from './Device';

export interface Account {
  id: string;
  token?: string;
}

type Backup = Awaited<ReturnType<TestServer['backUp']>>;

/** One account's devices and the real server code, in one process and on one clock. */
export class World {
  readonly devices: Device[] = [];
  readonly userId: string;
  token: string;
  restores = 0;

  constructor(
    readonly server: TestServer,
    account: Account,
    readonly clock = new FakeClock(),
  ) {
    this.userId = account.id;
    this.token = account.token!;
  }

  /** Not yet launched. */
  addDevice(name: string) {
    const device = new Device(name, this);
    this.devices.push(device);
    return device;
  }

  pass(ms: number) {
    return this.clock.pass(ms);
  }

  /** Twice round, since the last device's upload is news to the first. */
  async syncAll() {
    for (const device of [...this.devices, ...this.devices]) await device.sync();
  }

  async restore(backup: Backup) {
    this.restores++;
    for (const { link } of this.devices) link.dropSockets();
    await this.server.restore(backup);
  }

  async request(method: string, path: string, payload?: object) {
    const headers = { authorization: `Bearer ${this.token}` };
    const url = `/api${path}`;
    const reply = await this.server.app.inject({ method: method as 'GET', url, headers, payload });
    return reply.body && reply.json();
  }

  /** What the server holds, by the route that outside callers use. */
  async onServer(collection: string) {
    const docs: any[] = [];
    for (let after = ''; after !== null;) {
      const page = await this.request('GET', `/${collection}?${after && `after=${after}`}`);
      docs.push(...page.items.map(({ ownerId: _, ...doc }: any) => doc));
      after = page.next && encodeURIComponent(page.next);
    }
    return docs;
  }

  end() {
    for (const device of this.devices) device.kill();
  }
}
