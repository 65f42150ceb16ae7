/**
 * Runs `task` once at a time. Calls made during a run share one further run, so each caller's
 * promise settles after a run that began no earlier than the call.
 */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  let running: Promise<unknown> = Promise.resolve();
  let waiting: Promise<void> | null = null;
  return () => {
    if (waiting) return waiting;
    waiting = running.then(() => {
      waiting = null;
      return task();
    });
    running = waiting.catch(() => {});
    return waiting;
  };
}
