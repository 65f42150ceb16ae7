import { exportFormat } from '@notebook/model';
import { EntryText } from './files/EntryText';
import { splitPath, type Entry } from './files/ImportFile';
import type { Findings } from './Findings';
import { importLimits } from './importLimits';
import { readDocument } from './readers/documents/readDocument';
import { isEvernote, readEvernote } from './readers/evernote/readEvernote';
import { readMarkdown } from './readers/markdown/readMarkdown';
import { parseJsonInSteps } from './readers/parseJsonInSteps';
import { isKeepNote, keepField, readKeepNote } from './readers/readKeepNote';
import { readNotebookExport } from './readers/readNotebookExport';
import { appleDetailsColumns, type AppleNotes } from './readers/tables/AppleNotes';
import { oliveTreeColumns, readOliveTree } from './readers/tables/readOliveTree';
import { findTable, readTable, type Row, type TableLayout } from './readers/tables/Table';
import { Unreadable } from './Skip';

export interface EntryReading {
  findings: Findings;
  apple: AppleNotes;
  onBytes(count: number): Promise<void>;
}

const textExtension = /^(?:md|markdown|mdown|mkd|txt|text|)$/;
const dataExtension = /^(?:enex|xml|json|csv|tsv)$/;
const frontMatter = /^---\r?\n\w+:[^]*\n---\r?\n/;
const otherFormat = /^\s*(?:%PDF-|\{\\rtf|<\?xml|<!doctype html|<html)/i;

/** Content decides the format. Only plain text, which has no signature, needs a name to say so. */
export async function readEntry(entry: Entry, reading: EntryReading): Promise<void> {
  const { findings, apple } = reading;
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
    return readJson(text, findings);

  const oliveTree = extension !== 'md' && findTable(head, oliveTreeColumns);
  if (oliveTree)
    return readOliveTree(await rowsOf(text, oliveTree, findings), entry.path, findings);
  const details = extension !== 'md' && findTable(head, appleDetailsColumns);
  if (details) return apple.addDetails(await rowsOf(text, details, findings), entry.path);

  const isText = textExtension.test(extension) || (!entry.zipped && frontMatter.test(head));
  if (!isText && !entry.zipped && !head.trim()) throw new Unreadable('no-notes');
  if (!isText || otherFormat.test(head)) throw new Unreadable('unsupported');
  const whole = await text.whole(importLimits.noteBytes);
  if (apple.holds(entry.path)) apple.readNote(whole, entry);
  else readMarkdown(whole, entry, findings);
}

async function rowsOf(text: EntryText, layout: TableLayout, findings: Findings): Promise<Row[]> {
  return readTable(await text.whole(importLimits.wholeBytes), layout, () => findings.pace());
}

/** A note may open with a brace. */
function isProse(head: string, extension: string): boolean {
  return (
    extension !== 'json' && !head.includes(`"${exportFormat.format}"`) && !keepField.test(head)
  );
}

async function readJson(text: EntryText, findings: Findings): Promise<void> {
  const pieces = text.pieces(importLimits.wholeBytes);
  const json = (await parseJsonInSteps(pieces)) as Record<string, unknown>;
  if (json.format === exportFormat.format) return readNotebookExport(json, findings);
  const records = [json].flat();
  if (!isKeepNote(records[0]!)) throw new Unreadable('unsupported');
  for (const record of records) {
    readKeepNote(record, text.entry.path, findings);
    await findings.pace();
  }
}
