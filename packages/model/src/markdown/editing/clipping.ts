import { lineAt } from '../linesIn';
import type { TextRange } from '../textChange';
import { Cut } from './Cut';
import { columnOf, takesNoLetters, readLine, readLinesIn } from './readLine';
import type { NewLine, TextEdit } from './replaceLines';
import { writeLine } from './writeLine';

/** The selection as Markdown that stands by itself. Words out of one line go without its marker. */
export function copyMarkdown(text: string, selection: TextRange): string {
  const lines = readLinesIn(text, { ...selection, end: selection.end + 1 });
  return lines
    .map((line) => {
      const from = columnOf(line, selection.start);
      const letters = line.letters.slice(from, columnOf(line, selection.end));
      const isReached = letters.length > 0 || line !== lines.at(-1);
      const prefix = lines.length > 1 && from === 0 && isReached ? line.prefix : '';
      return writeLine({ prefix, letters }, [line.text]);
    })
    .join('\n');
}

/** Its first line joins the words before the caret, and its last line those after. */
export function pasteMarkdown(text: string, selection: TextRange, markdown: string): TextEdit {
  const cut = new Cut(text, selection);
  const lines = markdown.split('\n').map((written): NewLine => {
    const { prefix, letters } = readLine(lineAt(written, 0));
    const added = letters.map(({ text, style }) => ({ text, style }));
    return { prefix, letters: added, preferred: [written] };
  });
  const own = { prefix: cut.prefix, letters: cut.head };
  const [first] = lines as [NewLine];
  if (takesNoLetters(own) || (first.prefix && cut.head.length > 0)) lines.unshift(own);
  else {
    first.prefix ||= own.prefix;
    first.letters = [...cut.head, ...first.letters];
  }
  if (takesNoLetters(lines.at(-1)!)) lines.push({ prefix: '', letters: [] });
  const last = lines.at(-1)!;
  const caret = { line: lines.length - 1, column: last.letters.length };
  last.letters = [...last.letters, ...cut.tail];
  return cut.replaceWith(lines, caret);
}
