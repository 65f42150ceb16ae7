import type { LiveMessage } from '@notebook/model';
import type { Transaction } from '../db';

/** `sessions` and `missed` are for the server's end of a socket, and never reach a device. */
export type Signal = LiveMessage | { type: 'sessions' } | { type: 'missed' };

export interface Announcement {
  userIds: string[];
  signal: Signal;
}

type Listener = (signal: Signal) => void;

/** Tells people's connected devices that something changed, on whichever instance they are. */
export class LiveHub {
  private readonly listeners = new Map<string, Set<Listener>>();

  constructor(private readonly relay: (announcement: Announcement) => void) {}

  publish(tx: Transaction, userIds: string[], message: LiveMessage): void {
    this.announceAfter(tx, { userIds, signal: message });
  }

  /** Closes those of the user's sockets whose session is gone once `tx` commits. */
  sessionsEnded(tx: Transaction, userId: string): void {
    this.announceAfter(tx, { userIds: [userId], signal: { type: 'sessions' } });
  }

  subscribe(userId: string, listener: Listener): () => void {
    const listeners = this.listeners.get(userId) ?? new Set();
    this.listeners.set(userId, listeners.add(listener));
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) this.listeners.delete(userId);
    };
  }

  deliver({ userIds, signal }: Announcement): void {
    for (const userId of userIds) this.listeners.get(userId)?.forEach((listen) => listen(signal));
  }

  deliverToAll(signal: Signal): void {
    this.deliver({ userIds: [...this.listeners.keys()], signal });
  }

  private announceAfter(tx: Transaction, announcement: Announcement): void {
    tx.afterCommit(() => {
      this.deliver(announcement);
      this.relay(announcement);
    });
  }
}
