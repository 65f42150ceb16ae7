import {
  isCalendarDate,
  isLanguage,
  isPsalmNumbering,
  photoPath,
  plainExcerpt,
  readPhotoLine,
  withoutNoteLinks,
} from '@notebook/model';
import { unixLines } from '../../files/EntryText';
import { splitPath, type Entry } from '../../files/ImportFile';
import type { Findings } from '../../Findings';
import { titleFromFirstLine, trimLines } from '../../notes/cutText';
import { dateAt, readDate } from '../../notes/readDate';
import { sourceNote, type SourceNote } from '../../notes/SourceNote';
import { inlinePicture } from '../../pictures/inlinePicture';
import { Unreadable } from '../../Skip';
import { fieldOf, type Field } from './fieldOf';
import { splitFrontMatter, textsOf, type FrontMatter, type MarkdownParts } from './frontMatter';
import { splitOpeningFields } from './openingFields';
import { readOwnMarkdown } from './ownFrontMatter';
import { readVaultMarkup, withoutWikilinks } from './vaultMarkup';
import { isDrawing, withoutDrawing } from './withoutDrawing';

export function readMarkdown(text: string, entry: Entry, findings: Findings): void {
  findings.recognise('markdown');
  findings.readNote(entry.path, () => markdownNote(text, entry, findings));
}

export function markdownNote(text: string, entry: Entry, findings: Findings): SourceNote {
  if (/(?:^|\/)\.trash\//.test(entry.path)) throw new Unreadable('trashed');
  // Our own files end their first line with LF, and any CR in them is the note's own.
  const parts = splitFrontMatter(text.startsWith('---\n') ? text : unixLines(text));
  if (!parts.fields) findings.skip(entry.path, 'front-matter');
  const own = readOwnMarkdown(parts);
  if (own) return { ...own, path: entry.path, ...withOwnPhotos(own.body, entry, findings) };
  const written = { ...parts, body: trimLines(unixLines(parts.body)) };
  if (isDrawing(written)) return drawingNote(withoutDrawing(written), entry, findings);
  return noteOf(parts.fields?.size ? written : splitOpeningFields(written.body), entry, findings);
}

function drawingNote(words: MarkdownParts, entry: Entry, findings: Findings): SourceNote {
  if (!words.body) throw new Unreadable('not-writing');
  const note = noteOf(words, entry, findings);
  findings.skip(entry.path, 'embedded');
  return note;
}

/** A line whose file is not in the import stays, since the account may have that file. */
function withOwnPhotos(text: string, { path }: Entry, { pictureFiles }: Findings) {
  const exportedPhotoIds = new Map<string, string>();
  const body = text.replace(/^.*\]\(photos\/.*$/gm, (line) => {
    const photo = readPhotoLine(line);
    if (!photo) return line;
    const details = { caption: photo.caption, size: photo };
    const standIn = pictureFiles.lineFor(photoPath(photo.id), path, details);
    if (standIn) exportedPhotoIds.set(readPhotoLine(standIn)!.id, photo.id);
    return standIn ?? line;
  });
  return { body, exportedPhotoIds };
}

function noteOf(
  { fields: frontMatter, body: text }: MarkdownParts,
  { path, modifiedAt }: Entry,
  findings: Findings,
): SourceNote {
  const { fields, keys, others } = sortFields(frontMatter);
  const {
    body: writing,
    tags,
    attachments,
  } = readVaultMarkup(trimLines(text), (address, caption) =>
    address.startsWith('data:')
      ? inlinePicture(address, caption, findings.pictures)
      : findings.pictureFiles.lineFor(address, path, { caption }),
  );
  const statedTitle = fields.title?.join(', ').trim();
  const { title, body } = takeHeading(writing, statedTitle);
  if (!title && !body && others.length === 0) throw new Unreadable('empty');

  const { stem } = splitPath(path);
  const dayInName = /^\d{4}-\d\d-\d\d/.exec(stem)?.[0] ?? '';
  const [studied, created, updated] = (['studied', 'created', 'updated'] as const).map((field) => {
    const written = fields[field]?.join(', ');
    const date = findings.date(path, written);
    if (written && !date) others.push(`${keys[field]}: ${written}`);
    return date;
  });
  const named = isCalendarDate(dayInName) ? readDate(dayInName) : undefined;
  const undated = !(studied ?? created ?? updated ?? named);
  const [language] = fields.language ?? [];
  const [psalmNumbering] = fields.psalmNumbering ?? [];
  const own = {
    ...(isLanguage(language) && { language }),
    ...(isPsalmNumbering(psalmNumbering) && { psalmNumbering }),
  };
  new Set(attachments).forEach((name) => findings.skip(name, 'attachment', title || stem));

  return sourceNote({
    path,
    // A name in a zip may be in an old code page, and is then no title.
    title: title || (stem.includes('\ufffd') ? titleFromFirstLine(body) : stem),
    body: [body, others.join('\n')].filter(Boolean).join('\n\n'),
    studied: studied ?? named,
    created: undated && modifiedAt ? dateAt(modifiedAt) : created,
    updated,
    tags: [...(fields.tags ?? []).flatMap(splitTags), ...tags],
    speakers: fields.speakers ?? [],
    series: fields.series,
    passages: (fields.passages ?? []).map((passage) => passage.trim()),
    pinned: /^(?:true|yes)$/i.test(fields.pinned?.[0] ?? ''),
    ...(Object.keys(own).length > 0 && { own }),
  });
}

/** A field that we have no place for becomes a line of the note. */
function sortFields(frontMatter: FrontMatter = new Map()) {
  const fields: Partial<Record<Field, string[]>> = {};
  const keys: Partial<Record<Field, string>> = {};
  const others: string[] = [];
  for (const [key, value] of frontMatter) {
    const field = fieldOf(key);
    const texts = textsOf(value).map(withoutWikilinks);
    const isList = field === 'tags' || field === 'speakers' || field === 'passages';
    if (texts.length === 0) continue;
    if (field) keys[field] ??= key;
    if (field && (isList || !fields[field])) fields[field] = [...(fields[field] ?? []), ...texts];
    else if (field !== 'bookkeeping') others.push(`${key}: ${texts.join(', ')}`);
  }
  return { fields, keys, others };
}

/** An opening heading is the title, unless the front matter gives another. */
function takeHeading(text: string, statedTitle = ''): { title: string; body: string } {
  const [line = '', marked, underlined] =
    /^ {0,3}#[ \t]+(.+)|^(.+)\n=+[ \t]*(?=\n|$)/.exec(text) ?? [];
  const words = withoutNoteLinks(marked ?? underlined ?? '').trim();
  // Markup is dropped from a title, but the address of a link would be lost with it.
  const heading = words.includes('](') ? words : plainExcerpt(words, words.length);
  if (statedTitle && statedTitle !== heading) return { title: statedTitle, body: text };
  return { title: heading, body: trimLines(text.slice(line.length)) };
}

function splitTags(text: string): string[] {
  const names = text.replace(/^\[(.*)\]$/, '$1').split(/[,;]|\s(?=#)/);
  return names.map((name) => name.trim().replace(/^#/, ''));
}
