import { lineAt } from '../linesIn';
import { escapings, markLetters } from './markLetters';
import {
  emphases,
  isSameStyle,
  isSpace,
  prefixOf,
  readLine,
  textOf,
  type Letter,
  type LetterStyle,
  type LineContent,
} from './readLine';

/** A paragraph this long may be parsed in pieces, which are cut between sentences. */
const longParagraph = 3000;

/**
 * The Markdown that reads back as this line. The first of `preferred` that does is taken as it is.
 * Markdown cannot say every mix of styles within a word; a style then gives way, never a letter.
 */
export function writeLine(line: LineContent, preferred: readonly string[] = []): string {
  const kept = preferred.find((written) => readsAs(written, line, true));
  if (kept !== undefined) return kept;
  // A marker that ended its line needs its space once words follow.
  const prefix = /[\]>]$/.test(line.prefix) ? `${line.prefix} ` : line.prefix;
  const { letters } = line;
  return (
    attempt({ prefix, letters }) ??
    attempt({ prefix, letters: splitWords(letters).flatMap(simplified) }, true) ??
    attempt({ prefix, letters: restyled(letters, () => ({})) }) ??
    prefix + textOf(letters)
  );
}

function attempt(line: LineContent, orWordByWord = false): string | undefined {
  const { prefix, letters } = line;
  const isLong = letters.length > longParagraph;
  const atSentences = (column: number) => isLong && /[.!?]/.test(letters[column - 1]?.text ?? '');
  for (const breaksAt of orWordByWord ? [atSentences, () => true] : [atSentences]) {
    for (const escaping of escapings) {
      const written = join(prefix, markLetters(letters, escaping, breaksAt));
      if (readsAs(written, line)) return written;
    }
  }
  return undefined;
}

/** Words that only look like a marker, as "1. " does after a line break, get a backslash. */
function join(prefix: string, words: string): string {
  const line = prefix + words;
  if (prefixOf(line) === prefix) return line;
  // A backslash cannot stop a typed bullet, and a space that does not break can.
  return (
    prefix +
    words.replace(/^(\s*•) |[!-/:-@[-`]/, (mark, dot) => (dot ? `${dot}\u00a0` : `\\${mark}`))
  );
}

function readsAs(written: string, { prefix, letters }: LineContent, isExact = false): boolean {
  const read = readLine(lineAt(written, 0));
  return (
    read.prefix === prefix &&
    read.letters.length === letters.length &&
    letters.every((letter, column) => {
      const other = read.letters[column]!;
      if (other.text === letter.text && isSameStyle(other.style, letter.style)) return true;
      // A link or code can end in a space, and so would swallow the one typed after it.
      const swallows = isExact && Boolean(other.style.link ?? other.style.code);
      return isSpace(letter) && isSpace(other) && !swallows;
    })
  );
}

function splitWords(letters: readonly Letter[]): Letter[][] {
  let column = 0;
  return textOf(letters)
    .split(/(\s+)/)
    .map((word) => letters.slice(column, (column += word.length)));
}

/** The nearest thing to this word that can be written. */
function simplified(word: Letter[]): Letter[] {
  const union = Object.fromEntries(
    emphases.map((name) => [name, word.some(({ style }) => style[name])]),
  );
  const choices = [
    word,
    withPunctuationAsNeighbour(word),
    restyled(word, ({ link }) => ({ ...union, link })),
    restyled(word, ({ link }) => ({ link })),
  ];
  return choices.find((letters) => attempt({ prefix: '', letters })) ?? restyled(word, () => ({}));
}

/** `**Note:**this` is no emphasis, and `**Note**:this` is. */
function withPunctuationAsNeighbour(word: Letter[]): Letter[] {
  const isWordy = ({ text }: Letter) => /[\p{L}\p{M}\p{N}]/u.test(text);
  const letters = [...word];
  for (let start = 0, end = 0; start < word.length; start = ++end) {
    while (word[end] && !isWordy(word[end]!)) end++;
    const around = word.slice(Math.max(0, start - 1), end + 1);
    const shared = emphases.filter((name) => around.every(({ style }) => style[name]));
    for (let column = start; column < end && start > 0 && end < word.length; column++) {
      const { link } = word[column]!.style;
      const style = { link, ...Object.fromEntries(shared.map((name) => [name, true])) };
      letters[column] = { ...word[column]!, style };
    }
  }
  return letters;
}

function restyled(letters: readonly Letter[], change: (style: LetterStyle) => LetterStyle) {
  return letters.map((letter) => ({ ...letter, style: change(letter.style) }));
}
