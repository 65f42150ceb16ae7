export interface Clock {
  now(): number;
  /** Returns the way to cancel. */
  after(ms: number, run: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

/** Awaited between slices of long work, so that the screen can paint and take input. */
export function yieldToScreen(clock: Clock): Promise<void> {
  return new Promise((resolve) => clock.after(0, resolve));
}
