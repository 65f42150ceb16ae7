import { foldText, plainExcerpt, readPhotoLine } from '@notebook/model';
import { splitPath, type Entry } from '../../files/ImportFile';
import type { Findings } from '../../Findings';
import { titleFromFirstLine, trimLines } from '../../notes/cutText';
import { dateAt, readDate, type DateOrder } from '../../notes/readDate';
import { sourceNote, type SourceDate, type SourceNote } from '../../notes/SourceNote';
import { Unreadable } from '../../Skip';
import { findDate } from './findDate';

export interface ReadDocument {
  body: string;
  /** The paragraph in the title's style, which `body` is without. */
  title?: string;
  /** What it calls itself outside its text. */
  name?: string;
  created?: string;
  updated?: string;
}

interface OpeningLine {
  at: number;
  words: string;
  isHeading: boolean;
}

const openingLineCount = 8;
const longestOpeningLine = 160;
// These are matched against folded text.
const sectionName =
  /^(?:(?:\d+|[ivx]+|[a-z])[.)] |(?:intro|introduction|introducao|introduccion|outline|esboco|bosquejo):?$)/;
const passageLabel =
  /^(?:(?:sermon|main|key|bible) )?(?:texto?|scriptures?|passagem?|pasaje|base biblica)(?: (?:base|biblic[oa]|principal|text|reading))? ?[:|–—-]/;
const dateLabel = /\b(?:date|data|fecha|preached|pregad[oa]|predicad[oa])\b/;
const saysNothing =
  /^[^a-z]*(?:doc|document|documento|index|untitled(?: document)?|(?:documento )?s(?:em|in) titulo)?[^a-z]*$|\ufffd/;

/** Finds a document's title, date and passage where a person would look for them. */
export function documentNote(document: ReadDocument, entry: Entry, findings: Findings): SourceNote {
  const { path, modifiedAt } = entry;
  if (/(?:^|\/)(?:\.trash|Recently Deleted)\//i.test(path)) throw new Unreadable('trashed');
  if (!document.title && !document.body) throw new Unreadable('empty');
  const lines = document.body.split('\n');
  const opening = openingOf(lines);
  const heading = document.title ? undefined : titleHeading(opening);
  // A heading with a link stays in the text too, for the link's address.
  if (heading && !lines[heading.at]!.includes('](')) {
    lines.splice(heading.at, lines[heading.at + 1] === '' ? 2 : 1);
  }
  const body = trimLines(lines.join('\n'));

  const stem = splitPath(path).stem.normalize('NFC');
  const dateInName = findDate(stem);
  const name = wordsOfName(dateInName ? stem.replace(dateInName, ' ') : stem);
  const title =
    document.title ||
    heading?.words ||
    [document.name ?? '', name].find((each) => !saysNothing.test(foldText(each))) ||
    titleFromFirstLine(body) ||
    stem;

  const details = opening.map(({ words }) => words).filter((words) => !isSentence(words));
  const dateInText = [title.slice(0, longestOpeningLine).normalize('NFC'), ...details]
    .map(findDate)
    .find(Boolean);
  const studied = studyDate(dateInName, dateInText, findings.options.dateOrder);
  const ofFile = studied || !modifiedAt ? undefined : dateAt(modifiedAt);
  const labelled = details.filter((words) => passageLabel.test(foldText(words)));
  return sourceNote({
    path,
    title,
    body,
    studied,
    created: savedAt(document.created) ?? savedAt(document.updated) ?? ofFile,
    updated: savedAt(document.updated),
    passageClues: [...labelled, title, ...details.slice(0, 3), name],
  });
}

/** The short lines above the first paragraph of prose. */
function openingOf(lines: string[]): OpeningLine[] {
  const opening: OpeningLine[] = [];
  for (const [at, line] of lines.entries()) {
    if (!line || readPhotoLine(line)) continue;
    const words = plainExcerpt(line, 2 * longestOpeningLine).normalize('NFC');
    if (words.length > longestOpeningLine || opening.length === openingLineCount) break;
    opening.push({ at, words, isHeading: /^#+ /.test(line) });
  }
  return opening;
}

/** "Introduction" and "1. The call" head a part of the sermon, not the whole. */
function titleHeading(opening: OpeningLine[]): OpeningLine | undefined {
  const first = opening.find(({ words, isHeading }) => isHeading || isSentence(words));
  return first?.isHeading && !sectionName.test(foldText(first.words)) ? first : undefined;
}

/** "On 11 September 2001 the world changed." does not date the sermon. */
function isSentence(words: string): boolean {
  const folded = foldText(words);
  if (!/[.!?]["”’)]?$/.test(words) || passageLabel.test(folded)) return false;
  const date = findDate(words) ?? '';
  return !(date && dateLabel.test(folded)) && words.replace(date, '').split(' ').length > 3;
}

/** Google Drive writes `_` for the colon and the apostrophe, and many people for a space. */
function wordsOfName(stem: string): string {
  return stem
    .replace(/(\d)_(?=\d)/g, '$1:')
    .replace(/(\p{L})_s\b/gu, '$1’s')
    .replace(/\(\s*\)|\[\s*\]/g, '')
    .replace(/[\s_]+/g, ' ')
    .replace(/ [-–—](?= [-–—] )/g, '')
    .replace(/^[ ,.–—-]+|[ ,–—-]{1,9}$/g, '');
}

/** "3 April 2019" in the text settles a name's 03-04-2019, so that nobody need be asked. */
function studyDate(inName?: string, inText?: string, order?: DateOrder): SourceDate | undefined {
  const daysOf = (written = '') =>
    new Set([readDate(written, 'day-first')?.day, readDate(written, 'month-first')?.day]);
  const [stated, other] = daysOf(inText);
  const written = stated && !other && daysOf(inName).has(stated) ? inText : (inName ?? inText);
  return written ? readDate(written, order) : undefined;
}

/** Saving a file again does not make it another note, so its own dates are no part of the id. */
function savedAt(written = ''): SourceDate | undefined {
  const date = /^\d{4}/.test(written.trim()) ? readDate(written) : undefined;
  // Programs that keep no date write the first day of some calendar.
  return date && date.day > '1981' ? { ...date, text: '' } : undefined;
}
