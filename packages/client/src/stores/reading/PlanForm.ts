import {
  booksOfCanon,
  dateOfDay,
  dayNumberOn,
  planLimits,
  type Book,
  type CalendarDate,
  type CanonSize,
} from '@notebook/model';
import { makeAutoObservable } from 'mobx';
import type { PlanOutline } from './PlanLibrary';
import type { Today } from './Today';

const suggestedDays = 30;

/** What someone has chosen so far for a plan of their own, and what it comes to. */
export class PlanForm {
  title = '';
  /** They are read side by side. A book is in one at most. */
  sets = [new Set<string>()];
  /** The set whose books are being chosen. */
  editing = 0;
  restDays: number[] = [];
  lengthBy: 'days' | 'date' = 'days';
  typedDays = `${suggestedDays}`;
  endDate: CalendarDate;

  constructor(
    readonly canonSize: CanonSize,
    private readonly today: Today,
  ) {
    this.endDate = dateOfDay(today.date, suggestedDays);
    makeAutoObservable<this, 'today'>(this, { today: false });
  }

  update(
    changes: Partial<Pick<PlanForm, 'title' | 'lengthBy' | 'typedDays' | 'endDate' | 'editing'>>,
  ): void {
    Object.assign(this, changes);
  }

  get chosen(): Set<string> {
    return this.sets[this.editing]!;
  }

  /** A chosen book leaves the set that it was in. */
  choose(codes: readonly string[], chosen: boolean): void {
    for (const code of codes) {
      (chosen ? this.sets : [this.chosen]).forEach((set) => set.delete(code));
      if (chosen) this.chosen.add(code);
    }
  }

  get canAddSet(): boolean {
    return this.sets.length < planLimits.sets && this.sets.every(({ size }) => size > 0);
  }

  addSet(): void {
    if (this.canAddSet) this.editing = this.sets.push(new Set()) - 1;
  }

  /** One day of the week always keeps its reading. */
  toggleRest(weekday: number): void {
    const others = this.restDays.filter((each) => each !== weekday);
    if (others.length < this.restDays.length) this.restDays = others;
    else if (others.length < 6) this.restDays = [...others, weekday].sort();
  }

  /** Each in Bible order, whatever order its books were tapped in. */
  get bookSets(): Book[][] {
    return this.sets.map((set) => booksOfCanon(this.canonSize).filter(({ code }) => set.has(code)));
  }

  get books(): Book[] {
    return this.bookSets.flat();
  }

  get chapterCount(): number {
    return chaptersIn(this.books);
  }

  /** Null for anything but a whole number of days from today on. */
  get wantedDays(): number | null {
    const days =
      this.lengthBy === 'days'
        ? Number(this.typedDays)
        : dayNumberOn(this.startsOn, this.endDate, this);
    return Number.isInteger(days) && days >= 1 ? days : null;
  }

  /** Every day has a chapter, so a few books cannot be spread over many days. */
  get dayCount(): number {
    return Math.min(this.wantedDays ?? 0, Math.max(...this.bookSets.map(chaptersIn)));
  }

  get startsOn(): CalendarDate {
    return this.today.date;
  }

  get finishesOn(): CalendarDate {
    return dateOfDay(this.startsOn, this.dayCount, this);
  }

  get isComplete(): boolean {
    return this.dayCount > 0 && this.title.length <= planLimits.title;
  }

  outline(fallbackTitle: string): PlanOutline {
    const bookSets = this.bookSets
      .filter((set) => set.length > 0)
      .map((set) => set.map(({ code }) => code));
    return {
      title: this.title.trim() || fallbackTitle,
      bookCodes: bookSets.flat(),
      ...(bookSets.length > 1 && { bookSets }),
      ...(this.restDays.length > 0 && { restDays: [...this.restDays] }),
      canonSize: this.canonSize,
      dayCount: this.dayCount,
    };
  }
}

function chaptersIn(books: Book[]): number {
  return books.reduce((count, book) => count + book.chapters, 0);
}
