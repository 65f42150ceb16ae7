import { findBook, type CanonSize, type Reference } from '../scripture';
import type { Language } from '../text';
import type { BibleApp, LinkForms, Translation } from './bibleApp';
import { defaultReader, findBibleApp } from './bibleApps';
import bookIds from './bookIds.json';

/** What a link needs to know of the person who will open it. */
export interface Reader {
  language: Language;
  canonSize: CanonSize;
  translationId: string | null;
  onAndroid?: boolean;
}

export function idsOfBook(bookCode: string): Record<string, string | undefined> {
  return { usfm: bookCode, ...(bookIds as Record<string, object>)[bookCode] };
}

/** Null where the app lacks the book. */
export function bibleLink(app: BibleApp, reference: Reference, reader: Reader): string | null {
  const needsCatholic = isOnlyInCatholicBibles(reference);
  const translation = translationFor(app, reader, needsCatholic);
  if (needsCatholic && !app.catholic && !translation?.catholic) return null;
  const values: Record<string, string | number | null | undefined> = {
    ...idsOfBook(reference.bookCode),
    c: reference.chapter,
    v: reference.verseStart,
    w: reference.verseEnd,
    ver: translation?.id,
    lang: app.languageCodes?.[reader.language],
  };
  const forms = (reader.onAndroid && app.onAndroid) || app;
  return formFor(forms, reference).replace(/\{(\w+)(?::(\d))?\}/g, (_, name: string, width = 0) =>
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
  const chosen = all.find(({ id }) => id === reader.translationId);
  if (chosen && (chosen.catholic || !needsCatholic)) return chosen;
  const inLanguage = all.filter(({ language }) => language === (chosen ?? reader).language);
  const catholic = needsCatholic || reader.canonSize === 73;
  return (
    (catholic ? inLanguage.find((each) => each.catholic) : undefined) ?? inLanguage[0] ?? all[0]
  );
}

function isOnlyInCatholicBibles({ bookCode, chapter }: Reference): boolean {
  const book = findBook(bookCode);
  return !book || book.section === 'deuterocanonical' || chapter > book.chapters;
}

function formFor(
  forms: LinkForms,
  { chapter, chapterEnd = chapter, verseStart, verseEnd }: Reference,
): string {
  if (verseStart === null) return forms.chapter;
  // A lone verse of a longer passage would hide the rest of it.
  if (chapterEnd !== chapter) return forms.range ? forms.chapter : forms.verse;
  return (verseEnd !== null && verseEnd > verseStart && forms.range) || forms.verse;
}
