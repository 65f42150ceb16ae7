import { createHttpServices, DeviceSettings, openWorkspace, PhotoFiles } from '@notebook/client';
import type { Clock, LifecycleEvent, Workspace } from '@notebook/client';
import { createTestPorts, MemoryStorage } from '@notebook/client/testing';
import { withReplicaOf } from '../../../packages/client/src/stores/account/withReplicaOf';
import { FaultyStorage } from '../../../packages/client/src/testing/FaultyStorage';
import { Link } from './Link';
import type { Surroundings } from './Surroundings';

export const currentApp = { createHttpServices, createTestPorts, DeviceSettings, openWorkspace };

export type AppBuild = typeof currentApp;

/** The real client on a simulated phone. Only `disk` outlives a kill. */
export class Device {
  app!: Workspace;
  /** The code that the next launch runs. */
  build: AppBuild = currentApp;
  storage!: FaultyStorage;
  isRunning = false;
  hasGroups = false;
  clockSkewMs = 0;
  storageDelayMs = 0;
  onKill = () => {};
  readonly disk = new MemoryStorage();
  readonly link: Link;
  emit: (event: LifecycleEvent) => void = () => {};
  private idsMade = 0;

  constructor(
    readonly name: string,
    private readonly world: Surroundings,
  ) {
    this.link = new Link(world);
  }

  async launch(userId: string | null = this.world.userId) {
    const { world, link, build } = this;
    let isAlive = true;
    const clock: Clock = {
      now: () => world.clock.now() + this.clockSkewMs,
      after: (ms, run) => world.clock.after(ms, () => isAlive && run()),
    };
    const never = new Promise(() => {});
    const services = build.createHttpServices({
      serverUrl: 'http://server',
      clock,
      fetch: ((url: string, init: object) =>
        isAlive ? link.fetch(url, init).finally(() => (isAlive ? null : never)) : never) as any,
      WebSocket: function () {
        return link.openSocket(() => isAlive);
      } as any,
    });
    // The groups' own requests would make each seed depend on code that is not under test.
    if (!this.hasGroups) services.groups = () => null;
    this.storage = new FaultyStorage(clock, this.disk);
    this.storage.delayMs = this.storageDelayMs;
    this.storage.onDeath = () => {
      if (!isAlive) return;
      isAlive = this.isRunning = false;
      link.dropSockets();
      this.onKill();
    };
    const newId = () => `${this.name}-${++this.idsMade}`;
    const ports = build.createTestPorts({ services, storage: this.storage, clock, newId });
    this.emit = (event) => isAlive && ports.emit(event);
    const owner = { userId, token: () => world.token };
    const opening = build.DeviceSettings.open(ports).then((device) =>
      build.openWorkspace(ports, device, owner),
    );
    this.app = await world.clock.until(opening);
    this.isRunning = true;
    return this;
  }

  kill() {
    this.storage.die();
  }

  async relaunch() {
    this.kill();
    await this.launch();
  }

  /** Erases the account from the device. */
  async signOut() {
    const { app, world } = this;
    await world.clock.until(app.close().then(() => app.area.erase()));
    this.kill();
  }

  /** Moves the account's notebook out, and goes on without an account. */
  async keepWithoutAccount() {
    await this.withNoAccountReplica(async (own, area) => {
      await new PhotoFiles(area, this.app.ports.clock).adopt(this.app.area);
      await own.adopt(this.app.replica);
    });
    await this.signOut();
    await this.launch(null);
  }

  /** Signs in, and after `meanwhile` adds the work done without an account. */
  async joinAgain(meanwhile: () => unknown = () => {}) {
    await this.world.clock.until(this.app.close());
    await this.relaunch();
    await meanwhile();
    await this.withNoAccountReplica(async (own, area) => {
      await this.app.photos.adopt(area);
      await this.app.replica.adopt(own);
      await area.erase();
    });
  }

  goOffline() {
    this.link.isUp = false;
    this.link.dropSockets();
    this.emit('offline');
  }

  goOnline() {
    this.link.isUp = true;
    this.emit('online');
  }

  /** Comes online, and stays until all is sent and fetched. */
  async sync() {
    if (!this.link.isUp) this.goOnline();
    await this.world.clock.until(this.app.sync.syncNow());
  }

  note(id: string) {
    return this.app.replica.get('notes', id);
  }

  /** Opens the note, changes its body and leaves it. */
  edit(id: string, change: (body: string) => string) {
    const draft = this.app.notes.open(id);
    draft.setBody(change(draft.body));
    draft.close();
  }

  async historyOf(id: string) {
    const history = this.app.history.of(id);
    await this.world.clock.until(history.reload());
    return history;
  }

  /** What is in storage under these keys, as text. */
  storedUnder(keys = /^/) {
    const entries = [...this.disk.areas.values()].flatMap((area) => [...area.values]);
    return entries.flatMap(([key, value]) => (keys.test(key) ? value : [])).join('\n');
  }

  private withNoAccountReplica(job: Parameters<typeof withReplicaOf>[2]) {
    return this.world.clock.until(withReplicaOf(null, this.app.ports, job));
  }
}
