import type { LiveMessage } from '@notebook/model';
import { observable, runInAction } from 'mobx';
import { requestTimeoutMs, type Clock, type SyncService } from '../ports';
import { Backoff } from './Backoff';

/** `ready` comes after each reconnection, when news was missed. `dropped` ends one that worked. */
export type LiveNews = LiveMessage | { type: 'dropped' };

/** Keeps the live socket open, reconnecting by itself. */
export class LiveChannel {
  private readonly isReady = observable.box(false);
  private readonly backoff: Backoff;
  private hangUp?: () => void;
  private cancelTimeout?: () => void;

  constructor(
    private readonly service: SyncService,
    private readonly clock: Clock,
    private readonly tell: (news: LiveNews) => void,
  ) {
    this.backoff = new Backoff(clock);
  }

  /** Observable. */
  get connected(): boolean {
    return this.isReady.get();
  }

  /** Connects now, in place of any connection that there is. */
  open(): void {
    this.close();
    this.connect();
  }

  close(): void {
    this.backoff.reset();
    this.disconnect();
  }

  /** Edits to shared notes are told only for these groups. It outlasts a reconnection. */
  watchGroups(groupIds: string[]): void {
    this.service.watchGroups?.(groupIds);
  }

  private connect() {
    this.cancelTimeout = this.clock.after(requestTimeoutMs, () => this.lose());
    try {
      this.hangUp = this.service.listen({
        onMessage: (message) => this.hear(message),
        onClose: () => this.lose(),
      });
    } catch {
      // A browser throws at once where its policy forbids the socket. Polling covers for it.
      this.lose();
    }
  }

  private hear(message: LiveMessage) {
    if (message.type === 'ready') {
      this.cancelTimeout?.();
      this.backoff.reset();
      runInAction(() => this.isReady.set(true));
    }
    this.tell(message);
  }

  private lose() {
    const wasConnected = this.connected;
    this.disconnect();
    this.backoff.wait(() => this.connect());
    if (wasConnected) this.tell({ type: 'dropped' });
  }

  private disconnect() {
    this.cancelTimeout?.();
    this.hangUp?.();
    this.hangUp = undefined;
    runInAction(() => this.isReady.set(false));
  }
}
