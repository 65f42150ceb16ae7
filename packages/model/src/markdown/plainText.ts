import { listMarker, parseMarkdown, type MarkdownBlock, type TextRun } from './parseMarkdown';
import { photoSign, withPhotosNumbered } from './photoWords';
import { styleLine } from './styleLine';

/** The note for a place that shows no formatting: its lines and lists kept, links spelled out. */
export function plainText(markdown: string): string {
  return parseMarkdown(markdown).map(plainLine).join('\n');
}

/** Two texts whose words are to be compared. */
export function plainPair(first: string, second: string): [string, string] {
  return withPhotosNumbered(first, second).map(plainText) as [string, string];
}

/** The first words on one line, without markup. It reads only as much of the note as it needs. */
export function plainExcerpt(markdown: string, length = 200): string {
  let excerpt = '';
  // A note that starts with pages of bare marks has no first words worth the search.
  const searchEnd = Math.min(markdown.length, length * 25);
  for (let start = 0; start < searchEnd && excerpt.length < length;) {
    const lineEnd = markdown.indexOf('\n', start);
    const end = lineEnd < 0 ? markdown.length : lineEnd;
    const line = markdown.slice(start, end);
    const words = styleLine(line, undefined, 0, length * 4)
      .spans.map((span) => (span.mark ? '' : line.slice(span.start, span.end)))
      .join('')
      .trim();
    if (words) excerpt += excerpt ? ` ${words}` : words;
    start = end + 1;
  }
  return excerpt.slice(0, length).replace(/[\ud800-\udbff]$/, '');
}

export function plainLine(block: MarkdownBlock): string {
  if (block.kind === 'blank') return '';
  if (block.kind === 'rule') return '———';
  if (block.photo) return `${photoSign} ${block.photo.caption}`.trimEnd();
  const marker = listMarker(block);
  const prefix = (block.quoted ? '> ' : '') + '  '.repeat(block.depth) + (marker && `${marker} `);
  return prefix + block.runs.map(plainRun).join('');
}

function plainRun({ text, href }: TextRun, index: number, runs: TextRun[]): string {
  const endsLabel = href && runs[index + 1]?.href !== href;
  return endsLabel && href !== text && href !== `https://${text}` ? `${text} (${href})` : text;
}
