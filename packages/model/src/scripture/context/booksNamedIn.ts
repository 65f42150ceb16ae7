import type { Language } from '../../text';
import { proseScan } from '../scanner/Scan';
import { bookNamedBy } from '../scanner/bookMention';
import { anchored, letter } from '../scanner/characters';
import { leadInOf } from '../scanner/prose/leadIn';

export interface NamedBook {
  code: string;
  /** The name may well mean a person in the story, a people or a thing. */
  isDoubtful: boolean;
  /** No word follows it, as in "Studies in John" but not "John the Baptist". */
  endsPhrase: boolean;
}

const capitalised = new RegExp(`(?<!${letter})[A-ZÀ-Ú]${letter}{1,19}`, 'g');
const numberAt = anchored('\\.? ?\\d');
const wordAt = anchored(`['’ ]${letter}`);
const alsoInStories = new Set(['JHN', 'JAS', 'JUD', 'JOS', 'TIT', 'WIS', 'JDG', 'NUM', 'ACT']);

/** The books that a short text names in full and without a chapter. */
export function booksNamedIn(text: string, language: Language): NamedBook[] {
  const scan = proseScan(text, language);
  const books: NamedBook[] = [];
  for (const { 0: word, index } of text.matchAll(capitalised)) {
    const mention = bookNamedBy(scan, word, index);
    const end = index + word.length;
    if (!mention || mention.isAbbreviation || numberAt(text, end)) continue;
    if (leadInOf(scan, mention.start) === 'person') continue;
    const { code } = mention.book;
    books.push({ code, isDoubtful: alsoInStories.has(code), endsPhrase: !wordAt(text, end) });
  }
  return books;
}
