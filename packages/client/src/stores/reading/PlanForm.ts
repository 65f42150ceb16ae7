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
  chosen = new Set<string>();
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

  update(changes: Partial<Pick<PlanForm, 'title' | 'lengthBy' | 'typedDays' | 'endDate'>>): void {
    Object.assign(this, changes);
  }

  choose(codes: readonly string[], chosen: boolean): void {
    codes.forEach((code) => (chosen ? this.chosen.add(code) : this.chosen.delete(code)));
  }

  /** In Bible order, whatever order they were tapped in. */
  get books(): Book[] {
    return booksOfCanon(this.canonSize).filter(({ code }) => this.chosen.has(code));
  }

  get chapterCount(): number {
    return this.books.reduce((count, book) => count + book.chapters, 0);
  }

  /** Null for anything but a whole number of days from today on. */
  get wantedDays(): number | null {
    const days =
      this.lengthBy === 'days' ? Number(this.typedDays) : dayNumberOn(this.startsOn, this.endDate);
    return Number.isInteger(days) && days >= 1 ? days : null;
  }

  /** Every day has a chapter, so a few books cannot be spread over many days. */
  get dayCount(): number {
    return Math.min(this.wantedDays ?? 0, this.chapterCount);
  }

  get startsOn(): CalendarDate {
    return this.today.date;
  }

  get finishesOn(): CalendarDate {
    return dateOfDay(this.startsOn, this.dayCount);
  }

  get isComplete(): boolean {
    return this.dayCount > 0 && this.title.length <= planLimits.title;
  }

  outline(fallbackTitle: string): PlanOutline {
    return {
      title: this.title.trim() || fallbackTitle,
      bookCodes: this.books.map(({ code }) => code),
      canonSize: this.canonSize,
      dayCount: this.dayCount,
    };
  }
}
