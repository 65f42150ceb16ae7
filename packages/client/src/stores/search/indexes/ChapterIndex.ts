import { chaptersOf, referenceKey, type Reference } from '@notebook/model';
import { createAtom } from 'mobx';
import type { Scheduler } from '../../../scheduler';

const nobody: ReadonlySet<string> = new Set();

/** Which ids have a reference to each book and to each chapter. Observable as a whole. */
export class ChapterIndex {
  private readonly idsByPlace = new Map<string, Set<string>>();
  private readonly referencesById = new Map<string, readonly Reference[]>();
  private readonly atom = createAtom('ChapterIndex');

  constructor(private readonly scheduler: Scheduler) {}

  /** Without a chapter, those anywhere in the book. */
  idsIn(bookCode: string, chapter?: number): ReadonlySet<string> {
    this.atom.reportObserved();
    return this.idsByPlace.get(chapter ? `${bookCode} ${chapter}` : bookCode) ?? nobody;
  }

  /** Those that share a chapter with any of the passages. */
  idsNear(passages: readonly Reference[]): string[] {
    const sets = passages.flatMap((passage) =>
      chaptersOf(passage).map((chapter) => this.idsIn(passage.bookCode, chapter)),
    );
    return [...new Set(sets.flatMap((ids) => [...ids]))];
  }

  /** No references remove the id. */
  set(id: string, references: readonly Reference[]): void {
    const old = this.referencesById.get(id) ?? [];
    if (
      old.length === references.length &&
      old.every((reference, at) => referenceKey(reference) === referenceKey(references[at]!))
    )
      return;
    for (const place of placesOf(old)) this.idsByPlace.get(place)!.delete(id);
    for (const place of placesOf(references)) {
      const ids = this.idsByPlace.get(place);
      if (ids) ids.add(id);
      else this.idsByPlace.set(place, new Set([id]));
    }
    if (references.length > 0) this.referencesById.set(id, references);
    else this.referencesById.delete(id);
    this.scheduler.reportChanged(this.atom);
  }
}

function placesOf(references: readonly Reference[]): string[] {
  const places = [];
  for (const reference of references) {
    places.push(reference.bookCode);
    for (const chapter of chaptersOf(reference)) places.push(`${reference.bookCode} ${chapter}`);
  }
  return places;
}
