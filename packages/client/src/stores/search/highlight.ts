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
  const pattern = anyTermPattern(terms);
  const stored = body.normalize('NFD');
  const found = stored.search(pattern);
  if (found < 0) return plainExcerpt(body, excerptLength);
  // The marks go before the line is cut, or half a pair would be left in sight.
  const lineStart = stored.lastIndexOf('\n', found) + 1;
  const text = plainExcerpt(stored.slice(lineStart), found - lineStart + 2 * excerptLength);
  const at = text.search(pattern);
  const wordStart = text.indexOf(' ', at - mostBeforeMatch) + 1;
  const start = at <= mostBeforeMatch ? 0 : wordStart > 0 ? Math.min(wordStart, at) : at;
  const excerpt = text
    .slice(start)
    .normalize('NFC')
    .slice(0, excerptLength)
    .replace(/[\ud800-\udbff]$/, '');
  return start === 0 ? excerpt : `…${excerpt}`;
}
