import type { TextRun } from '@notebook/model';

const tagsOfStyles = [
  ['code', 'code'],
  ['struck', 's'],
  ['italic', 'em'],
  ['bold', 'strong'],
] as const;

// Word and Google Docs take a highlight only from a style.
const highlight = 'background-color:#F9E9A0';

export function runsToHtml(runs: readonly TextRun[]): string {
  return runs.map(runToHtml).join('');
}

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function runToHtml(run: TextRun): string {
  let html = escapeHtml(run.text);
  for (const [style, tag] of tagsOfStyles) if (run[style]) html = `<${tag}>${html}</${tag}>`;
  if (run.highlight) html = `<span style="${highlight}">${html}</span>`;
  if (run.href) return `<a href="${escapeHtml(run.href)}">${html}</a>`;
  return run.reference ? `<span class="reference">${html}</span>` : html;
}
