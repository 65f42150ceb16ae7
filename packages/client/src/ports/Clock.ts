export interface Clock {
  now(): number;
  /** With 0 ms, as soon as the screen has had its turn. Returns the way to cancel. */
  after(ms: number, run: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};
