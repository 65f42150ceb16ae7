import {
  lengthChange,
  mapRange,
  type TextChange,
  type TextEdit,
  type TextRange,
} from './textChange';

/** Keystrokes closer together than this are undone together. */
const pauseMs = 1000;
const mostSteps = 200;

/** Undo for a text field that has none of its own. It takes back only what was written here. */
export class UndoHistory {
  private steps: TextEdit[] = [];
  private lastTypedAt = -Infinity;

  get canUndo(): boolean {
    return this.steps.length > 0;
  }

  /** `typedAt` is left out for a command, which is always a step of its own. */
  record(before: string, selection: TextRange, change: TextChange, typedAt?: number): void {
    const last = this.steps.at(-1);
    const continues =
      last !== undefined &&
      typedAt !== undefined &&
      typedAt - this.lastTypedAt < pauseMs &&
      change.start <= last.change.end &&
      change.end >= last.change.start;
    // A new line starts a new step, or steady typing would be undone a page at a time.
    this.lastTypedAt = typedAt === undefined || change.text.includes('\n') ? -Infinity : typedAt;

    if (continues) {
      const start = Math.min(change.start, last.change.start);
      const end = Math.max(change.end, last.change.end);
      const text =
        before.slice(start, last.change.start) +
        last.change.text +
        before.slice(last.change.end, end);
      last.change = { start, end: end + lengthChange(change), text };
    } else {
      const text = before.slice(change.start, change.end);
      const undo = { start: change.start, end: change.start + change.text.length, text };
      this.steps.push({ change: undo, selection });
      if (this.steps.length > mostSteps) this.steps.shift();
    }
  }

  undo(): TextEdit | null {
    this.lastTypedAt = -Infinity;
    return this.steps.pop() ?? null;
  }

  /** Carries the steps over another device's changes. Those it rewrote, and all older, are given up. */
  moveThrough(changes: readonly TextChange[]): void {
    // Last first, so that each one's offsets still hold.
    for (const change of [...changes].reverse()) this.moveThroughOne(change);
  }

  private moveThroughOne(change: TextChange): void {
    let outside = change;
    for (let index = this.steps.length - 1; index >= 0; index--) {
      const step = this.steps[index]!;
      if (outside.end <= step.change.start) {
        step.change = shifted(step.change, lengthChange(outside));
      } else if (outside.start >= step.change.end) {
        outside = shifted(outside, lengthChange(step.change));
      } else {
        this.steps = this.steps.slice(index + 1);
        return;
      }
      step.selection = mapRange(step.selection, [outside]);
    }
  }
}

function shifted(change: TextChange, by: number): TextChange {
  return { ...change, start: change.start + by, end: change.end + by };
}
