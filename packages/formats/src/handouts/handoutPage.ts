import { toBase64 } from '@exodus/bytes/base64.js';
import { listMarker, plainLine, type Language, type MarkdownBlock } from '@notebook/model';
import { escapeHtml, runsToHtml } from '../html/runsToHtml';
import type { Handout } from './Handout';

const styles = `
@page { margin: 20mm }
body { margin: 0; color: #221F1A; font: 11.5pt/1.55 Literata, Georgia, serif; overflow-wrap: anywhere }
h1, h2, h3 { line-height: 1.25; margin: 0.6em 0 0.2em; break-after: avoid }
h1 { font-size: 22pt; margin-top: 0 } h2 { font-size: 15pt } h3 { font-size: 12.5pt }
header { margin-bottom: 14pt; padding-bottom: 10pt; border-bottom: 0.5pt solid #DDD5C5 }
header p { color: #655E52; font: 10pt system-ui, sans-serif }
p { margin: 0; white-space: pre-wrap } a { color: #1F5C4D }
hr { border: 0; border-top: 0.5pt solid #DDD5C5 }
main { -webkit-print-color-adjust: exact; print-color-adjust: exact }
figure { margin: 6pt 0; break-inside: avoid } img { display: block; max-width: 100%; max-height: 110mm }
figcaption { margin-top: 3pt; color: #655E52; font: 10pt system-ui, sans-serif }
.blank { height: 0.8em }
.item { display: flex } .item > span:first-child { flex: none; min-width: 1.5em }
${[1, 2, 3, 4, 5, 6].map((depth) => `.depth-${depth} { margin-left: ${depth * 1.5}em }`).join(' ')}
.quoted { padding-left: 1em; border-left: 2pt solid #DDD5C5; color: #655E52 }
.reference { color: #8A3B1C; font-weight: 600; text-decoration: none }
main:not(:empty) + ul { margin-top: 16pt; padding-top: 10pt; border-top: 0.5pt solid #DDD5C5 }
main:not(:empty) + ul li { display: inline-block; margin: 0 1.2em 0 0 }
ul { margin: 0; padding: 0; list-style: none } li { margin-bottom: 8pt; break-inside: avoid }`;

export type PhotoFiles = ReadonlyMap<string, Uint8Array>;

/** A whole page for the printer. All of the user's text is escaped, and the page loads nothing. */
export function handoutPage(handout: Handout, photoFiles: PhotoFiles = new Map()): string {
  const { language, title, byline } = handout;
  return printablePage(language, title || byline, handoutHtml(handout, photoFiles));
}

export function printablePage(
  language: Language,
  title: string,
  html: string,
  moreStyles = '',
): string {
  return `<!doctype html>
<html lang="${language}"><head><meta charset="utf-8"><title>${escapeHtml(title)}</title>
<style>${styles}${moreStyles}</style></head><body>
${html}
</body></html>`;
}

export function headerHtml(title: string, byline: string): string {
  return `<header><h1>${escapeHtml(title)}</h1><p>${escapeHtml(byline)}</p></header>`;
}

export function handoutHtml(
  { title, byline, blocks, passages }: Handout,
  photoFiles: PhotoFiles,
): string {
  const items = passages.map(
    ({ label, link, comment }) =>
      `<li><a class="reference" href="${escapeHtml(link)}">${escapeHtml(label)}</a><p>${escapeHtml(comment)}</p></li>`,
  );
  return `${headerHtml(title, byline)}
<main>${blocks.map((block) => blockHtml(block, photoFiles)).join('\n')}</main>${items.length > 0 ? `<ul>${items.join('\n')}</ul>` : ''}`;
}

function blockHtml(block: MarkdownBlock, photoFiles: PhotoFiles): string {
  const { kind, level, depth, quoted, photo } = block;
  if (photo) {
    const file = photoFiles.get(photo.id);
    if (!file) return `<p>${escapeHtml(plainLine(block))}</p>`;
    const image = `<img alt="" src="data:image/jpeg;base64,${toBase64(file)}">`;
    return `<figure>${image}<figcaption>${escapeHtml(photo.caption)}</figcaption></figure>`;
  }
  if (kind === 'rule') return '<hr>';
  const text = runsToHtml(block.runs);
  if (kind === 'heading') return level <= 2 ? `<h2>${text}</h2>` : `<h3>${text}</h3>`;

  const marker = listMarker(block);
  const classes = [
    kind === 'blank' && 'blank',
    marker && 'item',
    quoted && 'quoted',
    depth && `depth-${depth}`,
  ];
  const content = marker ? `<span>${marker} </span><span>${text}</span>` : text;
  return `<p class="${classes.filter(Boolean).join(' ')}">${content}</p>`;
}
