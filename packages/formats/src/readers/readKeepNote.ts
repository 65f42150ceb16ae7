import Joi from 'joi';
import { unixLines } from '../files/EntryText';
import type { Findings } from '../Findings';
import { checklistLine } from '../notes/checklist';
import { titleFromFirstLine, trimLines } from '../notes/cutText';
import { dateAt } from '../notes/readDate';
import { sourceNote, type SourceDate } from '../notes/SourceNote';
import { Unreadable } from '../Skip';

interface KeepNote {
  title: string;
  textContent: string;
  listContent: { text: string; isChecked: boolean }[];
  labels: { name: string }[];
  attachments: { filePath: string }[];
  annotations: { url: string }[];
  isTrashed: boolean;
  isPinned: boolean;
  createdTimestampUsec: number;
  userEditedTimestampUsec: number;
}

const text = Joi.string().allow('').empty(null).default('');
const flag = Joi.boolean().empty(null).default(false);
const microseconds = Joi.number().min(0).max(8e15).empty(null).default(0);
const listOf = (fields: Joi.SchemaMap) => Joi.array().items(fields).empty(null).default([]);

const keepNoteSchema = Joi.object<KeepNote>({
  title: text,
  textContent: text,
  listContent: listOf({ text, isChecked: flag }),
  labels: listOf({ name: text }),
  attachments: listOf({ filePath: text }),
  annotations: listOf({ url: text }),
  isTrashed: flag,
  isPinned: flag,
  createdTimestampUsec: microseconds,
  userEditedTimestampUsec: microseconds,
});

export const keepField = /"(?:textContent|listContent|userEditedTimestampUsec|isTrashed)"\s*:/;

export function isKeepNote(json: object): boolean {
  return keepField.test(
    Object.keys(json)
      .map((key) => `"${key}":`)
      .join(),
  );
}

export function readKeepNote(json: object, path: string, findings: Findings): void {
  findings.recognise('keep');
  const result = keepNoteSchema.validate(json, { allowUnknown: true });
  if (result.error) return findings.skip(path, 'broken', result.error.details[0]?.path.join('.'));
  const kept = result.value;
  const body = bodyOf(kept);
  const title = kept.title.trim() || titleFromFirstLine(body);

  findings.readNote(title || path, () => {
    if (kept.isTrashed) throw new Unreadable('trashed');
    const photos = kept.attachments.map(({ filePath }) => {
      const line = findings.pictureFiles.lineFor(filePath, path);
      if (!line) findings.skip(filePath, 'attachment', title);
      return line;
    });
    return sourceNote({
      title,
      // Keep shows a note's pictures above its words.
      body: [...photos, body].filter(Boolean).join('\n'),
      created: dateOf(kept.createdTimestampUsec),
      updated: dateOf(kept.userEditedTimestampUsec),
      tags: kept.labels.map((label) => label.name),
      pinned: kept.isPinned,
    });
  });
}

function bodyOf({ textContent, listContent, annotations }: KeepNote): string {
  const items = listContent.map((item) => checklistLine(item.text, item.isChecked));
  const writing = [textContent, items.join('\n')].filter(Boolean).join('\n\n');
  const written = new Set(writing.match(/https?:\S+/g));
  const links = annotations.map(({ url }) => url).filter((url) => !written.has(url));
  return trimLines(unixLines(`${writing}\n\n${links.join('\n')}`));
}

function dateOf(usec: number): SourceDate | undefined {
  return usec > 0 ? dateAt(Math.floor(usec / 1000), String(usec)) : undefined;
}
