import { RefusedError, type Ports, type SyncService } from '../ports';
import type { Replica } from '../replica';
import { Downloader } from './Downloader';
import { HistoryCollector } from './HistoryCollector';
import type { Outbox } from './Outbox';
import { PatchSender } from './PatchSender';
import { RestoreRecovery } from './RestoreRecovery';
import type { ShareQueue } from './ShareQueue';
import { Uploader } from './Uploader';

/** Chooses the next request, and makes it. */
export class SyncSteps {
  isPullDue = true;
  /** Heads that the socket told of. Those that this device made itself need no pull. */
  private readonly announced = new Set<string>();
  private hasSendFailed = false;
  private readonly sender: PatchSender;
  private readonly uploader: Uploader;
  private readonly downloader: Downloader;
  private readonly recovery: RestoreRecovery;
  private readonly history: HistoryCollector;

  constructor(
    private readonly replica: Replica,
    outbox: Outbox,
    private readonly shares: ShareQueue,
    ports: Pick<Ports, 'clock' | 'scheduler'>,
  ) {
    this.sender = new PatchSender(replica);
    this.uploader = new Uploader(replica, outbox, this.sender, ports);
    this.downloader = new Downloader(replica, ports);
    this.recovery = new RestoreRecovery(replica, ports);
    this.history = new HistoryCollector(replica, ports.clock);
  }

  /** A link or a server that takes no upload may still give what others wrote. */
  get canPullMeanwhile(): boolean {
    return this.hasSendFailed && this.hasNews && !this.recovery.isNeeded;
  }

  hearOfWrite(head?: string | null): void {
    if (head) this.announced.add(head);
    else this.isPullDue = true;
  }

  /** Says whether there was anything to do. */
  async takeNext(service: SyncService): Promise<boolean> {
    try {
      this.hasSendFailed = true;
      const hasSent = await this.send(service);
      this.hasSendFailed = false;
      if (hasSent) return true;
      // Last, so that a long history on a weak link holds up nothing but its own deletion.
      if (!this.hasNews) return await this.history.fetchNext(service);
      if (await this.pull(service)) this.shares.settle();
    } catch (error) {
      this.isPullDue = true;
      const isRestored = error instanceof RefusedError && error.code === 'unknown-head';
      if (!isRestored) throw error;
      this.recovery.noticeUnknownHead();
    }
    return true;
  }

  /** Its failure is left for the next try to meet. */
  async pullMeanwhile(service: SyncService): Promise<void> {
    try {
      await this.pull(service);
    } catch {
      this.isPullDue = true;
      this.hasSendFailed = false;
    }
  }

  private get hasNews() {
    for (const head of this.announced) if (this.sender.hasMade(head)) this.announced.delete(head);
    return this.isPullDue || this.announced.size > 0;
  }

  private async send(service: SyncService): Promise<boolean> {
    // An unshare must reach the server before any edit made after it.
    if (await this.shares.sendNext(service, false)) return (this.isPullDue = true);
    if (this.recovery.isNeeded)
      return this.recovery.run(service).then(() => (this.isPullDue = true));
    if (await this.uploader.sendBatch(service)) {
      this.rewindIfMissed();
      // Only a pull settles share commands.
      this.isPullDue ||= !this.sender.isCaughtUp || this.replica.shares.entries().length > 0;
      return true;
    }
    return (await this.shares.sendNext(service, true)) && (this.isPullDue = true);
  }

  private rewindIfMissed() {
    const { reconciler, position } = this.replica;
    if (!reconciler.hasMissedChange) return;
    reconciler.hasMissedChange = false;
    position.rewind();
    this.isPullDue = true;
  }

  /** Says whether it reached the end. */
  private async pull(service: SyncService) {
    // Cleared first: news that arrives during the request may be newer than its reply.
    this.isPullDue = false;
    this.announced.clear();
    const hasMore = await this.downloader.pullPage(service);
    this.isPullDue ||= hasMore;
    return !hasMore;
  }
}
