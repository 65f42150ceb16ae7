import { plainLine, type MarkdownBlock, type TextRun } from '@notebook/model';
import { markEmphasis } from '../notes/markEmphasis';
import type { Handout } from './Handout';

/** WhatsApp draws these, and they read as emphasis in plain mail too. */
const marks = { bold: '*', italic: '_', struck: '~' };

export function handoutText({ title, byline, blocks, passages }: Handout): string {
  const heading = [emphasised([{ text: title, bold: true }]), byline];
  const links = passages.map(({ label, link, comment }) => lines([label, comment, link]));
  const parts = [lines(heading), blocks.map(lineOf).join('\n'), ...links];
  return parts.filter(Boolean).join('\n\n');
}

function lineOf(block: MarkdownBlock): string {
  const isHeading = block.kind === 'heading';
  // A message has no headings or highlights, so those words stand out in bold.
  const text = emphasised(
    block.runs.map((run) => (isHeading || run.highlight ? { ...run, bold: true } : run)),
  );
  return plainLine({ ...block, runs: [{ text }] });
}

function emphasised(runs: TextRun[]): string {
  return markEmphasis(runs, marks, (label, href) => `${label} (${href})`);
}

function lines(texts: string[]): string {
  return texts.filter(Boolean).join('\n');
}
