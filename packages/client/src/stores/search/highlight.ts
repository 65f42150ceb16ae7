import { plainExcerpt } from '@notebook/model';

export interface TextPiece {
  text: string;
  isMatch: boolean;
}

// A row shows about 45 characters, so the match has to come early in the excerpt.
const mostBeforeMatch = 24;
const excerptLength = 140;

/** Finds folded terms in decomposed text, whatever its case and accents. */
function patternOf(terms: readonly string[]): RegExp {
  const letterOf = (letter: string) =>
    letter === "'" ? "['’]" : letter.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
  const sources = terms.map((term) =>
    [...term].map((letter) => `${letterOf(letter)}[\\u0300-\\u036f]*`).join(''),
  );
  return new RegExp(`(${sources.join('|')})`, 'i');
}

export function highlight(text: string, terms: readonly string[]): TextPiece[] {
  if (terms.length === 0) return [{ text, isMatch: false }];
  return text
    .normalize('NFD')
    .split(patternOf(terms))
    .map((piece, at) => ({ text: piece.normalize('NFC'), isMatch: at % 2 === 1 }))
    .filter((piece) => piece.text !== '');
}

/** One plain line of a body, from just before its first match, or else from its start. */
export function excerptAround(body: string, terms: readonly string[]): string {
  if (terms.length === 0) return plainExcerpt(body, excerptLength);
  const text = body.normalize('NFD');
  const at = text.search(patternOf(terms));
  if (at < 0) return plainExcerpt(body, excerptLength);
  const lineStart = text.lastIndexOf('\n', at) + 1;
  const isNearStart = at - lineStart <= mostBeforeMatch;
  const wordStart = text.indexOf(' ', at - mostBeforeMatch) + 1;
  const start = isNearStart ? lineStart : wordStart > 0 ? Math.min(wordStart, at) : at;
  const excerpt = plainExcerpt(
    text.slice(start, at + excerptLength).normalize('NFC'),
    excerptLength,
  );
  return isNearStart ? excerpt : `…${excerpt}`;
}
