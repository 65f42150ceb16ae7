import {
  cleanText,
  compareNames,
  foldText,
  followMerges,
  labelKinds,
  nameKey,
  timestampOf,
  type Documents,
  type LabelCollection,
} from '@notebook/model';
import { computed, makeObservable } from 'mobx';
import type { Ports } from '../../ports';
import type { Replica } from '../../replica';
import { LabelTrash } from './LabelTrash';

export type NameProblem = 'empty' | 'too-long' | 'taken';

/** The tags, the speakers or the series. Notes point to them by id, so nothing here rewrites a note. */
export class LabelStore<C extends LabelCollection> {
  readonly trash: LabelTrash<C>;

  constructor(
    readonly collection: C,
    private readonly replica: Replica,
    private readonly ports: Pick<Ports, 'clock' | 'newId'>,
  ) {
    this.trash = new LabelTrash(collection, replica, ports.clock, (name) => this.named(name));
    makeObservable<this, 'byNameKey'>(this, {
      all: computed,
      byNameKey: computed({ keepAlive: true }),
    });
  }

  get nameLimit(): number {
    return labelKinds[this.collection].nameLimit;
  }

  /** Sorted by name, without those merged into another. */
  get all(): Documents[C][] {
    return this.replica
      .all(this.collection)
      .filter((label) => this.resolve(label.id) === label)
      .sort((a, b) => compareNames(a.name, b.name));
  }

  resolve(id: string): Documents[C] | undefined {
    return followMerges(id, (next) => this.replica.get(this.collection, next));
  }

  /** What a note's ids stand for today, each once. */
  resolveAll(ids: readonly string[]): Documents[C][] {
    return [...new Set(ids.flatMap((id) => this.resolve(id) ?? []))];
  }

  named(name: string): Documents[C] | undefined {
    return this.byNameKey.get(nameKey(name));
  }

  /** The label that a typed name means, though its accents were left out: "oracao" is "Oração". */
  meantBy(typed: string): Documents[C] | undefined {
    const wanted = foldText(typed.trim());
    return this.named(typed) ?? this.all.find((label) => foldText(label.name) === wanted);
  }

  /** Earlier names that contain what was typed, those that start with it first. */
  suggest(typed: string): Documents[C][] {
    const wanted = foldText(typed.trim());
    return this.all
      .map((label) => ({ label, at: foldText(label.name).indexOf(wanted) }))
      .filter(({ at }) => at >= 0)
      .sort((a, b) => Math.sign(a.at) - Math.sign(b.at))
      .map(({ label }) => label);
  }

  /** `ownId` is the label being renamed, which may keep its name. */
  nameProblem(name: string, ownId?: string): NameProblem | null {
    if (name.trim() === '') return 'empty';
    if (name.trim().length > this.nameLimit) return 'too-long';
    const holder = this.named(name);
    return holder && holder.id !== ownId ? 'taken' : null;
  }

  /** The label with this name, made now if there is none. */
  ensure(name: string): Documents[C] {
    const existing = this.named(name);
    if (existing) return existing;
    const label = {
      id: this.ports.newId(),
      name: cleanText(name.trim()),
      mergedInto: null,
      updatedAt: timestampOf(this.ports.clock.now()),
      ...labelKinds[this.collection].defaults(this.all.length),
    } as Documents[C];
    this.replica.save(this.collection, label);
    return this.replica.get(this.collection, label.id)!;
  }

  update(id: string, changes: Partial<Documents[C]>): void {
    const label = this.replica.get(this.collection, id);
    if (label) this.replica.save(this.collection, { ...label, ...changes });
  }

  rename(id: string, name: string): void {
    this.update(id, { name: cleanText(name.trim()) } as Partial<Documents[C]>);
  }

  /** Returns the way to undo. */
  merge(id: string, intoId: string): () => void {
    this.update(id, { mergedInto: intoId } as Partial<Documents[C]>);
    return () => this.update(id, { mergedInto: null } as Partial<Documents[C]>);
  }

  /** Returns the way to undo. */
  remove(id: string): () => void {
    this.trash.add(id);
    return () => this.trash.restore(id);
  }

  private get byNameKey(): Map<string, Documents[C]> {
    return new Map(this.all.map((label) => [nameKey(label.name), label]));
  }
}
