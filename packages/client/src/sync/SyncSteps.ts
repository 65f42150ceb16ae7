import { RefusedError, type Ports, type SyncService } from '../ports';
import type { Replica } from '../replica';
import { Downloader } from './Downloader';
import { HistoryCollector } from './HistoryCollector';
import type { Outbox } from './Outbox';
import { RestoreRecovery } from './RestoreRecovery';
import type { ShareQueue } from './ShareQueue';
import { Uploader } from './Uploader';

/** Chooses the next request, and makes it. */
export class SyncSteps {
  isPullDue = true;
  private readonly uploader: Uploader;
  private readonly downloader: Downloader;
  private readonly recovery: RestoreRecovery;
  private readonly history: HistoryCollector;

  constructor(
    replica: Replica,
    outbox: Outbox,
    private readonly shares: ShareQueue,
    ports: Pick<Ports, 'clock' | 'scheduler'>,
  ) {
    this.uploader = new Uploader(replica, outbox, ports);
    this.downloader = new Downloader(replica, ports);
    this.recovery = new RestoreRecovery(replica, ports);
    this.history = new HistoryCollector(replica, ports.clock);
  }

  /** Says whether there was anything to do. */
  async takeNext(service: SyncService): Promise<boolean> {
    try {
      if (await this.send(service)) this.isPullDue = true;
      else if (this.isPullDue) await this.pull(service);
      // Last, so that a long history on a weak link holds up nothing but its own deletion.
      else return await this.history.fetchNext(service);
    } catch (error) {
      this.isPullDue = true;
      const isRestored = error instanceof RefusedError && error.code === 'unknown-head';
      if (!isRestored) throw error;
      this.recovery.noticeUnknownHead();
    }
    return true;
  }

  private async send(service: SyncService): Promise<boolean> {
    // An unshare must reach the server before any edit made after it.
    if (await this.shares.sendNext(service, false)) return true;
    if (this.recovery.isNeeded) return this.recovery.run(service).then(() => true);
    return (await this.uploader.sendBatch(service)) || this.shares.sendNext(service, true);
  }

  private async pull(service: SyncService) {
    // Cleared first: news that arrives during the request may be newer than its reply.
    this.isPullDue = false;
    if (await this.downloader.pullPage(service)) this.isPullDue = true;
    else this.shares.settle();
  }
}
