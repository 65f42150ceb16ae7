import Joi from 'joi';
import { baseName, type Entry } from '../../files/ImportFile';
import type { Findings } from '../../Findings';
import { Unreadable } from '../../Skip';
import { fieldsOf, flag, text } from '../jsonFields';
import { markdownNote } from '../markdown/readMarkdown';

interface BearInfo {
  creationDate: string;
  modificationDate: string;
  pinned: boolean;
  trashed: boolean;
  encrypted: boolean;
}

const infoSchema = Joi.object<BearInfo>({
  creationDate: text,
  modificationDate: text,
  pinned: flag,
  trashed: flag,
  encrypted: flag,
});

/** Bear and Ulysses keep a note as a folder: `Hope.textbundle/` with `text.md` and `info.json`. */
export class TextBundles {
  private readonly bearInfo = new Map<string, unknown>();

  constructor(private readonly findings: Findings) {}

  readInfo(json: Record<string, unknown>, path: string): boolean {
    const bundle = /^(.*)\.textbundle\/info\.json$/i.exec(path)?.[1];
    if (bundle === undefined) return false;
    this.bearInfo.set(bundle, json['net.shinyfrog.bear']);
    return true;
  }

  readText(written: string, entry: Entry): boolean {
    const bundle = /^(.*)\.textbundle\/text\.\w+$/i.exec(entry.path)?.[1];
    if (bundle === undefined) return false;
    const { findings } = this;
    const stated = this.bearInfo.get(bundle);
    const name = baseName(bundle);
    findings.recognise(stated ? 'bear' : 'markdown');
    findings.readNote(name, () => {
      const info = fieldsOf(infoSchema, stated ?? {});
      if (info.trashed) throw new Unreadable('trashed');
      if (info.encrypted) throw new Unreadable('locked-notes');
      const note = markdownNote(asMarkdown(written), entry, findings);
      return {
        ...note,
        title: note.title === 'text' ? name : note.title,
        // As a wikilink names it, and without the backup as a folder.
        path: bundle.replace(/(^|\/)[^/]*\.bear2?bk\//i, '$1'),
        created: findings.date(name, info.creationDate) ?? note.created,
        updated: findings.date(name, info.modificationDate) ?? note.updated,
        pinned: info.pinned || note.pinned,
      };
    });
    return true;
  }
}

/** A first heading of any level is the title. Bear notes a picture's size in a comment after it. */
function asMarkdown(written: string): string {
  return written.replace(/^\s*#{2,6} /, '# ').replace(/<!-- \{"[^\n<>]*\} -->/g, '');
}
