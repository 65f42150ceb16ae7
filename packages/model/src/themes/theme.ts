import Joi from 'joi';
import { idSchema } from '../documents/personalDocument';
import { listLimits } from '../lists';
import { referenceSchema, type Reference } from '../scripture';
import { textSchema, type Localized } from '../text';

/** A published collection of passages to study. */
export interface Theme {
  id: string;
  title: Localized;
  description: Localized;
  references: Reference[];
  published: boolean;
}

// Within a list's limits, so that every theme can be copied whole.
const themeLimits = { title: listLimits.name, description: 1000, references: listLimits.items };

/** A translation that is missing or blank falls back to English. */
function localizedSchema(text: Joi.StringSchema, english: Joi.StringSchema): Joi.ObjectSchema {
  const translation = text.empty(Joi.valid(null, '')).default(Joi.ref('en'));
  return Joi.object({ en: english, pt: translation, es: translation }).required();
}

const title = textSchema(themeLimits.title).trim();
const description = textSchema(themeLimits.description).trim();

export const themeSchema = Joi.object<Theme>({
  id: idSchema.required(),
  title: localizedSchema(title, title.required()),
  description: localizedSchema(description, description.empty(Joi.valid(null, '')).default('')),
  references: Joi.array().items(referenceSchema).min(1).max(themeLimits.references).required(),
  published: Joi.boolean().default(true),
}).unknown();
