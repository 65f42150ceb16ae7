import type { Reference } from '../reference';
import { isShort, versesAt, type Citation } from './citation';

const nearby = 3;
const wholeChapter = 200;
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
  private isUsed = false;
  private readonly books = new Set<string>();

  openSection(): void {
    this.local = [];
    this.raised = undefined;
  }

  add(citation: Citation): void {
    const { role, line, reference } = citation;
    const previous = this.last;
    this.last = citation;
    this.books.add(reference.bookCode);
    const isDeclared = role !== 'prose' && role !== 'passing';
    const group = [this.local, this.section, this.main].find((each) => each.at(-1) === previous);
    const gap = previous && line - previous.line;
    const isListed = gap === 0 || (gap === 1 && line > 1 && isDeclared && role !== 'heading');
    if (group && isListed && !this.isUsed && role !== 'passing' && group.length < longestGroup) {
      group.push(citation);
    } else if (!this.main[0] || (isDeclared && this.displacesMain(citation))) {
      this.main = [citation];
      this.section = [];
    } else if (role === 'heading') this.section = [citation];
    else if (isDeclared && (!isShort(reference) || !this.local[0])) this.local = [citation];
    else if (role === 'prose' && !isShort(reference)) this.raised = citation;
    if (isDeclared && !isShort(reference)) this.raised = undefined;
    this.isUsed = false;
  }

  /** A verse was placed, which shows where the note is. */
  use({ bookCode, chapter }: Reference): void {
    this.isUsed = true;
    const raised = this.raised?.reference;
    if (raised?.bookCode !== bookCode || raised.chapter !== chapter) this.raised = undefined;
  }

  /** The book that the note or this part of it says it is on, or the only one that it has cited. */
  get book(): { code: string; isDeclared: boolean } | undefined {
    const group = [
      this.local.filter(({ reference }) => !isShort(reference)),
      this.section,
      this.main,
    ]
      .map(preferred)
      .find((each) => each.length > 0);
    const code = group?.[0]!.reference.bookCode;
    if (!code || group.some(({ reference }) => reference.bookCode !== code)) return undefined;
    const { role, reference } = group[0]!;
    const isDeclared = role === 'text' || role === 'heading' || role === 'line';
    const isSure = isDeclared || this.books.size === 1 || (role === 'prose' && !isShort(reference));
    return isSure ? { code, isDeclared } : undefined;
  }

  /** The verses inside the nearest declared passage that holds them. Null when two do. */
  home(verses: Reference): Reference | null | undefined {
    const [local, section, main] = [this.local, this.section, this.main].map((group) =>
      agreed(preferred(group.filter(({ reference }) => versesAt(reference, verses))), verses),
    );
    const outer = section === undefined ? main : section;
    if (local !== undefined)
      return outer && this.local.every(({ reference }) => isShort(reference))
        ? same(local, outer)
        : local;
    if (section !== undefined) return section;
    // Just past the end of a section's passage is as likely as inside the note's.
    const inner = this.local[0] ?? this.section[0];
    const beside = inner && !isShort(inner.reference) && versesAt(inner.reference, verses, nearby);
    return main && beside ? same(main, beside) : main;
  }

  /** The passage of verses that have no reference before them on their line. */
  place(verses: Reference, line: number): Reference | null {
    const home = this.home(verses);
    const raised = this.raised && versesAt(this.raised.reference, verses);
    if (home === null) return null;
    if (home) {
      const isRival =
        raised && (this.raised!.reference.verseStart !== null || !this.book?.isDeclared);
      return isRival ? same(home, raised) : home;
    }
    if (raised) return raised;
    const last = this.last!;
    const inner = [this.local, this.section, this.main].find((group) =>
      group.some(({ reference }) => !isShort(reference)),
    );
    const group = preferred(inner ?? this.main);
    const isUndisturbed = group.includes(last) || (inner && !this.raised);
    const byGroup = agreed(group, verses, isUndisturbed ? wholeChapter : nearby);
    const byLast = line - last.line <= 2 && versesAt(last.reference, verses, nearby);
    if (!byLast) return byGroup ?? null;
    if (versesAt(last.reference, verses) && !agreed(group, verses, nearby)) return byLast;
    return byGroup ? same(byGroup, byLast) : byLast;
  }

  private displacesMain({ role, reference }: Citation): boolean {
    return this.main.every(
      (each) =>
        each.role === 'prose' ||
        each.role === 'passing' ||
        (each.role === 'line' &&
          (role === 'text' || (isShort(each.reference) && !isShort(reference)))),
    );
  }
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

export function same(a: Reference | null, b: Reference): Reference | null {
  return a?.bookCode === b.bookCode && a.chapter === b.chapter ? a : null;
}
