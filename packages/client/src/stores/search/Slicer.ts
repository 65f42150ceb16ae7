import { runInAction } from 'mobx';
import type { Clock } from '../../ports';

/** Does a little of the work, and says whether more is left. */
export type Job = () => boolean;

const sliceMs = 8;

/** Runs long jobs one at a time, in slices short enough for the screen to stay live. */
export class Slicer {
  private jobs: Job[] = [];
  private cancelTimer: (() => void) | null = null;

  constructor(private readonly clock: Clock) {}

  /** Someone is waiting: the job goes first, and its first slice runs at once. */
  now(job: Job): void {
    if (this.slice(job)) this.jobs.unshift(job);
    this.schedule();
  }

  later(job: Job): void {
    this.jobs.push(job);
    this.schedule();
  }

  close(): void {
    this.jobs = [];
    this.cancelTimer?.();
  }

  private schedule() {
    if (this.jobs.length === 0) return;
    this.cancelTimer ??= this.clock.after(0, () => {
      this.cancelTimer = null;
      const job = this.jobs[0]!;
      if (!this.slice(job)) this.jobs = this.jobs.filter((other) => other !== job);
      this.schedule();
    });
  }

  private slice(job: Job): boolean {
    const deadline = this.clock.now() + sliceMs;
    return runInAction(() => {
      while (job()) if (this.clock.now() >= deadline) return true;
      return false;
    });
  }
}
