import { findBook, inNumbering, versesIn, type CanonSize, type Reference } from '../scripture';
import type { Language } from '../text';
import type { BibleApp, LinkForms, Translation } from './bibleApp';
import { bibleApps, defaultReader, findBibleApp } from './bibleApps';
import bookIds from './bookIds.json';
import { isSameEdition } from './translations';

/** What a link needs to know of the person who will open it. */
export interface Reader {
  language: Language;
  canonSize: CanonSize;
  translationId: string | null;
  onAndroid?: boolean;
}

const everyTranslation = bibleApps.flatMap((app) => app.translations ?? []);

export function idsOfBook(bookCode: string): Record<string, string | undefined> {
  return { usfm: bookCode, ...(bookIds as Record<string, object>)[bookCode] };
}

/** Null where the app lacks the book. */
export function bibleLink(app: BibleApp, reference: Reference, reader: Reader): string | null {
  const needsCatholic = isOnlyInCatholicBibles(reference);
  const translation = translationFor(app, reader, needsCatholic);
  if (needsCatholic && !app.catholic && !translation?.catholic) return null;
  const forms = (reader.onAndroid && app.onAndroid) || app;
  const { psalms } = translation ?? translationReadIn(app, reader) ?? app;
  // One Hebrew psalm may be two Greek ones, so the passage is cut to fit again.
  const part = openablePart(forms, inNumbering(openablePart(forms, reference), psalms));
  const end = endOf(part);
  const values: Record<string, string | number | null | undefined> = {
    ...idsOfBook(reference.bookCode),
    c: part.chapter,
    v: part.verseStart ?? 1,
    d: end.chapter,
    w: end.verse,
    ver: translation?.id,
    lang: app.languageCodes?.[reader.language],
  };
  return formFor(forms, part).replace(/\{(\w+)(?::(\d))?\}/g, (_, name: string, width = 0) =>
    // A slash in a book id is part of the path.
    encodeURI(`${values[name]}`.padStart(Number(width), '0')),
  );
}

/** An https link that anyone can open: the chosen reader's if it is one and has the book. */
export function webLink(reference: Reference, reader: Reader, appId: string | null = null): string {
  const app = findBibleApp(appId);
  const chosen = app?.kind === 'web' ? bibleLink(app, reference, reader) : null;
  return chosen ?? bibleLink(defaultReader, reference, reader)!;
}

/** The chosen translation, else the default for the reader's language and canon. */
export function translationFor(
  app: BibleApp,
  reader: Reader,
  needsCatholic = false,
): Translation | undefined {
  const all = app.translations ?? [];
  // It may have been chosen in another reader, which has its own id for it.
  const picked = everyTranslation.find(({ id }) => id === reader.translationId);
  const chosen = picked && all.find((each) => isSameEdition(each, picked));
  if (chosen && (chosen.catholic || !needsCatholic)) return chosen;
  const inLanguage = all.filter(({ language }) => language === (chosen ?? reader).language);
  const catholic = needsCatholic || reader.canonSize === 73;
  return (
    (catholic ? inLanguage.find((each) => each.catholic) : undefined) ?? inLanguage[0] ?? all[0]
  );
}

/** For an app whose links cannot name a translation. */
export function translationReadIn(app: BibleApp, reader: Reader): Translation | undefined {
  return translationFor({ ...app, translations: app.staysIn }, reader);
}

function isOnlyInCatholicBibles({ bookCode, chapter }: Reference): boolean {
  const book = findBook(bookCode);
  return !book || book.section === 'deuterocanonical' || chapter > book.chapters;
}

/** Where a passage ends, with a whole chapter's last verse filled in. */
export function endOf(reference: Reference): { chapter: number; verse: number } {
  const { bookCode, chapter, chapterEnd = chapter, verseStart, verseEnd } = reference;
  const verse = verseEnd ?? (chapterEnd === chapter ? verseStart : null);
  return { chapter: chapterEnd, verse: verse ?? versesIn(bookCode, chapterEnd) ?? 1 };
}

/** The passage, or as much of its start as the reader's links can say. */
function openablePart(forms: LinkForms, reference: Reference): Reference {
  const { chapterEnd, ...start } = reference;
  if (forms.across || (chapterEnd ?? start.chapter) === start.chapter) return reference;
  const verseEnd = start.verseStart && (versesIn(start.bookCode, start.chapter) ?? null);
  return { ...start, verseEnd };
}

function formFor(
  forms: LinkForms,
  { chapter, chapterEnd = chapter, verseStart, verseEnd }: Reference,
): string {
  if (chapterEnd !== chapter) return (verseStart === null && forms.chapters) || forms.across!;
  if (verseStart === null) return forms.chapter;
  return (verseEnd !== null && verseEnd > verseStart && forms.range) || forms.verse;
}
