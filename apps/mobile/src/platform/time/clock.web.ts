import { systemClock, type Clock } from '@notebook/client';

/**
 * Long work waits no time between its slices. A browser stretches such a timer to 4 ms, and in a
 * hidden tab to a second, while a message arrives as soon as the screen has had its turn.
 */
function createClock(): Clock {
  const waiting = new Map<number, () => void>();
  const { port1, port2 } = new MessageChannel();
  let lastId = 0;
  port1.onmessage = ({ data: id }: MessageEvent<number>) => {
    const run = waiting.get(id);
    waiting.delete(id);
    run?.();
  };
  return {
    now: systemClock.now,
    after(ms, run) {
      if (ms > 0) return systemClock.after(ms, run);
      const id = ++lastId;
      waiting.set(id, run);
      port2.postMessage(id);
      return () => void waiting.delete(id);
    },
  };
}

export const clock = createClock();
