import type { EntryText } from '../../files/EntryText';
import type { Findings } from '../../Findings';
import { htmlToMarkdown } from '../../html/htmlToMarkdown';
import type { Attributes } from '../../html/styleOf';
import { importLimits } from '../../importLimits';
import { checklistLine } from '../../notes/checklist';
import { titleFromFirstLine } from '../../notes/cutText';
import { inlinePicture } from '../../pictures/inlinePicture';
import { sourceNote, type SourceNote } from '../../notes/SourceNote';
import { Unreadable } from '../../Skip';
import { enexRecords, isPictureType, type EnexRecord } from './enexRecords';

export function isEvernote(head: string): boolean {
  return /^\s*<[?!e]/i.test(head) && /<en-export[\s/>]/i.test(head.slice(0, 4000));
}

export async function readEvernote(text: EntryText, findings: Findings): Promise<void> {
  findings.recognise('evernote');
  let position = 0;
  const pace = () => findings.pace();
  const pieces = text.pieces(importLimits.streamedBytes);
  for await (const record of enexRecords(pieces, pace, findings.pictures)) {
    await pace();
    const name = record.title || `${text.entry.path} #${position + 1}`;
    position++;
    findings.readNote(name, () => noteOf(record, name, findings));
  }
}

function noteOf(record: EnexRecord, name: string, findings: Findings): SourceNote {
  if (record.problem) throw new Unreadable(record.problem);
  const { pictures } = findings;
  const unplaced = [...record.attachments];
  const placed = new Map<string, string>();

  // The preview hashes nothing, so it takes the attachments to be in the order of the text.
  function photoLineFor({ hash = '', type, src = '' }: Attributes) {
    const key = hash.toLowerCase();
    const index = unplaced.findIndex(({ mime }) => isPictureType(mime));
    if (key && isPictureType(type) && index >= 0 && !placed.has(key)) {
      placed.set(key, pictures.place({ key, name: unplaced.splice(index, 1)[0]!.name || name }));
    }
    return placed.get(key) ?? inlinePicture(src, '', pictures);
  }

  const { markdown, media, encrypted } = htmlToMarkdown(record.content, photoLineFor);
  const tasks = record.tasks.map(({ title, done }) => checklistLine(title, done)).join('\n');
  const { address = '' } = record;
  const source = /^https?:/i.test(address) && !markdown.includes(address) ? address : '';
  const body = [markdown, tasks, source].filter(Boolean).join('\n\n');
  const note = sourceNote({
    title: record.title || titleFromFirstLine(body),
    body,
    created: findings.date(name, record.created),
    updated: findings.date(name, record.updated),
    tags: record.tags,
  });

  for (let index = 0; index < Math.max(unplaced.length, media); index++) {
    const left = unplaced[index];
    findings.skip(left?.name || left?.mime || `#${index + 1}`, 'attachment', name);
  }
  for (let index = 0; index < encrypted; index++) findings.skip(name, 'encrypted');
  return note;
}
