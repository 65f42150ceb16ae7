/** What each reason leaves out: a whole file, a note, or a part of a note that is imported. */
export const skipScopes = {
  unsupported: 'file',
  'not-utf8': 'file',
  damaged: 'file',
  'no-notes': 'file',
  'too-large': 'file',
  'too-much': 'file',
  'zip-bomb': 'file',
  'locked-zip': 'file',
  'nested-zip': 'file',
  unopened: 'file',
  password: 'file',
  'old-word': 'file',
  pages: 'file',
  pdf: 'file',
  'google-doc': 'file',
  'locked-notes': 'file',
  'no-columns': 'file',
  'newer-export': 'file',
  'ambiguous-date': 'note',
  broken: 'note',
  'too-long': 'note',
  'no-text': 'note',
  trashed: 'note',
  highlight: 'note',
  'not-writing': 'note',
  empty: 'note',
  'already-here': 'note',
  repeated: 'note',
  attachment: 'part',
  embedded: 'part',
  'unreadable-picture': 'part',
  encrypted: 'part',
  'unreadable-date': 'part',
  'front-matter': 'part',
} as const;

export type SkipReason = keyof typeof skipScopes;

export interface Skip {
  /** The file, note or attachment, as its owner knows it. */
  name: string;
  reason: SkipReason;
  /** The value at fault, or the note that an attachment belongs to. */
  detail?: string;
}

/** Thrown to give up on one file or one note. The rest of the import goes on. */
export class Unreadable extends Error {
  constructor(
    readonly reason: SkipReason,
    readonly detail?: string,
  ) {
    super(reason);
  }
}
