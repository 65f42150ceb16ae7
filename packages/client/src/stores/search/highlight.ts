import { plainExcerpt } from '@notebook/model';
import { anyTermPattern } from './termPatterns';

export interface TextPiece {
  text: string;
  isMatch: boolean;
}

// A row shows about 45 characters, so the match has to come early in the excerpt.
const mostBeforeMatch = 24;
const excerptLength = 140;

export function highlight(text: string, terms: readonly string[]): TextPiece[] {
  if (terms.length === 0) return [{ text, isMatch: false }];
  return text
    .normalize('NFD')
    .split(anyTermPattern(terms))
    .map((piece, at) => ({ text: piece.normalize('NFC'), isMatch: at % 2 === 1 }))
    .filter((piece) => piece.text !== '');
}

/** One plain line of a body, from just before its first match, or else from its start. */
export function excerptAround(body: string, terms: readonly string[]): string {
  if (terms.length === 0) return plainExcerpt(body, excerptLength);
  const text = body.normalize('NFD');
  const at = text.search(anyTermPattern(terms));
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
