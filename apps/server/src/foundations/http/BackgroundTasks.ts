import { setMaxListeners } from 'node:events';
import { setImmediate, setTimeout as pause } from 'node:timers/promises';
import type { Api } from './Api';

/** Work that a reply does not wait for. Closing the server does wait for it. */
export class BackgroundTasks {
  private readonly running = new Set<Promise<void>>();
  private readonly closing = new AbortController();

  constructor(
    api: Api,
    private readonly log: Api['log'],
  ) {
    setMaxListeners(0, this.closing.signal);
    api.addHook('onClose', async () => {
      this.closing.abort();
      while (this.running.size > 0) await Promise.all(this.running);
    });
  }

  run(name: string, task: () => Promise<void>): void {
    // After the reply is written: SQLite would otherwise run the task's queries first.
    const done = setImmediate()
      .then(task)
      // Only the code: a mail server's message repeats the address.
      .catch((error) => this.log.warn({ code: error?.code ?? error?.name }, `${name} failed`))
      .finally(() => this.running.delete(done));
    this.running.add(done);
  }

  /** For a task that tries again later. Rejects as soon as the server closes. */
  wait(ms: number): Promise<void> {
    return pause(ms, undefined, { signal: this.closing.signal });
  }
}
