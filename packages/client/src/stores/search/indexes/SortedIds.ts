import { createAtom } from 'mobx';
import type { Scheduler } from '../../../scheduler';
import { screenful } from '../sweep';

// Sorting more at once would be a long task.
const mostUnsettled = 500;

/** Ids by a key of their own, highest first. Changes are merged in when the list is next read. */
export class SortedIds {
  private readonly keys = new Map<string, string>();
  private readonly moved = new Set<string>();
  private readonly atom = createAtom('SortedIds');
  private order: readonly string[] = [];
  private hasStale = false;

  constructor(private readonly scheduler: Scheduler) {}

  /** Observable. The same array for as long as the order is the same. */
  get ids(): readonly string[] {
    this.atom.reportObserved();
    if (this.moved.size > 0) this.settle();
    return this.order;
  }

  /** No two ids may share a key. Null removes the id. */
  set(id: string, key: string | null): void {
    const old = this.keys.get(id) ?? null;
    if (key === old) return;
    const staysPut = old !== null && key !== null && this.moved.size === 0 && this.fits(old, key);
    if (key === null) this.keys.delete(id);
    else this.keys.set(id, key);
    if (staysPut) return;
    this.hasStale ||= old !== null;
    this.moved.add(id);
    if (this.moved.size >= mostUnsettled) this.settle();
    // Nobody is kept waiting before an empty screen.
    if (this.keys.size <= screenful) this.atom.reportChanged();
    else this.scheduler.reportChanged(this.atom);
  }

  /** The note being written stays on top, so most saves disturb nobody. */
  private fits(old: string, key: string): boolean {
    const at = this.placeOf(old, this.order, 0);
    const [above, below] = [this.order[at - 1], this.order[at + 1]];
    return (!above || this.keys.get(above)! > key) && (!below || this.keys.get(below)! < key);
  }

  private settle() {
    const { moved, keys } = this;
    const kept = this.hasStale ? this.order.filter((id) => !moved.has(id)) : this.order;
    const added = new Map<string | undefined, string>();
    moved.forEach((id) => added.set(keys.get(id), id));
    added.delete(undefined);
    const pieces: (string | string[])[] = [];
    let next = 0;
    // Without a comparator, the engine sorts by itself.
    for (const key of [...added.keys()].sort().reverse()) {
      const at = this.placeOf(key!, kept, next);
      if (at > next) pieces.push(kept.slice(next, at));
      pieces.push(added.get(key)!);
      next = at;
    }
    this.order = ([] as string[]).concat(...pieces, kept.slice(next));
    this.hasStale = false;
    moved.clear();
  }

  private placeOf(key: string, ids: readonly string[], from: number): number {
    const { keys } = this;
    let low = from;
    let high = ids.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (keys.get(ids[middle]!)! > key) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
