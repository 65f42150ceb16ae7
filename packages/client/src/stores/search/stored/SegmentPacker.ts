import { unlessCancelled, type Task } from '../../../scheduler';
import type { WorkspaceCore } from '../../../workspace/WorkspaceCore';
import type { Searchables } from '../matching/Searchables';
import type { Segment } from './Segment';
import { notesPerSegment } from './segmentFormat';
import type { SegmentShelf } from './SegmentShelf';
import { SegmentWriter } from './SegmentWriter';

/** So few are scanned at launch in a blink, and so writing in a note never stores anything here. */
export const fewestPacked = 20;
const waitMs = 2000;

interface Index {
  /** The notes that no segment answers for. */
  readonly looseIds: ReadonlySet<string>;
  readonly recent: { readonly ids: readonly string[] };
  /** These notes may have gained or lost a slot. */
  review(ids: readonly string[]): void;
}

/** Gathers loose notes into segments while the app is idle, and replaces segments that are spent. */
export class SegmentPacker {
  private readonly task: Task;
  private cancelWait: (() => void) | null = null;
  private lastRound = Promise.resolve();

  constructor(
    private readonly workspace: Pick<WorkspaceCore, 'replica' | 'ports' | 'onClose'>,
    private readonly shelf: SegmentShelf,
    private readonly searchables: Searchables,
    private readonly index: Index,
  ) {
    this.task = workspace.ports.scheduler.start('idle');
    workspace.onClose(() => {
      this.cancelWait?.();
      this.task.cancel();
    });
  }

  packSoon(): void {
    this.cancelWait ??= this.workspace.ports.clock.after(waitMs, () => void this.pack());
  }

  /** Resolves once all that is worth storing is stored. */
  pack(): Promise<void> {
    this.cancelWait?.();
    this.cancelWait = null;
    return (this.lastRound = this.lastRound.then(() => this.runRound()).catch(unlessCancelled));
  }

  private async runRound() {
    const { shelf, index, task } = this;
    const { replica } = this.workspace;
    if (!shelf.isRead || !replica.loaded) return;
    await task.pace();
    await shelf.remove([]);
    const spent = this.findSpent();
    if (spent.length > 0 || index.looseIds.size >= fewestPacked) await this.replace(spent);
    await task.pace();
    if (shelf.segments.size === 0) return;
    const outdated = [...shelf.segments].flatMap((segment) => segment.outdatedIds);
    const unanswered = outdated.filter((id) => !shelf.slotOf(id)?.isCurrent);
    await replica.checkpoint.move(shelf.name, [...index.looseIds, ...unanswered]);
  }

  private async replace(spent: readonly Segment[]) {
    const { shelf, index, task } = this;
    const spentIds = spent.flatMap(({ slots }) => slots.flatMap(({ note }) => note?.id ?? []));
    const wanted = new Set([...index.looseIds, ...spentIds]);
    // A search goes down the list, so its first screenful then asks few segments.
    const ids = index.recent.ids.filter((id) => wanted.has(id));
    for (let at = 0; at < ids.length; at += notesPerSegment) {
      await this.write(ids.slice(at, at + notesPerSegment));
    }
    await task.pace();
    const removal = shelf.remove(spent);
    index.review(spent.flatMap(({ stored }) => stored.ids));
    await removal;
  }

  /** Those with the words of a deleted note, and those half empty that can be joined to others. */
  private findSpent(): Segment[] {
    const { replica } = this.workspace;
    const all = [...this.shelf.segments];
    const withDeleted = all.filter(({ outdatedIds }) =>
      outdatedIds.some((id) => !replica.peek('notes', id)),
    );
    const sparse = all.filter(({ currentCount }) => currentCount < notesPerSegment / 2);
    const isWriting =
      withDeleted.length > 0 || sparse.length > 1 || this.index.looseIds.size >= fewestPacked;
    return isWriting ? [...new Set([...withDeleted, ...sparse])] : [];
  }

  private async write(ids: readonly string[]) {
    const { shelf, task } = this;
    const { replica } = this.workspace;
    const writer = new SegmentWriter();
    await task.pause();
    await task.each(ids, (id) => {
      const note = replica.peek('notes', id);
      if (note) writer.add(this.searchables.once(note), replica.editionOf(id));
    });
    await task.pause();
    const stored = writer.finish();
    // The notes themselves go first, and alone when there is no room.
    const hasRoom = await replica.isStored();
    await task.pace();
    const segment = shelf.add(stored);
    this.index.review(stored.ids);
    if (hasRoom) await shelf.store(segment);
  }
}
