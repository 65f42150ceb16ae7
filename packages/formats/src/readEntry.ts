import { exportFormat } from '@notebook/model';
import { EntryText } from './files/EntryText';
import { baseName, splitPath, type Entry } from './files/ImportFile';
import type { Findings } from './Findings';
import { importLimits } from './importLimits';
import { backupField, type Backups } from './readers/backups/Backups';
import { readDocument } from './readers/documents/readDocument';
import { isEvernote, readEvernote } from './readers/evernote/readEvernote';
import { readMarkdown } from './readers/markdown/readMarkdown';
import { parseJsonInSteps } from './readers/parseJsonInSteps';
import { isKeepNote, keepField, readKeepNote } from './readers/readKeepNote';
import { readNotebookExport } from './readers/readNotebookExport';
import { appleDetailsColumns, type AppleNotes } from './readers/tables/AppleNotes';
import { findPassageTable } from './readers/tables/passageColumns';
import { oliveTreeColumns, readOliveTree } from './readers/tables/readOliveTree';
import { readPassageTable } from './readers/tables/readPassageTable';
import { findTable, readTable, type Row, type TableLayout } from './readers/tables/Table';
import { Unreadable } from './Skip';

export interface EntryReading {
  findings: Findings;
  apple: AppleNotes;
  backups: Backups;
  onBytes(count: number): Promise<void>;
}

const textExtension = /^(?:md|markdown|mdown|mkd|txt|text|)$/;
const dataExtension = /^(?:enex|xml|json|csv|tsv)$/;
const toolFileName =
  /^(?:(?:[Mm]ake|[Jj]ust|Docker|Gem|Rake|Proc|Pip)file|LICEN[CS]E|COPYING|NOTICE|CNAME|CODEOWNERS)$/;
const frontMatter = /^---\r?\n\w+:[^]*\n---\r?\n/;
const otherFormat = /^\s*(?:%PDF-|\{\\rtf|<\?xml|<!doctype html|<html)/i;

/** Content decides the format. Only plain text, which has no signature, needs a name to say so. */
export async function readEntry(entry: Entry, reading: EntryReading): Promise<void> {
  const { findings, apple, backups } = reading;
  if (backups.isCopy(entry)) return;
  const { extension } = splitPath(entry.path);
  const meantAsText = extension && (textExtension.test(extension) || dataExtension.test(extension));
  if (!meantAsText && (await readDocument(entry, findings))) return;
  const text = await EntryText.open(entry, reading.onBytes).catch((error) => {
    const isBinary = error instanceof Unreadable && error.reason === 'not-utf8' && !meantAsText;
    throw isBinary ? new Unreadable('unsupported') : error;
  });
  const { head } = text;
  if (isEvernote(head)) return readEvernote(text, findings);
  if (/^\s*(?:\[\s*)?\{\s*"/.test(head) && !isProse(head, extension))
    return readJson(text, reading);

  const oliveTree = extension !== 'md' && findTable(head, oliveTreeColumns);
  if (oliveTree)
    return readOliveTree(await rowsOf(text, oliveTree, findings), entry.path, findings);
  const details = extension !== 'md' && findTable(head, appleDetailsColumns);
  if (details) return apple.addDetails(await rowsOf(text, details, findings), entry.path);
  const table = findPassageTable(head, extension);
  if (table)
    return readPassageTable(await rowsOf(text, table, findings), table, entry.path, findings);
  if (/^[ct]sv$/.test(extension) && head.trim()) throw new Unreadable('no-columns');

  const isText = textExtension.test(extension) || (!entry.zipped && frontMatter.test(head));
  if (!isText && !entry.zipped && !head.trim()) throw new Unreadable('no-notes');
  if (!isText || otherFormat.test(head)) throw new Unreadable('unsupported');
  if (entry.zipped && !extension && isForTools(entry, head)) throw new Unreadable('unsupported');
  const whole = await text.whole(importLimits.noteBytes);
  if (apple.holds(entry.path)) apple.readNote(whole, entry);
  else if (!backups.readText(whole, entry)) readMarkdown(whole, entry, findings);
}

async function rowsOf(text: EntryText, layout: TableLayout, findings: Findings): Promise<Row[]> {
  return readTable(await text.whole(importLimits.wholeBytes), layout, () => findings.pace());
}

/** Notes that are kept in a repository have such files beside them. */
function isForTools({ path }: Entry, head: string): boolean {
  return toolFileName.test(baseName(path)) || head.startsWith('#!');
}

/** A note may open with a brace. */
function isProse(head: string, extension: string): boolean {
  return (
    extension !== 'json' &&
    !head.includes(`"${exportFormat.format}"`) &&
    !keepField.test(head) &&
    !backupField.test(head)
  );
}

async function readJson(text: EntryText, { findings, backups }: EntryReading): Promise<void> {
  const pieces = text.pieces(importLimits.wholeBytes);
  const json = (await parseJsonInSteps(pieces)) as Record<string, unknown>;
  if (json.format === exportFormat.format) return readNotebookExport(json, findings);
  if (await backups.readJson(json, text.entry)) return;
  const records = [json].flat();
  if (!isKeepNote(records[0]!)) throw new Unreadable('unsupported');
  for (const record of records) {
    readKeepNote(record, text.entry.path, findings);
    await findings.pace();
  }
}
