import Joi from 'joi';
import { timestampSchema, type Timestamp } from '../calendar';
import { documentSchema, idSchema, type PersonalDocument } from '../documents/personalDocument';
import { noteThemeSchema, type NoteTheme } from '../notes';
import { languageSchema, textSchema, type Language } from '../text';

export const preferencesId = 'me';
export const templateLimit = 500;

export interface Preferences extends PersonalDocument {
  /** Null follows the device. */
  locale: Language | null;
  /** Null lets each device pick: an app it has installed, else a web reader. */
  bibleAppId: string | null;
  /** Null is the chosen app's default for the language. */
  translationId: string | null;
  customUrlTemplate: string | null;
  canonSize: 66 | 73;
  noteThemeDefault: NoteTheme;
  /** What new notes start with. */
  defaultTemplateId?: string | null;
  /** `HH:mm` on the device's own clock, or null for no alert. */
  alertTime: string | null;
  communityRulesAcceptedAt: Timestamp | null;
}

export const preferencesSchema = documentSchema<Preferences>({
  id: Joi.string().valid(preferencesId).required(),
  locale: languageSchema.allow(null).default(null),
  bibleAppId: idSchema.allow(null).default(null),
  translationId: idSchema.allow(null).default(null),
  customUrlTemplate: textSchema(templateLimit).allow(null).default(null),
  canonSize: Joi.number().valid(66, 73).default(66),
  noteThemeDefault: noteThemeSchema,
  defaultTemplateId: idSchema.allow(null),
  alertTime: Joi.string()
    .pattern(/^([01]\d|2[0-3]):[0-5]\d$/)
    .allow(null)
    .default(null),
  communityRulesAcceptedAt: timestampSchema.allow(null).default(null),
});
