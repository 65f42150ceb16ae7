import Joi from 'joi';
import { documentSchema, idSchema, type PersonalDocument } from '../documents/personalDocument';
import { textSchema } from '../text';
import type { Note } from './note';

/** A tag, a speaker or a series: a name that notes point to by id. */
export interface Label extends PersonalDocument {
  name: string;
  /** Readers follow this pointer, so merging two labels rewrites no notes. */
  mergedInto: string | null;
}

export type Speaker = Label;

export type Series = Label;

export interface Tag extends Label {
  color: string;
}

export const tagColors = [
  '#2F7D68',
  '#B3791B',
  '#5B6ABF',
  '#B5485D',
  '#2C7FA3',
  '#8A5CA8',
  '#6E8B2E',
  '#7A7468',
] as const;

/** By collection: the field of a note that holds its ids, and what the nth label starts with. */
export const labelKinds = {
  tags: {
    noteField: 'tagIds',
    nameLimit: 40,
    defaults: (count: number) => ({ color: tagColors[count % tagColors.length] }),
  },
  speakers: { noteField: 'speakerIds', nameLimit: 80, defaults: (_count: number) => ({}) },
  series: { noteField: 'seriesIds', nameLimit: 80, defaults: (_count: number) => ({}) },
} as const;

export type LabelCollection = keyof typeof labelKinds;

export const labelCollections = Object.keys(labelKinds) as LabelCollection[];

export function isLabelCollection(collection: string): collection is LabelCollection {
  return collection in labelKinds;
}

export function labelIdsOf(note: Note, collection: LabelCollection): readonly string[] {
  return note[labelKinds[collection].noteField] ?? [];
}

const mergedInto = idSchema.allow(null).default(null);

export const speakerSchema = documentSchema<Speaker>({
  name: textSchema(labelKinds.speakers.nameLimit).trim().required(),
  mergedInto,
});

export const seriesSchema = documentSchema<Series>({
  name: textSchema(labelKinds.series.nameLimit).trim().required(),
  mergedInto,
});

export const tagSchema = documentSchema<Tag>({
  name: textSchema(labelKinds.tags.nameLimit).trim().required(),
  color: Joi.string()
    .pattern(/^#(?:[\da-f]{3}){1,2}$/i)
    .default(tagColors[0]),
  mergedInto,
});

/** The label that `id` stands for today. Undefined for a deleted one. */
export function followMerges<L extends Label>(
  id: string,
  find: (id: string) => L | undefined,
): L | undefined {
  const visited: string[] = [];
  let label = find(id);
  while (label?.mergedInto) {
    // Two devices can merge two labels into each other; the lowest id of the ring then stands.
    const ringStart = visited.indexOf(label.id);
    if (ringStart >= 0) return find(visited.slice(ringStart).sort()[0]!);
    visited.push(label.id);
    label = find(label.mergedInto);
  }
  return label;
}
