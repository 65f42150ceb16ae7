import type { CalendarDate, Note, Timestamp } from '@notebook/model';

export interface SourceDate {
  day: CalendarDate;
  at: Timestamp;
  /** As the file spells it, which is the same in every time zone. Empty for a file's own date. */
  text: string;
}

/** A note as another app had it: of any length, with names where we have ids. */
export interface SourceNote {
  title: string;
  body: string;
  studied?: SourceDate;
  created?: SourceDate;
  updated?: SourceDate;
  tags: string[];
  /** More tags. They are no part of its id, since the next import may be told to do without. */
  folderTags?: string[];
  speakers: string[];
  /** A note joins the first. */
  series?: string[];
  /** Passages listed apart from the text. What they mean waits for the import's language. */
  passages: string[];
  /** Short texts, of which the first to cite a passage gives the main one. */
  passageClues?: string[];
  pinned: boolean;
  /** Of its file, which gives its folders and is how a wikilink names it. */
  path?: string;
  /** In our own zip: by stand-in id, the id that each photo had. */
  exportedPhotoIds?: Map<string, string>;
  /** The fields that only our own files hold. They are restored as they are. */
  own?: Partial<Note>;
}

export function sourceNote(fields: Partial<SourceNote>): SourceNote {
  return { title: '', body: '', tags: [], speakers: [], passages: [], pinned: false, ...fields };
}
