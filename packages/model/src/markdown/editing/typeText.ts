import type { TextRange } from '../textChange';
import { Cut } from './Cut';
import {
  takesNoLetters,
  isSpace,
  lettersOf,
  textOf,
  type Letter,
  type LetterStyle,
} from './readLine';
import type { TextEdit } from './replaceLines';
import { typedEmphasis, typedMarker } from './typedMarks';

const longestMarker = 40;

/**
 * Puts words without a line break in place of the selection; with none, deletes it. They show as
 * they were typed, unless their last character completes a marker or a pair of marks.
 */
export function typeText(
  text: string,
  selection: TextRange,
  words: string,
  chosen?: LetterStyle,
): TextEdit {
  const cut = new Cut(text, selection);
  const style = cut.removed?.style ?? chosen ?? cut.style;
  const letters = lettersOf(words, style);
  const line = cut.joined(letters, words);
  const before = cut.head.concat(letters);
  const caret = { line: 0, column: before.length };
  if (!words) {
    const goesOn = cut.removed && !isSpace(cut.removed);
    return { ...cut.replaceWith([line], caret), style: goesOn ? withoutLink(style) : undefined };
  }

  if (takesNoLetters(line)) {
    const lines = [
      { prefix: line.prefix, letters: [] },
      { ...line, prefix: '' },
    ];
    return cut.replaceWith(lines, { ...caret, line: 1 });
  }
  if (!line.prefix && textOf(line.letters.slice(0, 4)) === '---') {
    const rule = ['---', ''].map((prefix) => ({ prefix, letters: [] }));
    return cut.replaceWith(rule, { line: 1, column: 0 });
  }
  const marker = typedMarker(line.prefix, textOf(before.slice(0, longestMarker)), cut.head.length);
  if (marker) {
    const marked = { prefix: marker.prefix, letters: line.letters.slice(marker.length) };
    const column = before.length - marker.length;
    return { ...cut.replaceWith([marked], { line: 0, column }), style: chosen };
  }
  const styled = typedEmphasis(before);
  const shown = styled ? { prefix: line.prefix, letters: [...styled, ...cut.tail] } : line;
  const edit = cut.replaceWith([shown], { line: 0, column: (styled ?? before).length });
  return { ...edit, style: withoutLink(style, cut.tail[0]?.style) };
}

/** Puts words in place of the selection, with a space wherever they would touch their neighbours. */
export function insertWords(text: string, selection: TextRange, words: string): TextEdit {
  const { head, tail } = new Cut(text, selection);
  const [before, after] = spacesAround(head, tail);
  return typeText(text, selection, before + words + after);
}

export function spacesAround(head: readonly Letter[], tail: readonly Letter[]): [string, string] {
  return [
    /[^\s([“‘]/.test(head.at(-1)?.text ?? ' ') ? ' ' : '',
    /[\s.,;:!?)\]”’]/.test(tail[0]?.text ?? '') ? '' : ' ',
  ];
}

/** A link and code end where their letters do, as they have no button to end them. */
function withoutLink(style: LetterStyle, next?: LetterStyle): LetterStyle {
  return { ...style, link: next?.link && style.link, code: next?.code && style.code };
}
