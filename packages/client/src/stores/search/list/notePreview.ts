import {
  parseMarkdown,
  referenceKey,
  replacePhotoLines,
  type Language,
  type MarkdownBlock,
  type Numbered,
  type Reference,
} from '@notebook/model';

interface Previewed extends Numbered {
  title: string;
  body: string;
  language: Language;
}

/** Enough for a head of titles and passages, and a first sentence after it. */
const readLength = 400;
/** What may stand before a passage that a line only announces: nothing, or "Text:". */
const announcement = /^\s*(?:\p{L}+(?: \p{L}+)?:\s*)?\(?$/u;
const leadingSigns = /^[\s.,;:)|·–—-]+/;

/** A note's first words for its row, less the title and the passage that the row shows anyway. */
export function notePreview(
  { title, body, language, psalmNumbering }: Previewed,
  shown?: Reference,
): string {
  const words = replacePhotoLines(body, ({ caption }) => caption);
  const start = words.slice(0, readLength).replace(/[\ud800-\udbff]$/, '');
  const lines = parseMarkdown(start, shown && { language, psalmNumbering })
    .map((block) => ({ isHeading: block.kind === 'heading', words: wordsOf(block, shown) }))
    .filter(({ words }) => words !== '' && words !== title.trim());
  // Without a title, a heading at the top is the note's only name.
  const prose = lines.filter(({ isHeading }, at) => !isHeading || (at === 0 && !title.trim()));
  return (prose.length > 0 ? prose : lines).map(({ words }) => words).join(' ');
}

/** The passage stays where it is part of a sentence, which would not read without it. */
function wordsOf({ runs }: MarkdownBlock, shown: Reference | undefined): string {
  const textOf = (from: number, to?: number) =>
    runs
      .slice(from, to)
      .map(({ text }) => text)
      .join('');
  const key = shown && referenceKey(shown);
  const at = runs.findIndex(({ reference }) => reference && referenceKey(reference) === key);
  if (at < 0) return textOf(0).trim();
  const [before, after] = [textOf(0, at), textOf(at + 1)];
  if (announcement.test(before)) {
    const rest = after.replace(leadingSigns, '').trim();
    return /^\s+\p{Ll}/u.test(after) ? `…${rest}` : rest;
  }
  if (before.endsWith('(') && after.startsWith(')'))
    return (before.slice(0, -1).trimEnd() + after.slice(1)).trim();
  const isSetApart = /[.!?:–—-]\s*$/.test(before) && /^[\s.]*$/.test(after);
  return (isSetApart ? before.replace(/[\s:–—-]+$/, '') : textOf(0)).trim();
}
