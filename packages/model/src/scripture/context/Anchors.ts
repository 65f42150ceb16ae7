import type { Reference } from '../reference';
import { isShort, lengthOf, versesAt, type Citation, type Role } from './citation';

/** How many verses outside a passage still count as beside it, and as within its reach. */
export const nearby = 3;
export const reach = 12;
const longestGroup = 8;

/** What a reader has in mind at a point in a note. It is told of each heading and reference in turn. */
export class Anchors {
  last: Citation | undefined;
  /** Each is a group, since readings are often listed together. */
  private main: Citation[] = [];
  private section: Citation[] = [];
  private local: Citation[] = [];
  /** A passage that the prose has brought up, and may have stayed with. */
  private raised: Citation | undefined;
  /** The verses placed last, which show where the note is. */
  private walked: { reference: Reference; line: number } | undefined;

  openSection(): void {
    this.local = [];
    this.raised = undefined;
  }

  add(typed: Citation): void {
    // What follows a verse on its line explains that verse.
    const explains = this.walked?.line === typed.line && typed.role === 'prose' && !typed.inContext;
    const citation: Citation = explains ? { ...typed, role: 'passing' } : typed;
    const group = this.groupListing(citation);
    this.last = citation;
    if (group) group.push(citation);
    else if (!this.main[0] || this.displacesMain(citation))
      [this.main, this.section] = [[citation], []];
    else if (citation.role === 'heading') this.section = [citation];
    else if (isDeclared(citation) && (isLong(citation) || !this.local.some(isLong)))
      this.local = [citation];
    else if (citation.role === 'prose' && isLong(citation) && !isSweep(citation))
      this.raised = citation;
    if (isDeclared(citation) && isLong(citation)) this.raised = undefined;
  }

  walk(reference: Reference, line: number): void {
    this.walked = { reference, line };
    if (this.raised && !same(this.raised.reference, reference)) this.raised = undefined;
  }

  /** The book that the note, or this part of it, is on. */
  get book(): { code: string; role: Role } | undefined {
    const local = this.local.filter((each) => isLong(each) && !this.isCrossReference(each));
    const [first, ...others] = preferred(
      [local, this.section].find((each) => each[0]) ?? this.main,
    );
    const code = first?.reference.bookCode;
    if (!first || !code || others.some(({ reference }) => reference.bookCode !== code))
      return undefined;
    const isSure = isDeclared(first) || (first.role === 'prose' && isLong(first));
    return isSure ? { code, role: first.role } : undefined;
  }

  /** The verses inside the nearest declared passage that holds them. Null when two may be meant. */
  home(verses: Reference): Reference | null | undefined {
    const [local, section, main] = [this.local, this.section, this.main].map((group) =>
      agreed(preferred(group.filter(({ reference }) => versesAt(reference, verses))), verses),
    );
    const outer = section === undefined ? main : section;
    if (local !== undefined) return outer ? this.innerOrOuter(local, outer) : local;
    if (outer && this.carriesOn(outer) && this.local.every((each) => this.isCrossReference(each)))
      return outer;
    if (section !== undefined) return section;
    // Just past the end of a section's passage is as likely as inside the note's.
    const inner = this.local[0] ?? this.section[0];
    const beside = inner && isLong(inner) && versesAt(inner.reference, verses, nearby);
    return main && beside ? same(main, beside) : main;
  }

  /** The passage of verses that have no reference before them on their line. */
  place(verses: Reference, line: number): Reference | null {
    const home = this.home(verses);
    if (home === null) return null;
    const raised = this.raised && versesAt(this.raised.reference, verses);
    if (raised)
      return home && this.isRival(this.raised!, verses) ? same(home, raised) : (home ?? raised);
    const last = this.last!;
    if (home) {
      // After "Romans 5:8", verse 9 may well be the next one.
      const isFresh = last.role !== 'passing' && !isLong(last) && line - last.line <= 2;
      const next = isFresh && !this.carriesOn(home) && versesAt(last.reference, verses, 1);
      return next ? same(home, next) : home;
    }

    const groups = [this.local, this.section, this.main];
    const group = preferred(
      groups.find((each) => each.some(isLong)) ?? groups.find((each) => each[0])!,
    );
    const isUndisturbed = group.includes(last) || (group.some(isDeclared) && !this.raised);
    const byGroup = agreed(group, verses, isUndisturbed ? reach : nearby);
    const byLast = line - last.line <= 2 && versesAt(last.reference, verses, nearby);
    if (!byLast) return byGroup ?? null;
    if (versesAt(last.reference, verses) && !agreed(group, verses, nearby)) return byLast;
    return byGroup ? same(byGroup, byLast) : byLast;
  }

