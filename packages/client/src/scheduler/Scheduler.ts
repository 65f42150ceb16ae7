import type { IAtom } from 'mobx';
import type { Clock } from '../ports/Clock';
import { Task, unlessCancelled, type Steps } from './Task';

/** The answer to a key; work that someone waits for; work done ahead of need. */
const priorities = ['input', 'awaited', 'idle'] as const;
export type Priority = (typeof priorities)[number];

/** Long work shares the one thread with the screen, in slices. The most urgent goes next. */
export class Scheduler {
  private readonly waiting: Record<Priority, (() => void)[]> = { input: [], awaited: [], idle: [] };
  private isTurnDue = false;
  private readonly thread: { holder: Task | null } = { holder: null };

  constructor(private readonly clock: Clock) {}

  /** For work that also waits for storage or the network. The caller finishes it. */
  start(priority: Priority = 'awaited'): Task {
    return new Task(this.clock, this.thread, () => this.turn(priority));
  }

  /** A whole task, which visits every item. */
  async each<T>(items: readonly T[], visit: (item: T) => void): Promise<void> {
    const task = this.start();
    await task.each(items, visit).finally(() => task.finish());
  }

  /** A whole task that nobody awaits. Its first slice runs at once. Returns the way to cancel. */
  spawn(priority: Priority, steps: Steps): () => void {
    const task = this.start(priority);
    function* whole(): Steps {
      yield* steps;
      task.finish();
    }
    task.run(whole()).catch(unlessCancelled);
    return () => task.cancel();
  }

  /** What a task changes is drawn seldom, and what the user changes meanwhile at once. */
  reportChanged(atom: IAtom): void {
    if (this.thread.holder) this.thread.holder.holdRedraw(atom);
    else atom.reportChanged();
  }

  private turn(priority: Priority): Promise<void> {
    return new Promise((resume) => {
      this.waiting[priority].push(resume);
      this.giveNextTurn();
    });
  }

  private giveNextTurn() {
    if (this.isTurnDue || !this.mostUrgent) return;
    this.isTurnDue = true;
    this.clock.after(0, () => {
      this.isTurnDue = false;
      this.mostUrgent!.shift()!();
      this.giveNextTurn();
    });
  }

  private get mostUrgent() {
    return priorities.map((priority) => this.waiting[priority]).find((queue) => queue.length > 0);
  }
}
