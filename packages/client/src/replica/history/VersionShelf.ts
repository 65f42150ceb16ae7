import { newestFirst, parseJson, versionsKeptPerNote, type NoteVersion } from '@notebook/model';
import type { StorageArea } from '../../ports';
import { keys } from '../storage/storedFormat';
import { StoredMap } from '../storage/StoredMap';
import type { WriteQueue } from '../storage/WriteQueue';

type Listed = Pick<NoteVersion, 'id' | 'updatedAt'> & { size: number };

export interface ShelvedHistory {
  /** Newest first. */
  versions: Listed[];
  /** Rises with each use, so that a wrong clock cannot decide which note goes. */
  turn: number;
  /** The server drops a deleted note's versions, so none of these may be dropped for room. */
  isOnlyCopy?: boolean;
}

/** Sizes are in characters. */
export const shelfLimits = { versions: 20, noteSize: 400_000, notes: 300, size: 4_000_000 };

/** This device's copies of versions that went to the server. Only their list is held in memory. */
export class VersionShelf {
  /** By note id. Whole once the replica has loaded, and nothing may be added before. */
  readonly list: StoredMap<ShelvedHistory>;
  private readonly unstored = new Map<string, NoteVersion>();
  /** Not stored: a kill may have come before the last version was written. */
  private readonly collected = new Set<string>();

  constructor(
    private readonly area: StorageArea,
    private readonly writes: WriteQueue,
  ) {
    this.list = new StoredMap(keys.histories, writes);
  }

  get noteIds(): string[] {
    return this.list.entries().map(([noteId]) => noteId);
  }

  isOnlyCopy(noteId: string): boolean {
    return this.list.get(noteId)?.isOnlyCopy === true;
  }

  /** Whether all that the server has of a deleted note was added since the launch. */
  isCollected(noteId: string): boolean {
    return this.collected.has(noteId) && this.isOnlyCopy(noteId);
  }

  /** Newest first. One that is damaged or missing is left out. */
  async read(noteId: string): Promise<NoteVersion[]> {
    const wanted = (this.list.get(noteId)?.versions ?? []).map(({ id }) => keyOf(noteId, id));
    const unstored = wanted.map((key) => this.unstored.get(key));
    const stored = await this.area.read(wanted);
    return wanted.flatMap((_, at) => {
      const version = unstored[at] ?? parseJson<NoteVersion | null>(stored[at]);
      return version?.noteId === noteId ? version : [];
    });
  }

  add(
    noteId: string,
    versions: readonly NoteVersion[],
    isOnlyCopy = this.isOnlyCopy(noteId),
  ): void {
    const earlier = this.list.get(noteId)?.versions ?? [];
    const offered = new Map(versions.map((version) => [listed(version), version]));
    const all = newestFirst([...offered.keys(), ...earlier]);
    const kept = isOnlyCopy ? all.slice(0, versionsKeptPerNote) : fitting(all);
    if (kept.length === 0 && !isOnlyCopy) return this.forget(noteId);

    const turn = Math.max(0, ...this.list.entries().map(([, { turn }]) => turn)) + 1;
    // The list goes first, so that a kill leaves no version that erasing the note would miss.
    this.list.set(noteId, { versions: kept, turn, isOnlyCopy });
    for (const [entry, version] of offered) if (kept.includes(entry)) this.write(version);
    for (const { id } of earlier) {
      if (!kept.some((entry) => entry.id === id)) this.remove(noteId, id);
    }
    this.makeRoom();
  }

  collect(noteId: string, versions: readonly NoteVersion[]): void {
    this.add(noteId, versions, true);
    this.collected.add(noteId);
  }

  forget(noteId: string): void {
    const history = this.list.get(noteId);
    if (!history) return;
    for (const { id } of history.versions) this.remove(noteId, id);
    this.list.delete(noteId);
  }

  async adopt(other: VersionShelf): Promise<void> {
    for (const noteId of other.noteIds) {
      this.add(noteId, await other.read(noteId), other.isOnlyCopy(noteId));
    }
  }

  private makeRoom() {
    const copies = this.list.entries().filter(([, { isOnlyCopy }]) => !isOnlyCopy);
    let size = 0;
    copies.sort(([, a], [, b]) => b.turn - a.turn);
    copies.forEach(([noteId, { versions }], place) => {
      for (const version of versions) size += version.size;
      if (place >= shelfLimits.notes || size > shelfLimits.size) this.forget(noteId);
    });
  }

  private write(version: NoteVersion) {
    const key = keyOf(version.noteId, version.id);
    this.unstored.set(key, version);
    this.writes.set(key, 'safeguard', () => JSON.stringify(version));
    // After a failure the queue tries again by itself, and the copy here stays readable meanwhile.
    this.writes.flush().then(
      () => this.unstored.get(key) === version && this.unstored.delete(key),
      () => {},
    );
  }

  private remove(noteId: string, id: string) {
    this.unstored.delete(keyOf(noteId, id));
    // Ahead of the list, for the reason that a version is written after it.
    this.writes.set(keyOf(noteId, id), 'head', null);
  }
}

function keyOf(noteId: string, versionId: string): string {
  return `${keys.versions}${noteId}/${versionId}`;
}

function listed({ id, updatedAt, title, body }: NoteVersion): Listed {
  return { id, updatedAt, size: title.length + body.length };
}

function fitting(versions: Listed[]): Listed[] {
  let size = 0;
  return versions
    .slice(0, shelfLimits.versions)
    .filter((version) => (size += version.size) <= shelfLimits.noteSize);
}
