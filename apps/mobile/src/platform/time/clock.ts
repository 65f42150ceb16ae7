import { systemClock, type Clock } from '@notebook/client';

/**
 * React Native fires even a zero timer only at the next frame, and its `setImmediate` is a
 * microtask. An idle callback is a task of its own, run as soon as touches and drawing have had theirs.
 */
export const clock: Clock = {
  now: systemClock.now,
  after(ms, run) {
    if (ms > 0) return systemClock.after(ms, run);
    const handle = requestIdleCallback(() => run());
    return () => cancelIdleCallback(handle);
  },
};