  /** A line of its own may open a new passage, or only cite one under the note's. Both hold the verses. */
  private innerOrOuter(inner: Reference | null, outer: Reference): Reference | null {
    const isOpened = ({ role, reference }: Citation) =>
      /text|turn/.test(role) || reference.verseStart === null || this.isWalking(reference);
    if (this.local.some(isOpened)) return inner;
    const isCited = this.local.length > 1 || this.isCrossReference(this.local[0]!);
    if (this.carriesOn(outer)) return isCited ? outer : same(inner, outer);
    if (this.walked) return isCited ? same(inner, outer) : inner;
    return isCited && this.main.some(({ role }) => role !== 'line') ? outer : same(inner, outer);
  }

  /** The group that the citation continues, on the same line or the next with no verse between. */
  private groupListing(citation: Citation): Citation[] | undefined {
    const { last, walked } = this;
    const { line, role, inContext } = citation;
    if (!last || role === 'passing' || inContext || (walked && walked.line >= last.line))
      return undefined;
    const isNext = line === last.line + 1 && line > 1 && isDeclared(citation) && role !== 'heading';
    if (line !== last.line && !isNext) return undefined;
    return [this.local, this.section, this.main].find(
      (group) => group.at(-1) === last && group.length < longestGroup,
    );
  }

  private displacesMain(citation: Citation): boolean {
    if (!isDeclared(citation) || this.walked) return false;
    return this.main.every(
      (each) =>
        (!isDeclared(each) && (isLong(citation) || !isLong(each))) ||
        (/line|turn/.test(each.role) &&
          (citation.role === 'text' || (!isLong(each) && isLong(citation)))),
    );
  }

  /** A few verses on a line of their own, as outlines put under each point. */
  private isCrossReference({ role, reference }: Citation): boolean {
    if (role !== 'line' || this.isWalking(reference)) return false;
    return lengthOf(reference) <= (this.walked ? 8 : 3);
  }

  /** A whole chapter named in prose is an allusion, unless nothing firmer holds the verses. */
  private isRival({ reference, inContext }: Citation, verses: Reference): boolean {
    if (reference.verseStart !== null) return true;
    const holders = [...this.local, ...this.section, ...this.main].filter((each) =>
      versesAt(each.reference, verses),
    );
    return !holders.some(
      (each) => each.reference.verseStart !== null || (isDeclared(each) && !inContext),
    );
  }

  private isWalking(reference: Reference): boolean {
    return this.walked !== undefined && same(this.walked.reference, reference) !== null;
  }

  private carriesOn(verses: Reference): boolean {
    return this.isWalking(verses) && verses.verseStart! > this.walked!.reference.verseStart!;
  }
}

function isDeclared({ role }: Citation): boolean {
  return role !== 'prose' && role !== 'passing';
}

/** Too many chapters for a lone verse to be in. */
function isSweep({ reference: { chapter, chapterEnd = chapter } }: Citation): boolean {
  return chapterEnd > chapter + 1;
}

function isLong({ reference }: Citation): boolean {
  return !isShort(reference);
}

/** Of several readings, the one called the text. */
function preferred(group: Citation[]): Citation[] {
  const texts = group.filter(({ role }) => role === 'text');
  return texts.length > 0 ? texts : group;
}

/** Undefined when none of the group holds the verses, and null when they disagree. */
function agreed(group: Citation[], verses: Reference, margin = 0): Reference | null | undefined {
  const placed = group.flatMap(({ reference }) => versesAt(reference, verses, margin) ?? []);
  return placed.every((each) => same(each, placed[0]!)) ? placed[0] : null;
}

export function same(a: Reference | null, b: Reference | null): Reference | null {
  return a && a.bookCode === b?.bookCode && a.chapter === b.chapter ? a : null;
}
