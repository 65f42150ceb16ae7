import { chapterReference, findBook, versesIn, type Reference } from '../scripture';

/** The rest of the chapter in which a passage ends, or else the next one. Null at the book's end. */
export function followingPassage(passage: Reference): Reference | null {
  const { bookCode, verseStart, verseEnd, chapterEnd: chapter = passage.chapter } = passage;
  const lastVerse = versesIn(bookCode, chapter) ?? 0;
  const reached = verseEnd ?? (chapter === passage.chapter ? verseStart : null) ?? lastVerse;
  if (reached < lastVerse) {
    const next = reached + 1;
    return { bookCode, chapter, verseStart: next, verseEnd: next < lastVerse ? lastVerse : null };
  }
  const hasMore = chapter < (findBook(bookCode)?.chapters ?? 0);
  return hasMore ? chapterReference(bookCode, chapter + 1) : null;
}
