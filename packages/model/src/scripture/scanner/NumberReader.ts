import { versesIn, type Book } from '../canon';
import { lastVerseOf } from '../psalms/psalmNumbering';
import { meantPsalm, psalmNumber } from '../psalms/typedPsalm';
import type { Reference } from '../reference';
import type { Scan } from './Scan';
import { closesPhrase, followingOf, opensNextBook } from './following';
import { stepAfter, type Step } from './steps';

/** One item of a list such as "1:4, 9; 8:12". Its reference is not yet checked against the canon. */
export interface Passage {
  reference: Reference;
  /** Its numbers as they stand, which for a psalm may not be the stored ones. */
  typed: Reference;
  first: Step;
  /** The step from chapter to verse, where the passage has one of its own. */
  verse: Step | null;
  last: Step;
}

/** Reads the numbers after a book's name: the first passage, and each one listed after it. */
export class NumberReader {
  /** The mark that this reference puts before a verse. The other marks then separate items. */
  private verseMark = '';
  /** The number of the chapter that listed verses are in. */
  private chapterStep: Step | undefined;

  constructor(
    private readonly scan: Scan,
    private readonly book: Book,
  ) {}

  first(typed: Step): Passage {
    const step = this.book.code === 'PSA' ? psalmNumber(this.scan, typed) : typed;
    const verse = this.verseAfter(step);
    if (verse) return this.passage(step.value, step, verse);
    const isVerse =
      this.book.maxChapters === 1 &&
      step.unit !== 'chapter' &&
      (step.value > 1 || this.goesOn(step));
    return isVerse || step.unit === 'verse'
      ? this.passage(1, step, step)
      : this.passage(step.value, step, null);
  }

  /** Verses whose chapter the text leaves out. It is 0 in the reference. */
  verses(step: Step): Passage {
    return this.passage(0, step, step);
  }

  next(previous: Passage): Passage | null {
    const step = this.numberAfter(previous.last);
    if (!step || !this.isListed(step, previous)) return null;
    const { chapter, chapterEnd = chapter, verseStart, verseEnd } = previous.typed;
    const verse = step.unit === 'verse' ? null : this.verseOfListed(step, verseStart !== null);
    if (verse) return opensNextBook(this.scan, step) ? null : this.passage(step.value, step, verse);
    if (!this.standsAlone(step)) return null;
    const startsChapter =
      step.unit === 'chapter' || (step.joint === ';' && step.value <= this.book.chapters);
    if (step.unit !== 'verse' && (verseStart === null || startsChapter)) {
      return this.passage(step.value, step, null);
    }
    // Verses are listed upwards, so a lower number that words follow is part of the sentence.
    const isLower = step.value <= (verseEnd ?? verseStart ?? 0);
    if (isLower && !step.unit && !closesPhrase(this.scan.text, step)) return null;
    return this.passage(chapterEnd, step, step);
  }

  private passage(chapter: number, first: Step, verse: Step | null): Passage {
    const reference = {
      bookCode: this.book.code,
      chapter,
      verseStart: verse && verse.value,
      verseEnd: null,
    };
    const passage: Passage = {
      reference,
      typed: reference,
      first,
      verse: verse === first ? null : verse,
      last: verse ?? first,
    };
    if (passage.verse && !this.verseMark) this.verseMark = passage.verse.joint;
    const end = this.numberAfter(passage.last);
    if (end?.joint === 'range') this.extend(passage, end);
    if (verse !== first) this.chapterStep = first;
    if (this.book.code === 'PSA')
      passage.reference = meantPsalm(this.scan, reference, this.chapterStep ?? first, passage.last);
    return passage;
  }

  /** In the Greek numbering, any psalm of a list or a range may have both its numbers. */
  private numberAfter(previous: Step): Step | null {
    const step = stepAfter(this.scan.text, previous);
    const isGreekPsalm = this.scan.psalms === 'greek' && this.book.code === 'PSA';
    return step && isGreekPsalm ? psalmNumber(this.scan, step) : step;
  }

  private extend(passage: Passage, end: Step): void {
    const { reference } = passage;
    const { chapter, verseStart } = reference;
    const endVerse = end.unit === 'verse' ? null : this.verseOfRangeEnd(reference, end);
    if (endVerse) {
      const runsOn = end.value > chapter && end.value <= this.book.maxChapters;
      if (
        !runsOn &&
        !this.scan.lenient &&
        (end.value !== chapter || endVerse.value < (verseStart ?? 1))
      )
        return;
      if (end.value !== chapter) reference.chapterEnd = end.value;
      reference.verseStart ??= 1;
      reference.verseEnd = endVerse.value === verseStart && !runsOn ? null : endVerse.value;
      passage.last = endVerse;
      return;
    }
    if (end.loose ? !this.standsAlone(end) : end.glued && !isTranslationAt(this.scan.text, end))
      return;
    const value = verseStart === null ? end.value : completed(verseStart, end.value);
    const from = verseStart ?? chapter;
    const fits = value >= from && (verseStart !== null || value <= this.book.maxChapters);
    if (!fits && !this.scan.lenient) return;
    if (value !== from) reference[verseStart === null ? 'chapterEnd' : 'verseEnd'] = value;
    passage.last = end;
  }

  /** The verse that follows a chapter, if the next number is one. */
  private verseAfter(chapter: Step): Step | null {
    const { text, lenient } = this.scan;
    const step = stepAfter(text, chapter);
    if (!step || step.unit === 'chapter') return null;
    if (step.unit === 'verse') return step;
    if (step.joint === ',' && this.listsChapters(chapter, step)) return null;
    if (step.joint === ':' || step.joint === ',')
      return !step.loose || this.standsAlone(step) ? step : null;
    if (step.joint === '.') return !step.loose || closesPhrase(text, step) ? step : null;
    if (step.joint === 'range')
      return !lenient && this.isHyphenedVerse(chapter, step) ? step : null;
    if (step.joint !== 'space' || !this.standsAlone(step)) return null;
    // Dictation and hurried thumbs leave the mark out: "John 3 16".
    const endsThere =
      closesPhrase(text, step) || (step.value > 1 && followingOf(this.scan, step) === 'sentence');
    return lenient || (endsThere && this.hasVerse(chapter, step)) ? step : null;
  }

