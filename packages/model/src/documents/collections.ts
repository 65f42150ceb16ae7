import type Joi from 'joi';
import { listSchema, type List } from '../lists';
import { noteSchema, noteVersionSchema, speakerSchema, tagSchema } from '../notes';
import type { Note, NoteVersion, Speaker, Tag } from '../notes';
import { customPlanSchema, planProgressSchema, type CustomPlan, type PlanProgress } from '../plans';
import { preferencesSchema, type Preferences } from '../preferences';
import { savedThemeSchema, type SavedTheme } from '../themes';

export interface Documents {
  tags: Tag;
  speakers: Speaker;
  notes: Note;
  noteVersions: NoteVersion;
  lists: List;
  customPlans: CustomPlan;
  planProgress: PlanProgress;
  savedThemes: SavedTheme;
  preferences: Preferences;
}

export type CollectionName = keyof Documents;

export interface Collection<T> {
  schema: Joi.ObjectSchema<T>;
  /** The server refuses a second document with the same `nameKey`. */
  uniqueNames?: true;
  /** Uploaded like the rest, but left out of the change feed and the export. */
  history?: true;
}

/** Sync, storage, routes and export all read this one table. */
export const collections: { [C in CollectionName]: Collection<Documents[C]> } = {
  tags: { schema: tagSchema, uniqueNames: true },
  speakers: { schema: speakerSchema, uniqueNames: true },
  notes: { schema: noteSchema },
  noteVersions: { schema: noteVersionSchema, history: true },
  lists: { schema: listSchema },
  customPlans: { schema: customPlanSchema },
  planProgress: { schema: planProgressSchema },
  savedThemes: { schema: savedThemeSchema },
  preferences: { schema: preferencesSchema },
};

export const collectionNames = Object.keys(collections) as CollectionName[];
