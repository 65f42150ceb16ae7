import type { StoredEntry } from '../../ports';

/** Judges a record by its stored JSON, which costs a fraction of parsing it. */
export type StoredTest = (stored: string) => boolean;

/** Entries that were read from storage and wait to be parsed. Those that are sought go first. */
export class Backlog {
  private isSought: StoredTest | null = null;
  private untested: StoredEntry[] = [];
  private passedOver: StoredEntry[] = [];

  get isEmpty(): boolean {
    return this.untested.length + this.passedOver.length === 0;
  }

  /** False when what it holds can wait for the rest of storage to be read. */
  get hasUrgent(): boolean {
    return this.untested.length > 0;
  }

  add(entries: readonly StoredEntry[]): void {
    this.untested.push(...entries);
  }

  seek(isSought: StoredTest | null): void {
    this.isSought = isSought;
    this.untested = this.passedOver.concat(this.untested);
    this.passedOver = [];
  }

  /** Goes through `count` entries, and gives those that are to be parsed now. */
  take(count: number): StoredEntry[] {
    if (!this.hasUrgent) return this.passedOver.splice(0, count);
    const taken: StoredEntry[] = [];
    for (const entry of this.untested.splice(0, count)) {
      (!this.isSought || this.isSought(entry[1]) ? taken : this.passedOver).push(entry);
    }
    return taken;
  }
}
