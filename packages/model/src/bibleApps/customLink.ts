import type { Reference } from '../scripture';
import { endOf, idsOfBook } from './bibleLink';

export const customAppId = 'custom';

export type TemplateProblem = 'no-scheme' | 'forbidden-scheme' | 'no-book' | 'unknown-placeholder';

// Schemes that run code, read the device, or start a call, a message, a payment or an install.
const forbiddenSchemes =
  /^(javascript|vbscript|data|blob|file|filesystem|content|about|view-source|jar|intent|android-app|package|market|itms.*|tel.*|callto|sip.?|skype|facetime.*|sms.*|mms.*|imessage|mailto|ftp|smb|ssh|wss?|chrome.*|edge|moz-.*|ms-.*|search-ms|shell|shortcuts|workflow|prefs|app-.*|x-apple.*|upi|bitcoin|exp.*|biblestudynotebook)$/i;

const placeholderNames = ['book', 'code', 'chapter', 'verse', 'endChapter', 'endVerse'];
const placeholder = /\{(\w*)\}/g;

export function templateProblem(template: string): TemplateProblem | null {
  // Browsers skip spaces and control characters inside a scheme, so none is allowed near one.
  const scheme = /^([a-z][a-z\d+.-]*):/i.exec(template)?.[1];
  if (!scheme) return 'no-scheme';
  if (forbiddenSchemes.test(scheme)) return 'forbidden-scheme';
  const names = [...template.matchAll(placeholder)].map(([, name]) => name!);
  if (names.some((name) => !placeholderNames.includes(name))) {
    return 'unknown-placeholder';
  }
  return names.includes('book') || names.includes('code') ? null : 'no-book';
}

/** Null for an unusable template: one can arrive by sync or import without having been checked. */
export function customLink(template: string, reference: Reference): string | null {
  if (templateProblem(template)) return null;
  const end = endOf(reference);
  const values: Record<string, string | number | undefined> = {
    book: idsOfBook(reference.bookCode).english,
    code: reference.bookCode,
    chapter: reference.chapter,
    verse: reference.verseStart ?? 1,
    endChapter: end.chapter,
    endVerse: end.verse,
  };
  return template
    .replace(placeholder, (_, name: string) => encodeURIComponent(values[name] ?? ''))
    .replaceAll(' ', '%20');
}
