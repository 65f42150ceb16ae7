import Joi from 'joi';
import { timestampSchema, type Timestamp } from '../calendar';
import { documentSchema, idSchema, type PersonalDocument } from '../documents/personalDocument';

export interface SavedTheme extends PersonalDocument {
  themeId: string;
  savedAt: Timestamp;
}

export const savedThemeSchema = documentSchema<SavedTheme>({
  themeId: idSchema.required(),
  savedAt: timestampSchema.default(Joi.ref('updatedAt')),
});

/** Its id is the theme's, so saving twice, or on two devices, makes one document. */
export function newSavedTheme(themeId: string, now: Timestamp): SavedTheme {
  return { id: themeId, themeId, savedAt: now, updatedAt: now };
}
