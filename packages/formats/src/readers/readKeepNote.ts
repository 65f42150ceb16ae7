import { shownText } from '@notebook/model';
import Joi from 'joi';
import { unixLines } from '../files/EntryText';
import type { Findings } from '../Findings';
import { htmlToMarkdown } from '../html/htmlToMarkdown';
import { checklistLine } from '../notes/checklist';
import { titleFromFirstLine } from '../notes/cutText';
import { dateAt } from '../notes/readDate';
import { sourceNote, type SourceDate } from '../notes/SourceNote';
import { typedText } from '../notes/typedText';
import { Unreadable } from '../Skip';
import { flag, listOf, text } from './jsonFields';

interface KeepNote {
  title: string;
  textContent: string;
  textContentHtml: string;
  listContent: { text: string; isChecked: boolean }[];
  labels: { name: string }[];
  attachments: { filePath: string }[];
  annotations: { url: string }[];
  isTrashed: boolean;
  isPinned: boolean;
  createdTimestampUsec: number;
  userEditedTimestampUsec: number;
}

const microseconds = Joi.number().min(0).max(8e15).empty(null).default(0);

const keepNoteSchema = Joi.object<KeepNote>({
  title: text,
  textContent: text,
  textContentHtml: text,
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
  const title = kept.title.trim() || titleFromFirstLine(bodyOf(kept));

  findings.readNote(title || path, () => {
    if (kept.isTrashed) throw new Unreadable('trashed');
    const body = bodyOf({ ...kept, textContent: styledText(kept) });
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

/** The plain text has the spacing and the HTML has the styles. A line takes them where both agree. */
function styledText({ textContent, textContentHtml }: KeepNote): string {
  if (!textContentHtml) return textContent;
  const { markdown } = htmlToMarkdown(textContentHtml);
  if (!textContent) return markdown;
  const styled = markdown.split('\n').filter((line) => line.trim());
  const letters = (line: string) => line.replace(/\s/g, '');
  let next = 0;
  return unixLines(textContent).replace(/\S.*/g, (line) => {
    const twin = styled[next++] ?? line;
    return twin !== line && letters(shownText(twin)) === letters(line) ? twin : line;
  });
}

function bodyOf({ textContent, listContent, annotations }: KeepNote): string {
  const items = listContent.map((item) => checklistLine(item.text, item.isChecked));
  const writing = [textContent, items.join('\n')].filter(Boolean).join('\n\n');
  const written = new Set(writing.match(/https?:\S+/g));
  const links = annotations.map(({ url }) => url).filter((url) => !written.has(url));
  return typedText(`${writing}\n\n${links.join('\n')}`);
}

function dateOf(usec: number): SourceDate | undefined {
  return usec > 0 ? dateAt(Math.floor(usec / 1000), String(usec)) : undefined;
}
