import type { Language } from '../../text';
import { findBook } from '../canon';
import { fromNumbering, versesBeside, type PsalmNumbering } from '../psalms/psalmNumbering';
import { chapterReference, referenceExists, type Reference } from '../reference';
import { foldWord } from '../scanner/characters';
import type { FoundReference } from '../scanner/scanText';
import { Anchors, nearby, reach, same } from './Anchors';
import { booksNamedIn } from './booksNamedIn';
import { citationOf, isHeading, versesAt, type Citation, type LoneVerses } from './citation';
import * as clues from './clues';
import { mayBeSung, mayBeTime } from './isLookalike';
import type { Mention } from './Mention';

const songPart = /^\W{0,4}(?:chorus|bridge|refrain|coro|refr[aã]o|ponte|puente|estribillo)\b/i;

/** Reads a note from the top, and gives each mention its passage or, in doubt, none. */
export class ContextReader {
  private readonly anchors = new Anchors();
  private line = 0;
  private text = '';
  /** The book that the title or a heading names without a chapter. */
  private titleBook: string | undefined;
  private titleIsOnOtherWork = false;
  private titleIsOnSong = false;
  private isOnOtherWork = false;
  private isOnSong = false;
  private hasBareRanges = false;

  constructor(
    private readonly language: Language,
    private readonly psalms?: PsalmNumbering,
  ) {}

  startLine(text: string, line: number): void {
    this.text = text;
    this.line = line;
    if (line > 0 && !isHeading(text)) {
      this.isOnSong ||= songPart.test(text);
      return;
    }
    const title = text.slice(0, 200);
    const words = foldWord(title);
    this.anchors.openSection();
    this.isOnSong = clues.song.test(words);
    this.isOnOtherWork = this.titleIsOnOtherWork || clues.otherWork.test(words);
    if (line === 0)
      [this.titleIsOnOtherWork, this.titleIsOnSong] = [this.isOnOtherWork, this.isOnSong];
    const books = booksNamedIn(title, this.language).filter((book) =>
      line === 0 ? book.endsPhrase || !book.isDoubtful : title.split(' ').length <= 3,
    );
    if (books.length !== 1) return;
    this.titleBook = books[0]!.code;
    if (findBook(this.titleBook)!.maxChapters === 1) this.pick(chapterReference(this.titleBook, 1));
  }

  /** A passage that the note is on without saying so in a line. */
  pick(reference: Reference): void {
    this.anchors.add({ reference, start: 0, end: 0, line: -1, role: 'text', isAside: false });
  }

  cite(found: FoundReference): void {
    const citation = citationOf(this.text, this.line, found);
    if (/text|turn|line/.test(citation.role)) this.isOnSong = this.titleIsOnSong && this.line > 0;
    this.anchors.add(citation);
  }

  place(mention: Mention): FoundReference[] {
    const anchor = mention.isVerse ? this.placeVerses(mention) : this.placeChapter(mention);
    // Chapters that come before any book is named are of a book that the scanner does not know.
    if (!anchor && mention.label && !mention.isVerse && !this.anchors.last && !this.titleBook)
      this.isOnOtherWork = true;
    if (!anchor) return [];
    const placed: FoundReference[] = [];
    for (const { start, end, reference: numbers } of mention.items) {
      const reference = numbers.chapter
        ? fromNumbering({ ...numbers, bookCode: anchor.bookCode }, this.psalms)
        : versesBeside(anchor, numbers, this.psalms);
      if (!referenceExists(reference)) break;
      placed.push({ start, end, reference, inContext: true });
    }
    if (mention.isVerse) this.anchors.walk(anchor, this.line);
    else if (placed[0]) this.cite(placed[0]);
    return placed;
  }

  private versesOf({ first }: Mention): LoneVerses {
    return { ...first.reference, psalms: this.psalms };
  }

