import type { Skip, SourceApp } from '@notebook/formats';
import type { CollectionName, Note, NoteVersion, PersonalDocument } from '@notebook/model';

export interface PlannedDocument {
  collection: CollectionName;
  doc: PersonalDocument;
  /** Once the plan is settled: the notebook's own copy, to which `doc` only adds. */
  joins?: PersonalDocument;
}

/** What an import would add to this notebook. Nothing is saved until the user confirms it. */
export interface ImportPlan {
  apps: SourceApp[];
  /** The newest first, so the top of the Notebook settles as soon as saving starts. */
  notes: Note[];
  /** Tags, speakers and the rest of our own export. They are saved before the notes. */
  documents: PlannedDocument[];
  /** For History: what the files say of notes that have been changed here since. */
  versions: NoteVersion[];
  /** Photos that notes here name and this device lacks: their ids, by those that stand in for them. */
  lostPhotos: Map<string, string>;
  references: number;
  /** The pictures of `notes` and `versions`, by the ids that stand in for them until they are saved. */
  pictureNames: Map<string, string>;
  /** How many of `notes` hold the rest of an overlong one. */
  continuations: number;
  /** Whether any note takes the import's language. Our own files state theirs. */
  needsLanguage: boolean;
  /** Whether anything comes under the id that it had when we exported it. */
  keepsIds: boolean;
  /** Whole files, notes, and parts of notes that are otherwise imported. */
  skipped: Record<'file' | 'note' | 'part', Skip[]>;
}
