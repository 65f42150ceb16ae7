import { quotaExceeded } from '@notebook/model';
import { computed, makeObservable, observable, runInAction } from 'mobx';
import { RefusedError, type Clock, type PhotoService } from '../../ports';
import { Backoff } from '../../sync/Backoff';
import type { Mentions } from './Mentions';
import type { PhotoFiles } from './PhotoFiles';

/** Statuses that are about one file, and say nothing of the next. */
const refusalsOfFile = [400, 413, 415];

export interface QueueParts {
  service: PhotoService;
  files: PhotoFiles;
  mentions: Mentions;
  clock: Clock;
  /** Fetches one more for a device that keeps them all. False when none is left. */
  fetchNext(): Promise<boolean>;
}

/** Sends files one at a time, apart from the words. A file that nothing names stays here. */
export class PhotoQueue {
  isOverQuota = false;
  /** The last request got no answer, or a fault of the server's. */
  isStuck = false;
  /** Set aside until the next launch or manual sync. */
  readonly refused = observable.set<string>();
  /** What the server asked for, which only its History may name. */
  private wanted: string[] = [];
  private readonly backoff: Backoff;
  private round: Promise<void> | null = null;
  private isWoken = false;
  private isCheckDue = false;
  private isStopped = false;

  constructor(private readonly parts: QueueParts) {
    this.backoff = new Backoff(parts.clock);
    makeObservable(this, { isOverQuota: observable, isStuck: observable, unsent: computed });
  }

  /** Those in notes. History is a safety net, not work that the user is waiting for. */
  get unsent(): string[] {
    const { files, mentions } = this.parts;
    return [...files.unsent].filter((id) => mentions.isInNote(id));
  }

  wake(): void {
    if (this.isStopped || this.backoff.isWaiting) return;
    this.isWoken = true;
    this.round ??= this.runRound();
  }

  /** Asks the server what it lacks. */
  check(): void {
    this.isCheckDue = true;
    this.wake();
  }

  retry(): void {
    this.backoff.reset();
    this.check();
  }

  /** Tries everything at once, and says whether the server has just told what it lacks. */
  async confirm(): Promise<boolean> {
    runInAction(() => this.refused.clear());
    this.retry();
    while (this.round) await this.round;
    return !this.isCheckDue;
  }

  stop(): void {
    this.isStopped = true;
    this.backoff.reset();
  }

  private async runRound() {
    while (this.isWoken && !this.isStopped) {
      this.isWoken = false;
      try {
        if (await this.takeNext()) this.isWoken = true;
        this.backoff.reset();
        runInAction(() => (this.isStuck = false));
      } catch {
        runInAction(() => (this.isStuck = true));
        if (!this.isStopped) this.backoff.wait(() => this.wake());
        break;
      }
    }
    this.round = null;
  }

  private async takeNext(): Promise<boolean> {
    const id = this.nextToSend;
    if (this.isCheckDue) await this.askWhatIsMissing();
    else if (id !== undefined && !this.isOverQuota) await this.send(id);
    else return this.parts.fetchNext();
    return true;
  }

  private get nextToSend() {
    const isDue = (id: string) => this.parts.files.unsent.has(id) && !this.refused.has(id);
    return this.unsent.find(isDue) ?? this.wanted.find(isDue);
  }

  private async askWhatIsMissing() {
    const { service, files } = this.parts;
    this.isCheckDue = false;
    if (![...files.held.values()].some(({ state }) => state !== 'shared')) return;
    try {
      const held = (await service.missing()).filter((id) => files.held.has(id));
      for (const id of held) if (!files.unsent.has(id)) files.update(id, { state: 'unsent' });
      this.wanted = held;
      if (this.isOverQuota) await this.lookForRoom();
    } catch (error) {
      this.isCheckDue = true;
      throw error;
    }
  }

  /** Asking costs a few bytes, where trying would cost the photo's. */
  private async lookForRoom() {
    const { service, files } = this.parts;
    const usage = await service.usage();
    const next = files.held.get(this.nextToSend ?? '');
    const isFull = !!usage && !!next && usage.used + next.size > usage.photoQuota;
    runInAction(() => (this.isOverQuota = isFull));
  }

  private async send(id: string) {
    const { service, files } = this.parts;
    const bytes = await files.read(id);
    if (!bytes) return files.remove(id);
    try {
      await service.put(id, bytes);
      files.update(id, { state: 'sent' });
    } catch (error) {
      if (!(error instanceof RefusedError && refusalsOfFile.includes(error.status))) throw error;
      runInAction(() => {
        if (error.code === quotaExceeded) this.isOverQuota = true;
        else this.refused.add(id);
      });
    }
  }
}
