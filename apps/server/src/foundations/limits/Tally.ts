/** Counts what each holder has open, up to a limit. */
export class Tally {
  private readonly counts = new Map<string, number>();

  constructor(private readonly limit: number) {}

  /** Returns the way to give it back, which may be called again, or null at the limit. */
  take(holder: string): (() => void) | null {
    const count = this.counts.get(holder) ?? 0;
    if (count >= this.limit) return null;
    this.counts.set(holder, count + 1);
    let isHeld = true;
    return () => {
      if (!isHeld) return;
      isHeld = false;
      const left = this.counts.get(holder)! - 1;
      if (left > 0) this.counts.set(holder, left);
      else this.counts.delete(holder);
    };
  }
}
