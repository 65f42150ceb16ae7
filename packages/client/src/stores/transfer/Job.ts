import { yieldToScreen, type Clock } from '../../ports';

const sliceMs = 12;

export class JobCancelled extends Error {}

/** Long work that shares the one thread with the screen, and that the user can stop. */
export class Job {
  private isCancelled = false;
  private sliceEnd: number;

  constructor(private readonly clock: Clock) {
    this.sliceEnd = clock.now() + sliceMs;
  }

  cancel(): void {
    this.isCancelled = true;
  }

  /** Awaited between small steps. Throws `JobCancelled` once the job is cancelled. */
  readonly pace = async (): Promise<void> => {
    if (this.clock.now() >= this.sliceEnd) {
      await yieldToScreen(this.clock);
      this.sliceEnd = this.clock.now() + sliceMs;
    }
    if (this.isCancelled) throw new JobCancelled();
  };
}
