import { emphases, isSpace, textOf, type Letter, type LetterStyle } from './readLine';

/** Which characters get a backslash: none, those that could be marks, or all that can take one. */
export const escapings = [null, /[\\*_~=`[\]<>]/, /[!-/:-@[-`{-~]/] as const;
export type Escaping = (typeof escapings)[number];

interface Pair {
  open: string;
  close: string;
}

const marks = { highlight: '==', struck: '~~', bold: '**', italic: '*', code: '`' };
const longestLook = 200;
const address = /(?:https?:\/\/|www\.)\S+/g;

/**
 * Letters as Markdown. A mark must touch a word, so a space has only the styles that the words on
 * both sides share. Every pair is closed at each space for which `breaksAt` says so.
 */
export function markLetters(
  letters: readonly Letter[],
  escaping: Escaping,
  breaksAt: (column: number) => boolean = () => false,
): string {
  const verbatim = escaping === escapings[1] ? columnsInAddresses(letters) : null;
  const open: Pair[] = [];
  let written = '';
  let spaces = '';

  function closeDownTo(depth: number) {
    while (open.length > depth) written += open.pop()!.close;
  }

  letters.forEach((letter, column) => {
    if (isSpace(letter)) {
      if (breaksAt(column)) closeDownTo(0);
      spaces += letter.text;
      return;
    }
    const { style, text } = letter;
    const ended = open.findIndex((pair) => !has(style, pair));
    if (ended >= 0) closeDownTo(ended);
    const missing = () => pairsOf(style).filter((pair) => !open.some(isLike(pair)));
    // Nothing inside code is a mark.
    if (open.at(-1)?.open === marks.code && missing().length > 0) closeDownTo(open.length - 1);
    written += spaces;
    spaces = '';
    for (const pair of missing().sort(
      (a, b) => reach(b, letters, column) - reach(a, letters, column),
    )) {
      written += pair.open;
      open.push(pair);
    }
    const startsPicture = text === '!' && !style.link && letters[column + 1]?.style.link;
    const isEscaped = escaping && (escaping.test(text) || startsPicture);
    written += isEscaped && !style.code && !verbatim?.has(column) ? `\\${text}` : text;
  });
  closeDownTo(0);
  return written + spaces;
}

/** How far a pair goes on from a column. The pair that goes furthest is opened first, and code last. */
function reach(pair: Pair, letters: readonly Letter[], from: number): number {
  if (pair.open === marks.code) return 0;
  const ahead = letters.slice(from, from + longestLook).filter((letter) => !isSpace(letter));
  const end = ahead.findIndex(({ style }) => !has(style, pair));
  return end < 0 ? ahead.length : end;
}

function pairsOf(style: LetterStyle): Pair[] {
  const pairs = emphases
    .filter((name) => style[name])
    .map((name) => ({ open: marks[name], close: marks[name] }));
  return style.link ? [style.link, ...pairs] : pairs;
}

function has(style: LetterStyle, pair: Pair): boolean {
  return pairsOf(style).some(isLike(pair));
}

function isLike(pair: Pair): (other: Pair) => boolean {
  return (other) => other.close === pair.close;
}

/** A backslash inside a web address would become part of it. */
function columnsInAddresses(letters: readonly Letter[]): Set<number> {
  const columns = new Set<number>();
  for (const { 0: found, index } of textOf(letters).matchAll(address)) {
    for (let at = 0; at < found.length; at++) columns.add(index + at);
  }
  return columns;
}
