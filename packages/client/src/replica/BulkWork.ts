import { runInAction, type IAtom } from 'mobx';
import type { Clock } from '../ports';
import { inSlices } from './inSlices';

const redrawMs = { first: 1000, longest: 8000 };

/**
 * Changes many documents, as a launch, a pull or an import does. Redrawing a list costs far more
 * than a slice of such work, and moves rows under the finger, so lists hear of it ever less often,
 * and when it ends.
 */
export class BulkWork {
  private readonly held = new Set<IAtom>();
  private isVisiting = false;
  private holdMs = redrawMs.first;
  private cancelTimer: (() => void) | null = null;

  constructor(private readonly clock: Clock) {}

  /** For the whole of the work, or its last part. */
  async run<T>(items: readonly T[], visit: (item: T) => void): Promise<void> {
    await this.runPart(items, visit);
    this.finish();
  }

  runPart<T>(items: readonly T[], visit: (item: T) => void): Promise<void> {
    return inSlices(items, this.clock, (item) => this.step(() => visit(item)));
  }

  /** For work that is sliced elsewhere. */
  step(change: () => void): void {
    this.isVisiting = true;
    try {
      change();
    } finally {
      this.isVisiting = false;
    }
  }

  finish(): void {
    this.release(redrawMs.first);
  }

  /** A change that the user makes in between is reported at once. */
  reportChanged(atom: IAtom): void {
    if (!this.isVisiting) return atom.reportChanged();
    this.held.add(atom);
    this.cancelTimer ??= this.clock.after(this.holdMs, () =>
      this.release(Math.min(this.holdMs * 2, redrawMs.longest)),
    );
  }

  private release(nextHoldMs: number) {
    this.cancelTimer?.();
    this.cancelTimer = null;
    this.holdMs = nextHoldMs;
    const atoms = [...this.held];
    this.held.clear();
    runInAction(() => atoms.forEach((atom) => atom.reportChanged()));
  }
}
