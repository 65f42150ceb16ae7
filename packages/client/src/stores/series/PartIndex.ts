import type { Note } from '@notebook/model';
import { computed, createAtom, type IAtom, type IComputedValue } from 'mobx';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';

interface Members {
  /** By note id, what the note is sorted by. */
  keys: Map<string, string>;
  atom: IAtom;
}

/** Each series' note ids in order. Writing in a part changes nothing here, so it redraws nothing. */
export class PartIndex {
  /** By the id that the notes hold, which may be of a series since merged into another. */
  private readonly members = new Map<string, Members>();
  private readonly seriesIdOf = new Map<string, string>();
  private readonly orders = new Map<string, IComputedValue<Map<string, number>>>();
  private readonly aliases = computed(() => this.findAliases(), { keepAlive: true });

  constructor(
    private readonly workspace: Pick<WorkspaceCore, 'replica' | 'series' | 'ports' | 'onClose'>,
  ) {
    const { replica, onClose } = workspace;
    for (const note of replica.all('notes')) this.update(note.id, note);
    onClose(replica.onNoteChange((id, note) => this.update(id, note)));
  }

  /** Each part's number by its note id, oldest first. Observable. */
  numbersIn(seriesId: string): ReadonlyMap<string, number> {
    if (!this.orders.has(seriesId)) {
      this.orders.set(
        seriesId,
        computed(() => this.sort(seriesId), { keepAlive: true }),
      );
    }
    return this.orders.get(seriesId)!.get();
  }

  private sort(seriesId: string) {
    const parts = (this.aliases.get().get(seriesId) ?? []).flatMap((alias) => {
      const { keys, atom } = this.membersOf(alias);
      atom.reportObserved();
      return [...keys];
    });
    parts.sort(([, a], [, b]) => (a < b ? -1 : 1));
    return new Map(parts.map(([id], at) => [id, at + 1]));
  }

  private findAliases() {
    const { replica, series } = this.workspace;
    const aliases = new Map<string, string[]>();
    for (const { id } of replica.all('series')) {
      const standing = series.resolve(id)?.id;
      if (standing) aliases.set(standing, [...(aliases.get(standing) ?? []), id]);
    }
    return aliases;
  }

  private update(id: string, note: Note | undefined) {
    const before = this.seriesIdOf.get(id);
    const now = note?.seriesIds?.[0];
    if (before && before !== now) {
      this.seriesIdOf.delete(id);
      this.place(before, id, undefined);
    }
    if (!note || !now) return;
    this.seriesIdOf.set(id, now);
    this.place(now, id, sortKeyOf(note));
  }

  private place(seriesId: string, id: string, key: string | undefined) {
    const { keys, atom } = this.membersOf(seriesId);
    if (keys.get(id) === key) return;
    if (key === undefined) keys.delete(id);
    else keys.set(id, key);
    this.workspace.ports.scheduler.reportChanged(atom);
  }

  private membersOf(seriesId: string): Members {
    if (!this.members.has(seriesId)) {
      this.members.set(seriesId, { keys: new Map(), atom: createAtom('SeriesMembers') });
    }
    return this.members.get(seriesId)!;
  }
}

/** Undated files are imported at one moment, and then "Part 2" must come before "Part 10". */
function sortKeyOf({ studyDate, createdAt, title, id }: Note): string {
  return `${studyDate} ${createdAt} ${title.replace(/\d+/g, (digits) => digits.padStart(6, '0'))} ${id}`;
}
