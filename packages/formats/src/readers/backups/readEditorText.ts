import { parseJson } from '@notebook/model';
import Joi from 'joi';
import type { PhotoLineFor, ReadHtml } from '../../html/HtmlReader';
import { htmlToMarkdown } from '../../html/htmlToMarkdown';
import { importLimits } from '../../importLimits';
import { checklistLine } from '../../notes/checklist';
import { typedText } from '../../notes/typedText';
import { inlinePicture } from '../../pictures/inlinePicture';
import type { Pictures } from '../../pictures/Pictures';
import { Unreadable } from '../../Skip';
import { fieldsOf, flag, listOf, text } from '../jsonFields';
import { lexicalToMarkdown } from './lexicalToMarkdown';

interface Checklist {
  groups: { name: string; tasks: { description: string; completed: boolean }[] }[];
}

interface Spreadsheet {
  sheets: { rows: { cells: { value: string | number | boolean }[] }[] }[];
}

const checklistSchema = Joi.object<Checklist>({
  groups: listOf({ name: text, tasks: listOf({ description: text, completed: flag }) }),
});
const value = Joi.alternatives(text, Joi.number().unsafe(), Joi.boolean());
const spreadsheetSchema = Joi.object<Spreadsheet>({
  sheets: listOf({ rows: listOf({ cells: listOf({ value }) }) }),
});

/** Each editor of Standard Notes stores its own form, and older notes do not say which. */
export function readEditorText(
  stored: string,
  pictures: Pictures,
): Pick<ReadHtml, 'markdown' | 'media'> {
  if (stored.length > importLimits.noteBytes) throw new Unreadable('too-long');
  const photoLineFor: PhotoLineFor = ({ src = '' }) => inlinePicture(src, '', pictures);
  const isHtml = /^<(?:p|div|h[1-6]|[ou]l|table|blockquote|span)[\s>][^]*>$/.test(stored.trim());
  if (isHtml) return htmlToMarkdown(stored, photoLineFor);

  const json = /^\s*[[{]/.test(stored) ? parseJson<Record<string, unknown>>(stored) : undefined;
  if (json?.root) return lexicalToMarkdown(json.root, photoLineFor);
  // The authenticator's keys to other accounts must not end up in a notebook.
  if (Array.isArray(json) && json.some((each) => each?.secret)) throw new Unreadable('not-writing');
  const typed = json?.groups ? checklistText(json) : json?.sheets ? spreadsheetText(json) : stored;
  return { markdown: typedText(typed), media: 0 };
}

function checklistText(json: unknown): string {
  const groups = fieldsOf(checklistSchema, json).groups.map(({ name, tasks }) => {
    const lines = tasks.map((task) => checklistLine(task.description, task.completed));
    return [`## ${name}`, ...lines].join('\n');
  });
  return groups.join('\n\n');
}

function spreadsheetText(json: unknown): string {
  const sheets = fieldsOf(spreadsheetSchema, json).sheets.map(({ rows }) =>
    rows
      .map(({ cells }) =>
        cells
          .map((cell) => `${cell.value ?? ''}`)
          .filter(Boolean)
          .join(' | '),
      )
      .filter(Boolean)
      .join('\n'),
  );
  return sheets.join('\n\n');
}
