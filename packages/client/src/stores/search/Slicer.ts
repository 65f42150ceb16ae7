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

  /** Someone is waiting: the job goes first, and runs at once for one slice or while `isUrgent`. */
  now(job: Job, isUrgent?: () => boolean): void {
    if (this.slice(job, isUrgent)) this.jobs.unshift(job);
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

  private slice(job: Job, isUrgent = () => true): boolean {
    const deadline = this.clock.now() + sliceMs;
    return runInAction(() => {
      while (job()) if (this.clock.now() >= deadline || !isUrgent()) return true;
      return false;
    });
  }
}
