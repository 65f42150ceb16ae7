import { newestFirst, versionsKeptPerNote, type NoteVersion } from '@notebook/model';
import { computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import { obstacleIn } from '../../../sync';

interface HistorySource {
  /** Oldest first. Observable. */
  unsent(): readonly NoteVersion[];
  shelved(): Promise<NoteVersion[]>;
  /** Null without an account. */
  fetch: (() => Promise<NoteVersion[]>) | null;
  restore(version: NoteVersion): void;
}

/** Why the server's versions are not shown. It may have more than this device. */
export type HistoryObstacle = 'offline' | 'signed-out' | 'server';

/** One note's earlier versions, for as long as History is open. Observable. */
export class NoteHistory {
  state: 'loading' | 'ready' | HistoryObstacle = 'loading';
  private fetched: readonly NoteVersion[] = [];
  private shelved: readonly NoteVersion[] = [];
  /** A version leaves `unsent` once it is sent, and must not drop off the list with that. */
  private readonly seen = new Map<string, NoteVersion>();

  constructor(private readonly source: HistorySource) {
    makeObservable<this, 'fetched' | 'shelved'>(this, {
      state: observable,
      fetched: observableRef,
      shelved: observableRef,
      versions: computed,
    });
    void this.reload();
  }

  /** Newest first. */
  get versions(): NoteVersion[] {
    this.remember();
    const all = [...[...this.seen.values()].reverse(), ...this.fetched, ...this.shelved];
    return newestFirst(all).slice(0, versionsKeptPerNote);
  }

  async reload(): Promise<void> {
    this.remember();
    runInAction(() => (this.state = 'loading'));
    const [state] = await Promise.all([this.askServer(), this.readShelf()]);
    runInAction(() => (this.state = state));
  }

  /** What the note says now is kept as a version first, so restoring can be undone. */
  restore(version: NoteVersion): void {
    this.source.restore(version);
    this.remember();
  }

  private async readShelf() {
    // A failing store is reported by the sync mark, and the server's versions are still of use.
    const shelved = await this.source.shelved().catch(() => this.shelved);
    runInAction(() => (this.shelved = shelved));
  }

  private async askServer(): Promise<'ready' | HistoryObstacle> {
    try {
      const fetched = (await this.source.fetch?.()) ?? [];
      runInAction(() => (this.fetched = fetched));
      return 'ready';
    } catch (error) {
      const obstacle = obstacleIn(error);
      if (!obstacle) throw error;
      if (obstacle === 'unauthorized') return 'signed-out';
      return obstacle === 'server' ? obstacle : 'offline';
    }
  }

  private remember() {
    for (const version of this.source.unsent()) this.seen.set(version.id, version);
  }
}
