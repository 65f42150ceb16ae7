import { versionsKeptPerNote, type NoteVersion } from '@notebook/model';
import { computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import { RefusedError, UnreachableError, type SyncService } from '../../ports';

interface DeviceHistory {
  /** Oldest first. Observable. */
  unsent(): readonly NoteVersion[];
  restore(version: NoteVersion): void;
}

/** One note's earlier versions, for as long as History is open. Observable. */
export class NoteHistory {
  /** While `offline`, only the versions that are still on this device are shown. */
  state: 'loading' | 'ready' | 'offline' = 'loading';
  private fetched: readonly NoteVersion[] = [];
  /** A version leaves the device once it is sent, and must not drop off the list with that. */
  private readonly seen = new Map<string, NoteVersion>();

  constructor(
    private readonly noteId: string,
    private readonly service: SyncService | null,
    private readonly device: DeviceHistory,
  ) {
    makeObservable<this, 'fetched'>(this, {
      state: observable,
      fetched: observableRef,
      versions: computed,
    });
    void this.reload();
  }

  /** Newest first. */
  get versions(): NoteVersion[] {
    this.remember();
    const all = [...[...this.seen.values()].reverse(), ...this.fetched];
    return [...new Map(all.map((version) => [version.id, version])).values()]
      .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))
      .slice(0, versionsKeptPerNote);
  }

  async reload(): Promise<void> {
    this.remember();
    runInAction(() => (this.state = this.service ? 'loading' : 'ready'));
    if (!this.service) return;
    try {
      const fetched = await this.service.versions(this.noteId);
      runInAction(() => Object.assign(this, { fetched, state: 'ready' }));
    } catch (error) {
      if (!(error instanceof UnreachableError || error instanceof RefusedError)) throw error;
      runInAction(() => (this.state = 'offline'));
    }
  }

  /** What the note says now is kept as a version first, so restoring can be undone. */
  restore(version: NoteVersion): void {
    this.device.restore(version);
    this.remember();
  }

  private remember() {
    for (const version of this.device.unsent()) this.seen.set(version.id, version);
  }
}
