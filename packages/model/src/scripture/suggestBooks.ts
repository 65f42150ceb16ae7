import { foldText, type Language } from '../text';
import { booksOfCanon, type Book, type CanonSize } from './canon';
import { ordinalOf, spellingsOf } from './names/spellings';

const leadingOrdinal = /^(?:([123])(?:[ªº°]|(?:st|nd|rd|ra|da|a|o)\b)?|(i{1,3})\b)[. ]*(?:de )?/;

/** The books that `typed` may be the start of, likeliest first. All of them for no text. */
export function suggestBooks(typed: string, language: Language, size: CanonSize): Book[] {
  const folded = foldText(typed).trim();
  // A lone "i" is the start of Isaiah before it is a Roman numeral.
  const [prefix = '', digit, roman] = (folded !== 'i' && leadingOrdinal.exec(folded)) || [];
  const ordinal = digit ? Number(digit) : roman?.length;
  const start = folded.slice(prefix.length).replace(/\.$/, '');
  return booksOfCanon(size)
    .filter((book) => !ordinal || ordinalOf(book) === ordinal)
    .map((book) => ({ book, rank: start ? rankOf(book, start, typed, language) : 0 }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .map(({ book }) => book);
}

function rankOf(book: Book, start: string, typed: string, language: Language): number {
  const { names, abbreviations } = spellingsOf(book);
  const ownName = foldText(book.names[language]);
  const isAbbreviation = abbreviations[language].includes(start);
  return [
    book.names[language].toLowerCase() === typed.trim().toLowerCase(),
    isAbbreviation && ordinalOf(book) === null,
    ownName.startsWith(start),
    isAbbreviation || ownName.includes(` ${start}`),
    names.some((name) => name.startsWith(start)),
    Object.values(abbreviations).some((list) => list.includes(start)),
  ].indexOf(true);
}