  /** "Jeremías 29-11" can be no range of chapters. */
  private isHyphenedVerse(chapter: Step, step: Step): boolean {
    const { maxChapters } = this.book;
    if (maxChapters === 1 || step.loose || step.glued || this.scan.text[step.start] === '0')
      return false;
    if (stepAfter(this.scan.text, step)?.joint === ':') return false;
    return (
      (step.value <= chapter.value || step.value > maxChapters) && this.hasVerse(chapter, step)
    );
  }

  /** A comma comes before a verse in "Mt 7, 1" and before a chapter in "Psalms 23, 91". */
  private listsChapters(chapter: Step, step: Step): boolean {
    const { text, language } = this.scan;
    if (this.book.maxChapters === 1) return chapter.value > 1 || (step.loose && language === 'en');
    const after = stepAfter(text, step);
    if (after?.joint === ':' && !after.loose) return true;
    // Psalters letter their settings: "Psalm 145b, 88a".
    const isSung = chapter.end > chapter.digitsEnd || (step.loose && !this.hasVerse(chapter, step));
    if (this.book.code === 'PSA' && isSung && step.value <= this.book.maxChapters) return true;
    if (step.value <= chapter.value || step.value > this.book.maxChapters) return false;
    const countsUp =
      step.value === chapter.value + 1 &&
      after?.value === step.value + 1 &&
      after.joint !== 'range';
    if (!step.loose) return countsUp && language === 'en';
    return countsUp || language === 'en' || !this.hasVerse(chapter, step);
  }

  private verseOfListed(step: Step, afterVerse: boolean): Step | null {
    const verse = this.verseAfter(step);
    if (!verse || !afterVerse || verse.joint === ':' || verse.unit || step.unit) return verse;
    if (step.joint === ';')
      return verse.joint !== ',' || this.verseMark !== ':' || !verse.loose ? verse : null;
    // In "Jo 3,16.18.20" and "Mt 5,3,5,7" every number after the first is a verse.
    const isSetApart = step.loose || step.joint !== verse.joint;
    return verse.joint === this.verseMark && isSetApart && (!verse.loose || step.joint === 'and')
      ? verse
      : null;
  }

  /** "1,5-2,2" ends in chapter 2, while "6,19-21,24" ends at verse 21 and lists verse 24. */
  private verseOfRangeEnd({ chapter, verseStart }: Reference, end: Step): Step | null {
    const step = stepAfter(this.scan.text, end);
    if (!step || step.joint === 'range' || step.joint === ';' || step.joint === 'and') return null;
    if (step.unit === 'verse') return verseStart === null || end.unit ? step : null;
    if (step.joint === ':')
      return !step.loose || (this.standsAlone(step) && end.value <= chapter + 3) ? step : null;
    if (verseStart === null) return step.joint === '.' && !step.loose ? step : null;
    if (step.joint !== this.verseMark || end.value < chapter || end.value > this.book.maxChapters)
      return null;
    if (step.loose && !this.standsAlone(step)) return null;
    const isNear = end.value > chapter && end.value <= chapter + (step.joint === '.' ? 10 : 3);
    return end.value <= verseStart || step.value <= end.value || isNear ? step : null;
  }

  private isListed(step: Step, previous: Passage): boolean {
    if (step.joint === ',' || step.joint === ';' || step.joint === 'and') return true;
    const { verseStart, verseEnd } = previous.typed;
    if ((step.joint === '.' || step.joint === '(') && verseStart !== null) {
      const goesUp = step.value >= (verseEnd ?? verseStart + 1);
      const goesOn =
        closesPhrase(this.scan.text, step) || stepAfter(this.scan.text, step)?.joint === '.';
      return !step.loose || (goesOn && (goesUp || (this.verseMark === ',' && step.joint === '.')));
    }
    return (
      step.joint === 'space' &&
      (step.unit !== null || stepAfter(this.scan.text, step)?.joint === ':')
    );
  }

  /** Whether the number belongs to the reference, and not to the words after it. */
  private standsAlone(step: Step): boolean {
    if (step.glued || opensNextBook(this.scan, step)) return false;
    if (step.unit || this.scan.lenient) return true;
    const following = followingOf(this.scan, step);
    return following === 'nothing' || following === 'sentence';
  }

  /** "Jude 1" is the whole letter, but "Jude 1-4" and "Jude 1, 3" are verses. */
  private goesOn(step: Step): boolean {
    const next = stepAfter(this.scan.text, step);
    return next !== null && ['range', ',', 'and'].includes(next.joint) && this.standsAlone(next);
  }

  private hasVerse(chapter: Step, verse: Step): boolean {
    const { code } = this.book;
    const last =
      code === 'PSA' ? lastVerseOf(chapter.value, this.scan.psalms) : versesIn(code, chapter.value);
    return verse.value >= 1 && verse.value <= (last ?? 0);
  }
}

/** "Psalm 119:105-12" ends at verse 112. */
function completed(start: number, end: number): number {
  return start > 100 && end < 100 && end + 100 > start ? end + 100 : end;
}

/** "3:16NIV" */
export function isTranslationAt(text: string, step: Step): boolean {
  return /^[A-ZÀ-Ú]/.test(text.slice(step.end, step.end + 1));
}
