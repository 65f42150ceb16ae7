import { fieldOf } from './fieldOf';
import type { FrontMatter, MarkdownParts } from './frontMatter';

const titleBlock = /^%[^\S\n]+(\S.*)(?:\n%(.*))?(?:\n%(.*))?(?:\n(?!%)|$)/;
const keyLines = /^(?:\p{L}[\p{L} _-]{0,30}:(?:[^\S\n].*)?(?:\n|$)){1,40}/u;
/** A passage stays in the text, where it is found anyway. */
const lifted = /^(?:title|tags|studied|created|updated|speakers|series)$/;

/** Front matter without its fences, as Pandoc, Pelican and people write it. */
export function splitOpeningFields(text: string): MarkdownParts {
  return splitTitleBlock(text) ?? splitKeyLines(text) ?? { fields: new Map(), body: text };
}

function splitTitleBlock(text: string): MarkdownParts | undefined {
  const [block, title, second = '', third] = titleBlock.exec(text) ?? [];
  if (!block) return undefined;
  const [authors, date] = !third?.trim() && /\d{4}/.test(second) ? ['', second] : [second, third];
  const fields = new Map(Object.entries({ title, speaker: authors.split(';'), date }));
  return { fields, body: text.slice(block.length) };
}

function splitKeyLines(text: string): MarkdownParts | undefined {
  const [block = ''] = keyLines.exec(text) ?? [];
  const fields: FrontMatter = new Map();
  const kept = block.replace(/([^:]+):(.*)\n?/g, (line, key: string, value: string) => {
    if (!lifted.test(fieldOf(key) ?? '') || fields.has(key) || !value.trim()) return line;
    fields.set(key, value.trim());
    return '';
  });
  // One line, such as "Preacher: Good morning", may well be the writing itself.
  const areFields = fields.size > 1 || [...fields.keys()].some((key) => fieldOf(key) === 'title');
  return areFields ? { fields, body: kept + text.slice(block.length) } : undefined;
}
