import { observable, runInAction } from 'mobx';
import { RefusedError, UnreachableError } from '../ports';
import type { LifecycleEvent, Ports, SyncService } from '../ports';
import { LiveChannel, type LiveNews } from './LiveChannel';

/** `server` is an answer such as 429 or 503, the server's own or its proxy's. */
export type SyncObstacle = UnreachableError['reason'] | 'unauthorized';
export type News = LiveNews | { type: LifecycleEvent };

/** With the socket up, polling only guards against a message that was lost. */
const pollMs = {
  notebook: {
    polling: { watched: 5000, unwatched: 60_000 },
    live: { watched: 60_000, unwatched: 300_000 },
  },
  groups: {
    polling: { watched: 4000, unwatched: 60_000 },
    live: { watched: 300_000, unwatched: 3_600_000 },
  },
};
type Subject = keyof typeof pollMs;

/** The device's link to the server: its socket, its polling, and how its last requests went. */
export class Connection {
  readonly live: LiveChannel | null;
  isInBackground = false;
  /** By subject, since an answer about groups is no sign that the notes got through. */
  private readonly outcomes = observable.map<Subject, SyncObstacle | null>();
  private readonly polls = new Map<Subject, () => void>();
  private readonly listeners = new Set<(news: News) => void>();

  constructor(
    service: SyncService | null,
    private readonly ports: Pick<Ports, 'clock' | 'lifecycle'>,
  ) {
    this.live =
      service &&
      new LiveChannel(service, ports.clock, (news) => this.listeners.forEach((hear) => hear(news)));
  }

  /** What stopped the last request. Null if it was answered, undefined before any. Observable. */
  obstacleTo(subject: Subject): SyncObstacle | null | undefined {
    return this.outcomes.get(subject);
  }

  report(subject: Subject, obstacle: SyncObstacle | null): void {
    runInAction(() => this.outcomes.set(subject, obstacle));
  }

  /** Hears the socket and the device. Returns the way to stop, which also ends its polling. */
  follow(subject: Subject, listener: (news: News) => void): () => void {
    this.listeners.add(listener);
    const unsubscribe = this.ports.lifecycle.subscribe((type) => {
      if (type === 'background' || type === 'foreground')
        this.isInBackground = type === 'background';
      listener({ type });
    });
    return () => {
      unsubscribe();
      this.listeners.delete(listener);
      this.cancelPoll(subject);
    };
  }

  /** In place of any poll that the subject was waiting for. */
  pollLater(subject: Subject, isWatched: boolean, poll: () => void): void {
    this.cancelPoll(subject);
    const isLive = this.live?.connected && !this.obstacleTo(subject);
    const { watched, unwatched } = pollMs[subject][isLive ? 'live' : 'polling'];
    const waitMs = isWatched && !this.isInBackground ? watched : unwatched;
    this.polls.set(subject, this.ports.clock.after(waitMs, poll));
  }

  cancelPoll(subject: Subject): void {
    this.polls.get(subject)?.();
  }
}

/** Null for a fault of the app's own. */
export function obstacleIn(error: unknown): SyncObstacle | null {
  if (error instanceof RefusedError) return error.status === 401 ? 'unauthorized' : 'server';
  return error instanceof UnreachableError ? error.reason : null;
}
