import type { Clock } from '../ports';

interface Timer {
  at: number;
  run: () => unknown;
}

/** Time that passes only when a test says so. A timer that returns a promise is awaited. */
export class FakeClock implements Clock {
  private timers: Timer[] = [];

  constructor(private time = Date.UTC(2027, 0, 10, 15)) {}

  now() {
    return this.time;
  }

  after(ms: number, run: () => unknown) {
    const timer = { at: this.time + ms, run };
    this.timers.splice(this.timers.findLastIndex(({ at }) => at <= timer.at) + 1, 0, timer);
    return () => void (this.timers = this.timers.filter((other) => other !== timer));
  }

  async pass(ms: number) {
    const end = this.time + ms;
    await promisesSettled();
    while (this.timers.length > 0 && this.timers[0].at <= end) await this.runNext();
    this.time = end;
  }

  /** Lets as much time pass as the promise needs. */
  async until<T>(promise: Promise<T>): Promise<T> {
    let isSettled = false;
    const settle = () => (isSettled = true);
    promise.then(settle, settle);
    await promisesSettled();
    while (!isSettled && this.timers.length > 0) await this.runNext();
    if (!isSettled) throw new Error('The promise waits for something other than time');
    return promise;
  }

  private async runNext() {
    const { at, run } = this.timers.shift()!;
    this.time = at;
    await run();
    await promisesSettled();
  }
}

function promisesSettled() {
  return new Promise(setImmediate);
}
