import Joi from 'joi';
import type { Findings } from '../../Findings';
import { titleFromFirstLine } from '../../notes/cutText';
import { sourceNote } from '../../notes/SourceNote';
import { Unreadable } from '../../Skip';
import { fieldsOf, flag, listOf, text } from '../jsonFields';
import { readEditorText } from './readEditorText';

const appKey = 'org.standardnotes.sn';

interface Item {
  uuid: string;
  created_at: string;
  updated_at: string;
  deleted: boolean;
  content: {
    title: string;
    text: string;
    trashed: boolean;
    pinned: boolean;
    references: { uuid: string }[];
    appData?: { [appKey]?: { client_updated_at: string; pinned: boolean } };
  };
}

const itemSchema = Joi.object<Item>({
  uuid: text,
  created_at: text,
  updated_at: text,
  deleted: flag,
  content: Joi.object({
    title: text,
    text,
    trashed: flag,
    pinned: flag,
    references: listOf({ uuid: text }),
    appData: Joi.object({ [appKey]: { client_updated_at: text, pinned: flag } }).empty(null),
  })
    .empty(null)
    .default(),
});

/** Its backup lists notes, tags and settings as items, and repeats each as a file in `Items/`. */
export class StandardNotes {
  /** A copy's name ends in the first part of its item's id. */
  private readonly seen = new Set<string>();

  constructor(private readonly findings: Findings) {}

  isCopy(path: string): boolean {
    const id = /(?:^|\/)Items\/[^/]+\/.*-(\w+)\.\w+$/.exec(path)?.[1];
    return id !== undefined && this.seen.has(id);
  }

  async readBackup({ items }: Record<string, unknown>, path: string): Promise<boolean> {
    if (!Array.isArray(items) || !items.some((item) => item?.content_type)) return false;
    const { findings } = this;
    findings.recognise('standardNotes');
    const tags = new Map<string, string[]>();
    const notes = new Map<string, unknown>();
    let isLocked = false;

    for (const [at, item] of items.entries()) {
      const place = `${path} #${at + 1}`;
      const type = item ? item.content_type : 'Note';
      if (typeof item?.uuid === 'string') this.seen.add(item.uuid.split('-')[0]);
      if (typeof item?.content === 'string') isLocked ||= type === 'Note';
      else if (type === 'Note') notes.set(place, item);
      else if (type === 'Tag') findings.attempt(place, () => addTag(item, tags));
      await findings.pace();
    }
    if (isLocked) findings.skip(path, 'locked-notes');
    for (const [place, item] of notes) {
      findings.attempt(place, () => this.readNote(fieldsOf(itemSchema, item), tags, place));
      await findings.pace();
    }
    for (const item of items) {
      const name = item?.content_type === 'SN|File' && item.content?.name;
      if (typeof name === 'string') findings.skip(name, 'attachment');
    }
    return true;
  }

  private readNote({ content, ...item }: Item, tags: Map<string, string[]>, place: string) {
    const { findings } = this;
    const name = content.title.trim() || place;
    findings.readNote(name, () => {
      if (item.deleted || content.trashed) throw new Unreadable('trashed');
      const { markdown, media } = readEditorText(content.text, findings.pictures);
      if (media > 0) findings.skip(name, 'embedded');
      const app = content.appData?.[appKey];
      // `updated_at` is the last sync, and 1970 without an account.
      const edited = app?.client_updated_at || item.updated_at.replace(/^1970.*/, '');
      return sourceNote({
        title: content.title.trim() || titleFromFirstLine(markdown),
        body: markdown,
        created: findings.date(name, item.created_at),
        updated: findings.date(name, edited),
        tags: tags.get(item.uuid)?.sort() ?? [],
        pinned: content.pinned || (app?.pinned ?? false),
      });
    });
  }
}

/** A tag lists its notes. */
function addTag(item: unknown, tags: Map<string, string[]>) {
  const { title, references } = fieldsOf(itemSchema, item).content;
  for (const { uuid } of references) if (!tags.get(uuid)?.push(title)) tags.set(uuid, [title]);
}