  private placeVerses(mention: Mention): Reference | null {
    const verses = this.versesOf(mention);
    const { last } = this.anchors;
    if (!last || verses.chapterEnd) return null;
    if (!mention.label) {
      this.hasBareRanges ||= verses.verseEnd !== null;
      return (this.hasBareRanges && this.anchors.home(verses)) || null;
    }
    if (this.isOnSong && mayBeSung(mention) && last.line < this.line) {
      if (/^vers/.test(mention.label) || !this.anchors.home(verses)) return null;
    }
    const before = clues.sentenceBefore(this.text, mention.start);
    const home = clues.back.test(foldWord(before)) && this.anchors.home(verses);
    if (home) return home;
    const placed = this.isOnThisLine(last, mention)
      ? this.placeAfter(last, mention)
      : this.anchors.place(verses, this.line);
    // "Isaiah says so in verse 5" is not about a passage from Luke.
    const named = booksNamedIn(before, this.language).filter((book) => !book.isDoubtful);
    return named.length > 0 && last.reference.bookCode === named[0]!.code
      ? same(placed, last.reference)
      : placed;
  }

  /** Verses that follow a reference on its line. */
  private placeAfter(last: Citation, mention: Mention): Reference | null {
    const { start } = mention;
    const verses = this.versesOf(mention);
    const home = this.anchors.home(verses);
    const words = clues.wordsBefore(this.text, start);
    const inside = versesAt(last.reference, verses);
    if (clues.there.test(words) && inside) return inside;

    const beside = versesAt(last.reference, verses, nearby);
    if (this.isInSentence(last, start)) {
      if (inside) return inside;
      if (home) return beside ? same(home, beside) : home;
      return versesAt(last.reference, verses, reach);
    }
    if (inside) return home && !/turn|line/.test(last.role) ? same(home, inside) : inside;
    return beside && !home && last.role !== 'passing'
      ? beside
      : this.anchors.place(verses, this.line);
  }

  private placeChapter(mention: Mention): Reference | null {
    const { start, first } = mention;
    if (this.isOnOtherWork && !first.verse) return null;
    const within = (bookCode: string | undefined) => {
      const reference = fromNumbering(
        { ...first.reference, bookCode: bookCode ?? '' },
        this.psalms,
      );
      return referenceExists(reference) ? reference : null;
    };
    const { last, book } = this.anchors;
    const [byTitle, byAnchor] = [within(this.titleBook), within(book?.code)];
    const isFirm = book?.role === 'text' || book?.role === 'heading';
    let home = this.titleBook && (!book || book.role === 'prose') ? byTitle : (byTitle ?? byAnchor);
    if (byTitle && byAnchor && isFirm) home = same(byTitle, byAnchor);
    const roundness = this.text[start - 1] === '(' ? 15 : 5;
    if (mayBeTime(mention) && first.verse!.value % roundness === 0 && !byTitle) {
      const isInside = home && this.anchors.home({ ...first.reference, chapter: 0 });
      if (!isInside || !same(isInside, home)) return null;
    }
    const named = booksNamedIn(clues.sentenceBefore(this.text, start), this.language).at(-1);
    if (named && named.code !== home?.bookCode && named.code !== this.titleBook) {
      const isAuthor = named.code === 'LUK' && home?.bookCode === 'ACT';
      if (isAuthor) return home;
      return named.isDoubtful && home ? null : within(named.code);
    }
    if (!last || !this.isOnThisLine(last, mention)) return home;
    const byLast = within(last.reference.bookCode);
    if (!byLast || !home) return byLast ?? home;
    return this.isInSentence(last, start) && !byTitle ? byLast : same(home, byLast);
  }

  /** What stood in brackets that have closed is done with. */
  private isOnThisLine(last: Citation, { start }: Mention): boolean {
    if (last.line !== this.line) return false;
    return (
      !last.isAside || (start - last.end < 40 && !this.text.slice(last.end, start).includes(')'))
    );
  }

  private isInSentence({ end }: Citation, at: number): boolean {
    return clues.sentenceBefore(this.text, at).length >= at - end;
  }
}
