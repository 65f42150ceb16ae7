import Joi from 'joi';
import { documentSchema, idSchema, type PersonalDocument } from '../documents/personalDocument';
import { referenceSchema, type Reference } from '../scripture';
import { textSchema } from '../text';

export const listLimits = { name: 80, items: 500, itemNote: 500 } as const;

export interface ListItem {
  id: string;
  reference: Reference;
  note: string;
  /** Decides only the order. Two devices' items are matched by id. */
  position: number;
}

export interface List extends PersonalDocument {
  name: string;
  sourceThemeId: string | null;
  items: ListItem[];
}

const listItemSchema = Joi.object<ListItem>({
  id: idSchema.default(Joi.ref('position', { adjust: (position) => `item-${position}` })),
  reference: referenceSchema.required(),
  note: textSchema(listLimits.itemNote).allow('').default(''),
  position: Joi.number().integer().min(0).required(),
}).unknown();

export const listSchema = documentSchema<List>({
  name: textSchema(listLimits.name).trim().required(),
  sourceThemeId: idSchema.allow(null).default(null),
  items: Joi.array().items(listItemSchema).max(listLimits.items).unique('id').default([]),
});
