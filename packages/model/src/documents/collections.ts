import type Joi from 'joi';
import { listSchema, type List } from '../lists';
import { mergeListItems, mergeSet, type FieldRules, type Versions } from '../merge';
import {
  markConflicts,
  mergeOriginals,
  noteMergeRules,
  noteSchema,
  noteVersionSchema,
  seriesSchema,
  speakerSchema,
  tagSchema,
} from '../notes';
import { versionsKeptPerNote } from '../notes';
import type { MergeOccasion, Note, NoteVersion, Series, Speaker, Tag } from '../notes';
import { customPlanSchema, mergeStartDates, planProgressSchema, settleProgress } from '../plans';
import type { CustomPlan, PlanProgress } from '../plans';
import { preferencesId, preferencesSchema, type Preferences } from '../preferences';
import { templateSchema, type SavedTemplate } from '../templates';
import { savedThemeSchema, type SavedTheme } from '../themes';

export interface Documents {
  tags: Tag;
  speakers: Speaker;
  series: Series;
  notes: Note;
  noteVersions: NoteVersion;
  templates: SavedTemplate;
  lists: List;
  customPlans: CustomPlan;
  planProgress: PlanProgress;
  savedThemes: SavedTheme;
  preferences: Preferences;
}

export type CollectionName = keyof Documents;

export type FindDocument = <C extends CollectionName>(
  collection: C,
  id: string,
) => Documents[C] | undefined;

export interface Collection<T> {
  schema: Joi.ObjectSchema<T>;
  merge?: FieldRules<T>;
  /** Works out again what follows from the merged fields. */
  afterMerge?(merged: T, find: FindDocument, versions: Versions<T>): T;
  /** What its history is to keep of two sides that were merged. Null if only one had a say. */
  originals?(versions: Versions<T>, occasion: MergeOccasion): NoteVersion[] | null;
  /** It grows with the notebook, so a device reads it after the first screen is up. */
  large?: true;
  /** What every device starts from, so that a default is never taken for a choice. */
  blank?(): T;
  /** Fields that only the server sets, with their values before it has. */
  serverFields?: Partial<T>;
  /** It can be shared with groups, which the server lists in its `sharedGroupIds`. */
  shareable?: true;
  /** The server refuses a second document with the same `nameKey`. */
  uniqueNames?: true;
  /**
   * Earlier versions of another collection's documents, each naming its own in `idField`. They are
   * uploaded like the rest, but left out of the change feed and the export.
   */
  history?: { of: CollectionName; idField: keyof T; kept: number };
}

/** Sync, storage, routes and export all read this one table. Uploads go in its order. */
export const collections: { [C in CollectionName]: Collection<Documents[C]> } = {
  tags: { schema: tagSchema, uniqueNames: true },
  speakers: { schema: speakerSchema, uniqueNames: true },
  series: { schema: seriesSchema, uniqueNames: true },
  notes: {
    schema: noteSchema,
    merge: noteMergeRules,
    // Both sides changed it, so whoever deleted it had not seen the other's edit.
    afterMerge: (note, _find, versions) => markConflicts({ ...note, deletedAt: null }, versions),
    originals: mergeOriginals,
    large: true,
    serverFields: { sharedGroupIds: [] },
    shareable: true,
  },
  noteVersions: {
    schema: noteVersionSchema,
    large: true,
    history: { of: 'notes', idField: 'noteId', kept: versionsKeptPerNote },
  },
  templates: { schema: templateSchema },
  lists: { schema: listSchema, merge: { items: mergeListItems } },
  customPlans: { schema: customPlanSchema },
  planProgress: {
    schema: planProgressSchema,
    merge: {
      readKeys: mergeSet,
      startedAt: mergeStartDates,
      finishedOn: ({ base, local = [], remote = [] }) => mergeSet({ base, local, remote }),
    },
    afterMerge: (progress, find) => settleProgress(progress, find('customPlans', progress.planId)),
  },
  savedThemes: { schema: savedThemeSchema },
  preferences: {
    schema: preferencesSchema,
    blank: () => preferencesSchema.validate({ id: preferencesId }).value,
  },
};

export const collectionNames = Object.keys(collections) as CollectionName[];
