import { startTestServer, type TestServer } from '@notebook/server/testing';
import { hasReleasedApp, loadReleasedApp } from '../../released/support/releasedApp';
import type { AppBuild } from '../support/Device';
import { World, type Account } from '../support/World';
import type { User } from './Action';
import { checkPromises } from './checkPromises';
import { checkRefill } from './checkRefill';
import { collectionActions } from './collectionActions';
import { Dice } from './Dice';
import { leavingActions } from './leavingActions';
import { Ledger } from './Ledger';
import { Mishaps } from './Mishaps';
import { noteActions } from './noteActions';
import { seriesActions } from './seriesActions';
import { checkPhotos, photoActions } from './photoActions';
import { startOnRelease, upgrade } from './upgrading';

const stepsPerRun = 90;
const pausesMs = [0, 0, 0, 40, 120, 120, 350, 350, 1100, 1100, 2500, 7000];
const userActions = [...noteActions, ...collectionActions, ...seriesActions];

/** Real clients against the real server code. A seed decides everything that happens in a run. */
export class Fuzzer {
  private constructor(
    private readonly server: TestServer,
    private readonly account: Account,
    private readonly emptyAccount: Awaited<ReturnType<TestServer['backUp']>>,
    private readonly released: AppBuild | null,
  ) {}

  static async start() {
    const server = await startTestServer({ settings: { LOG_LEVEL: 'error' } });
    const released = hasReleasedApp ? await loadReleasedApp() : null;
    return new Fuzzer(server, await server.signUp(), await server.backUp(), released);
  }

  /** Throws when a promise is broken. Every fifth seed has one device, and the rest have three. */
  async run(seed: number, trace: (step: string) => void = () => {}) {
    await this.server.restore(this.emptyAccount);
    const world = new World(this.server, this.account);
    for (const name of seed % 5 === 0 ? ['A'] : ['A', 'B', 'C']) world.addDevice(name);
    const dice = new Dice(seed);
    const ledger = new Ledger(world);
    const mishaps = new Mishaps(world, dice, ledger);
    const users = new Map<string, User>();
    if (seed % 3 === 0 && this.released) {
      startOnRelease(world, this.released, dice);
      mishaps.actions.push(upgrade);
    }
    if (seed % 2 === 0) mishaps.actions.push(...leavingActions(world, mishaps, dice));
    const actions = [2, 3, 4].includes(seed % 7)
      ? [...userActions, ...photoActions(world)]
      : userActions;
    try {
      await mishaps.backUp();
      for (const device of world.devices) await device.launch();
      for (let step = 0; step < stepsPerRun; step++) {
        const device = dice.pick(world.devices)!;
        if (!device.isRunning) await device.launch();
        const { name, app } = device;
        if (users.get(name)?.app !== app) users.set(name, { device, app, dice, ledger });
        const isMishap = dice.chance(0.22);
        const action = dice.weighted<any>(isMishap ? mishaps.actions : actions);
        trace(`${new Date(world.clock.now()).toISOString().slice(14, 23)} ${name} ${action.name}`);
        await action.run(isMishap ? device : users.get(name));
        await world.pass(dice.pick(pausesMs)!);
      }
      mishaps.end();
      await settle(world, users);
      await checkPromises(world, ledger);
      await checkPhotos(world, ledger);
      if (seed % 2 === 1 && world.devices.length > 1) {
        await checkRefill(world, { dice, ledger, actions: userActions, trace });
      }
    } finally {
      world.end();
    }
  }

  close() {
    return this.server.close();
  }
}

/** The devices must get there by themselves, and what they stored must be all that they had. */
async function settle(world: World, users: Map<string, User>) {
  for (const { draft, device, app } of users.values()) {
    if (device.isRunning && device.app === app) draft?.close();
  }
  for (const device of world.devices) {
    if (!device.isRunning) await device.launch();
    device.emit('foreground');
    device.goOnline();
    device.app.sync.resume();
  }
  await world.pass(45_000);
  // Photos go one at a time, after the words.
  if (world.devices.some(({ app }) => app.photos?.unsentCount > 0)) await world.pass(45_000);
  for (const device of world.devices) {
    device.onKill = () => {};
    device.link.isUp = false;
    await device.relaunch();
  }
}
