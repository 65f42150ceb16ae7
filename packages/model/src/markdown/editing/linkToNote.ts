import { noteLinkMarks } from '../noteLinks';
import { caretAt, type TextRange } from '../textChange';
import { Cut } from './Cut';
import { isSpace, lettersOf, takesNoLetters, textOf } from './readLine';
import type { TextEdit } from './replaceLines';
import { spacesAround } from './typeText';

export interface LinkTarget {
  id: string;
  title: string;
}

const longestSought = 60;

/** What was typed after an open `[[`, given the words that are shown before the caret. */
export function soughtLink(shownBefore: string): string | undefined {
  return /\[\[([^[\]]*)$/.exec(shownBefore.slice(-longestSought))?.[1];
}

/** Links the selected words. With none it writes the title, in place of an open `[[` if there is one. */
export function linkToNote(text: string, selection: TextRange, note: LinkTarget): TextEdit {
  const link = noteLinkMarks(note.id);
  const selected = new Cut(text, selection);
  const { prefix, letters } = selected.first;
  const [from, to] = [selected.head.length, letters.length - selected.tail.length];
  if (selected.first === selected.last && !letters.slice(from, to).every(isSpace)) {
    const linked = letters.map((letter, at) =>
      at >= from && at < to ? { ...letter, style: { ...letter.style, link } } : letter,
    );
    return selected.replaceWith([{ prefix, letters: linked }], { line: 0, column: to });
  }

  const cut = new Cut(text, caretAt(selection.end));
  const sought = soughtLink(textOf(cut.head));
  const head = sought === undefined ? cut.head : cut.head.slice(0, -sought.length - 2);
  const [before, after] = spacesAround(head, cut.tail);
  const style = { ...cut.style, link: undefined, code: false };
  const written = head.concat(
    lettersOf(before, style),
    lettersOf(note.title.replace(/\s+/g, ' ').trim(), { ...style, link }),
    lettersOf(after, style),
  );
  const line = { prefix: cut.prefix, letters: written.concat(cut.tail) };
  const lines = takesNoLetters(line)
    ? [
        { ...line, letters: [] },
        { ...line, prefix: '' },
      ]
    : [line];
  return cut.replaceWith(lines, { line: lines.length - 1, column: written.length });
}
