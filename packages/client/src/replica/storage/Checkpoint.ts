import { parseJson } from '@notebook/model';
import { keys } from './storedFormat';
import type { WriteQueue } from './WriteQueue';

/** Past this, as in a first sync or an import, the checkpoint is given up. */
const mostChanged = 200;

/**
 * Which notes have changed since a named moment, so that a launch knows without reading any. A note
 * is listed once, and ahead of its change, so a kill can leave too many listed and never too few.
 */
export class Checkpoint {
  private name: string | null = null;
  private changed = new Set<string>();
  private changedSinceNext: Set<string> | null = null;

  constructor(
    private readonly writes: WriteQueue,
    stored: string | undefined,
  ) {
    const found = parseJson<{ name: string; changed: string[] }>(stored);
    if (!found || !Array.isArray(found.changed)) return;
    this.name = found.name;
    this.changed = new Set(found.changed);
  }

  /** Undefined when that is not known. */
  changedSince(name: string): ReadonlySet<string> | undefined {
    return name === this.name ? this.changed : undefined;
  }

  touch(id: string): void {
    this.changedSinceNext?.add(id);
    if (this.name === null || this.changed.has(id)) return;
    this.changed.add(id);
    this.store();
  }

  /** Moves it to this moment, with some notes listed from the start. One call at a time. */
  async move(name: string, ids: readonly string[]): Promise<void> {
    if (name === this.name && ids.every((id) => this.changed.has(id))) return;
    const changed = (this.changedSinceNext = new Set(ids));
    try {
      await this.writes.flush();
      this.name = name;
      this.changed = changed;
      this.store();
    } catch {
      // It stays where it was, which is still true.
    }
    this.changedSinceNext = null;
  }

  private store() {
    if (this.changed.size > mostChanged) this.name = null;
    const { name, changed } = this;
    const encode = () => JSON.stringify({ name, changed: [...changed] });
    this.writes.set(keys.checkpoint, 'head', name === null ? null : encode);
  }
}
