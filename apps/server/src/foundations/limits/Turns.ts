import { setImmediate as nextTurnOfLoop, setTimeout as pause } from 'node:timers/promises';

/** How much makes one slice of a long job. */
export const sliceLimits = { rows: 50, bytes: 128_000 } as const;

/** While others use the server, one account's long work gets a fifth of its time. */
const restPerMsOfWork = 4;
const longestRestMs = 500;
const inUseForMs = 1000;

interface Visit {
  accountId: string;
  at: number;
}

/** Shares this process's one thread, and its database connections, between accounts. */
export class Turns {
  private readonly lastInLine = new Map<string, Promise<void>>();
  /** The latest requests of two different accounts, the later first. */
  private visits: (Visit | undefined)[] = [];

  /** An account's requests start one at a time, with other people's in between. */
  start(accountId: string): Promise<void> {
    const other = this.visits.find((visit) => visit?.accountId !== accountId);
    this.visits = [{ accountId, at: performance.now() }, other];
    return this.join(`start ${accountId}`, accountId, false, async () => {});
  }

  /** An account's writes wait here, where they hold no connection, and not for its lock. */
  take<T>(accountId: string, work: () => Promise<T>): Promise<T> {
    return this.join(accountId, accountId, false, work);
  }

  /** A few milliseconds of a long job. Neither kind of turn may be asked for inside another. */
  slice<T>(accountId: string, work: () => Promise<T>): Promise<T> {
    return this.join(accountId, accountId, true, work);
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

  private isUsedByOthers(accountId: string): boolean {
    const since = performance.now() - inUseForMs;
    return this.visits.some((visit) => visit && visit.accountId !== accountId && visit.at > since);
  }
}
