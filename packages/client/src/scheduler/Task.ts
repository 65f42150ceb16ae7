import { runInAction, type IAtom } from 'mobx';
import type { Clock } from '../ports/Clock';

/** Yields between small steps. `pause` ends the slice there, so that the screen is drawn. */
export type Steps = Generator<'pause' | void, void>;

export class TaskCancelled extends Error {}

/** For the `catch` of work that nobody awaits. */
export function unlessCancelled(error: unknown): void {
  if (!(error instanceof TaskCancelled)) throw error;
}

// Storing a slice and redrawing for it come on top of its time, which the count keeps in check.
const slice = { ms: 10, steps: 200 };
const redrawMs = { first: 1000, longest: 8000 };

/** One piece of long work. Once it is cancelled, its next pause throws `TaskCancelled`. */
export class Task {
  private isCancelled = false;
  private sliceEnd: number;
  private readonly held = new Set<IAtom>();
  private holdMs = redrawMs.first;
  private cancelRedraw: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly thread: { holder: Task | null },
    private readonly nextTurn: () => Promise<void>,
  ) {
    this.sliceEnd = clock.now() + slice.ms;
  }

  /** Lets the screen and more urgent tasks go first. */
  async pause(): Promise<void> {
    await this.nextTurn();
    this.sliceEnd = this.clock.now() + slice.ms;
    if (this.isCancelled) throw new TaskCancelled();
  }

  /** Awaited between small steps. It pauses only when the slice is used up. */
  readonly pace = async (): Promise<void> => {
    if (this.isCancelled) throw new TaskCancelled();
    if (this.clock.now() >= this.sliceEnd) await this.pause();
  };

  /** The first slice runs at once. */
  each<T>(items: readonly T[], visit: (item: T) => void): Promise<void> {
    return this.run(visits(items, visit));
  }

  async run(steps: Steps): Promise<void> {
    while (!runInAction(() => this.runSlice(steps))) await this.pause();
  }

  /** Redrawing a list costs far more than a slice, and moves rows under the finger. */
  holdRedraw(atom: IAtom): void {
    this.held.add(atom);
    this.cancelRedraw ??= this.clock.after(this.holdMs, () =>
      this.redraw(Math.min(this.holdMs * 2, redrawMs.longest)),
    );
  }

  /** Has what it changed drawn. It may be taken up again. */
  finish(): void {
    this.redraw(redrawMs.first);
  }

  cancel(): void {
    this.isCancelled = true;
    this.finish();
  }

  /** Says whether that was the last. */
  private runSlice(steps: Steps): boolean {
    const { thread, clock } = this;
    const [outer, deadline] = [thread.holder, clock.now() + slice.ms];
    thread.holder = this;
    try {
      for (let count = 1; ; count++) {
        const { done, value } = steps.next();
        if (done) return true;
        if (value === 'pause' || count === slice.steps || clock.now() >= deadline) return false;
      }
    } finally {
      thread.holder = outer;
    }
  }

  private redraw(nextHoldMs: number) {
    this.cancelRedraw?.();
    this.cancelRedraw = null;
    this.holdMs = nextHoldMs;
    const atoms = [...this.held];
    this.held.clear();
    runInAction(() => atoms.forEach((atom) => atom.reportChanged()));
  }
}

function* visits<T>(items: readonly T[], visit: (item: T) => void): Steps {
  for (let at = 0; at < items.length; at++) {
    if (at > 0) yield;
    visit(items[at]!);
  }
}
