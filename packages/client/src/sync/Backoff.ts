import type { Clock } from '../ports';

const firstMs = 2000;
const longestMs = 60_000;

/** Waits 2, 4, 8 … 60 seconds before each further try. */
export class Backoff {
  private delayMs = firstMs;
  private cancelTimer: (() => void) | null = null;

  constructor(private readonly clock: Clock) {}

  get isWaiting(): boolean {
    return this.cancelTimer !== null;
  }

  wait(retry: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.clock.after(this.delayMs, () => {
      this.cancelTimer = null;
      retry();
    });
    this.delayMs = Math.min(this.delayMs * 2, longestMs);
  }

  reset(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
    this.delayMs = firstMs;
  }
}
