import { collectionNames } from '@notebook/model';
import type { Ports, SyncService } from '../ports';
import type { Replica } from '../replica';
import { Pace } from './Pace';

const mostRevsAsked = 4000;

/** After the server went back to a backup: finds what it forgot, so that the device refills it. */
export class RestoreRecovery {
  private isHeadUnknown = false;
  private readonly pace: Pace;

  constructor(
    private readonly replica: Replica,
    private readonly ports: Pick<Ports, 'clock' | 'scheduler'>,
  ) {
    this.pace = new Pace(mostRevsAsked, mostRevsAsked, ports.clock);
  }

  /** Also when the stored head is lost, since a restore would then go unnoticed. */
  get isNeeded(): boolean {
    const { position, records } = this.replica;
    return this.isHeadUnknown || (position.head === null && records.agreedCount > 0);
  }

  noticeUnknownHead(): void {
    this.isHeadUnknown = true;
  }

  /**
   * An op whose base survived stays pending: resent, it is answered like any other. The new head
   * is stored last, so a kill on the way only makes the server say `unknown-head` again.
   */
  async run(service: SyncService): Promise<void> {
    const { records, reconciler, position } = this.replica;
    const agreed = collectionNames.flatMap((collection) =>
      records.tables[collection].ids().flatMap((id) => {
        const { baseRev, displaced } = records.get(collection, id);
        const rev = baseRev ?? displaced?.rev;
        return rev ? { collection, id, rev } : [];
      }),
    );
    const { known, head } = await this.ask(
      service,
      agreed.map(({ rev }) => rev),
    );
    const forgotten = agreed.filter(({ rev }) => !known.has(rev));
    await this.ports.scheduler.each(forgotten, ({ collection, id }) =>
      reconciler.forgetBase(collection, id),
    );
    position.rewind();
    if (!(await this.replica.isStored())) throw new StorageNeededError();
    position.setHead(head);
    this.isHeadUnknown = false;
  }

  private async ask(service: SyncService, all: string[]) {
    const known = new Set<string>();
    let head: string | null | undefined;
    for (let asked = 0; head === undefined || asked < all.length;) {
      const revs = all.slice(asked, asked + this.pace.size);
      const load = { size: revs.length, canShrink: revs.length > 1, longestMs: 0 };
      const reply = await this.pace.run(load, (timeoutMs) =>
        service.known({ revs, opIds: [] }, timeoutMs),
      );
      for (const rev of reply.revs) known.add(rev);
      // The first one, so that a second restore between two questions is noticed too.
      if (head === undefined) head = reply.head;
      asked += revs.length;
    }
    return { known, head };
  }
}

/** The step cannot be taken safely until the device's store works again. */
export class StorageNeededError extends Error {}
