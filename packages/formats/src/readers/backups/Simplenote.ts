import { noteLimits, plainExcerpt } from '@notebook/model';
import Joi from 'joi';
import { unixLines } from '../../files/EntryText';
import { splitPath, type Entry } from '../../files/ImportFile';
import type { Findings } from '../../Findings';
import { titleFromFirstLine, trimLines } from '../../notes/cutText';
import { textChecksum } from '../../notes/fingerprint';
import { dateAt } from '../../notes/readDate';
import { sourceNote } from '../../notes/SourceNote';
import { typedText } from '../../notes/typedText';
import { fieldsOf, flag, listOf, text } from '../jsonFields';

interface SimpleNote {
  content: string;
  creationDate: string;
  lastModified: string;
  tags: string[];
  pinned: boolean;
}

const noteSchema = Joi.object<SimpleNote>({
  content: text,
  creationDate: text,
  lastModified: text,
  tags: listOf(text),
  pinned: flag,
});

const tagsHeading = '\n\nTags:\n  ';

/** Its export has every note in `source/notes.json`, and again as a text file. */
export class Simplenote {
  private readonly seen = new Set<string>();

  constructor(private readonly findings: Findings) {}

  async readBackup(json: Record<string, unknown>, path: string): Promise<boolean> {
    const { findings } = this;
    const lists = [json.activeNotes, json.trashedNotes].filter(Array.isArray);
    for (const records of lists) {
      findings.recognise('simplenote');
      for (const [at, record] of records.entries()) {
        const place = `${path} #${at + 1}`;
        findings.attempt(place, () => this.readNote(record, place, records === json.trashedNotes));
        await findings.pace();
      }
    }
    return lists.length > 0;
  }

  /** Passes over a copy. A text file that came without the JSON is known by the tags at its end. */
  readText(written: string, { path, modifiedAt }: Entry): boolean {
    if (!/^(?:txt|md)$/.test(splitPath(path).extension)) return false;
    const { content, tags } = splitTags(unixLines(written));
    if (this.seen.size > 0 && this.seen.has(keyOf(content))) return true;
    if (!tags || !path.endsWith('.txt')) return false;
    this.findings.recognise('simplenote');
    const created = modifiedAt ? dateAt(modifiedAt) : undefined;
    const note = sourceNote({ ...splitTitle(content), tags, created });
    if (/(?:^|\/)trash\/[^/]+$/.test(path)) this.findings.skip(path, 'trashed');
    else this.findings.readNote(path, () => note);
    return true;
  }

  private readNote(record: unknown, place: string, isTrashed: boolean) {
    const { findings } = this;
    const { content, creationDate, lastModified, tags, pinned } = fieldsOf(noteSchema, record);
    this.seen.add(keyOf(content));
    const writing = splitTitle(content);
    const name = writing.title || place;
    if (isTrashed) return findings.skip(name, 'trashed');
    findings.readNote(name, () => {
      const [created, updated] = [creationDate, lastModified].map((at) => findings.date(name, at));
      return sourceNote({ ...writing, created, updated, tags, pinned });
    });
  }
}

function keyOf(content: string): string {
  return textChecksum({ title: '', body: content.trim() });
}

function splitTags(written: string): { content: string; tags?: string[] } {
  const at = written.lastIndexOf(tagsHeading);
  if (at < 0) return { content: written };
  const tags = written
    .slice(at + tagsHeading.length)
    .trimEnd()
    .split(/, |\n {2}/);
  // Its tags have no spaces.
  if (tags.some((tag) => /\s/.test(tag))) return { content: written };
  return { content: written.slice(0, at), tags };
}

/** The first line is the title. One that is a paragraph, or has a link, also stays in the body. */
function splitTitle(content: string): { title: string; body: string } {
  // A link to another note leads nowhere outside Simplenote, so only its text stays.
  const body = typedText(content.replace(/\[([^[\]\n]*)\]\(simplenote:[\w/-]*\)/g, '$1'));
  const [line = ''] = body.split('\n', 1);
  if (line.length > noteLimits.title || /\]\(|^\s*- \[/.test(line)) {
    return { title: titleFromFirstLine(body), body };
  }
  return { title: plainExcerpt(line, line.length), body: trimLines(body.slice(line.length)) };
}
