import { withoutNoteLinks } from '../markdown/noteLinks';
import Joi from 'joi';
import type { Page } from '../api';
import type { Timestamp } from '../calendar';
import { idSchema } from '../documents/personalDocument';
import type { Note } from '../notes';
import { numberingOf, type Reference } from '../scripture';
import type { Group, Person } from './group';

type SharedFields =
  | 'id'
  | 'title'
  | 'body'
  | 'language'
  | 'asksQuestions'
  | 'psalmNumbering'
  | 'studyDate'
  | 'references'
  | 'dismissedReferences'
  | 'mainPassage';

/** A note as the members of a group receive it. */
export interface SharedNote extends Pick<Note, SharedFields | 'createdAt' | 'updatedAt'> {
  author: Person;
  /** Names, since the ids would mean nothing to a reader. */
  speakers: string[];
}

export interface GroupNote extends SharedNote {
  groupId: string;
  /** Note ids are unique only within one account, so replies and links go by this. */
  shareId: string;
  sharedAt: Timestamp;
  /** It holds only the opening of its text, and its first references. */
  partial?: true;
  /** Answers are among them. */
  replyCount: number;
  /** How many members have answered at least one of its questions. */
  answeredBy: number;
  /** Changes when a reply is added, is edited or gets an Amen. */
  threadVersion: number;
  /** Rises with each reply, and orders one group's notes. Edits leave it alone. */
  activity: number;
  activeAt: Timestamp;
  /** The `activity` when the reader last opened the note, or 0. */
  seen: number;
}

export interface ReadMark {
  shareId: string;
  seen: number;
}

/** The newest shares first. */
export interface FeedPage extends Page<GroupNote> {
  /** From the first page, this is where `FeedChanges` carry on. */
  cursor: string;
}

export interface FeedChanges {
  group: Group;
  /** The cursor is void, as after a block or a restore: drop the cache and read the feed anew. */
  reset: boolean;
  items: GroupNote[];
  removedShareIds: string[];
  reads: ReadMark[];
  cursor: string;
  more: boolean;
}

export const readMarksPerRequest = 500;

export const readMarksSchema = Joi.array()
  .items(
    Joi.object<ReadMark>({
      shareId: idSchema.required(),
      seen: Joi.number().integer().min(1).required(),
    }),
  )
  .max(readMarksPerRequest);

export function isUnread(note: GroupNote): boolean {
  return note.activity > note.seen;
}

/** Built from an allow-list: a field added to notes stays private until it is named here. */
export function sharedNoteOf(note: Note, author: Person, speakers: string[]): SharedNote {
  return {
    id: note.id,
    author,
    title: note.title,
    body: withoutNoteLinks(note.body),
    language: note.language,
    ...numberingOf(note),
    studyDate: note.studyDate,
    speakers,
    references: note.references.map(bareReference),
    dismissedReferences: note.dismissedReferences,
    ...(note.mainPassage && { mainPassage: bareReference(note.mainPassage) }),
    ...(note.asksQuestions && { asksQuestions: true }),
    createdAt: note.createdAt,
    updatedAt: note.updatedAt,
  };
}

function bareReference(reference: Reference): Reference {
  const { bookCode, chapter, verseStart, verseEnd, chapterEnd } = reference;
  return { bookCode, chapter, verseStart, verseEnd, ...(chapterEnd && { chapterEnd }) };
}
