import { setImmediate as nextTurnOfLoop, setTimeout as pause } from 'node:timers/promises';

export interface SliceLimits {
  rows: number;
  bytes: number;
}

/** How much makes one slice of a long job. */
export const sliceLimits: SliceLimits = { rows: 50, bytes: 128_000 };
/** Each slice that writes waits for the disk, so they are longer when they hold nobody up. */
const sliceLimitsAlone: SliceLimits = { rows: 250, bytes: 1_000_000 };

/** While others use the server, one account's long work gets a fifth of its time. */
const restPerMsOfWork = 4;
const longestRestMs = 500;
const inUseForMs = 1000;

/** Shares this process's one thread, and its database connections, between accounts. */
export class Turns {
  private readonly lastInLine = new Map<string, Promise<void>>();
  /** By account, the time of its latest request unless that is long work itself. Oldest first. */
  private readonly visits = new Map<string, number>();

  /** An account's requests start one at a time, with other people's in between. */
  start(accountId: string): Promise<void> {
    this.forgetOldVisits();
    this.visits.delete(accountId);
    this.visits.set(accountId, performance.now());
    return this.join(`start ${accountId}`, accountId, false, async () => {});
  }

  /** An account's writes wait here, where they hold no connection, and not for its lock. */
  take<T>(accountId: string, work: () => Promise<T>): Promise<T> {
    return this.join(accountId, accountId, false, work);
  }

  /** A few milliseconds of a long job. Neither kind of turn may be asked for inside another. */
  slice<T>(accountId: string, work: () => Promise<T>): Promise<T> {
    this.visits.delete(accountId);
    return this.join(accountId, accountId, true, work);
  }

  sliceLimitsFor(accountId: string): SliceLimits {
    return this.isUsedByOthers(accountId) ? sliceLimits : sliceLimitsAlone;
  }

  isUsedByOthers(accountId: string): boolean {
    this.forgetOldVisits();
    return this.visits.size > (this.visits.has(accountId) ? 1 : 0);
  }

  private join<T>(line: string, accountId: string, goesOn: boolean, work: () => Promise<T>) {
    let startedAt = 0;
    const result = (this.lastInLine.get(line) ?? Promise.resolve()).then(() => {
      startedAt = performance.now();
      return work();
    });
    const isLast = () => this.lastInLine.get(line) === rested;
    const rest = async () => {
      await nextTurnOfLoop();
      if ((goesOn || !isLast()) && this.isUsedByOthers(accountId)) {
        await pause(Math.min((performance.now() - startedAt) * restPerMsOfWork, longestRestMs));
      }
      if (isLast()) this.lastInLine.delete(line);
    };
    const rested: Promise<void> = result.then(rest, rest);
    this.lastInLine.set(line, rested);
    return result;
  }

  private forgetOldVisits() {
    const since = performance.now() - inUseForMs;
    for (const [accountId, at] of this.visits) {
      if (at > since) return;
      this.visits.delete(accountId);
    }
  }
}
