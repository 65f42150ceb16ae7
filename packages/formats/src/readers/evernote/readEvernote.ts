import type { EntryText } from '../../files/EntryText';
import type { Findings } from '../../Findings';
import { htmlToMarkdown } from '../../html/htmlToMarkdown';
import { importLimits } from '../../importLimits';
import { checklistLine } from '../../notes/checklist';
import { titleFromFirstLine } from '../../notes/cutText';
import { sourceNote, type SourceNote } from '../../notes/SourceNote';
import { Unreadable } from '../../Skip';
import { enexRecords, type EnexRecord } from './enexRecords';

export function isEvernote(head: string): boolean {
  return /^\s*<[?!e]/i.test(head) && /<en-export[\s/>]/i.test(head.slice(0, 4000));
}

export async function readEvernote(text: EntryText, findings: Findings): Promise<void> {
  findings.recognise('evernote');
  let position = 0;
  const pace = () => findings.pace();
  for await (const record of enexRecords(text.pieces(importLimits.streamedBytes), pace)) {
    await pace();
    const name = record.title || `${text.entry.path} #${position + 1}`;
    position++;
    findings.readNote(name, () => noteOf(record, name, findings));
  }
}

function noteOf(record: EnexRecord, name: string, findings: Findings): SourceNote {
  if (record.problem) throw new Unreadable(record.problem);
  const { markdown, media, encrypted } = htmlToMarkdown(record.content);
  const tasks = record.tasks.map(({ title, done }) => checklistLine(title, done)).join('\n');
  const body = [markdown, tasks].filter(Boolean).join('\n\n');
  const note = sourceNote({
    title: record.title || titleFromFirstLine(body),
    body,
    created: findings.date(name, record.created),
    updated: findings.date(name, record.updated),
    tags: record.tags,
  });

  for (let index = 0; index < Math.max(record.attachments.length, media); index++) {
    findings.skip(record.attachments[index] || `#${index + 1}`, 'attachment', name);
  }
  for (let index = 0; index < encrypted; index++) findings.skip(name, 'encrypted');
  return note;
}
