import type { NoteVersion } from '@notebook/model';
import { shelfLimits } from '../../../replica';
import { obstacleIn } from '../../../sync';
import type { WorkspaceCore } from '../../../workspace/WorkspaceCore';

/** Long enough for another device's versions to have followed its edit up. */
const waitMs = 1000;
/** While another device types, its note changes every second. */
const restMs = 30_000;
const mostWanted = 20;

/** Versions are in no change feed. This shelves those of notes opened here or changed elsewhere. */
export class VersionPrefetch {
  /** The most recent last. */
  private wanted: string[] = [];
  /** By note id: when its versions were last asked for, and its `updatedAt` then. */
  private readonly fetched = new Map<string, { at: number; asOf?: string }>();
  private next: { delayMs: number; cancel(): void } | null = null;
  private isRunning = false;

  constructor(private readonly workspace: WorkspaceCore) {
    const { replica, sync, ports, onClose } = workspace;
    onClose(
      replica.onChange((collection, id) => {
        if (collection !== 'notes' || !replica.loaded || !sync.firstPullDone) return;
        if (!replica.isUnsent('notes', id)) this.want(id);
      }),
    );
    onClose(ports.lifecycle.subscribe((event) => event !== 'background' && this.schedule(waitMs)));
    onClose(() => {
      this.wanted = [];
      this.next?.cancel();
    });
  }

  want(noteId: string): void {
    if (!this.workspace.sync.service) return;
    this.wanted = [...this.wanted.filter((id) => id !== noteId), noteId].slice(-mostWanted);
    this.schedule(waitMs);
  }

  /** Shelves them too. Needs an account. */
  async fetch(noteId: string, limit?: number): Promise<NoteVersion[]> {
    const { replica, sync, ports } = this.workspace;
    const asOf = replica.get('notes', noteId)?.updatedAt;
    const versions = await sync.service!.versions(noteId, { limit });
    this.fetched.set(noteId, { at: ports.clock.now(), asOf });
    void replica.whenLoaded().then(() => {
      if (replica.get('notes', noteId)) replica.shelf.add(noteId, versions);
    });
    return versions;
  }

  private schedule(delayMs: number) {
    if (this.isRunning || this.wanted.length === 0) return;
    if (this.next && this.next.delayMs <= delayMs) return;
    this.next?.cancel();
    const cancel = this.workspace.ports.clock.after(delayMs, () => void this.runRound());
    this.next = { delayMs, cancel };
  }

  private async runRound() {
    this.next = null;
    this.isRunning = true;
    try {
      for (let noteId; (noteId = this.nextDue());) await this.fetch(noteId, shelfLimits.versions);
    } catch (error) {
      if (!obstacleIn(error)) throw error;
    } finally {
      this.isRunning = false;
      this.schedule(restMs);
    }
  }

  private nextDue(): string | undefined {
    const { replica, sync, ports } = this.workspace;
    this.wanted = this.wanted.filter((id) => {
      const note = replica.get('notes', id);
      return note && note.updatedAt !== this.fetched.get(id)?.asOf;
    });
    if (sync.obstacle) return undefined;
    const hasRested = (id: string) =>
      Math.abs(ports.clock.now() - (this.fetched.get(id)?.at ?? -Infinity)) >= restMs;
    return this.wanted.filter(hasRested).at(-1);
  }
}
