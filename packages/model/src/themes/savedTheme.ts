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
