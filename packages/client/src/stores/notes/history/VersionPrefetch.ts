import type { NoteVersion } from '@notebook/model';
import { RefusedError, UnreachableError } from '../../../ports';
import { shelfLimits } from '../../../replica';
import type { WorkspaceCore } from '../../../workspace/WorkspaceCore';

/** Long enough for another device's versions to have followed its edit up. */
const waitMs = 10_000;
/** While another device types, its note changes every second. */
const restMs = 2 * 60_000;
const mostWanted = 20;

/** Versions are in no change feed. This shelves those of notes opened here or changed elsewhere. */
export class VersionPrefetch {
  /** The most recent last. */
  private wanted: string[] = [];
  /** By note id, the note's `updatedAt` when its versions were last fetched. */
  private readonly fetchedAsOf = new Map<string, string | undefined>();
  private cancelRound: (() => void) | null = null;
  private readonly stopListening: (() => void)[];

  constructor(private readonly workspace: Pick<WorkspaceCore, 'replica' | 'sync' | 'ports'>) {
    const { replica, sync, ports } = workspace;
    this.stopListening = [
      replica.onChange((collection, id) => {
        if (collection !== 'notes' || !replica.loaded || !sync.firstPullDone) return;
        if (!replica.isUnsent('notes', id)) this.want(id);
      }),
      ports.lifecycle.subscribe((event) => event !== 'background' && this.schedule(waitMs)),
    ];
  }

  want(noteId: string): void {
    if (!this.workspace.sync.service) return;
    this.wanted = [...this.wanted.filter((id) => id !== noteId), noteId].slice(-mostWanted);
    this.schedule(waitMs);
  }

  /** Shelves them too. Needs an account. */
  async fetch(noteId: string, limit?: number): Promise<NoteVersion[]> {
    const { replica, sync } = this.workspace;
    const asOf = replica.get('notes', noteId)?.updatedAt;
    const versions = await sync.service!.versions(noteId, { limit });
    this.fetchedAsOf.set(noteId, asOf);
    void replica.whenLoaded().then(() => {
      if (replica.get('notes', noteId)) replica.shelf.add(noteId, versions);
    });
    return versions;
  }

  close(): void {
    for (const stop of this.stopListening) stop();
    this.wanted = [];
    this.cancelRound?.();
  }

  private schedule(delayMs: number) {
    if (this.wanted.length === 0) return;
    this.cancelRound ??= this.workspace.ports.clock.after(delayMs, () => void this.runRound());
  }

  private async runRound() {
    const { replica, sync } = this.workspace;
    try {
      for (const noteId of [...this.wanted].reverse()) {
        // The user's own work has the link first.
        if (sync.status !== 'idle' || replica.isClosed) break;
        const asOf = replica.get('notes', noteId)?.updatedAt;
        if (asOf && asOf !== this.fetchedAsOf.get(noteId)) {
          await this.fetch(noteId, shelfLimits.versions);
        }
        const isCurrent = replica.get('notes', noteId)?.updatedAt === asOf;
        if (isCurrent) this.wanted = this.wanted.filter((id) => id !== noteId);
      }
    } catch (error) {
      if (!(error instanceof UnreachableError || error instanceof RefusedError)) throw error;
    } finally {
      this.cancelRound = null;
      this.schedule(restMs);
    }
  }
}
