import type { Clock, Storage, StorageArea, StorageWrite } from '../ports';
import { MemoryStorage } from './MemoryStorage';

const never = new Promise<void>(() => {});

/** A device's store that can be slow or full, and whose app can die between any two writes. */
export class FaultyStorage implements Storage {
  isFull = false;
  /** Zero answers at once, as MMKV does. IndexedDB takes a while. */
  delayMs = 0;
  /** The app dies when it attempts one write more than this. */
  writesLeft = Infinity;
  onDeath = () => {};
  /** What was written, and how many values were read. */
  readonly written: StorageWrite[] = [];
  valuesRead = 0;
  private isDead = false;

  constructor(
    private readonly clock: Clock,
    readonly disk = new MemoryStorage(),
  ) {}

  die() {
    this.isDead = true;
    this.onDeath();
  }

  async open(name: string): Promise<StorageArea> {
    const area = await this.disk.open(name);
    const counted = <T>(values: T[]) => ((this.valuesRead += values.length), values);
    const { files } = area;
    return {
      files: {
        read: (file) => this.turn().then(() => files.read(file)),
        show: (file) => this.turn().then(() => files.show(file)),
        remove: (file) => this.turn().then(() => files.remove(file)),
        write: (file, bytes) =>
          this.turn().then(() => (this.canWrite() ? files.write(file, bytes) : never)),
      },
      read: (keys) => this.turn().then(() => area.read(keys).then(counted)),
      scan: (prefix, page) => this.turn().then(() => area.scan(prefix, page).then(counted)),
      erase: () => this.turn().then(() => area.erase()),
      write: async (writes) => {
        await this.turn();
        for (const write of writes) {
          if (!this.canWrite()) return never;
          this.written.push(write);
          void area.write([write]);
        }
      },
    };
  }

  private canWrite() {
    if (this.isFull) throw new Error('The device is full');
    if (this.writesLeft-- === 0) this.die();
    return !this.isDead;
  }

  private turn() {
    return new Promise<void>((resolve) => {
      const go = () => this.isDead || resolve();
      if (this.delayMs === 0) go();
      else this.clock.after(this.delayMs, go);
    });
  }
}
