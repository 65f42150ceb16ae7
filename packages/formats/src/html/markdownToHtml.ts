import {
  isListItem,
  listMarker,
  parseMarkdown,
  plainLine,
  type MarkdownBlock,
} from '@notebook/model';
import { runsToHtml } from './runsToHtml';

/** For the clipboard: real headings and lists, which a word processor takes as its own. */
export function markdownToHtml(markdown: string): string {
  const blocks = parseMarkdown(markdown);
  // Words out of a line should join the line that they are pasted into.
  if (!markdown.includes('\n') && blocks[0]?.kind === 'paragraph')
    return runsToHtml(blocks[0].runs);

  const lists: string[] = [];
  let html = '';
  let quoted = false;
  function closeDownTo(depth: number) {
    while (lists.length > depth) html += `</li></${lists.pop()}>`;
  }

  for (const block of blocks) {
    const tag = block.kind === 'numbered' ? 'ol' : 'ul';
    const isItem = isListItem(block);
    const goesOn = isItem && block.quoted === quoted;
    closeDownTo(goesOn ? block.depth + Number(lists[block.depth] === tag) : 0);
    if (block.quoted !== quoted) html += quoted ? '</blockquote>' : '<blockquote>';
    quoted = block.quoted;
    if (!isItem) {
      html += paragraphHtml(block);
      continue;
    }
    const number = tag === 'ol' ? `="${block.level}"` : '';
    if (lists.length > block.depth) html += '</li>';
    else {
      html += `<${tag}${number && ` start${number}`}>`;
      lists.push(tag);
    }
    const box = block.kind === 'task' ? `${listMarker(block)} ` : '';
    html += `<li${number && ` value${number}`}>${box}${runsToHtml(block.runs)}`;
  }
  closeDownTo(0);
  return quoted ? `${html}</blockquote>` : html;
}

function paragraphHtml(block: MarkdownBlock): string {
  const { kind, level } = block;
  const runs = block.photo ? [{ text: plainLine(block) }] : block.runs;
  if (kind === 'rule') return '<hr>';
  if (kind === 'heading') return `<h${level}>${runsToHtml(runs)}</h${level}>`;
  return `<p style="margin:0">${runsToHtml(runs) || '<br>'}</p>`;
}
