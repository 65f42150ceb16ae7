import { inlineSpans } from '../../markdown/inlineSpans';
import { lineShape } from '../../markdown/lineShape';
import { splitLines } from '../matchLines';

export interface Line {
  /** Quote marks, indentation and the heading's or item's marker, with its tick. */
  marker: string;
  content: string;
  /** The spaces at its end, which someone may be about to type after. */
  tail: string;
}

/** A line without words has one sentence, which is empty. A photo line is one sentence. */
export interface Sentence {
  text: string;
  start: number;
  end: number;
  line: Line;
  /** The spaces between it and the sentence before it on its line. */
  gap: string;
}

const stopAndGap = /[.!?…]["'”’»)\]*_~=`]{0,8}(\s+)/g;
const stop = /([.!?…])(["'”’»)\]*_~=`]*)$/;
/** No word that matters here is longer, and a pasted run of dots is then no slower than prose. */
const longestEnding = 24;

/** Those that a capital can follow, in English, Portuguese and Spanish. */
const abbreviations = new Set(
  `v vv vs ver vers ch chap cap caps p pp pag pág cf cp comp viz ex ej etc aprox approx ca
  mr mrs ms dr dra sr sra srta jr st sto sta mt rev revd pr pra ps pe fr br bro sis ir hno hna
  prof profa pb diác gr heb lit ud uds`.split(/\s+/),
);

/**
 * In doubt a sentence goes on, since two halves of one would be merged apart. None ends inside
 * a link, and with `spansWhole` none inside emphasis or code.
 */
export function splitSentences(text: string, spansWhole = false): Sentence[] {
  const sentences: Sentence[] = [];
  let lineStart = 0;
  for (const written of splitLines(text)) {
    const { kind, contentStart } = lineShape(written);
    const marker = kind === 'photo' ? '' : written.slice(0, contentStart);
    const content = written.slice(marker.length).trimEnd();
    const line = { marker, content, tail: written.slice(marker.length + content.length) };
    const offset = lineStart + marker.length;
    let [from, gap] = [0, ''];
    const add = (to: number) => {
      sentences.push({
        text: content.slice(from, to),
        start: offset + from,
        end: offset + to,
        line,
        gap,
      });
    };
    for (const [end, next] of kind === 'photo' ? [] : gapsBetweenSentences(content, spansWhole)) {
      add(end);
      [from, gap] = [next, content.slice(end, next)];
    }
    add(content.length);
    lineStart += written.length + 1;
  }
  return sentences;
}

function gapsBetweenSentences(content: string, spansWhole: boolean): [number, number][] {
  const gaps: [number, number][] = [];
  for (const { 0: ending, 1: space, index } of content.matchAll(stopAndGap)) {
    const next = index + ending.length;
    const end = next - space!.length;
    const word = content
      .slice(Math.max(0, end - longestEnding), end)
      .split(/\s/)
      .at(-1)!;
    if (endsSentence(word, content[next]!)) gaps.push([end, next]);
  }
  if (gaps.length === 0 || !(spansWhole || content.includes(']('))) return gaps;
  const isStyled = new Uint8Array(content.length);
  for (const { start, end, ...style } of inlineSpans(content)) {
    if (spansWhole ? Object.values(style).some(Boolean) : style.link) isStyled.fill(1, start, end);
  }
  return gaps.filter(([end]) => !isStyled[end]);
}

function endsSentence(word: string, nextLetter: string): boolean {
  const found = stop.exec(word);
  if (!found) return false;
  const [, mark, closers] = found;
  const goesOnSmall = /\p{Ll}/u.test(nextLetter);
  if (goesOnSmall && (/["”»)]/.test(closers!) || mark === '…' || word.includes('..'))) return false;
  if (mark !== '.' || closers) return true;
  // "v. 5", "Rom. 8", "Jo 3. 16"
  if (/\d/.test(nextLetter) && /(?:^|\P{L})\p{L}{0,6}\.$/u.test(word)) return false;
  const letters = /[\p{L}\d.]*$/u.exec(word)![0].slice(0, -1);
  // "C. S. Lewis", "e.g.", "a.C."
  if (/^(?:\p{Lu}|(?:\p{L}\.)+\p{L})$/u.test(letters)) return false;
  // "1 Cor. says", "Rom. viii"
  if (goesOnSmall && /^\d?\p{Lu}\p{Ll}{1,4}$/u.test(letters)) return false;
  return !abbreviations.has(letters.toLowerCase());
}
