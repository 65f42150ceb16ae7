import { runInAction } from 'mobx';
import type { Clock } from '../../ports';

/** Does a little of the work, and says whether more is left. */
export type Job = () => boolean;

const sliceMs = 8;
const drawingMs = 150;

/** Runs long jobs one at a time, in slices short enough for the screen to stay live. */
export class Slicer {
  private jobs: Job[] = [];
  private cancelTimer: (() => void) | null = null;

  constructor(private readonly clock: Clock) {}

  /**
   * Someone is waiting: the job goes first, and its first slice runs at once. If by then it
   * `hasEnough` for the screen, the rest waits until that is drawn.
   */
  now(job: Job, hasEnough = () => false): void {
    if (!this.slice(job, hasEnough)) return;
    this.jobs.unshift(job);
    this.cancelTimer?.();
    this.cancelTimer = null;
    this.schedule(hasEnough() ? drawingMs : 0);
  }

  later(job: Job): void {
    this.jobs.push(job);
    this.schedule();
  }

  close(): void {
    this.jobs = [];
    this.cancelTimer?.();
  }

  private schedule(delayMs = 0) {
    if (this.jobs.length === 0) return;
    this.cancelTimer ??= this.clock.after(delayMs, () => {
      this.cancelTimer = null;
      const job = this.jobs[0]!;
      if (!this.slice(job)) this.jobs = this.jobs.filter((other) => other !== job);
      this.schedule();
    });
  }

  private slice(job: Job, hasEnough = () => false): boolean {
    const deadline = this.clock.now() + sliceMs;
    return runInAction(() => {
      while (job()) if (this.clock.now() >= deadline || hasEnough()) return true;
      return false;
    });
  }
}
