import type { Note } from '@notebook/model';
import { keys } from '../storage/storedFormat';
import type { WriteQueue } from '../storage/WriteQueue';

const count = 40;

/** Keeps a stored hint of which notes top the list, so that a launch can read those first. */
export class FirstNotes {
  private readonly ranks = new Map<string, string>();
  private lowest: [id: string, rank: string] | null = null;

  constructor(
    private readonly writes: WriteQueue,
    private readonly hintedAtLaunch: ReadonlySet<string>,
  ) {}

  update(id: string, note: Note | undefined): void {
    const rank = note && `${Number(note.pinned)}${note.updatedAt}`;
    const wasIn = this.ranks.has(id);
    if (!wasIn && (!rank || (this.ranks.size === count && rank <= this.findLowest()[1]))) return;
    if (!wasIn && this.ranks.size === count) this.ranks.delete(this.findLowest()[0]);
    this.lowest = null;
    if (rank) this.ranks.set(id, rank);
    else this.ranks.delete(id);
    if (wasIn || this.hintedAtLaunch.has(id)) return;
    this.writes.set(keys.firstNotes, 'last', () => JSON.stringify([...this.ranks.keys()]));
  }

  private findLowest() {
    return (this.lowest ??= [...this.ranks].reduce((a, b) => (b[1] < a[1] ? b : a)));
  }
}
