import { computed, makeObservable, observable, runInAction } from 'mobx';
import type { Ports, SyncService } from '../ports';
import type { Replica } from '../replica';
import { Backoff } from './Backoff';
import { Connection, obstacleIn, type News, type SyncObstacle } from './Connection';
import { Outbox } from './Outbox';
import { StorageNeededError } from './RestoreRecovery';
import { ShareQueue } from './ShareQueue';
import { SyncSteps } from './SyncSteps';

export type SyncStatus = 'idle' | 'sending' | 'offline' | 'needs-sign-in' | 'storage-failure';

/** Decides when to sync. It makes one request at a time, and never discards anything. */
export class SyncEngine {
  readonly outbox: Outbox;
  readonly shares: ShareQueue;
  readonly connection: Connection;
  private readonly steps: SyncSteps;
  private readonly backoff: Backoff;
  private round: Promise<void> | null = null;
  /** Why another round must follow the one that is running. */
  private wokenBy: 'work' | 'retry' | null = null;
  /** The last step could not be taken without the device's store. */
  private readonly awaitsStorage = observable.box(false);
  private stopListening: (() => void) | null = null;

  /** `service` is null without an account: work is then stored and never sent. */
  constructor(
    private readonly replica: Replica,
    readonly service: SyncService | null,
    ports: Pick<Ports, 'clock' | 'scheduler' | 'lifecycle'>,
  ) {
    this.outbox = new Outbox(replica);
    this.shares = new ShareQueue(replica, () => this.wake());
    this.steps = new SyncSteps(replica, this.outbox, this.shares, ports);
    this.backoff = new Backoff(ports.clock);
    this.connection = new Connection(service, ports);
    makeObservable(this, { status: computed, unsentCount: computed });
  }

  /** What stopped the last request, until one succeeds. Observable, like every getter here. */
  get obstacle(): SyncObstacle | null {
    return this.connection.obstacleTo('notebook') ?? null;
  }

  get status(): SyncStatus {
    if (this.replica.storageFailure) return 'storage-failure';
    if (this.obstacle) return this.obstacle === 'unauthorized' ? 'needs-sign-in' : 'offline';
    return this.service && this.unsentCount > this.outbox.refused.length ? 'sending' : 'idle';
  }

  /** Whether what is written now can be expected to reach the account. */
  get isGettingThrough(): boolean {
    return !!this.service && this.replica.loaded && !this.obstacle && !this.awaitsStorage.get();
  }

  /** Waiting and refused documents, and share commands. Whole once the replica has loaded. */
  get unsentCount(): number {
    return this.outbox.count + this.shares.pending.length;
  }

  /** Until then an empty notebook may only be one that has not arrived. */
  get firstPullDone(): boolean {
    return !this.service || this.replica.position.caughtUp;
  }

  /** The first pull is on its way, so a screen with nothing to show should say "loading". */
  get awaitingFirstPull(): boolean {
    return !this.firstPullDone && !this.obstacle;
  }

  get liveConnected(): boolean {
    return this.connection.live?.connected ?? false;
  }

  start(): void {
    if (!this.service || this.stopListening) return;
    const wake = () => this.wake();
    const unsubscribe = this.connection.follow('notebook', (news) => this.hear(news));
    this.replica.records.waitingListeners.add(wake);
    this.stopListening = () => {
      unsubscribe();
      this.replica.records.waitingListeners.delete(wake);
    };
    this.connection.live?.open();
    this.wake();
  }

  stop(): void {
    this.stopListening?.();
    this.stopListening = null;
    this.pause();
  }

  /** Tries everything at once, refused documents too. Resolves when done or stopped by a failure. */
  async syncNow(): Promise<void> {
    for (const draft of this.replica.openDrafts) draft.flush();
    this.outbox.unparkAll();
    this.retry();
    while (this.round) await this.round;
  }

  /** Syncs, and says whether the server has just shown that it holds all that is not unsent. */
  async confirm(): Promise<boolean> {
    await this.syncNow();
    return this.isActive && !this.steps.isPullDue && !this.backoff.isWaiting;
  }

  /** After the same user has signed in again. */
  resume(): void {
    if (!this.stopListening) return;
    this.setObstacle(null);
    this.connection.live?.open();
    this.retry();
  }

  /** Something may have become due. */
  wake(): void {
    if (!this.isActive || (this.backoff.isWaiting && !this.steps.canPullMeanwhile)) return;
    this.wokenBy ??= 'work';
    this.round ??= this.runRound();
  }

  private get isActive() {
    return this.stopListening !== null && this.obstacle !== 'unauthorized';
  }

  private pullSoon() {
    this.steps.isPullDue = true;
    this.wake();
  }

  private retry() {
    this.backoff.reset();
    this.wokenBy = 'retry';
    this.pullSoon();
  }

  private async runRound() {
    await this.replica.whenLoaded();
    while (this.isActive && (this.backoff.isWaiting ? this.steps.canPullMeanwhile : this.wokenBy)) {
      if (this.backoff.isWaiting) {
        await this.steps.pullMeanwhile(this.service!);
        continue;
      }
      this.wokenBy = null;
      try {
        if (!(await this.steps.takeNext(this.service!))) continue;
        this.backoff.reset();
        this.setObstacle(null);
        if (this.isActive) this.connection.pollLater('notebook', true, () => this.pullSoon());
        this.wokenBy ??= 'work';
      } catch (error) {
        this.fail(error);
      }
    }
    this.round = null;
  }

  private fail(error: unknown) {
    // The request began before a reconnection or a new sign-in, so its failure says nothing.
    if (!this.isActive || this.wokenBy === 'retry') return;
    const obstacle = obstacleIn(error);
    if (obstacle === 'unauthorized') this.pause();
    else this.backoff.wait(() => this.wake());
    if (obstacle) this.setObstacle(obstacle);
    else if (error instanceof StorageNeededError) runInAction(() => this.awaitsStorage.set(true));
    // A fault of the app's own is left unhandled, so that it reaches the crash log.
    else void Promise.reject(error);
  }

  private pause() {
    this.backoff.reset();
    this.connection.cancelPoll('notebook');
    this.connection.live?.close();
  }

  private hear(news: News) {
    const { type } = news;
    if (!this.isActive) return;
    if (type === 'account' || type === 'foreground' || type === 'ready')
      this.outbox.unparkOverQuota();
    if (news.type === 'account') {
      this.steps.hearOfWrite(news.head);
      this.wake();
    }
    // A server on the same machine still answers, so only a failed request proves "offline".
    if (type === 'dropped' || type === 'offline') this.pullSoon();
    if (type === 'online' || (type === 'foreground' && !this.liveConnected))
      this.connection.live?.open();
    if (type === 'online' || type === 'foreground' || type === 'ready') this.retry();
  }

  private setObstacle(obstacle: SyncObstacle | null) {
    runInAction(() => {
      this.connection.report('notebook', obstacle);
      this.awaitsStorage.set(false);
    });
  }
}
