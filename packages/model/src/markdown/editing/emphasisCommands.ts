import type { TextRange } from '../textChange';
import { Cut } from './Cut';
import {
  emphases,
  isSpace,
  readLinesIn,
  textOf,
  type Emphasis,
  type Letter,
  type LetterStyle,
} from './readLine';
import { restyleLines, type EditCommand } from './replaceLines';

const wordLetters = String.raw`[\p{L}\p{M}\p{N}'’]*`;
const [wordHead, wordTail] = [RegExp(`${wordLetters}$`, 'u'), RegExp(`^${wordLetters}`, 'u')];
const longestWord = 60;

/** As in a word processor: the selection, else the word around the caret, else what is typed next. */
export function toggleEmphasis(emphasis: Emphasis): EditCommand {
  return (text, selection, chosen) => {
    const range = selection.start < selection.end ? selection : wordAround(text, selection, chosen);
    const isChosen = ({ at }: Letter) => at! >= range.start && at! < range.end;
    const lines = readLinesIn(text, range);
    const words = lines.flatMap((line) => line.letters.filter(isChosen)).filter((l) => !isSpace(l));
    if (words.length === 0) {
      const style = chosen ?? new Cut(text, selection).style;
      return { changes: [], selection, style: { ...style, [emphasis]: !style[emphasis] } };
    }
    const isOn = !words.every(({ style }) => style[emphasis]);
    return restyleLines(text, selection, lines, ({ letters }) => ({
      letters: letters.map((letter) =>
        isChosen(letter) ? { ...letter, style: { ...letter.style, [emphasis]: isOn } } : letter,
      ),
    }));
  };
}

/** Those that the selection's first line has throughout, or that the next letter would have. */
export function emphasesAt(text: string, selection: TextRange, chosen?: LetterStyle): Emphasis[] {
  const cut = new Cut(text, selection);
  const styles = cut.first.letters
    .filter((letter) => letter.at! >= selection.start && letter.at! < selection.end)
    .filter((letter) => !isSpace(letter))
    .map(({ style }) => style);
  if (styles.length === 0) styles.push(chosen ?? cut.style);
  return emphases.filter((name) => styles.every((style) => style[name]));
}

/** Someone who is typing means the letters to come, even in the middle of a word. */
function wordAround(text: string, caret: TextRange, chosen?: LetterStyle): TextRange {
  const { head, tail } = new Cut(text, caret);
  const before = wordHead.exec(textOf(head.slice(-longestWord)))![0].length;
  const after = wordTail.exec(textOf(tail.slice(0, longestWord)))![0].length;
  if (chosen || !before || !after) return caret;
  return { start: head.at(-before)!.at!, end: tail[after - 1]!.at! + 1 };
}
