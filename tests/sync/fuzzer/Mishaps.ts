import type { Device } from '../support/Device';
import { refusal, type Fate } from '../support/Link';
import type { World } from '../support/World';
import { action, type Action } from './Action';
import type { Dice } from './Dice';
import type { Ledger } from './Ledger';

const yearMs = 365 * 86_400_000;

const badFates: Fate[] = [
  'no-network',
  'request-lost',
  'reply-lost',
  'reply-lost',
  'reply-lost',
  'late',
  'late',
  { status: 200, text: '<html>Accept our terms</html>' },
  refusal(503, 'unavailable'),
  refusal(429, 'rate-limited'),
  refusal(401, 'unauthorized'),
];

/** Everything that goes wrong: on the link, on a device and on the server. */
export class Mishaps {
  readonly actions: Action<Device>[];
  private backups: Awaited<ReturnType<World['server']['backUp']>>[] = [];
  private readonly fullSince = new Map<Device, number>();

  constructor(
    private readonly world: World,
    private readonly dice: Dice,
    ledger: Ledger,
  ) {
    const faultRate = dice.pick([0, 0.1, 0.3])!;
    for (const device of world.devices) {
      device.clockSkewMs = dice.pick([0, 0, 0, 90_000, -yearMs, yearMs])!;
      device.storageDelayMs = dice.pick([0, 15])!;
      device.link.latencyMs = dice.pick([10, 150, 900])!;
      device.link.allowsSockets = dice.chance(0.8);
      device.link.allowsLiveEdits = true;
      device.link.fateOf = () => (dice.chance(faultRate) ? dice.pick(badFates)! : 'delivered');
      device.onKill = () => {
        ledger.killed(device, this.fullSince.get(device) ?? Infinity);
        this.fullSince.delete(device);
      };
    }
    // What was uploaded from a full store can be doubled by a kill, which one device must never see.
    const fullWeight = world.devices.length > 1 ? 1 : 0;
    this.actions = [
      action('goes offline', 4, (device: Device) => device.goOffline()),
      action('goes online', 7, (device: Device) => device.goOnline()),
      action('signs in again', 3, (device: Device) => device.app.sync.resume()),
      action('goes to the background', 1, (device: Device) => device.emit('background')),
      action('comes to the foreground', 2, (device: Device) => device.emit('foreground')),
      action('is killed', 2, (device: Device) => device.kill()),
      action(
        'will die writing',
        5,
        (device: Device) => (device.storage.writesLeft = dice.below(7)),
      ),
      action('fills up, or is cleared', fullWeight, (device: Device) => this.toggleFull(device)),
      action('(the server is backed up)', 3, () => this.backUp()),
      action('(the server is restored)', 3, () => this.restore()),
    ];
  }

  async backUp() {
    this.backups.push(await this.world.server.backUp());
  }

  async replaceBackups() {
    this.backups = [await this.world.server.backUp()];
  }

  /** Runs `job` on a store that works, and excuses no loss if it ends the app. */
  async sparing(device: Device, job: () => Promise<void>) {
    const { onKill } = device;
    Object.assign(device.storage, { isFull: false, writesLeft: Infinity });
    device.onKill = () => this.fullSince.delete(device);
    await job();
    device.onKill = onKill;
  }

  end() {
    for (const device of this.world.devices) {
      device.link.fateOf = () => 'delivered';
      Object.assign(device.storage, { isFull: false, writesLeft: Infinity });
    }
  }

  private toggleFull(device: Device) {
    device.storage.isFull = !device.storage.isFull;
    if (!this.fullSince.has(device)) this.fullSince.set(device, this.world.clock.now());
  }

  async restore() {
    const index = this.dice.below(this.backups.length);
    await this.world.restore(this.backups[index]);
    // Going forward again, to a backup of what was undone, is like a second writer.
    if (this.world.devices.length === 1) this.backups = this.backups.slice(0, index + 1);
  }
}
