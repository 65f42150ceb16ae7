import { chaptersOf, referenceKey, type Reference } from '@notebook/model';
import { createAtom } from 'mobx';
import type { Scheduler } from '../../../scheduler';
import type { Segment } from '../stored/Segment';

const nobody: ReadonlySet<string> = new Set();

/** Which ids have a reference to each book and to each chapter. Observable as a whole. */
export class ChapterIndex {
  private readonly idsByPlace = new Map<string, Set<string>>();
  private readonly referencesById = new Map<string, readonly Reference[]>();
  private readonly atom = createAtom('ChapterIndex');

  /** The `segments` answer for further ids, which are not set here. */
  constructor(
    private readonly scheduler: Scheduler,
    private readonly segments: Iterable<Segment> = [],
  ) {}

  /** Without a chapter, those anywhere in the book. */
  countIn(bookCode: string, chapter?: number): number {
    let count = this.setIn(bookCode, chapter).size;
    for (const segment of this.segments) count += segment.countIn(bookCode, chapter);
    return count;
  }

  /** Those that share a chapter with any of the passages. */
  idsNear(passages: readonly Reference[]): string[] {
    const ids = passages.flatMap((passage) =>
      chaptersOf(passage).flatMap((chapter) => [
        ...this.setIn(passage.bookCode, chapter),
        ...[...this.segments].flatMap((segment) => segment.idsIn(passage.bookCode, chapter)),
      ]),
    );
    return [...new Set(ids)];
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
    this.reportChanged();
  }

  /** Also for when a segment starts or stops answering for a note. */
  reportChanged(): void {
    this.scheduler.reportChanged(this.atom);
  }

  private setIn(bookCode: string, chapter?: number): ReadonlySet<string> {
    this.atom.reportObserved();
    return this.idsByPlace.get(chapter ? `${bookCode} ${chapter}` : bookCode) ?? nobody;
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
